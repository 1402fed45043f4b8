// Runs before any package is installed, so it uses only Node's own modules.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { npm, ROOT } from './run.mjs';

/**
 * @param {string} lockFile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function packagesIn(lockFile) {
  const path = join(ROOT, lockFile);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

/** Installs the packages, unless those of package-lock.json are there already. */
export function installIfNeeded() {
  // npm writes this file last, so an install that was cut short is done again.
  const installed = packagesIn('node_modules/.package-lock.json');
  const upToDate = Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) => !path || optional || installed[path]?.version === version,
  );
  if (upToDate) return;

  console.log('Installing packages. This is needed only once.');
  // The one install script that matters compiles SQLite for the tests, and `npm test` sees to that.
  // The last two flags undo what `npm pack --dry-run` and `npm install --global` pass down.
  npm('ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', '--no-dry-run', '--no-global');
}
