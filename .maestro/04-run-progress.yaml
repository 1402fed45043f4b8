appId: ph.waterstation.ledger.dev
name: The Dashboard follows a driver's progress
---
- runFlow: steps/send-run.yaml
- repeat:
    times: 2
    commands:
      - tapOn:
          id: stop-delivered
          enabled: true
- openLink: waterstation-dev://dashboard
- assertVisible: '.*2/4.*'
