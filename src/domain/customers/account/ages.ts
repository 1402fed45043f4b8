import { daysBetween, type Day } from '../../days';

export const DEBT_AGES = ['week', 'month', 'twoMonths', 'older', 'notDelivered'] as const;
export type DebtAge = (typeof DEBT_AGES)[number];

/** What one customer owes for one day's orders. */
export interface DatedDebt {
  customerId: number;
  day: Day;
  handedOver: number;
  centavos: number;
}

export type AgedCentavos = Partial<Record<DebtAge, number>>;

export interface DebtAges {
  all: AgedCentavos;
  byCustomer: Record<number, AgedCentavos>;
}

function ageOf({ day, handedOver }: DatedDebt, today: Day): DebtAge {
  if (!handedOver) return 'notDelivered';
  const days = daysBetween(day, today);
  return days <= 7 ? 'week' : days <= 30 ? 'month' : days <= 60 ? 'twoMonths' : 'older';
}

/** Each peso is under one age, so together they make the receivables. */
export function agesOf(debts: readonly DatedDebt[], today: Day): DebtAges {
  const ages: DebtAges = { all: {}, byCustomer: {} };
  for (const debt of debts) {
    const age = ageOf(debt, today);
    for (const totals of [ages.all, (ages.byCustomer[debt.customerId] ??= {})])
      totals[age] = (totals[age] ?? 0) + debt.centavos;
  }
  return ages;
}
