import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './run.mjs';

const FOLDERS = ['src', 'assets', 'public'];
const FILES = [
  'index.ts',
  'App.tsx',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
  'scripts/buildWeb.ts',
  'scripts/lib/offlineApp.ts',
];
const STAMP = join(ROOT, 'dist', '.sources');

/** A hash of everything that the browser build is made from. */
export function fingerprint() {
  const inFolders = FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).map((file) => join(folder, file)),
  );
  const hash = createHash('sha256');
  for (const file of [...FILES, ...inFolders.sort()]) {
    const path = join(ROOT, file);
    if (statSync(path).isFile() && !/\.test\.tsx?$/.test(file)) hash.update(file).update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** @param {string} sources The fingerprint taken before the build began. */
export function markBuilt(sources) {
  writeFileSync(STAMP, sources);
}

export function isBuilt() {
  return existsSync(STAMP) && readFileSync(STAMP, 'utf8') === fingerprint();
}
