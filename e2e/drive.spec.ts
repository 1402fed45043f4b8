import type { Page } from '@playwright/test';

import { addDriver, addProduct, byId, byText, setUpStation, switchProfile, takeOrder } from './support/app';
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
