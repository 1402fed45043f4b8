appId: ph.waterstation.ledger.dev
name: A failed stop returns to the unassigned orders
---
- runFlow: steps/send-run.yaml
- tapOn:
    id: stop-failed
- tapOn: 'Closed'
- tapOn:
    id: fail-save
- openLink: waterstation-dev://deliveries
- assertVisible:
    id: unassigned-order
- assertVisible: '.*Closed.*'
