import type { Page } from '@playwright/test';

import { addDriver, addProduct, button, byId, byText, openTab, setUpStation, takeOrder } from './support/app';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => setUpStation(page));

/** Four deliveries of five refills, ₱500 in all, on one run. Ends on its Driver Run. */
async function planFourStops(page: Page) {
  await addProduct(page);
  await addDriver(page, 'Driver A');
  for (const customer of ['A', 'B', 'C', 'D']) {
    await takeOrder(page, { qty: 5, customer: `Customer ${customer}`, isNew: true, delivery: true });
  }
  await openTab(page, 'deliveries');
  await expect(byId(page, 'unassigned-order')).toHaveCount(4);
  for (const id of ['run-plan', 'plan-select-all', 'plan-save']) await byId(page, id).click();
  await expect(page).toHaveURL(/\/runs\/1$/);
  await page.goto('/runs/1/drive');
}

async function deliver(page: Page, stops: number) {
  for (let stop = 0; stop < stops; stop++) await byId(page, 'stop-delivered').click();
}

test('check 1: an empty start shows ₱0.00 and leads to the first sale', async ({ page }) => {
  for (const id of ['sales-today', 'cash-today', 'receivables', 'net-profit'])
    await expect(byId(page, id)).toHaveText('₱0.00');
  await button(page, 'Add your first product').click();
  await byId(page, 'product-name').fill('Gallon refill');
  await byId(page, 'product-price').fill('25');
  await byId(page, 'product-save').click();
  await button(page, 'Make your first sale').click();
  await expect(byId(page, 'product-tile')).toContainText('₱25.00');
});

test('check 2: a paid walk-in is completed and counts today, also after a restart', async ({ page }) => {
  await addProduct(page);
  await takeOrder(page, { qty: 3, paid: '75' });
  await openTab(page, 'orders');
  await expect(byId(page, 'order-row')).toContainText('Completed');
  await page.goto('/dashboard');
  await expect(byId(page, 'sales-today')).toHaveText('₱75.00');
});

test('check 3: a credit order leaves a balance in Unpaid Receivables', async ({ page }) => {
  await addProduct(page);
  await takeOrder(page, { qty: 4, customer: 'Customer A', isNew: true, delivery: true, paid: '40' });
  await openTab(page, 'customers');
  await expect(byId(page, 'customer-row')).toContainText('₱60.00');
  await openTab(page, 'dashboard');
  await expect(byId(page, 'receivables')).toHaveText('₱60.00');
  await byId(page, 'receivables').click();
  await expect(byId(page, 'debtor-row')).toContainText(/Customer A.*₱60\.00/);
});

test('checks 4 and 5: the Dashboard follows a run, and a failed stop returns to Unassigned', async ({
  page,
}) => {
  await planFourStops(page);
  await deliver(page, 2);
  await openTab(page, 'dashboard');
  await expect(byId(page, 'run-progress')).toContainText(/Driver A.*2\/4/);

  await page.goto('/runs/1/drive');
  await byId(page, 'stop-failed').click();
  await byId(page, 'fail-reason').fill('closed');
  await byId(page, 'fail-save').click();
  await openTab(page, 'deliveries');
  await expect(byId(page, 'unassigned-order')).toContainText('closed');
  await openTab(page, 'dashboard');
  await expect(byId(page, 'run-progress')).toContainText('2/4 · 1 failed');
});

test('checks 6 and 7: a remittance takes only valid money, shows the shortage and locks the run', async ({
  page,
}) => {
  await planFourStops(page);
  await deliver(page, 4);
  await expect(byId(page, 'stop-delivered')).toHaveCount(0);
  await page.goto('/runs/1/remit');
  await expect(byId(page, 'remit-expected')).toHaveText('₱500.00');
  for (const typed of ['abc', '-5']) {
    await byId(page, 'remit-received').fill(typed);
    await expect(byText(page, 'Enter a valid amount')).toBeVisible();
    await expect(byId(page, 'remit-confirm')).toBeDisabled();
  }
  await byId(page, 'remit-received').fill('480');
  await expect(byId(page, 'remit-difference')).toHaveText('−₱20.00');
  await byId(page, 'remit-confirm').click();
  await expect(byId(page, 'remit-confirm')).toHaveCount(0);

  await page.goto('/runs/1/drive');
  await expect(byText(page, /remitted/i).first()).toBeVisible();
  await expect(button(page, /^Undo/)).toHaveCount(0);
  await openTab(page, 'dashboard');
  await expect(byId(page, 'net-profit')).toHaveText('₱500.00');
  await expect(byId(page, 'run-progress')).toHaveCount(0);
});
