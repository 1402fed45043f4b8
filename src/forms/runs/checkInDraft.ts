import { excessOf, NO_CONTAINERS, sumContainers } from '../../domain/containers/containers';
import { readCount, sumOf } from '../../domain/quantity';
import type { Containers, Product } from '../../domain/records';
import type { ListedStop } from '../../domain/runs/checkIn';
import type { StopSheet } from '../../domain/runs/runSheet';
import { isPending } from '../../domain/runs/runState';
import { readContainers, typedContainers, type TypedContainers } from '../containers/typedContainers';
import { asPlanned, viewDoor, type DoorDraft, type DoorOutcome } from './doorDraft';

/** A row of the check-in sheet. With a reason, the stop failed. */
export interface RowDraft extends DoorDraft {
  failReason?: string;
}

/** The rows that were changed, by order. The others are as planned. */
export type CheckInDraft = Record<number, RowDraft>;

export interface CheckInRow {
  stop: StopSheet;
  draft: RowDraft;
  returned: TypedContainers;
  nothingTaken: boolean;
  /** Left out for a failed stop, and while a field is wrong. */
  outcome?: DoorOutcome;
  /** Left out while a field is wrong. */
  entry?: ListedStop;
}

function viewRow(stop: StopSheet, products: readonly Product[], draft: RowDraft): CheckInRow {
  const { orderId } = stop;
  const { failReason } = draft;
  if (failReason === undefined) {
    // A line counted down to 0 keeps its place on the sheet, and is not delivered.
    const items = draft.items.filter(({ qty }) => readCount(qty) !== 0);
    const { returned, nothingTaken, outcome } = viewDoor(stop, products, { ...draft, items });
    return { stop, draft, returned, nothingTaken, outcome, entry: outcome && { ...outcome.entry, orderId } };
  }
  const typed = draft.returned ?? typedContainers(NO_CONTAINERS);
  const returned = readContainers(typed);
  return {
    stop,
    draft,
    returned: typed,
    nothingTaken: false,
    entry: returned && { orderId, failReason, returned },
  };
}

export interface CheckInView {
  rows: CheckInRow[];
  cashCentavos: number;
  ewalletCentavos: number;
  empties: Containers;
  /** Left out while any row is wrong. */
  stops?: ListedStop[];
}

export function viewCheckIn(
  stops: readonly StopSheet[],
  products: readonly Product[],
  draft: CheckInDraft,
): CheckInView {
  // Empties returned at a customer's first stop are not there to return at their second.
  const left = new Map<number, Containers>();
  const rows = stops.filter(isPending).map((stop) => {
    const customer = stop.customer && {
      ...stop.customer,
      containersHeld: left.get(stop.customer.id) ?? stop.customer.containersHeld,
    };
    const row = viewRow({ ...stop, customer }, products, draft[stop.orderId] ?? asPlanned(stop));
    if (customer)
      left.set(customer.id, excessOf(customer.containersHeld, row.entry?.returned ?? NO_CONTAINERS));
    return row;
  });
  const entries = rows.flatMap((row) => row.entry ?? []);
  return {
    rows,
    cashCentavos: sumOf(rows, (row) => row.outcome?.cashCentavos ?? 0),
    ewalletCentavos: sumOf(rows, (row) => row.outcome?.ewalletCentavos ?? 0),
    empties: sumContainers(entries.map((entry) => entry.returned)),
    stops: entries.length === rows.length ? entries : undefined,
  };
}
