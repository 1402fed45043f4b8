import type { Expense } from '../../../../domain/records';
import type { PayAccount, PayEntry, PayTerms, UnpaidDay } from '../../../../domain/runs/pay/account';
import { Queries, sparseIndex } from '../../../sql';

/** The full containers of one type that the run in `runs` delivered. */
export const deliveredOnRun = (type: 'gallon' | 'slim'): string =>
  `(SELECT total(value ->> '$.delivered.${type}') FROM json_each(runs.stops))`;

const unpaidDays = (from: string): string => `
  SELECT date AS day, count(*) AS runs, max(remittances.id) AS lastRemittanceId,
    sum(${deliveredOnRun('gallon')}) AS gallon, sum(${deliveredOnRun('slim')}) AS slim,
    sum(max(-diffCentavos, 0)) AS shortageCentavos,
    EXISTS (SELECT 1 FROM runs AS other INDEXED BY runs_driver CROSS JOIN remittances AS paid ON paid.runId = other.id
      WHERE other.driverId = ?1 AND other.date = runs.date AND paid.id <= ?3) AS wagePaid
  FROM ${from} WHERE driverId = ?1 AND date >= ?2 GROUP BY date ORDER BY date`;

// Remittances are numbered as they are confirmed, so those after a slip's last are the unpaid ones, whatever their days.
const AFTER_SLIP = unpaidDays('remittances CROSS JOIN runs ON runs.id = runId AND remittances.id > ?3');
const FROM_START = unpaidDays('runs INDEXED BY runs_driver CROSS JOIN remittances ON runId = runs.id');

const SPENDING_OWED = `SELECT max(0,
  (SELECT total(owedToDriverCentavos) FROM remittances INDEXED BY remittances_owedToDriverCentavos
    CROSS JOIN runs ON runs.id = runId WHERE owedToDriverCentavos > 0 AND driverId = ?1)
  - (SELECT total(amountCentavos) FROM payEntries INDEXED BY payEntries_standing
    WHERE driverId = ?1 AND kind = 'spendingRepaid' AND takenBack IS NULL)) AS centavos`;

export class PayQueries extends Queries {
  static override readonly indexes = [
    'CREATE UNIQUE INDEX payTerms_driver ON payTerms (driverId);',
    'CREATE INDEX payEntries_driver ON payEntries (driverId);',
    'CREATE INDEX payEntries_standing ON payEntries (driverId, kind) WHERE takenBack IS NULL;',
    sparseIndex('expenses', 'payEntryId'),
    sparseIndex('remittances', 'owedToDriverCentavos', 'runId'),
  ];

  async account(driverId: number): Promise<PayAccount> {
    const [terms] = await this.select('payTerms', 'payTerms WHERE driverId = ?1', [driverId]);
    const entries = await this.select(
      'payEntries',
      `payEntries INDEXED BY payEntries_driver WHERE driverId = ?1 AND takenBack IS NULL
        AND id >= coalesce((SELECT max(id) FROM payEntries INDEXED BY payEntries_standing
          WHERE driverId = ?1 AND kind = 'pay' AND takenBack IS NULL), 0) ORDER BY id`,
      [driverId],
    );
    const lastPay = entries.find(({ kind }) => kind === 'pay');
    return {
      driverId,
      terms,
      lastPay,
      since: entries.filter((entry) => entry !== lastPay),
      unpaid: terms ? await this.unpaid(terms, lastPay) : [],
      spendingOwedCentavos: (await this.figure(SPENDING_OWED, [driverId])).centavos,
    };
  }

  /** Newest first, with those that were taken back. */
  entries(driverId: number, limit: number, beforeId = Number.MAX_SAFE_INTEGER): Promise<PayEntry[]> {
    const from =
      'payEntries INDEXED BY payEntries_driver WHERE driverId = ?1 AND id < ?2 ORDER BY id DESC LIMIT ?3';
    return this.select('payEntries', from, [driverId, beforeId, limit]);
  }

  /** None or one. */
  expenseOf(entryId: number): Promise<Expense[]> {
    return this.select('expenses', 'expenses WHERE payEntryId = ?1', [entryId]);
  }

  private async unpaid({ driverId, startDay }: PayTerms, lastPay?: PayEntry): Promise<UnpaidDay[]> {
    const rows = await this.connection.query<Omit<UnpaidDay, 'wagePaid'> & { wagePaid: number }>(
      lastPay ? AFTER_SLIP : FROM_START,
      [driverId, startDay, lastPay?.slip?.lastRemittanceId ?? null],
    );
    return rows.map((row) => ({ ...row, wagePaid: row.wagePaid === 1 }));
  }
}
