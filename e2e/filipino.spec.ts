import { fil } from '../src/i18n/fil';
import { byId, byText, switchProfile } from './support/app';
import { cutTexts } from './support/cutText';
import { samplePaths, showScreen } from './support/screenPaths';
import { expect, test } from './support/test';

/** On the screen whose path ends so, the taps that open each of its fullest dialogs. */
const DIALOGS: Record<string, string[][]> = {
  '/customers/1': [
    ['customer-pay'],
    ['customer-more', 'account-deposit'],
    ['customer-more', 'account-statement'],
  ],
  '/orders': [['filter-date'], ['filter-status']],
  '/drive': [['stop-change'], ['stop-failed'], ['drive-rest']],
  '/drivers': [['pay-open-rates']],
};

test.use({ viewport: { width: 360, height: 740 } });

test('no Filipino label is cut at 360 px, for an owner, counter staff or a driver', async ({ page }, {
  project,
}) => {
  test.skip(project.name !== 'phone', 'It sets its own size.');
  const cut: string[] = [];
  const check = async (where: string) => {
    await expect(page.getByRole('progressbar', { name: fil.common.loading })).toHaveCount(0);
    cut.push(...(await cutTexts(page)).map((text) => `${where}: ${text}`));
  };

  await page.goto('/');
  await byId(page, 'language-fil').click();
  await expect(byText(page, fil.station.setup.welcome)).toBeVisible();
  await check('first launch');
  await byId(page, 'sample-open').click();
  await expect(byId(page, 'sample-leave')).toHaveText(fil.station.setup.leaveSample, { timeout: 60_000 });

  for (const path of await samplePaths(page)) {
    await showScreen(page, path);
    await check(path);
    for (const taps of Object.entries(DIALOGS).find(([end]) => path.endsWith(end))?.[1] ?? []) {
      for (const id of taps) {
        await byId(page, id).click();
        await expect(page.getByRole('dialog')).toBeVisible();
        await check(`${path}, ${id}`);
      }
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
  }

  await switchProfile(page, 'Joy');
  await byId(page, 'tab-quick-order').click();
  await byId(page, 'product-tile').first().click();
  await byId(page, 'order-paid').fill('100');
  await expect(byText(page, fil.orders.quickOrder.change).first()).toBeVisible();
  await check('a ticket');
  await byId(page, 'order-save').click();
  await expect(byId(page, 'order-undo')).toBeVisible();
  await check('a saved sale');

  await switchProfile(page, 'Marlon');
  await expect(byId(page, 'my-run-open')).toHaveText(fil.runs.drive.mine.resume);
  await check('a driver’s runs');
  expect(cut).toEqual([]);
});
