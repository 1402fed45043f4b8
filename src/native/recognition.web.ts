import type { Worker } from 'tesseract.js';

import type { TextLine } from '../domain/expenses/receipt';

// tesseract.js fetches from a CDN unless all three are set. scripts/buildWeb.ts copies the files.
const OWN_FILES = {
  workerPath: '/ocr/worker.min.js',
  corePath: '/ocr/tesseract-core-simd-lstm.wasm.js',
  langPath: '/ocr',
};

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  return new Promise((resolve, reject) => {
    // createWorker never settles when the language fails to load. Only the handler hears of it.
    const options = { ...OWN_FILES, workerBlobURL: false, cacheMethod: 'none', errorHandler: reject };
    createWorker('eng', OEM.LSTM_ONLY, options).then(resolve, reject);
  });
}

export async function recogniseText(uri: string): Promise<TextLine[]> {
  const worker = await startWorker();
  try {
    // Tesseract's remarks would show as errors in the console. The path is in its in-memory file system.
    await worker.setParameters({ debug_file: '/dev/null' });
    const { data } = await worker.recognize(uri, { rotateAuto: true }, { blocks: true });
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .map(({ text, bbox }) => ({
        text,
        x: bbox.x0,
        y: bbox.y0,
        width: bbox.x1 - bbox.x0,
        height: bbox.y1 - bbox.y0,
      }));
  } finally {
    await worker.terminate();
  }
}
