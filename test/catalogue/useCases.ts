import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { UseCase } from '../../src/services/useCase';

export type AnyUseCase = UseCase<unknown, unknown>;

const SERVICES = join(process.cwd(), 'src/services');

function isUseCase(value: unknown): value is AnyUseCase {
  return typeof value === 'object' && value !== null && 'permission' in value && 'run' in value;
}

/** Every use case that any file of the services exports, by its name. */
export async function findUseCases(): Promise<Map<string, AnyUseCase>> {
  const files = readdirSync(SERVICES, { recursive: true, encoding: 'utf8' });
  const found = new Map<string, AnyUseCase>();
  for (const file of files.filter((name) => /(?<!\.test|\.d)\.ts$/.test(name)).sort()) {
    for (const [name, value] of Object.entries<unknown>(await import(join(SERVICES, file)))) {
      if (!isUseCase(value)) continue;
      if ((found.get(name) ?? value) !== value) throw new Error(`Two use cases are named ${name}.`);
      found.set(name, value);
    }
  }
  return found;
}
