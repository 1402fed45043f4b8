import { cpSync } from 'node:fs';
import { basename, join } from 'node:path';

import { expo, ROOT } from './lib/run.mjs';
import { fingerprint, markBuilt } from './lib/webSources.mjs';

// tesseract.js would fetch these from a CDN. They are served from /ocr, so that scanning works offline.
const RECOGNITION_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/LICENSE',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

const sources = fingerprint();
expo(['export', '--platform', 'web']);
for (const file of RECOGNITION_FILES) {
  cpSync(join(ROOT, 'node_modules', file), join(ROOT, 'dist', 'ocr', basename(file)));
}
// The browser's code scanner would fetch this from a CDN too.
cpSync(
  join(ROOT, 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm'),
  join(ROOT, 'dist/scan/zxing_reader.wasm'),
);
markBuilt(sources);
