import type { Sum } from '../../domain/records';
import { Queries, sparseIndex } from '../sql';
import { CloseQueries } from './money/drawer/closes';
import { DrawerQueries } from './money/drawer/drawer';
import { TakingsQueries } from './money/figures/takings';

export class MoneyQueries extends Queries {
  static override readonly indexes = [
    'CREATE INDEX payments_order ON payments (orderId);',
    sparseIndex('payments', 'sumId'),
    sparseIndex('payments', 'runId'),
    'CREATE INDEX sums_day ON sums (day, kind, amountCentavos, cashCentavos, ewalletCentavos, runId, flagged, voided);',
    sparseIndex('sums', 'customerId', 'day'),
    sparseIndex('sums', 'orderId'),
    sparseIndex('sums', 'runId'),
    'CREATE INDEX sums_unspent ON sums (customerId) WHERE unspentCentavos IS NOT NULL;',
    'CREATE INDEX writeOffs_customer ON writeOffs (customerId, day);',
    'CREATE INDEX writeOffs_day ON writeOffs (day);',
    ...DrawerQueries.indexes,
    ...CloseQueries.indexes,
    ...TakingsQueries.indexes,
  ];

  readonly drawer = new DrawerQueries(this.connection);
  readonly closes = new CloseQueries(this.connection);
  readonly takings = new TakingsQueries(this.connection);

  /** What was handed over when the order was saved. */
  async sumOfSale(orderId: number): Promise<Sum | undefined> {
    return (
      await this.select('sums', 'sums WHERE orderId = ?1 AND withSale ORDER BY id LIMIT 1', [orderId])
    )[0];
  }
}
