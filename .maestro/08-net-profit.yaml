appId: ph.waterstation.ledger.dev
name: An expense comes off net profit
---
- runFlow:
    file: steps/open-shop.yaml
    env:
      PRICE: '250'
- runFlow:
    file: steps/sell.yaml
    env:
      QUANTITY: '4'
- openLink: waterstation-dev://expenses/new
- tapOn:
    id: expense-category
- tapOn: 'Electricity'
- tapOn:
    id: expense-amount
- eraseText
- inputText: '300'
- hideKeyboard
- tapOn:
    id: expense-save
- openLink: waterstation-dev://dashboard
- assertVisible:
    id: net-profit
    text: '₱700.00'
