appId: ph.waterstation.ledger.dev
---
- openLink: waterstation-dev://quick-order
- tapOn:
    id: product-tile
- tapOn:
    id: quantity-${QUANTITY}
- tapOn:
    id: order-save
- assertVisible:
    id: order-undo
