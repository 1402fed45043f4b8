import type { Page } from '@playwright/test';

import { dayOf } from '../src/domain/days';
import { confirmPlan } from '../src/services/runs/planning';
import { exported } from '../test/support/bundles';
import { DRIVER, key, testStation, withStops } from '../test/support/station';
import {
  addDriver,
  addProduct,
  button,
  byId,
  byText,
  openTab,
  setUpStation,
  switchProfile,
  takeOrder,
} from './support/app';
import { startFromBundle } from './support/bundle';
import { planAllWaiting } from './support/runs';
import { expect, test } from './support/test';

/** Jun, signed in, at the first stop of a run with ₱75 to collect from each of these customers. */
async function startRun(page: Page, customers: string[]) {
  await setUpStation(page);
  await addProduct(page);
  await addDriver(page, 'Jun');
  for (const customer of customers) await takeOrder(page, { qty: 3, customer, isNew: true, delivery: true });
  await planAllWaiting(page, 'Jun');
  await switchProfile(page, 'Jun');
  await byId(page, 'my-run-open').click();
  await expect(byId(page, 'drive-progress')).toHaveText(`0/${customers.length}`);
}

/** Counts what the page itself receives, so that a helper's extra tap cannot go unnoticed. */
async function tapCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const count = { taps: 0 };
    document.addEventListener('pointerdown', () => count.taps++, true);
    return count;
  });
  return () => counter.evaluate(({ taps }) => taps);
}

test('a normal stop is one tap, and a double tap does not reach the next stop', async ({ page }) => {
  await startRun(page, ['Ana', 'Ben', 'Cora', 'Dan', 'Ella']);
  const taps = await tapCounter(page);
  const [delivered, progress] = [byId(page, 'stop-delivered'), byId(page, 'drive-progress')];

  await expect(delivered).toContainText('₱75.00 cash · No empties');
  expect((await delivered.boundingBox())!.height).toBeGreaterThanOrEqual(64);
  await delivered.click();
  await expect(progress).toHaveText('1/5');
  expect(await taps()).toBe(1);

  // The pause lets the next stop's button come under the finger, as it does for a real double tap.
  await delivered.dblclick({ delay: 60 });
  await expect(delivered).toBeEnabled();
  await expect(progress).toHaveText('2/5');
  await expect(byId(page, 'drive-cash')).toHaveText('₱150.00');
  await expect(byId(page, 'drive-error')).toHaveCount(0);
  expect(await taps()).toBe(3);

  await byId(page, 'stop-change').click();
  await byId(page, 'door-by-credit').click();
  await byId(page, 'door-save').dblclick({ delay: 60 });
  await expect(delivered).toBeEnabled();
  await expect(progress).toHaveText('3/5');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await taps()).toBe(3 + 4);

  await byId(page, 'stop-failed').click();
  await byId(page, 'fail-quick').filter({ hasText: 'Closed' }).click();
  await byId(page, 'fail-save').click();
  await expect(progress).toHaveText('3/5 · 1 failed');
  expect(await taps()).toBe(7 + 3);

  await delivered.dblclick({ delay: 60 });
  await expect(byId(page, 'drive-remit')).toBeEnabled();
  await expect(progress).toHaveText('4/5 · 1 failed');
  await expect(byId(page, 'drive-cash')).toHaveText('₱225.00');
});

test('a stop picked from far down the list comes into view on the card', async ({ page }) => {
  await startRun(page, ['Ana', 'Ben', 'Cora']);
  await byId(page, 'stop-row').last().click();
  await expect(byId(page, 'stop-name')).toHaveText('Cora');
  await expect(byId(page, 'drive-progress')).toBeInViewport();
  await byId(page, 'stop-delivered').click();
  await expect(byId(page, 'stop-name')).toHaveText('Ana');
  await expect(byId(page, 'stop-delivered')).toBeInViewport({ ratio: 1 });
});

test('a remittance takes only valid money, waits for the owner, and then locks the run', async ({ page }) => {
  await startRun(page, ['Ana']);
  await byId(page, 'stop-delivered').click();
  await byId(page, 'drive-remit').click();
  const [received, confirm] = [byId(page, 'remit-received'), byId(page, 'remit-confirm')];
  await expect(confirm).toBeDisabled();
  for (const wrong of ['abc', '-5']) {
    await received.fill('55');
    await expect(confirm).toBeEnabled();
    await received.fill(wrong);
    await expect(byText(page, 'Enter a valid amount')).toBeVisible();
    await expect(confirm).toBeDisabled();
    await expect(byId(page, 'remit-difference')).toHaveText('—');
  }
  await received.fill('55');
  await confirm.dblclick({ delay: 60 });
  await expect(byId(page, 'remit-owner')).toBeEnabled();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.reload();
  await expect(byId(page, 'remit-waiting')).toBeVisible();
  await expect(received).toHaveValue('55');

  const remitPath = new URL(page.url()).pathname;
  await switchProfile(page, 'Owner');
  await page.goto(remitPath);
  await confirm.click();
  await expect(byId(page, 'run-locked')).toBeVisible();
  await expect(byId(page, 'remit-difference')).toHaveText('−₱20.00');
  await expect(confirm).toHaveCount(0);

  await page.goto(remitPath.replace('remit', 'drive'));
  await expect(byId(page, 'run-locked')).toBeVisible();
  await expect(byId(page, 'stop-row')).toHaveCount(1);
  await expect(page.getByRole('button', { name: /Undo/ })).toHaveCount(0);
});

