appId: ph.waterstation.ledger.dev
name: A short remittance shows its difference and locks the run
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
- inputText: '480'
- hideKeyboard
- assertVisible:
    id: remit-difference
    text: '−₱20.00'
- tapOn:
    id: remit-confirm
- assertVisible:
    id: run-locked
- assertNotVisible:
    id: remit-confirm
