appId: ph.waterstation.ledger.dev
name: A paid walk-in order counts in today's sales
---
- runFlow:
    file: steps/open-shop.yaml
    env:
      PRICE: '25'
- runFlow:
    file: steps/sell.yaml
    env:
      QUANTITY: '3'
- openLink: waterstation-dev://orders
- assertVisible: '.*Completed.*'
- openLink: waterstation-dev://dashboard
- assertVisible:
    id: sales-today
    text: '₱75.00'
- assertVisible:
    id: receivables
    text: '₱0.00'
