import { compare, flagged, READABLE, type Checks } from '../../audit/check';
import { deliveredOnRun } from './accounts';

const LABEL = "(SELECT name FROM profiles WHERE id = driverId) || ', ' || day";
const slip = (path: string): string => `(slip ->> '$.${path}')`;

/** Each slip that stands, with what the one before it left, and the entries between the two. */
const SLIPS = `(SELECT *,
    lag(id, 1, 0) OVER own AS earlierId,
    lag(${slip('lastRemittanceId')}, 1, ${Number.MIN_SAFE_INTEGER}) OVER own AS paidThrough,
    lag(${slip('advanceLeftCentavos')}, 1, 0) OVER own AS advanceCarried,
    lag(${slip('shortageLeftCentavos')}, 1, 0) OVER own AS shortageCarried,
    (SELECT startDay FROM payTerms WHERE payTerms.driverId = payEntries.driverId) AS startDay
  FROM payEntries WHERE kind = 'pay' AND takenBack IS NULL WINDOW own AS (PARTITION BY driverId ORDER BY id)
) AS slips WHERE ${READABLE}`;

const ofItsRuns = (value: string): string => `(SELECT total(${value})
  FROM remittances CROSS JOIN runs ON runs.id = runId WHERE runs.driverId = slips.driverId AND date >= startDay
    AND remittances.id > paidThrough AND remittances.id <= ${slip('lastRemittanceId')})`;

const ofItsEntries = (kinds: string): string => `(SELECT total(amountCentavos) FROM payEntries AS other
  WHERE other.driverId = slips.driverId AND other.id > earlierId AND other.id < slips.id
    AND other.takenBack IS NULL AND other.kind IN (${kinds}))`;

const EXPENSE = `CASE WHEN takenBack IS NOT NULL THEN 0 WHEN kind = 'advance' THEN amountCentavos
  WHEN kind = 'pay' THEN ${slip('earnedCentavos')} - ${slip('advanceDeductedCentavos')} END`;

export const PAY_CHECKS = {
  payEarned: {
    pesos: true,
    // The days are taken as stored: moving a wrong date can merge two days after both were paid.
    sql: compare(
      LABEL,
      slip('earnedCentavos'),
      `${ofItsRuns(deliveredOnRun('gallon'))} * ${slip('rates.gallonCentavos')}
        + ${ofItsRuns(deliveredOnRun('slim'))} * ${slip('rates.slimCentavos')}
        + ${slip('days')} * ${slip('rates.dayCentavos')}`,
      SLIPS,
    ),
  },
  payAdvances: {
    pesos: true,
    sql: compare(
      LABEL,
      `${slip('advanceDeductedCentavos')} + ${slip('advanceLeftCentavos')}`,
      `advanceCarried + ${ofItsEntries("'advance'")}`,
      SLIPS,
    ),
  },
  payShortages: {
    pesos: true,
    sql: compare(
      LABEL,
      `${slip('shortageDeductedCentavos')} + ${slip('shortageLeftCentavos')}`,
      `shortageCarried + ${ofItsRuns('max(-diffCentavos, 0)')} - ${ofItsEntries("'shortageRepaid', 'shortageForgiven'")}`,
      SLIPS,
    ),
  },
  payExpense: {
    pesos: true,
    sql: compare(
      LABEL,
      '(SELECT total(amountCentavos) FROM expenses WHERE payEntryId = payEntries.id)',
      EXPENSE,
      `payEntries WHERE ${READABLE}`,
    ),
  },
  flaggedPay: {
    sql: `${flagged('payEntries', LABEL)} AND takenBack IS NULL
      UNION ALL ${flagged('payTerms', '(SELECT name FROM profiles WHERE id = driverId)')}`,
  },
} satisfies Checks;
