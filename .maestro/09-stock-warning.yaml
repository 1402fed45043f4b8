# Needs "Test caps.akback" in Downloads: a backup of a station with 50 caps that used 10 a day for the last 28 days.
appId: ph.waterstation.ledger.dev
name: Insights warns of caps that will run out
---
- launchApp:
    clearState: true
- tapOn:
    id: restore-pick
- tapOn: 'Test caps.*'
- tapOn:
    id: restore-confirm
- assertVisible:
    id: sales-today
- openLink: waterstation-dev://insights
- assertVisible: '.*5 days left.*'
- assertVisible: '.*Low stock.*'
