// Both versions of Billing have these calls. They reject with `reason: 'store'` if the store cannot be reached.
//   getPlans()        [{ id, price }]
//   purchase(planId)  a receipt, or null if the buyer cancels; rejects with `pending` if it awaits payment or approval
//   restore()         the receipts of running subscriptions, after signing in to the store if need be
//   receipts()        the same, without ever asking anything
//   finish(receipt)   tells the store that Premium was delivered
//   entitlement()     when Premium ends, or null
export * from './storeBilling';
export * from './testBilling';
