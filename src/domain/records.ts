import {
  boolean,
  choice,
  count,
  day,
  group,
  instant,
  integer,
  list,
  measure,
  money,
  optional,
  reference,
  signedMoney,
  text,
  type RecordOf,
} from './fields';

export const SCHEMA_VERSION = 1;

export const ROLES = ['owner', 'staff', 'driver'] as const;
export const CONTAINER_TYPES = ['gallon', 'slim'] as const;
export const PRODUCT_KINDS = ['refill', 'new', 'item'] as const;
export const PAYMENT_METHODS = ['cash', 'ewallet'] as const;
export const MAINTENANCE_KINDS = ['filter', 'vehicle', 'equipment'] as const;
export const ORDER_STATUSES = ['open', 'assigned', 'delivered', 'failed', 'cancelled', 'completed'] as const;

const id = integer;
const note = optional(text);
/** An amount on this record could not be read from a backup, and is stored as 0. */
const flagged = optional(boolean);
/** Made by the form that saves the record, so that saving twice gives one record. */
const key = optional(text);
const containers = group({ gallon: count, slim: count });
const lines = list(group({ productId: reference('products'), qty: count, unitPriceCentavos: money }));

const stop = {
  orderId: reference('orders'),
  seq: count,
  outcome: choice(['pending', 'delivered', 'failed']),
  failReason: note,
  returned: containers,
  /** Cash only. E-wallet money is on the stop's payments. */
  collectedCentavos: money,
  at: optional(instant),
  /** Full containers handed over, kept here so that a remitted run stays as it was recorded. */
  delivered: optional(containers),
  /** The order's lines before the driver changed a quantity, for Undo. */
  plannedLines: optional(lines),
  /** Added by the driver, so its containers come out of the spares. */
  onRoad: optional(boolean),
  /** The order that carries what was paid ahead and not taken. */
  remainderOrderId: optional(reference('orders')),
};

