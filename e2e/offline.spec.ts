import type { Page } from '@playwright/test';
import { spawn, type ChildProcess } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve, sep } from 'node:path';
import encodeQR from 'qr';

import { writeServiceWorker } from '../scripts/lib/offlineApp';
import { SCHEMA_VERSION } from '../src/domain/records';
import { addProduct, button, byId, openSample, openTab, setUpStation } from './support/app';
import { writeIntoLedger } from './support/storedLedger';
import { expect, test as base } from './support/test';
import { giveCamera } from './support/twoDevices';

const SCRIPTS = '_expo/static/js/web';

/** A copy of the build with a server of its own, which a test may stop and give new versions. */
class Installation {
  private readonly home = mkdtempSync(join(tmpdir(), 'water-station-offline-'));
  readonly dist = join(this.home, 'dist');
  private server?: ChildProcess;

  constructor(readonly port: number) {
    for (const folder of ['bin', 'dist']) cpSync(folder, join(this.home, folder), { recursive: true });
    symlinkSync(resolve('node_modules'), join(this.home, 'node_modules'), 'junction');
  }

  async start() {
    this.server = spawn(process.execPath, [join(this.home, 'bin/serve.mjs'), '--port', String(this.port)]);
    await once(this.server.stdout!, 'data');
  }

  async stop() {
    if (this.server?.kill()) await once(this.server, 'exit');
    this.server = undefined;
  }

  /** As a build in which everything changed: each script gets a new name, and the old ones are gone. */
  async update() {
    const rehashed = (text: string) =>
      text.replace(/(?<=-)[0-9a-f]{32}(?=\.js)/g, (hash) => createHash('md5').update(hash).digest('hex'));
    const scripts = readdirSync(join(this.dist, SCRIPTS)).map((name) => join(SCRIPTS, name));
    for (const file of ['index.html', ...scripts].map((path) => join(this.dist, path))) {
      const text = readFileSync(file, 'utf8');
      rmSync(file);
      writeFileSync(rehashed(file), rehashed(text));
    }
    await writeServiceWorker(this.dist);
  }

  get script() {
    return /<script src="([^"]+\/index-[^"]+)"/.exec(
      readFileSync(join(this.dist, 'index.html'), 'utf8'),
    )![1]!;
  }

  async remove() {
    await this.stop();
    rmSync(this.home, { recursive: true });
  }
}

const test = base.extend<{ app: Installation }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  app: async ({}, use) => {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const app = new Installation((probe.address() as AddressInfo).port);
    await once(probe.close(), 'close');
    await app.start();
    await use(app);
    await app.remove();
  },
  baseURL: ({ app }, use) => use(`http://127.0.0.1:${app.port}`),
});

test.use({ serviceWorkers: 'allow' });
test.skip(({ viewport }) => viewport!.width < 600, 'The size of the window does not matter here.');

const buildStored = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const scriptOf = (page: Page) => page.locator('script[src*="/index-"]').first().getAttribute('src');
const isStored = (page: Page, path: string) =>
  page.evaluate(async (url) => !!(await caches.match(url)), path);

async function downloadFrom(page: Page, path: string, id: string) {
  await page.goto(path);
  const [download] = await Promise.all([page.waitForEvent('download'), byId(page, id).click()]);
  return download.suggestedFilename();
}

async function openPlanWithAStop(page: Page) {
  await openTab(page, 'deliveries');
  await byId(page, 'run-plan').click();
  await byId(page, 'plan-select-all').click();
}

test('the app can be installed, and works with its server stopped', async ({ page, context, app }) => {
  await openSample(page);
  await buildStored(page);
  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  await app.stop();

  await openPlanWithAStop(page);
  await expect(byId(page, 'drag-list')).toBeVisible();
  expect(await downloadFrom(page, '/reports', 'report-export')).toMatch(/\.xlsx$/);
  expect(await downloadFrom(page, '/backup', 'backup-export')).toMatch(/\.akback$/);

  const paper = await context.newPage();
  await paper.setContent(
    '<pre style="font:40px/2 sans-serif;padding:60px">FUEL STATION\nTOTAL   1,248.50</pre>',
  );
  const buffer = await paper.screenshot();
  await paper.close();
  await page.goto('/expenses');
  await byId(page, 'expense-add').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    byId(page, 'receipt-gallery').click(),
  ]);
  await chooser.setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer });
  await expect(byId(page, 'expense-amount')).toHaveValue('1248.50', { timeout: 90_000 });

  // Whatever another screen may ask for, it is one of these.
  const files = readdirSync(app.dist, { recursive: true, encoding: 'utf8' })
    .filter((file) => !['.sources', 'metadata.json', 'service-worker.js'].includes(file))
    .filter((file) => statSync(join(app.dist, file)).isFile())
    .map((file) => `/${file.replaceAll(sep, '/')}`);
  expect(files).toContain('/scan/zxing_reader.wasm');
  const answers = await page.evaluate(
    (paths) =>
      Promise.all(
        paths.map((path) =>
          fetch(path).then(
            ({ ok }) => ok && path,
            () => false,
          ),
        ),
      ),
    files,
  );
  expect(answers).toEqual(files);
});

