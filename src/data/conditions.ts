// SQLite uses a partial index only for a query that repeats its condition, so each is written once.
export const UNPAID =
  "paidCentavos < totalCentavos AND writtenOffCentavos IS NOT totalCentavos - paidCentavos AND status <> 'cancelled'";
export const UNREMITTED = "status <> 'remitted'";
/** A run whose hand-in the station has received. Its driver holds nothing, though the owner has yet to confirm. */
export const HAND_IN_RECEIVED = "coalesce(handIn ->> 'cashCentavos' = receivedCashCentavos, false)";

/** Goes after FROM. Reading through this index costs the same in year ten as in week one. */
export const UNPAID_ORDERS = `orders INDEXED BY orders_unpaid WHERE ${UNPAID}`;
/** An order that counts in sales and habits: not cancelled, not an opening balance, not a visit. */
export const SALE = "status <> 'cancelled' AND lines <> '[]'";

/** What is left to pay on a row of UNPAID_ORDERS. */
export const BALANCE = 'totalCentavos - paidCentavos - coalesce(writtenOffCentavos, 0)';
