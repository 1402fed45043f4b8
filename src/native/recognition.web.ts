import type { Page, Worker } from 'tesseract.js';

import type { TextLine } from '../domain/expenses/receipt';
import { likelyTurns } from './recognitionAngle';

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

/** Enough to tell rows of print apart, and few enough to try every angle on. */
const SKETCH_PIXELS = 500_000;
/** Out of 100. Text that is upside down or on its side scores below 50. */
const LEGIBLE = 60;

/** Turns an image anticlockwise, onto a sheet that holds all of it. */
function turned(image: HTMLImageElement, degrees: number, scale = 1): CanvasRenderingContext2D {
  const angle = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const width = Math.max(1, Math.round((image.width * cos + image.height * sin) * scale));
  const height = Math.max(1, Math.round((image.width * sin + image.height * cos) * scale));
  const pen = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!pen) throw new Error('The photo is too large to draw');
  Object.assign(pen, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  pen.fillRect(0, 0, width, height);
  pen.translate(width / 2, height / 2);
  pen.rotate(-angle);
  pen.scale(scale, scale);
  pen.drawImage(image, -image.width / 2, -image.height / 2);
  return pen;
}

/** Tesseract reads only level text, and does not know which way is up. So each way is tried until one is legible. */
async function readUpright(worker: Worker, uri: string): Promise<Page | undefined> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const sketch = turned(image, 0, Math.min(1, Math.sqrt(SKETCH_PIXELS / (image.width * image.height))));
  let best: Page | undefined;
  for (const degrees of likelyTurns(sketch.getImageData(0, 0, sketch.canvas.width, sketch.canvas.height))) {
    const { data } = await worker.recognize(turned(image, degrees).canvas, {}, { blocks: true });
    if (!best || data.confidence > best.confidence) best = data;
    if (best.confidence >= LEGIBLE) break;
  }
  return best;
}

export async function recogniseText(uri: string): Promise<TextLine[]> {
  const worker = await startWorker();
  try {
    // Tesseract's remarks would show as errors in the console. The path is in its in-memory file system.
    await worker.setParameters({ debug_file: '/dev/null' });
    const page = await readUpright(worker, uri);
    return (page?.blocks ?? [])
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
