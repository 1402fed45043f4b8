import type { Page } from '@playwright/test';

import { addProduct, button, byId, byText, openTab, setUpStation, takeOrder } from './support/app';
import { expect, test } from './support/test';

const NAME = 'Rosa <b>& {amount}';

test.beforeEach(async ({ page }, { project }) => {
  test.skip(project.name === 'phone', 'Size does not matter here.');
  await setUpStation(page);
  await addProduct(page);
  await takeOrder(page, { qty: 8, customer: NAME, isNew: true, paid: '0' });
});

const closed = (page: Page) => expect(page.getByRole('dialog')).toHaveCount(0);

async function act(page: Page, action: string, fields: { amount?: string; reason?: string } = {}) {
  await byId(page, 'customer-more').click();
  await byId(page, `account-${action}`).click();
  for (const [name, value] of Object.entries(fields)) await byId(page, `account-${name}`).fill(value);
  await byId(page, 'account-save').click();
  await closed(page);
}

async function pay(page: Page, amount: string, keep = false) {
  await byId(page, 'customer-pay').click();
  await byId(page, 'payment-amount').fill(amount);
  if (keep) await byId(page, 'payment-keep').click();
  await byId(page, 'payment-save').click();
  await closed(page);
}

async function voidSum(page: Page, text: string | RegExp) {
  await byId(page, 'sum-row').filter({ hasText: text }).first().click();
  await byId(page, 'sum-void').click();
  await byId(page, 'void-reason').fill('Mistake');
  await byId(page, 'dialog-action').click();
}

test('deposits, write-offs and advances are made and unmade on the account', async ({ page }) => {
  await page.goto('/customers/1');
  const balance = byId(page, 'customer-balance');
  const deposit = byId(page, 'customer-deposit');
  const advance = byId(page, 'customer-advance');
  await act(page, 'deposit', { amount: '150' });
  await act(page, 'depositUsed', { amount: '50' });
  await act(page, 'depositKept', { amount: '20' });
  await expect(deposit).toHaveText('₱80.00');
  await act(page, 'writeOff', { reason: 'Moved away' });
  await expect(balance).toHaveText('₱0.00');
  await act(page, 'takeBack');
  await expect(balance).toHaveText('₱150.00');

  await pay(page, '200');
  await expect(byId(page, 'payment-change')).toContainText('Give ₱50.00 change');
  await pay(page, '500');
  await act(page, 'refund', { amount: '75' });
  await expect(advance).toHaveText('₱425.00');
  await expect(byId(page, 'line-balance').first()).toHaveText('Advance ₱425.00');

  await byId(page, 'customer-delete').click();
  await expect(page.getByRole('dialog')).toContainText(/holds an advance or a deposit.*₱425\.00.*₱80\.00/);
  await button(page, 'Close').click();

  await voidSum(page, '₱500.00');
  await expect(byText(page, /must void that refund first/)).toBeVisible();
  await button(page, 'Back').last().click();
  await voidSum(page, 'Refund');
  await expect(advance).toHaveText('₱500.00');
  await voidSum(page, '₱500.00');
  await expect(advance).toHaveCount(0);
  await act(page, 'depositRefund');
  await expect(deposit).toHaveCount(0);
  await openTab(page, 'dashboard');
  await expect(byId(page, 'cash-today')).toHaveText('₱150.00');
});

test('a reminder and a statement ask only for what was handed over', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  await takeOrder(page, { qty: 2, customer: NAME, delivery: true });
  await expect(byId(page, 'order-saved')).toContainText('#2 saved');
  await page.goto('/settings');
  for (const [setting, value] of Object.entries({
    gcash: '0917 123 4567',
    reminder: '{name}: {amount} po.',
  })) {
    await byId(page, `setting-${setting}`).click();
    await byId(page, 'setting-value').fill(value);
    await byId(page, 'dialog-action').click();
    await closed(page);
  }

  await page.goto('/receivables');
  await expect(byId(page, 'debt-ages')).toHaveText('Up to 7 days₱200.00Not delivered yet₱50.00');
  await byId(page, 'customer-remind').click();
  await byId(page, 'reminder-share').click();
  await closed(page);
  expect(await copied()).toBe(`${NAME}: ₱200.00 po.\nGCash: 0917 123 4567`);

  await byId(page, 'customer-more').click();
  await byId(page, 'account-statement').click();
  await expect(byId(page, 'statement-totals')).toContainText('Closing balance₱0.00');
  await page.getByRole('radio', { name: 'This month' }).click();
  await expect(byId(page, 'statement-totals')).toContainText('Closing balance₱200.00');
  await byId(page, 'statement-print').click();
  await expect(page.frameLocator('#printed-page').locator('h3')).toHaveText(NAME);
  await byId(page, 'statement-text').click();
  await closed(page);
  expect(await copied()).toContain('8 × Gallon refill: ₱200.00');
});
