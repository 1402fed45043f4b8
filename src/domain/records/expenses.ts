import { day, instant, money, optional, reference, text } from '../fields';
import { flagged, id, key, note } from './common';

export const EXPENSES_RECORDS = {
  receipts: { id, imageUri: text, ocrText: note, capturedAt: instant },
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
    payEntryId: optional(reference('payEntries')),
    /** Set if it was paid out of the drawer: the move that took the cash. */
    drawerMoveId: optional(reference('drawerMoves')),
  },
};
