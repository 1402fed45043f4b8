import { COUNTER_HAND } from '../src/domain/station/sample/names';
import {
  addProduct,
  button,
  byId,
  byText,
  openSample,
  openTab,
  setUpStation,
  switchProfile,
  takeOrder,
} from './support/app';
import { expect, test } from './support/test';

test.skip(({ viewport }) => viewport!.width < 720, 'Nothing here depends on the size.');

test('the owner opens the figures, pays out, and closes the first day', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await setUpStation(page);
  await addProduct(page);
  await takeOrder(page, { qty: 40 });
  await openTab(page, 'dashboard');
  await expect(byText(page, '40 gallon')).toBeVisible();
  await byId(page, 'cash-today').click();
  await expect(byId(page, 'takings-total')).toHaveText('₱1,000.00');
  await expect(byId(page, 'sum-row')).toHaveText([/Order #1.*₱1,000.00/]);

  await openTab(page, 'dashboard');
  await byId(page, 'close-day').click();
  await byId(page, 'close-counted').fill('1,420');
  await expect(byId(page, 'close-save')).toBeDisabled();
  await byId(page, 'close-float').fill('500');
  await byId(page, 'drawer-paidOut').click();
  await byId(page, 'entry-amount').fill('60');
  await byId(page, 'entry-category').selectOption({ label: 'Other' });
  await byId(page, 'dialog-action').click();
  await expect(byId(page, 'close-expected')).toHaveText('₱1,440.00');
  await expect(byId(page, 'close-difference')).toHaveText('−₱20.00');
  await byId(page, 'close-left').fill('2000');
  await expect(byText(page, 'Leave at most the ₱1,420.00 that you counted.')).toBeVisible();
  await byId(page, 'close-left').fill('');
  await byId(page, 'close-save').click();

  await expect(byText(page, '₱20.00 short')).toBeVisible();
  await byId(page, 'close-share').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Expected: ₱1,440.00[^]*₱20.00 short[^]*Taken out by the owner: ₱920.00/);
  await byId(page, 'close-done').click();
  await byId(page, 'net-profit').click();
  await expect(byId(page, 'profit-total')).toHaveText('₱940.00');

  await page.goto('/close');
  await expect(byId(page, 'close-expected')).toHaveText('₱500.00');
  await expect(byId(page, 'close-float')).toHaveCount(0);
  await button(page, 'Past closes').click();
  await expect(byId(page, 'close-row')).toHaveText([/₱20.00 short/]);
});

test('the owner ticks cash given back, and staff count without seeing what is expected', async ({ page }) => {
  await openSample(page);
  await byId(page, 'cash-back').click();
  await byId(page, 'ewallet-row').click();
  await expect(byId(page, 'ewallet-row')).toBeChecked();
  await openTab(page, 'dashboard');
  await expect(byId(page, 'cash-today')).toBeVisible();
  await expect(byId(page, 'cash-back')).toHaveCount(0);

  await switchProfile(page, COUNTER_HAND);
  await byId(page, 'close-day').click();
  await byId(page, 'close-pieces').click();
  await byId(page, 'pieces-100000').fill('2');
  await byId(page, 'pieces-2000').fill('3');
  await button(page, 'Use ₱2,060.00').click();
  await expect(byId(page, 'close-counted')).toHaveValue('2060');
  await expect(page.getByTestId(/close-(expected|difference)/)).toHaveCount(0);
  await byId(page, 'close-save').click();
  await expect(byId(page, 'close-expected')).toBeVisible();
  await expect(byText(page, '2 × ₱1,000.00, 3 × ₱20.00')).toBeVisible();
});
