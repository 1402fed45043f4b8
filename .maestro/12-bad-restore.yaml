# Needs any text file named "Test notes.txt" in Downloads.
appId: ph.waterstation.ledger.dev
name: A file that is not a backup changes nothing
---
- runFlow:
    file: steps/open-shop.yaml
    env:
      PRICE: '25'
- runFlow:
    file: steps/sell.yaml
    env:
      QUANTITY: '3'
- openLink: waterstation-dev://backup
- tapOn:
    id: restore-pick
- tapOn: 'Test notes.*'
- assertVisible:
    id: restore-error
- openLink: waterstation-dev://dashboard
- assertVisible:
    id: sales-today
    text: '₱75.00'
