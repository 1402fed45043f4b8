// SQLite in a browser. expo-sqlite's own worker takes three trips for a statement, copies a database in one go, and
// starts only when the app's script asks. This one runs the library that it is built on, and opens the same files.
import { Factory, SQLITE_OPEN_CREATE, SQLITE_OPEN_READWRITE } from '@journeyapps/wa-sqlite';
import loadWasm from '@journeyapps/wa-sqlite/dist/wa-sqlite.mjs';
import { expose } from 'comlink';

import type { SqliteWorker } from '../../native/sqliteWorker';
import { Database, type Wasm } from './database';
import { Pool } from './pool';

/** The worker is named for its folder, and claims it without waiting for the page. A refused page ends the worker. */
const claimed = new Promise(
  (held) => void navigator.locks.request(self.name, () => new Promise(() => held(true))),
);
/** The page's first message. */
const compiled = new Promise<MessageEvent<WebAssembly.Module>>((resolve) =>
  addEventListener('message', resolve, { once: true }),
);
const loading = new Promise<Wasm>((resolve, reject) => {
  loadWasm({
    instantiateWasm: (imports: WebAssembly.Imports, take: (made: WebAssembly.Instance) => void) =>
      void compiled.then(({ data }) => WebAssembly.instantiate(data, imports)).then(take, reject),
  }).then(resolve, reject);
});
const api = loading.then(Factory);
const pools = new Map<string, Promise<Pool>>();
const databases = new Map<number, Database>();
let lastId = 0;

async function openPool(folder: string): Promise<Pool> {
  await claimed;
  const pool = await Pool.open(folder, loading);
  (await api).vfs_register(pool, false);
  return pool;
}

function poolIn(folder: string): Promise<Pool> {
  const pool = pools.get(folder) ?? openPool(folder);
  pools.set(folder, pool);
  return pool;
}

function database(id: number): Database {
  const found = databases.get(id);
  if (!found) throw new Error('The database is closed.');
  return found;
}

const worker: SqliteWorker = {
  takeFolder: async (folder) => void (await poolIn(folder)),
  async releaseFolder(folder) {
    const pool = pools.get(folder);
    pools.delete(folder);
    await (await pool)?.close();
  },
  async open(folder, name) {
    const [wasm, sqlite] = await Promise.all([loading, api, poolIn(folder)]);
    const handle = await sqlite.open_v2(name, SQLITE_OPEN_READWRITE | SQLITE_OPEN_CREATE, folder);
    databases.set(++lastId, new Database(wasm, sqlite, handle));
    return lastId;
  },
  remove: async (folder, name) => {
    const pool = await poolIn(folder);
    for (const part of ['-journal', '']) pool.jDelete(name + part, 0);
  },
  query: (id, sql, params, inSlices) => database(id).query(sql, params, inSlices),
  async runAll(id, statements) {
    for (const [sql, params] of statements) await database(id).query(sql, params, false);
  },
  execute: (id, sql) => database(id).execute(sql),
  beginCopy: (id, toId) => database(id).beginCopy(database(toId)),
  copySome: (id) => database(id).copySome(),
  endCopy: (id) => databases.get(id)?.endCopy(),
  async close(id) {
    const closing = database(id);
    databases.delete(id);
    await closing.close();
  },
};

expose(worker);
// The page meets any failure again when it asks for the same.
poolIn(self.name).catch(() => undefined);
