# Needs the camera pointed at a receipt from this month whose total is 300.00.
appId: ph.waterstation.ledger.dev
name: A receipt is read in airplane mode
onFlowStart:
  - setAirplaneMode: enabled
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: steps/set-up.yaml
- openLink: waterstation-dev://expenses/new
- tapOn:
    id: expense-category
- tapOn: 'Electricity'
- tapOn:
    id: receipt-camera
- tapOn:
    id: receipt-shutter
    enabled: true
- extendedWaitUntil:
    visible:
      id: expense-amount
      text: '300.*'
    timeout: 30000
- assertVisible:
    id: receipt-photo
- tapOn:
    id: expense-save
- openLink: waterstation-dev://dashboard
- assertVisible:
    id: net-profit
    text: '−₱300.00'
