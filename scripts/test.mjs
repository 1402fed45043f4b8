// Every check, quickest first, from any state of the checkout. It stops at the first that fails.
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { installIfNeeded } from './lib/install.mjs';
import { npm, ROOT } from './lib/run.mjs';

const CHECKS = ['format:check', 'typecheck', 'lint', 'test:unit', 'test:native', 'test:browser'];

installIfNeeded();
if (!existsSync(join(ROOT, 'node_modules/better-sqlite3/build/Release/better_sqlite3.node'))) {
  console.log('Building SQLite for the tests. This is needed only once, and can take a few minutes.');
  npm('rebuild', 'better-sqlite3');
}
for (const check of CHECKS) {
  if (check === 'test:browser') npm('run', '--silent', 'prepare');
  npm('run', check);
}
console.log(`\nAll checks passed: ${CHECKS.join(', ')}.`);
