import { Queries, sparseIndex } from '../sql';

export class MoneyQueries extends Queries {
  static override readonly indexes = [
    'CREATE INDEX payments_order ON payments (orderId);',
    'CREATE INDEX payments_day ON payments (day, method, amountCentavos, flagged, voided);',
    sparseIndex('payments', 'runId'),
  ];

  async paidWithKey(key: string): Promise<number> {
    return (await this.figure('SELECT sum(amountCentavos) AS centavos FROM payments WHERE "key" = ?1', [key]))
      .centavos;
  }
}
