appId: ph.waterstation.ledger.dev
---
- launchApp:
    clearState: true
- tapOn:
    id: station-name
- eraseText
- inputText: 'Test Station'
- hideKeyboard
- tapOn:
    id: setup-save
- assertVisible:
    id: sales-today
    text: '₱0.00'
