import type { Day } from '../../../../domain/days';
import type { ExplainedClose } from '../../../../domain/money/drawer/closing';
import type { SqlValue } from '../../../connection';
import { Queries, sparseIndex } from '../../../sql';

export class CloseQueries extends Queries {
  static override readonly indexes = [
    'CREATE INDEX closes_day ON closes (day);',
    sparseIndex('sums', 'countedCloseId'),
  ];

  /** Newest first. */
  private async where(condition: string, params: SqlValue[], limit = -1): Promise<ExplainedClose[]> {
    const rows = await this.selectWith<'closes', { enteredLaterCentavos: number }>(
      'closes',
      [
        `(SELECT coalesce(sum(countedCentavos), 0) FROM sums WHERE countedCloseId = closes.id AND voided IS NULL)
         AS enteredLaterCentavos`,
      ],
      `closes WHERE ${condition} ORDER BY id DESC LIMIT ${limit}`,
      params,
    );
    return rows.map(({ record, enteredLaterCentavos }) => ({ ...record, enteredLaterCentavos }));
  }

  page(limit: number, beforeId = Number.MAX_SAFE_INTEGER): Promise<ExplainedClose[]> {
    return this.where('id < ?1', [beforeId], limit);
  }

  async last(): Promise<ExplainedClose | undefined> {
    return (await this.page(1))[0];
  }

  async find(id: number): Promise<ExplainedClose | undefined> {
    return (await this.where('id = ?1', [id]))[0];
  }

  onDays(days: readonly Day[]): Promise<ExplainedClose[]> {
    return this.where('day IN (SELECT value FROM json_each(?1))', [JSON.stringify(days)]);
  }
}
