type InputRefusal =
  | 'invalidAmount'
  | 'zeroAmount'
  | 'invalidQuantity'
  | 'invalidCount'
  | 'invalidNumber'
  | 'invalidDay'
  | 'futureDay'
  | 'textRequired'
  | 'textTooLong'
  | 'notFound';

type PeopleRefusal =
  | 'notAllowed'
  | 'alreadySetUp'
  | 'invalidPin'
  | 'wrongPin'
  | 'pinDelay'
  | 'wrongRecoveryCode'
  | 'lastOwner'
  | 'driverHasRuns'
  | 'nameTaken'
  | 'notASample';

type OrderRefusal =
  | 'noLines'
  | 'productInactive'
  | 'totalTooLarge'
  | 'customerRequired'
  | 'orderCancelled'
  | 'orderHasPayments'
  | 'totalBelowPaid'
  | 'nothingOwed'
  | 'paidBeforeOrder'
  | 'paymentVoided'
  | 'undoTooLate'
  | 'openingHasNoLines'
  | 'customerFixed';

type CustomerRefusal =
  'customerOwes' | 'customerAwaitsDelivery' | 'customerHoldsContainers' | 'nothingToRecord';

type RunRefusal =
  | 'notADriver'
  | 'noStops'
  | 'tooManyStops'
  | 'orderNotWaiting'
  | 'orderAlreadyOnRun'
  | 'runRemitted'
  | 'runStarted'
  | 'runNotDone'
  | 'stopAlreadyMarked'
  | 'stopNotMarked'
  | 'stopsChanged'
  | 'nothingDelivered'
  | 'orderMovedOn'
  | 'remainderMovedOn';

export type LedgerRefusal = InputRefusal | PeopleRefusal | OrderRefusal | CustomerRefusal | RunRefusal;
