import type JSZip from 'jszip';

import { joinBytes } from './bytes';

/**
 * A stage of jszip's pipeline. Its public calls hold a whole archive in memory, so this file, and no other,
 * reaches for its private parts. That is why jszip's version is pinned.
 */
export interface Worker {
  previous: Worker;
  /** What goes into an entry's headers. */
  streamInfo: object;
  /** Hands bytes to the next stage. */
  push(chunk: Chunk): void;
  /** Takes bytes as if from the stage before. */
  processChunk(chunk: Chunk): void;
  on(event: 'data', listener: (chunk: Chunk) => void): void;
  withStreamInfo(key: 'file' | 'compression', value: object): Worker;
  pipe(next: Worker): void;
  end(): void;
}

interface Chunk {
  data: Uint8Array;
  meta: object;
}

interface Deflater extends Worker {
  _createPako(): void;
  _pako: { push(bytes: Uint8Array, flush: number): void };
}

interface Method {
  uncompressWorker(): Worker;
  compressWorker(options: { level: number }): Deflater;
}

interface Entry {
  _data: { compression: Method };
}

/** Nearly as small as the default level, and faster. */
const DEFLATE_LEVEL = 3;
/** A longer piece makes the library slide its window, which takes a fifth of its time. */
export const PIECE_BYTES = 65_000;
const SYNC_FLUSH = 2;
/** An empty block that ends a deflate stream. */
export const LAST_BLOCK = Uint8Array.of(3, 0);

const entryOf = (zip: JSZip, name: string): Entry => zip.file(name) as unknown as Entry;
const lastStageOf = (stream: object): Worker => (stream as { _worker: Worker })._worker;

let loaded: { Zip: typeof JSZip; store: Method; deflate: Method } | undefined;

/** jszip gives out its two methods only on entries that it has loaded. */
async function library(): Promise<NonNullable<typeof loaded>> {
  if (loaded) return loaded;
  const Zip = (await import('jszip')).default;
  const both = new Zip().file('store', 'a').file('deflate', 'a', { compression: 'DEFLATE' });
  const zip = await Zip.loadAsync(await both.generateAsync({ type: 'uint8array' }));
  const methodOf = (name: string): Method => entryOf(zip, name)._data.compression;
  return (loaded = { Zip, store: methodOf('store'), deflate: methodOf('deflate') });
}

export async function inflater(): Promise<Worker> {
  return (await library()).deflate.uncompressWorker();
}

function outputOf(worker: Worker, feed: () => void): Uint8Array {
  const pieces: Uint8Array[] = [];
  worker.on('data', ({ data }) => pieces.push(data));
  feed();
  return joinBytes(pieces);
}

/** Deflates a piece by itself and up to a whole byte, so that such pieces in a row are one stream. */
export async function deflatePiece(bytes: Uint8Array): Promise<Uint8Array> {
  const worker = (await library()).deflate.compressWorker({ level: DEFLATE_LEVEL });
  worker._createPako();
  return outputOf(worker, () => worker._pako.push(bytes, SYNC_FLUSH));
}

export async function inflatePiece(packed: Uint8Array): Promise<Uint8Array> {
  const worker = await inflater();
  return outputOf(worker, () => {
    worker.processChunk({ data: joinBytes([packed, LAST_BLOCK]), meta: {} });
    worker.end();
  });
}

export interface OpenArchive {
  stream: JSZip.JSZipStreamHelper<Uint8Array>;
  /** Queues an entry and returns the source to feed its packed bytes by. The archive closes when its queue runs out. */
  add(name: string, compress: boolean): Worker;
}

export async function openArchive(date: Date): Promise<OpenArchive> {
  const { Zip, store, deflate } = await library();
  const stream = new Zip().generateInternalStream({ type: 'uint8array', streamFiles: true });
  // The class of a stage is not exported, and the browser build has its own copy of it. A stream of no known
  // type is left holding a plain instance.
  const plain = lastStageOf(new Zip().generateInternalStream({ type: 'none' as 'array' }));
  return {
    stream,
    add(name, compress) {
      const source = Object.assign(Object.create(Object.getPrototypeOf(plain)) as Worker, plain, {
        generatedError: null,
        streamInfo: {},
        extraStreamInfo: {},
        _listeners: { data: [], end: [], error: [] },
      });
      source
        .withStreamInfo('compression', compress ? deflate : store)
        .withStreamInfo('file', { name, date, dir: false, comment: '' })
        .pipe(lastStageOf(stream).previous);
      return source;
    },
  };
}
