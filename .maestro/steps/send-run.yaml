# A run with four unpaid stops of ₱125, left open on the driver's screen.
appId: ph.waterstation.ledger.dev
---
- runFlow:
    file: open-shop.yaml
    env:
      PRICE: '125'
- runFlow: add-customer.yaml
- openLink: waterstation-dev://profiles/new
- tapOn:
    id: profile-name
- eraseText
- inputText: 'Test Driver'
- hideKeyboard
- tapOn:
    id: role-driver
- tapOn:
    id: profile-save
- repeat:
    times: 4
    commands:
      - runFlow:
          file: order-delivery.yaml
          env:
            PAID: '0'
- openLink: waterstation-dev://runs/new
- tapOn: 'Test Driver'
- tapOn:
    id: plan-select-all
- tapOn:
    id: plan-save
- assertVisible:
    id: run-drive
- openLink: waterstation-dev://runs/1/drive
