import type { ShownStatus } from '../../domain/orders/orderFilter';
import type { Order } from '../../domain/records';

type Named<Key extends string> = Readonly<Record<Key, string>>;

/** Every word in the file. The screen hands them in, because services know no language. */
export interface ReportWords {
  tabs: Named<'summary' | 'products' | 'orders' | 'expenses' | 'receivables'>;
  summary: Named<
    | 'from'
    | 'to'
    | 'madeOn'
    | 'sales'
    | 'collected'
    | 'cash'
    | 'ewallet'
    | 'expenses'
    | 'netProfit'
    | 'unpaid'
  >;
  /** What a line of the summary counts. */
  meaning: Named<'sales' | 'collected' | 'netProfit' | 'unpaid'>;
  titles: Readonly<Record<'products' | 'orders' | 'expenses' | 'receivables', readonly string[]>>;
  type: Named<Order['type']>;
  status: Named<ShownStatus>;
  opening: string;
  flagged: string;
  everyoneWhoOwes: string;
}
