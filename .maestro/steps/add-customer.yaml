appId: ph.waterstation.ledger.dev
---
- openLink: waterstation-dev://customers/new
- tapOn:
    id: customer-name
- eraseText
- inputText: 'Test Customer'
- hideKeyboard
- tapOn:
    id: customer-save
