import { DELIVERING } from './delivering';
import type { Example } from './example';
import { KEEPING } from './keeping';
import { MANAGING } from './managing';
import { SELLING } from './selling';
import { STOCKING } from './stocking';
import { findUseCases } from './useCases';

export const EXAMPLES = [...SELLING, ...DELIVERING, ...STOCKING, ...MANAGING, ...KEEPING];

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
