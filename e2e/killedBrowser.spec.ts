import { chromium, expect, test, type BrowserContext, type Page } from '@playwright/test';

import { chromiumOptions } from '../scripts/lib/chromium';
import { exported } from '../test/support/bundles';
import { testStation } from '../test/support/station';
import { byId, setUpStation } from './support/app';
import { startFromBundle } from './support/bundle';

const STOPS = 12;
/** How long after the last tap each kill comes, so that some fall inside its save. */
const DELAYS_MS = [0, 8, 25];

/** As a power cut would: every process of the browser that this test started, with no warning. */
async function killerOf(context: BrowserContext): Promise<() => Promise<void>> {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const group = processInfo.find(({ type }) => type === 'browser')!.id;
  return async () => {
    const closed = context.waitForEvent('close');
    process.kill(-group, 'SIGKILL');
    await closed;
  };
}

const refillsIn = async (page: Page, id: string) =>
  Number((await byId(page, id).innerText()).replace(/[^\d.]/g, '')) / 25;

/** Each does one ₱25 piece of work up to its last tap, and says when the screen has acknowledged it. */
const WORK = {
  sales: {
    path: '/quick-order',
    async ready(page: Page) {
      await byId(page, 'product-tile').first().click();
      await byId(page, 'quantity-1').click();
      return byId(page, 'order-save');
    },
    acknowledged: (page: Page) => expect(byId(page, 'order-undo')).toBeVisible(),
  },
  stops: {
    path: '/runs/1/drive',
    ready: async (page: Page) => byId(page, 'stop-delivered'),
    acknowledged: (page: Page, count: number) =>
      expect(byId(page, 'drive-cash')).toHaveText(`₱${count * 25}.00`),
  },
};

for (const [name, work] of Object.entries(WORK)) {
  test(`a browser killed during ${name} loses nothing acknowledged, and halves or doubles nothing`, async ({
    baseURL,
    viewport,
  }, info) => {
    test.skip(info.project.name !== 'tablet', 'Storage is the same at every size.');
    test.slow();
    const launch = async () => {
      const options = { ...chromiumOptions(), baseURL, viewport, timezoneId: 'Asia/Manila' };
      const context = await chromium.launchPersistentContext(info.outputPath('profile'), options);
      const page = await context.newPage();
      await page.clock.setFixedTime('2027-01-15T10:00:00+08:00');
      return { context, page, kill: await killerOf(context) };
    };
    const station = await testStation();
    const orders = [];
    for (let stop = 0; stop < STOPS; stop++)
      orders.push(await station.order(await station.addCustomer(`Stop ${stop}`), 1));
    await station.plan(orders);

    const first = await launch();
    await startFromBundle(first.page, await exported(station.gate));
    // The browser writes the remembered profile lazily. Only the ledger is promised to be on disk at once.
    await first.context.close();
    let { context, page, kill } = await launch();

    let saved = 0;
    for (const delay of DELAYS_MS) {
      await page.goto(work.path);
      await (await work.ready(page)).click();
      await work.acknowledged(page, saved + 1);
      await page.waitForTimeout(600);
      await (await work.ready(page)).click();
      await new Promise((resolve) => setTimeout(resolve, delay));
      await kill();

      ({ context, page, kill } = await launch());
      await page.goto('/dashboard');
      const found = await refillsIn(page, 'cash-today');
      expect([saved + 1, saved + 2]).toContain(found);
      saved = found;
      await page.goto('/check');
      await byId(page, 'check-start').click();
      await expect(byId(page, 'check-verdict')).toContainText('Everything adds up');
    }
    await context.close();
  });
}

test('a reload while SQLite is in a long statement waits for it, and opens the ledger', async ({ page }, {
  project,
}) => {
  test.skip(project.name !== 'tablet');
  await setUpStation(page);
  await page.workers()[0].evaluate(
    () =>
      void setTimeout(() => {
        for (const end = Date.now() + 10_000; Date.now() < end;);
      }),
  );
  await page.reload();
  await expect(byId(page, 'profile-pill')).toBeVisible();
});
