import { Book, type Stamp } from '../../domain/book';
import { applyEdit, type Edited, type OrderEdit } from '../../domain/orders/editing';
import { balanceOf, isHandedOver } from '../../domain/orders/orderState';
import type { Order, PaymentMethod } from '../../domain/records';
import { Refusal } from '../../domain/refusal';

export type Settling = PaymentMethod | 'account';

export interface EditView extends Partial<Edited> {
  /** How the difference is settled, and the ways that it could be. */
  settling: Settling;
  ways: Settling[];
  problem?: Refusal;
  edit?: OrderEdit;
}

type ScratchRecords = Parameters<typeof Book.scratch>[1];

/** Money comes and goes the way that the order was paid. A debt, or water still to deliver, is settled later. */
function usualSettling(before: Order, records: ScratchRecords, differenceCentavos: number): Settling {
  if (
    before.customerId !== undefined &&
    differenceCentavos > 0 &&
    (balanceOf(before) > 0 || !isHandedOver(before))
  )
    return 'account';
  const paidBy = records.payments?.find((part) => part.orderId === before.id && !part.voided)?.method;
  return differenceCentavos > 0 ? (paidBy ?? 'cash') : 'cash';
}

/** Tries the edit on a scratch book, so the screen shows what the rule itself would do. */
export function viewEdit(
  records: ScratchRecords,
  stamp: Stamp,
  before: Order,
  typed: OrderEdit,
  chosen: Settling | undefined,
): EditView {
  const named = (typed.customerId ?? before.customerId) !== undefined;
  const ways: Settling[] = named ? ['cash', 'ewallet', 'account'] : ['cash', 'ewallet'];
  const tryOut = (edit: OrderEdit): Edited => applyEdit(Book.scratch(stamp, records), edit);
  try {
    const settling =
      chosen ?? usualSettling(before, records, tryOut({ ...typed, settleBy: 'cash' }).differenceCentavos);
    const edit = { ...typed, settleBy: settling === 'account' ? undefined : settling };
    return { ...tryOut(edit), settling, ways, edit };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { settling: chosen ?? 'cash', ways, problem: error };
  }
}