/** Staff at a run for Ana, Ben, Cora and an office that pays later. Each holds 3 gallons, and ordered 3. */
async function openPaperRun(page: Page) {
  const today = dayOf(new Date());
  const station = await testStation();
  station.setClock(`${today}T00:00`);
  const orderIds = [];
  for (const name of ['Ana', 'Ben', 'Cora', 'Office']) {
    const form = { openingContainers: { gallon: 3, slim: 0 }, paysLater: name === 'Office' };
    orderIds.push((await station.order(await station.addCustomer(name, form), 3)).id);
  }
  await station.call(confirmPlan, withStops({ key: key(), driverId: DRIVER, date: today, orderIds }));
  await startFromBundle(page, await exported(station.gate));
  await switchProfile(page, 'Counter');
  await openTab(page, 'deliveries');
  await byId(page, 'run-card').click();
}

test('staff check in four stops with three exceptions in six taps, and a later change outdates the hand-in', async ({
  page,
}) => {
  await openPaperRun(page);
  await byId(page, 'run-left').click();
  await expect(byText(page, /Left .*\d/)).toBeVisible();
  await expect(byId(page, 'run-to-collect')).toHaveText('₱225.00');

  const taps = await tapCounter(page);
  const row = (name: string) => byId(page, 'check-in-row').filter({ hasText: name });
  await byId(page, 'run-check-in').click();
  await row('Ana').getByRole('button', { name: 'One fewer: Gallon refill, Ana' }).click();
  await row('Ben').getByTestId('check-in-ewallet').click();
  await row('Cora').getByTestId('check-in-failed').click();
  await row('Cora').getByRole('checkbox', { name: 'Closed' }).click();
  await expect(byId(page, 'check-in-total')).toHaveText('₱50.00 cash · ₱75.00 e-wallet · 8 gallon back');
  await byId(page, 'check-in-save').click();
  await expect(byId(page, 'remit-expected')).toHaveText('₱50.00');
  expect(await taps()).toBe(6);
  await expect(byId(page, 'remit-stop')).toContainText([
    /₱50.00/,
    /e-wallet/,
    /Failed: Closed/,
    /₱75.00 owed/,
  ]);

  await expect(byId(page, 'remit-back-gallon')).toHaveValue('');
  await byId(page, 'remit-all-there').click();
  await expect(byId(page, 'remit-back-gallon')).toHaveValue('4');
  await expect(byId(page, 'remit-empties-gallon')).toHaveValue('8');
  await byId(page, 'remit-received').fill('50');
  await byId(page, 'remit-confirm').click();
  await expect(byId(page, 'remit-waiting')).toBeVisible();

  await page.goto('/runs/1/drive');
  await button(page, 'Undo the stop at Cora').click();
  await byId(page, 'dialog-action').click();
  await byId(page, 'stop-change').click();
  await byId(page, 'line-quantity').fill('30');
  await byId(page, 'door-save').click();
  await expect(byText(page, /has 4 gallon on board/)).toBeVisible();
  await byId(page, 'beyond-load').click();
  await byId(page, 'drive-remit').click();
  await expect(byId(page, 'remit-outdated')).toContainText('₱50.00');
  await expect(byId(page, 'remit-received')).toHaveValue('');
  await expect(byId(page, 'remit-undone')).toContainText(['Cora']);
});

test('a visit or a road sale that is not recorded leaves nothing behind', async ({ page }) => {
  await openPaperRun(page);
  await byId(page, 'run-drive').click();
  await byId(page, 'road-visit').click();
  await byId(page, 'customer-row').filter({ hasText: 'Ben' }).first().click();
  await expect(byId(page, 'door-save')).toBeVisible();
  await button(page, 'Close').click();
  await expect(byId(page, 'stop-name')).toHaveText('Ana');
  await byId(page, 'road-sale').click();
  await byId(page, 'customer-row').filter({ hasText: 'Cora' }).first().click();
  await byId(page, 'line-add').first().click();
  await byId(page, 'dialog-action').click();
  await expect(byId(page, 'stop-delivered')).toContainText('₱25.00 cash');
  await page.goto('/orders');
  await expect(byId(page, 'order-row')).toHaveCount(4);
});
