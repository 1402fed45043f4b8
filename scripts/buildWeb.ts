import { cpSync, renameSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

import { writePageStart, writeServiceWorker } from './lib/offlineApp';
import { expo, ROOT } from './lib/run.mjs';
import { fingerprint, markBuilt } from './lib/webSources.mjs';

/** Files that the build serves as they are, by folder. Their libraries would fetch them from a CDN. */
const COPIED = {
  ocr: [
    'node_modules/tesseract.js/dist/worker.min.js',
    'node_modules/tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
    'node_modules/tesseract.js-core/LICENSE',
    'node_modules/@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  ],
  scan: ['node_modules/zxing-wasm/dist/reader/zxing_reader.wasm'],
};

// A server may be running, so dist/ is replaced only by a finished build.
const UNFINISHED = join(ROOT, 'build', 'web');
const DIST = join(ROOT, 'dist');

async function build(): Promise<void> {
  const sources = fingerprint();
  // With live bindings, a module runs all its default imports at once, and the script is a tenth larger.
  expo(['export', '--platform', 'web', '--output-dir', UNFINISHED], { EXPO_UNSTABLE_LIVE_BINDINGS: 'false' });
  for (const [folder, files] of Object.entries(COPIED))
    for (const file of files) cpSync(join(ROOT, file), join(UNFINISHED, folder, basename(file)));
  cpSync(join(ROOT, 'assets/icon.png'), join(UNFINISHED, 'icon.png'));
  writePageStart(UNFINISHED);
  await writeServiceWorker(UNFINISHED);
  rmSync(DIST, { recursive: true, force: true });
  renameSync(UNFINISHED, DIST);
  markBuilt(sources);
}

void build();
