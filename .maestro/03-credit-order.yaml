appId: ph.waterstation.ledger.dev
name: A part-paid order is listed as unpaid
---
- runFlow:
    file: steps/open-shop.yaml
    env:
      PRICE: '100'
- runFlow: steps/add-customer.yaml
- runFlow:
    file: steps/order-delivery.yaml
    env:
      PAID: '40'
- openLink: waterstation-dev://dashboard
- assertVisible:
    id: receivables
    text: '₱60.00'
- tapOn:
    id: receivables
- assertVisible:
    id: debtor-row
- assertVisible: '.*Test Customer.*'
