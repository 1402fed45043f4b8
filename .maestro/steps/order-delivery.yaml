appId: ph.waterstation.ledger.dev
---
- openLink: waterstation-dev://quick-order
- tapOn:
    id: product-tile
- tapOn:
    id: order-customer
- tapOn:
    id: customer-row
- tapOn:
    id: type-delivery
- tapOn:
    id: order-paid
- eraseText
- inputText: '${PAID}'
- hideKeyboard
- tapOn:
    id: order-save
- assertVisible:
    id: order-undo
