import type { Fields, RecordOf } from '../fields';
import type { CONTAINER_TYPES } from './common';
import { CONTAINERS_RECORDS } from './containers';
import { CUSTOMERS_RECORDS } from './customers';
import { EXPENSES_RECORDS } from './expenses';
import { INVENTORY_RECORDS } from './inventory';
import { MAINTENANCE_RECORDS } from './maintenance';
import { MONEY_RECORDS } from './money';
import { ORDERS_RECORDS } from './orders';
import { PEOPLE_RECORDS } from './people';
import { PHONE_RECORDS } from './phone';
import { RUNS_RECORDS } from './runs';
import { STATION_RECORDS } from './station';

export { CONTAINER_TYPES } from './common';
export { PRODUCT_KINDS } from './inventory';
export { MAINTENANCE_KINDS } from './maintenance';
export { PAYMENT_METHODS, SUM_KINDS } from './money';
export { ORDER_STATUSES } from './orders';
export { ROLES } from './people';

export const SCHEMA_VERSION = 2;

/** Every collection with its fields. */
export const RECORDS = {
  ...STATION_RECORDS,
  ...PEOPLE_RECORDS,
  ...INVENTORY_RECORDS,
  ...CUSTOMERS_RECORDS,
  ...RUNS_RECORDS,
  ...ORDERS_RECORDS,
  ...MONEY_RECORDS,
  ...CONTAINERS_RECORDS,
  ...MAINTENANCE_RECORDS,
  ...EXPENSES_RECORDS,
  ...PHONE_RECORDS,
};

export type Collection = keyof typeof RECORDS;

function withParents(collection: Collection): Collection[] {
  const parents = Object.values<Fields[string]>(RECORDS[collection]).flatMap((field) =>
    field.kind === 'reference' && field.collection !== collection
      ? withParents(field.collection as Collection)
      : [],
  );
  return [...parents, collection];
}

/** Each comes after those that it refers to. SQLite scans a table for every row saved before its parent. */
export const COLLECTIONS = [...new Set((Object.keys(RECORDS) as Collection[]).flatMap(withParents))];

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
export type Sum = Records['sums'];
export type WriteOff = Records['writeOffs'];
export type OrderChange = Records['orderChanges'];
export type Payment = Records['payments'];
export type StockMove = Records['stockMoves'];
export type ContainerMove = Records['containerMoves'];
export type Receipt = Records['receipts'];
export type MaintenanceItem = Records['maintenanceItems'];
export type MaintenanceLog = Records['maintenanceLogs'];
export type Expense = Records['expenses'];

export type Language = NonNullable<Profile['language']>;
export type Role = Profile['role'];
export type Stop = Run['stops'][number];
export type Line = Order['lines'][number];
export type PaymentMethod = Payment['method'];
export type ContainerType = (typeof CONTAINER_TYPES)[number];
export type Containers = Customer['containersHeld'];

/** The collections whose records carry the key of the form that saved them. */
export type Keyed = { [C in Collection]: 'key' extends keyof Records[C] ? C : never }[Collection];
