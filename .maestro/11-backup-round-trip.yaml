# Needs the system's folder and file pickers to open in the same empty folder.
appId: ph.waterstation.ledger.dev
name: A backup brings a deleted customer back
---
- runFlow: steps/set-up.yaml
- runFlow: steps/add-customer.yaml
- openLink: waterstation-dev://backup
- tapOn:
    id: backup-export
- waitForAnimationToEnd
- back
- tapOn: 'Save to a folder'
- tapOn:
    text: 'Use this folder'
    label: system
- tapOn:
    text: 'Allow'
    label: system
- openLink: waterstation-dev://customers/1
- tapOn:
    id: customer-delete
- tapOn:
    id: dialog-action
- openLink: waterstation-dev://customers
- assertNotVisible:
    id: customer-row
- openLink: waterstation-dev://backup
- tapOn:
    id: restore-pick
- tapOn:
    text: '.*akback'
    label: system
- assertVisible:
    id: restore-count-customers
    text: '1'
- tapOn:
    id: restore-confirm
- assertVisible:
    id: sales-today
- openLink: waterstation-dev://customers
- assertVisible: '.*Test Customer.*'
