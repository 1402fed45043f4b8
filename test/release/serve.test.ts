import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';

const PAGE = '<title>Ledger</title>';
const SCRIPT = `/_expo/index-${'a1'.repeat(16)}.js`;

// A stand-in for the installed package: the real server beside a tiny build.
const home = mkdtempSync(join(tmpdir(), 'water-station-serve-'));
const program = join(home, 'bin/serve.mjs');
let server: ChildProcess;
let port: string;
let greeting: string;

const get = (path: string) => fetch(`http://127.0.0.1:${port}${path}`);
const attempt = (...args: string[]) => spawnSync(process.execPath, [program, ...args], { encoding: 'utf8' });

beforeAll(async () => {
  cpSync('bin/serve.mjs', program);
  symlinkSync(resolve('node_modules'), join(home, 'node_modules'), 'junction');
  for (const [path, text] of Object.entries({ '/index.html': PAGE, [SCRIPT]: 'start()' })) {
    mkdirSync(dirname(join(home, 'dist', path)), { recursive: true });
    writeFileSync(join(home, 'dist', path), text);
  }

  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  port = String((probe.address() as AddressInfo).port);
  await once(probe.close(), 'close');

  server = spawn(process.execPath, [program, '--port', port]);
  greeting = String(await once(server.stdout!, 'data'));
});

afterAll(() => {
  server.kill();
  rmSync(home, { recursive: true });
});

it('prints its loopback address', () => {
  expect(greeting).toContain(`http://127.0.0.1:${port}`);
});

it('answers a deep path with the page, which the browser checks again each time', async () => {
  const response = await get('/runs/7/drive?stop=2');
  expect([await response.text(), response.headers.get('cache-control')]).toEqual([PAGE, 'no-cache']);
});

it('lets the browser keep a file whose name holds its hash', async () => {
  const response = await get(SCRIPT);
  expect(await response.text()).toBe('start()');
  expect(response.headers.get('cache-control')).toContain('immutable');
});

it('does not pass the page off as a missing script', async () => {
  expect((await get('/_expo/gone.js')).status).toBe(404);
});

it('serves nothing from outside the build', async () => {
  expect((await get('/bin/serve.mjs')).status).toBe(404);
});

it('stops when its port is taken, since another port would show an empty ledger', () => {
  const { status, stderr } = attempt('--port', port);
  expect([status, stderr]).toEqual([1, expect.stringContaining(`Port ${port} is taken`)]);
});

it.each(['0', '65536', 'abc', '80.5'])('refuses the port %s', (text) => {
  const { status, stderr } = attempt('--port', text);
  expect([status, stderr]).toEqual([1, expect.stringContaining('from 1 to 65535')]);
});

it('shows its usage for an option that it does not know', () => {
  const { status, stderr } = attempt('--host');
  expect([status, stderr]).toEqual([1, expect.stringContaining('Usage: water-station-ledger')]);
});
