import { BACKUP } from './areas/backup';
import { CONTAINERS } from './areas/containers';
import { CUSTOMERS } from './areas/customers';
import { EXPENSES } from './areas/expenses';
import { INSIGHTS } from './areas/insights';
import { INVENTORY } from './areas/inventory';
import { MAINTENANCE } from './areas/maintenance';
import { MONEY } from './areas/money';
import { ORDERS } from './areas/orders';
import { PEOPLE } from './areas/people';
import { PHONE } from './areas/phone';
import { REPORTS } from './areas/reports';
import { RUNS } from './areas/runs';
import { STATION } from './areas/station';
import type { Example } from './example';
import { findUseCases } from './useCases';

export const EXAMPLES = [
  BACKUP,
  CONTAINERS,
  CUSTOMERS,
  EXPENSES,
  INSIGHTS,
  INVENTORY,
  MAINTENANCE,
  MONEY,
  ORDERS,
  PEOPLE,
  PHONE,
  REPORTS,
  RUNS,
  STATION,
].flat();

export interface Entry extends Example {
  name: string;
}

/** A valid call for each use case. The role, fault and query-plan tests and the benchmark all go through it. */
export async function catalogue(): Promise<{ entries: Entry[]; missing: string[] }> {
  const useCases = [...(await findUseCases())];
  const entries = EXAMPLES.map((example) => ({
    ...example,
    name: useCases.find(([, useCase]) => useCase === example.useCase)![0],
  }));
  const missing = useCases
    .map(([name]) => name)
    .filter((name) => !entries.some((entry) => entry.name === name));
  return { entries, missing };
}
