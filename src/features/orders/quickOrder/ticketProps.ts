import type { Day } from '../../../domain/days';
import type { Sale } from '../../../domain/orders/selling';
import type { Product } from '../../../domain/records';
import type { TicketDraft, TicketView } from '../../../forms/orders/ticketDraft';
import type { CustomerCard } from '../../../services/customers/customers';
import type { ChangeDraft } from './useDraft';

/** What Quick Order and each of its parts are given. */
export interface TicketProps {
  /** Those on sale. */
  products: readonly Product[];
  draft: TicketDraft;
  view: TicketView;
  customer: CustomerCard | undefined;
  today: Day;
  /** An earlier day for paper sales. It stays from one ticket to the next. */
  day: Day | undefined;
  onDay: (day: Day | undefined) => void;
  /** The sale that Undo would take back. */
  lastSale: Sale | undefined;
  busy: boolean;
  error: string | undefined;
  onChange: ChangeDraft;
  /** Opens the picker. */
  onPickCustomer: () => void;
  onCustomer: (customerId: number) => void;
  onClear: () => void;
  /** Undefined while the ticket cannot be saved. */
  onSave: (() => void) | undefined;
  onUndo: (sale: Sale) => void;
}
