appId: ph.waterstation.ledger.dev
name: A new station shows zero and what to do first
---
- runFlow: steps/set-up.yaml
- assertVisible: 'Add your first product'