test('a new version waits for the next launch, and an open page keeps its own files', async ({
  page,
  context,
  app,
}) => {
  await setUpStation(page);
  await addProduct(page);
  await buildStored(page);
  await page.goto('/quick-order');
  await byId(page, 'product-tile').click();
  const first = app.script;

  // A second tab makes the browser store the new version while the first is in the middle of a ticket.
  await app.update();
  const takenOver = page.evaluate(
    () =>
      new Promise((done) => navigator.serviceWorker.addEventListener('controllerchange', () => done(true))),
  );
  const second = await context.newPage();
  await second.goto('/');
  await expect(byId(second, 'recovery-retry')).toBeVisible();
  await takenOver;
  await second.close();
  await byId(page, 'order-save').click();
  await expect(byId(page, 'order-undo')).toBeVisible();
  await openTab(page, 'more');
  await page.getByText('Reports', { exact: true }).filter({ visible: true }).click();
  await Promise.all([page.waitForEvent('download'), byId(page, 'report-export').click()]);
  expect(await scriptOf(page)).toBe(first);

  // With no server, the next launch is of the newest version stored, and the old one is then deleted.
  await app.stop();
  await page.goto('/dashboard');
  await expect(byId(page, 'sales-today')).toContainText('₱25');
  expect(await scriptOf(page)).toBe(app.script);
  await expect.poll(() => isStored(page, first)).toBe(false);

  // With the server running, one reload is enough.
  await app.update();
  await app.start();
  await page.reload();
  await expect(byId(page, 'sales-today')).toContainText('₱25');
  expect(await scriptOf(page)).toBe(app.script);
});

test('with its server stopped, the app reads a code, and says when the ledger is newer than itself', async ({
  page,
  context,
  app,
}) => {
  await giveCamera(page);
  await page.goto('/');
  await buildStored(page);
  await app.stop();
  const paper = await context.newPage();
  await paper.setContent(
    `<div style="width:400px;background:white">${encodeQR('A shop’s own code', 'svg')}</div>`,
  );
  const png = (await paper.locator('div').screenshot()).toString('base64');
  await paper.close();
  await page.reload();
  await byId(page, 'phone-setup').click();
  await page.evaluate((picture) => window.pointCameraAt(picture), png);
  await expect(byId(page, 'code-error')).toContainText('code');

  await setUpStation(page);
  await app.start();
  // The last byte of SQLite's user_version.
  await writeIntoLedger(page, 4096 + 63, Uint8Array.of(SCHEMA_VERSION + 1));
  await app.stop();
  await page.reload();
  await expect(page.getByText('This app is too old for the ledger')).toBeVisible();
});

test.describe('before the build is stored', () => {
  test.use({ serviceWorkers: 'block' });

  test('a launch starts SQLite once, ahead of a script that is under 2.5 MB', async ({ page, app }) => {
    await setUpStation(page);
    const asked: string[] = [];
    page.on('request', (request) => asked.push(new URL(request.url()).pathname));
    const wasmAsked = page.waitForRequest(/wa-sqlite.*\.wasm$/);
    await page.route(`**${app.script}`, (route) => wasmAsked.then(() => route.continue()));
    await page.goto('/dashboard');
    await expect(byId(page, 'profile-pill')).toBeVisible();

    expect(asked.filter((path) => path.endsWith('.wasm'))).toHaveLength(1);
    const sizes = asked
      .filter((path) => path.endsWith('.js'))
      .map((path) => statSync(join(app.dist, path)).size);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(2_500_000);
  });

  test('a part that could not be loaded is tried again, and the plan is kept', async ({ context, app }) => {
    // Not the watched page, since the failed load is an error in the console.
    const page = await context.newPage();
    await openSample(page);
    await app.stop();
    await openPlanWithAStop(page);
    await expect(button(page, 'Try again')).toBeVisible();
    await app.start();
    await button(page, 'Try again').click();
    await expect(byId(page, 'ordered-row').first()).toBeVisible();
  });
});
