appId: ph.waterstation.ledger.dev
name: An invalid amount cannot be remitted
---
- runFlow: steps/send-run.yaml
- repeat:
    times: 4
    commands:
      - tapOn:
          id: stop-delivered
          enabled: true
- openLink: waterstation-dev://runs/1/remit
- assertVisible:
    id: remit-expected
    text: '₱500.00'
- tapOn:
    id: remit-received
- eraseText
- inputText: 'abc'
- hideKeyboard
- assertVisible: 'Enter a valid amount'
- assertVisible:
    id: remit-confirm
    enabled: false
- tapOn:
    id: remit-received
- eraseText
- inputText: '-5'
- hideKeyboard
- assertVisible: 'Enter a valid amount'
- assertVisible:
    id: remit-confirm
    enabled: false