/** Every collection with its fields. A collection comes after those that it refers to. */
export const RECORDS = {
  stations: {
    id: text,
    name: text,
    currency: choice(['PHP']),
    createdAt: instant,
    schemaVersion: integer,
    sample: optional(boolean),
    expenseCategories: list(text),
    defaultReorderLevel: measure,
    lastBackupAt: optional(instant),
  },
  profiles: {
    id,
    name: text,
    role: choice(ROLES),
    pinHash: optional(text),
    active: boolean,
    recoveryHash: optional(text),
    wrongPins: optional(count),
    lastWrongPinAt: optional(instant),
  },
  products: {
    id,
    name: text,
    containerType: choice([...CONTAINER_TYPES, 'other']),
    priceCentavos: money,
    kind: choice(PRODUCT_KINDS),
    active: boolean,
    /** A new container that the customer buys, so it is not counted as held. */
    soldNotLent: optional(boolean),
    flagged,
  },
  customers: {
    id,
    name: text,
    phone: note,
    area: note,
    addressNote: note,
    containersHeld: containers,
    archived: boolean,
    createdAt: instant,
    /** Deleted, but kept by name because old records refer to them. */
    deleted: optional(boolean),
    prices: optional(list(group({ productId: reference('products'), priceCentavos: money }))),
    key,
    flagged,
  },
  supplies: {
    id,
    name: text,
    unit: text,
    onHand: measure,
    reorderLevel: measure,
    perUnitOfProduct: list(group({ productId: reference('products'), qty: measure })),
    archived: optional(boolean),
  },
  routes: {
    id,
    name: text,
    /** Sunday is 0. */
    weekdays: list(count),
    driverId: optional(reference('profiles')),
    customerIds: list(reference('customers')),
  },
  runs: {
    id,
    driverId: reference('profiles'),
    date: day,
    status: choice(['planned', 'active', 'done', 'remitted']),
    stops: list(group(stop)),
    /** Not a reference: a route may be deleted while its runs stay. */
    routeId: optional(integer),
    /** Full containers taken beyond the orders. */
    spares: optional(containers),
    /** Full containers that left the station, fixed at the first stop. */
    loaded: optional(containers),
    /** Full containers counted back in at the station. */
    broughtBack: optional(containers),
    /** What the driver entered, waiting for the owner to confirm. */
    handIn: optional(
      group({ cashCentavos: money, spentCentavos: money, spentCategory: note, note, at: instant }),
    ),
    key,
    flagged,
  },
  orders: {
    id,
    number: count,
    customerId: optional(reference('customers')),
    type: choice(['walkin', 'delivery']),
    status: choice(ORDER_STATUSES),
    lines,
    totalCentavos: money,
    createdAt: instant,
    createdBy: reference('profiles'),
    day,
    /** The sum of its payments that are not void. */
    paidCentavos: money,
    /** The run that it is on, was delivered on or last failed on. */
    runId: optional(reference('runs')),
    failReason: note,
    /** A debt from before the app. It has no lines and is not a sale. */
    opening: optional(boolean),
    key,
    flagged,
  },
  remittances: {
    id,
    runId: reference('runs'),
    expectedCentavos: money,
    /** Cash handed over plus money spent on the road. */
    receivedCentavos: money,
    diffCentavos: signedMoney,
    note,
    confirmedBy: reference('profiles'),
    at: instant,
    spentCentavos: optional(money),
    flagged,
  },
  payments: {
    id,
    orderId: reference('orders'),
    amountCentavos: money,
    method: choice(PAYMENT_METHODS),
    receivedBy: reference('profiles'),
    at: instant,
    remittanceId: optional(reference('remittances')),
    day,
    /** With stopOrderId, the stop where it was taken. That differs from orderId for an old debt. */
    runId: optional(reference('runs')),
    stopOrderId: optional(integer),
    /** The payment that this part was cut from when an order was split at a stop. */
    splitFromId: optional(integer),
    voided: optional(group({ reason: text, by: reference('profiles'), at: instant })),
    key,
    flagged,
  },
  stockMoves: {
    id,
    supplyId: reference('supplies'),
    delta: measure,
    reason: choice(['purchase', 'usage', 'adjust']),
    orderId: optional(reference('orders')),
    at: instant,
    day,
    note,
    key,
  },
  containerMoves: {
    id,
    customerId: reference('customers'),
    type: choice(CONTAINER_TYPES),
    reason: choice(['opening', 'stop', 'edit', 'reversal', 'return', 'loan', 'loss', 'recount']),
    /** What was counted going out to the customer, and coming back. */
    given: count,
    taken: count,
    /** What that did to the number held, which never goes below zero. */
    change: integer,
    orderId: optional(reference('orders')),
    runId: optional(reference('runs')),
    at: instant,
    day,
    note,
    key,
  },
  receipts: { id, imageUri: text, ocrText: note, capturedAt: instant },
  maintenanceItems: {
    id,
    name: text,
    kind: choice(MAINTENANCE_KINDS),
    intervalDays: optional(count),
    intervalKm: optional(count),
    lastServiceAt: optional(instant),
    lastOdometer: optional(count),
    intervalLitres: optional(count),
    lastLitres: optional(count),
    /** The latest readings, which can be updated without a service. */
    odometer: optional(count),
    litres: optional(count),
    /** Where an item that was never serviced counts from. */
    start: optional(group({ day, odometer: optional(count), litres: optional(count) })),
    archived: optional(boolean),
  },
  maintenanceLogs: {
    id,
    itemId: reference('maintenanceItems'),
    date: day,
    costCentavos: money,
    odometer: optional(count),
    note,
    receiptId: optional(reference('receipts')),
    litres: optional(count),
    key,
    flagged,
  },
  expenses: {
    id,
    date: day,
    category: text,
    amountCentavos: money,
    note,
    receiptId: optional(reference('receipts')),
    maintenanceLogId: optional(reference('maintenanceLogs')),
    stockMoveId: optional(reference('stockMoves')),
    remittanceId: optional(reference('remittances')),
    key,
    flagged,
  },
};

export type Collection = keyof typeof RECORDS;
export const COLLECTIONS = Object.keys(RECORDS) as Collection[];

export type IdOf<C extends Collection> = C extends 'stations' ? string : number;
export type Records = { [C in Collection]: RecordOf<(typeof RECORDS)[C]> & { id: IdOf<C> } };
/** The collections with integer ids: all but the station. */
export type Numbered = Exclude<Collection, 'stations'>;

export type Station = Records['stations'];
export type Profile = Records['profiles'];
export type Product = Records['products'];
export type Customer = Records['customers'];
export type Supply = Records['supplies'];
export type Route = Records['routes'];
export type Run = Records['runs'];
export type Order = Records['orders'];
export type Remittance = Records['remittances'];
export type Payment = Records['payments'];
export type StockMove = Records['stockMoves'];
export type ContainerMove = Records['containerMoves'];
export type Receipt = Records['receipts'];
export type MaintenanceItem = Records['maintenanceItems'];
export type MaintenanceLog = Records['maintenanceLogs'];
export type Expense = Records['expenses'];

export type Role = Profile['role'];
export type Stop = Run['stops'][number];
export type Line = Order['lines'][number];
export type PaymentMethod = Payment['method'];
export type ContainerType = (typeof CONTAINER_TYPES)[number];
export type Containers = Customer['containersHeld'];
