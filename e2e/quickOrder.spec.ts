import {
  addProduct,
  button,
  byId,
  byText,
  openTab,
  pickCustomer,
  setUpStation,
  takeOrder,
} from './support/app';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await setUpStation(page);
  await addProduct(page);
  await openTab(page, 'quick-order');
});

async function expectSales(page, amount: string) {
  await openTab(page, 'dashboard');
  await expect(byId(page, 'sales-today')).toHaveText(amount);
}

test('one refill for cash takes two taps, and three take three', async ({ page }) => {
  for (const taps of [
    ['product-tile', 'order-save'],
    ['product-tile', 'quantity-3', 'order-save'],
  ]) {
    for (const id of taps) await byId(page, id).click();
    await expect(byId(page, 'order-total')).toHaveText('₱0.00');
  }
  await expectSales(page, '₱100.00');
  await expect(byId(page, 'cash-today')).toHaveText('₱100.00');
});

test('a double tap saves once, shows the change, and Undo takes the sale back', async ({ page }) => {
  await byId(page, 'product-tile').click();
  await byId(page, 'order-paid').fill('₱100');
  await expect(byId(page, 'order-change')).toHaveText('₱75.00');
  await byId(page, 'order-save').dblclick();
  await expect(byId(page, 'order-saved')).toContainText('#1 saved · ₱25.00 · Change ₱75.00');
  await expectSales(page, '₱25.00');
  await openTab(page, 'quick-order');
  await byId(page, 'order-undo').click();
  await expectSales(page, '₱0.00');
});

test('bad input disables Save, and the ticket survives a restart', async ({ page }) => {
  await byId(page, 'product-tile').click();
  await byId(page, 'quantity-4').click();
  await byId(page, 'order-paid').fill('35,00');
  await page.reload();
  await expect(byId(page, 'order-paid')).toHaveValue('35,00');
  await expect(byText(page, 'Enter a valid amount')).toBeVisible();
  await expect(byId(page, 'order-save')).toBeDisabled();
  await byId(page, 'order-paid').fill('35');
  await expect(byText(page, 'Pick a customer for a delivery or an unpaid balance')).toBeVisible();
  await expect(byId(page, 'order-save')).toBeDisabled();
  await button(page, 'Clear ticket').click();
  await expect(byId(page, 'order-total')).toHaveText('₱0.00');
});

test('a ticket that was saved just before the power went is not offered again', async ({ page }) => {
  await byId(page, 'product-tile').click();
  const stored = await page.evaluate(() => localStorage.getItem('device-settings')!);
  await byId(page, 'order-save').click();
  await expect(byId(page, 'order-undo')).toBeVisible();
  await page.evaluate((settings) => localStorage.setItem('device-settings', settings), stored);
  await page.reload();
  await expect(byId(page, 'order-total')).toHaveText('₱0.00');
  await expectSales(page, '₱25.00');
});

test("a regular's usual order is one tap", async ({ page }) => {
  await takeOrder(page, { qty: 4, customer: 'Peña store', isNew: true, delivery: true });
  await byId(page, 'order-customer').click();
  await byId(page, 'customer-search').fill('pena');
  await expect(byId(page, 'customer-row')).toContainText('Owes ₱100.00');
  await pickCustomer(page, 'Peña store');
  await byId(page, 'order-usual').click();
  await expect(byId(page, 'order-total')).toHaveText('₱100.00');
  await expect(byId(page, 'type-delivery')).toBeChecked();
});

test('an open Dashboard turns over at midnight', async ({ page }) => {
  await page.clock.install({ time: new Date('2031-01-31T23:50:00+08:00') });
  await page.reload();
  await byId(page, 'clock-right').click();
  await takeOrder(page, { qty: 2 });
  await expectSales(page, '₱50.00');
  await page.clock.fastForward('11:00');
  await expect(byId(page, 'sales-today')).toHaveText('₱0.00');
  await expect(byText(page, 'Sat, Feb 1, 2031')).toBeVisible();
});

test('after a launch on Quick Order, the Dashboard never shows the figures from before a sale', async ({
  page,
}) => {
  await page.reload();
  for (const id of ['product-tile', 'order-save']) await byId(page, id).click();
  await expect(byId(page, 'order-saved')).toBeVisible();
  await page.evaluate(() => {
    new MutationObserver(
      () => (window.firstSales ??= document.querySelector('[data-testid="sales-today"]')?.textContent),
    ).observe(document, { subtree: true, childList: true });
  });
  await expectSales(page, '₱25.00');
  expect(await page.evaluate(() => window.firstSales)).toBe('₱25.00');
});
