import type JSZip from 'jszip';

/**
 * A stage of jszip's pipeline. Its public calls hold a whole archive in memory, so this file, and no other,
 * reaches for its private parts. That is why jszip's version is pinned.
 */
export interface Worker {
  /** Hands bytes to the next stage. */
  push(chunk: Chunk): void;
  /** Takes bytes as if from the stage before. */
  processChunk(chunk: Chunk): void;
  on(event: 'data', listener: (chunk: Chunk) => void): void;
  end(): void;
}

interface Chunk {
  data: Uint8Array;
  meta: object;
}

export async function loadJsZip(): Promise<typeof JSZip> {
  return (await import('jszip')).default;
}

/**
 * Makes sources that an archive takes as an entry's content, and that we feed. The class is not exported, and
 * the browser build has its own copy of it, but a stream of no known type is left holding a plain instance.
 */
export function sourceMaker(Zip: typeof JSZip): () => Worker {
  const stream = new Zip().generateInternalStream({ type: 'none' as 'array' });
  const plain = (stream as unknown as { _worker: Worker })._worker;
  return () =>
    Object.assign(Object.create(Object.getPrototypeOf(plain)) as Worker, plain, {
      generatedError: null,
      streamInfo: {},
      extraStreamInfo: {},
      _listeners: { data: [], end: [], error: [] },
    });
}

interface Deflated {
  _data: { compression: { uncompressWorker(): Worker } };
}

let deflated: Deflated | undefined;

/** jszip's inflater, which only an entry that it has loaded gives out. */
export async function inflater(): Promise<Worker> {
  if (!deflated) {
    const Zip = await loadJsZip();
    const bytes = await new Zip()
      .file('a', 'a')
      .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
    deflated = (await Zip.loadAsync(bytes)).file('a') as unknown as Deflated;
  }
  return deflated._data.compression.uncompressWorker();
}
