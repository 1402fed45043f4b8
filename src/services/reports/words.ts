import type { ShownStatus } from '../../domain/orders/orderFilter';
import type { Order, PaymentMethod, Sum } from '../../domain/records';
import type { LineName } from '../../domain/reports/summary';

type Named<Key extends string> = Readonly<Record<Key, string>>;
type Table = 'products' | 'orders' | 'expenses' | 'receivables' | 'sums';
type Line = LineName | 'from' | 'to' | 'madeOn' | 'unpaid' | 'notDelivered';

/** Every word in the file. The screen hands them in, because services know no language. */
export interface ReportWords {
  tabs: Named<Table | 'summary' | 'days'>;
  summary: Named<Line>;
  /** What a line of the summary counts. */
  meaning: Partial<Named<Line>>;
  titles: Readonly<Record<Table, readonly string[]>>;
  date: string;
  method: Named<PaymentMethod>;
  /** Only the kinds that count in Collected are listed. */
  kind: Partial<Named<Sum['kind']>>;
  type: Named<Order['type']>;
  status: Named<ShownStatus>;
  opening: string;
  flagged: string;
  everyoneWhoOwes: string;
}
