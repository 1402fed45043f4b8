import type { LedgerRefusal } from '../../../domain/refusals/ledger';

export const ledger = {
  invalidAmount: 'Enter a valid amount',
  zeroAmount: 'Enter an amount above ₱0',
  invalidQuantity: 'Enter a whole number from 1 to 99,999',
  invalidCount: 'Enter a whole number from 0 to 99,999',
  invalidNumber: 'Enter a number, such as 250 or 18.9',
  invalidDay: 'Enter a valid date',
  futureDay: 'Pick today or an earlier day',
  textRequired: 'Fill this in',
  textTooLong: 'Keep this to {{max}} characters',
  notFound: 'That record does not exist. It may have been deleted.',

  notAllowed: 'This profile may not do that. Ask the owner.',
  alreadySetUp: 'This device already has a station.',
  invalidPin: 'Enter all 4 digits',
  wrongPin: 'Wrong PIN. Try again.',
  pinDelay: 'Too many wrong PINs. Try again in {{seconds}} seconds.',
  wrongRecoveryCode: 'That is not the recovery code for this profile.',
  lastOwner: 'The station needs one active owner. Make another profile an owner first.',
  driverHasRuns: '{{name}} has a run that is not remitted. Remit it, or give it to another driver, first.',
  nameTaken: 'The name “{{name}}” is already in use.',
  notASample: 'This is a real station, not the sample.',

  noLines: 'Add at least one product',
  productInactive: '{{name}} is no longer on sale.',
  totalTooLarge: 'One order can be at most ₱1,000,000. Split it in two.',
  customerRequired: 'Pick a customer for a delivery or an unpaid balance',
  orderCancelled: 'This order is cancelled.',
  orderHasPayments: 'This order has payments. The owner can void them, and then it can be cancelled.',
  totalBelowPaid:
    '{{paidCentavos}} is already paid, which is more than the new total. The owner can void a payment first.',
  nothingOwed: 'Nothing is owed.',
  paidBeforeOrder: 'That day is before the order was made. Pick a later day.',
  paymentVoided: 'This payment is already void.',
  undoTooLate: 'It is too late to undo this order. Open it in Orders to change or cancel it.',
  openingHasNoLines: 'An opening balance has no products. Cancel it and enter it again on the customer.',
  customerFixed: 'This order was delivered to its customer. Undo the stop to change who it is for.',

  customerOwes: 'This customer still owes {{balanceCentavos}}. Archive them instead.',
  customerAwaitsDelivery: 'This customer has an order still to deliver. Deliver or cancel it first.',
  customerHoldsContainers:
    'This customer still holds containers. Record their return, or archive the customer.',
  nothingToRecord: 'These counts change nothing.',

  notADriver: '{{name}} is not an active driver.',
  noStops: 'Pick at least one stop',
  tooManyStops: 'A run can have at most {{max}} stops. Plan a second run.',
  orderNotWaiting: 'Order #{{number}} is no longer waiting for a run.',
  orderAlreadyOnRun:
    'Order #{{number}} already failed on this run. Undo that stop, or put it on another run.',
  runRemitted: 'That run is remitted, so its record cannot change.',
  runStarted: 'This run has started. Pass its stops to another run, or end it early.',
  runNotDone: 'Some stops are not marked yet. Mark them, or end the run early.',
  stopAlreadyMarked: 'This stop is already marked.',
  stopNotMarked: 'This stop is not marked yet.',
  stopsChanged: 'The stops on this run have changed. Look at them again.',
  nothingDelivered: 'Nothing was taken. Mark the stop as failed instead.',
  orderMovedOn: 'Order #{{number}} has since gone on another run, so this stop cannot be undone.',
  remainderMovedOn:
    'The rest of this order, #{{number}}, has since gone on another run or to another customer.',
} as const satisfies Record<LedgerRefusal, string>;
