# A new station with one product at PRICE.
appId: ph.waterstation.ledger.dev
---
- runFlow: set-up.yaml
- openLink: waterstation-dev://products/new
- tapOn:
    id: product-name
- eraseText
- inputText: 'Test refill'
- hideKeyboard
- tapOn:
    id: product-price
- eraseText
- inputText: '${PRICE}'
- hideKeyboard
- tapOn:
    id: product-save
