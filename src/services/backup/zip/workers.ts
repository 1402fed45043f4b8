import type JSZip from 'jszip';

/**
 * A stage of jszip's pipeline. Its public calls hold a whole archive in memory, so this file, and no other,
 * reaches for its private parts. That is why jszip's version is pinned.
 */
export interface Worker {
  previous: Worker;
  /** Hands bytes to the next stage. */
  push(chunk: Chunk): void;
  /** Takes bytes as if from the stage before. */
  processChunk(chunk: Chunk): void;
  on(event: 'data', listener: (chunk: Chunk) => void): void;
  withStreamInfo(key: 'file', value: object): Worker;
  pipe(next: Worker): void;
  end(): void;
}

interface Chunk {
  data: Uint8Array;
  meta: object;
}

interface Method {
  uncompressWorker(): Worker;
}

interface Entry {
  _data: { compression: Method };
  _compressWorker(method: Method, options: object): Worker;
}

/** Nearly as small as the default level, and faster. */
const DEFLATE_LEVEL = 3;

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

export interface OpenArchive {
  stream: JSZip.JSZipStreamHelper<Uint8Array>;
  /** Queues an entry and returns the source to feed it by. The archive closes when its queue runs out. */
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
      entryOf(new Zip().file('entry', source as unknown as Uint8Array), 'entry')
        ._compressWorker(compress ? deflate : store, { level: DEFLATE_LEVEL })
        .withStreamInfo('file', { name, date, dir: false, comment: '' })
        .pipe(lastStageOf(stream).previous);
      return source;
    },
  };
}
