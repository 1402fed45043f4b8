import {
  addProduct,
  button,
  byId,
  byText,
  field,
  openTab,
  setUpStation,
  takeOrder,
  typePin,
} from './support/app';
import { expect, test } from './support/test';

const RIGHT = new Date('2027-01-15T09:00:00+08:00');
const RESET = new Date('2000-01-01T09:00:00+08:00');

test.beforeEach(async ({ page }, info) => {
  test.skip(info.project.name !== 'tablet', 'The same at every size.');
  await page.clock.setSystemTime(RIGHT);
  await setUpStation(page);
});

test('a reset clock is asked about once, and its sales can be moved to the right day', async ({ page }) => {
  await addProduct(page);
  await expect(byId(page, 'clock-question')).toHaveCount(0);
  await page.clock.setSystemTime(RESET);
  await page.goto('/quick-order');
  await expect(byId(page, 'clock-question')).toContainText('Jan 1, 2000');
  await byId(page, 'product-tile').first().click();
  await byId(page, 'order-save').click();
  await byId(page, 'clock-wrong').click();
  await expect(byText(page, /Nothing was saved/)).toBeVisible();
  await byId(page, 'order-save').click();
  await page.getByRole('dialog').getByTestId('clock-right').click();
  await expect(byId(page, 'order-undo')).toBeVisible();
  await page.reload();
  await takeOrder(page, { qty: 2 });
  await expect(byId(page, 'clock-question')).toHaveCount(0);

  await page.goto('/expenses/new');
  await expect(field(page, 'Date')).toHaveValue('2000-01-01');
  await page.clock.setSystemTime(RIGHT);
  await expect(field(page, 'Date')).toHaveValue('2027-01-15');

  // The question also comes up over a dialog, whose save then goes on.
  await page.goto('/settings');
  await byText(page, 'Station name').click();
  await byId(page, 'setting-value').fill('Renamed');
  await byId(page, 'dialog-action').click();
  await page.getByRole('dialog').getByTestId('clock-right').click();
  await expect(byText(page, 'Renamed')).toBeVisible();

  await page.goto('/check');
  await byId(page, 'check-start').click();
  await byId(page, 'check-finding').filter({ hasText: 'Jan 1, 2000' }).click();
  await expect(byId(page, 'move-preview')).toContainText('Orders among them: 2');
  await byId(page, 'dialog-action').click();
  await expect(byId(page, 'check-verdict')).toContainText('Everything adds up');
  await openTab(page, 'dashboard');
  await expect(byId(page, 'sales-today')).toHaveText('₱75.00');
});

test('a category can be put back, a new driver offers an owner PIN, and its delay counts down', async ({
  page,
}) => {
  await page.goto('/settings');
  await button(page, 'Remove Fuel').click();
  await byId(page, 'category-undo').click();
  await expect(page.getByRole('button', { name: /^Remove / }).nth(1)).toContainText('Fuel');

  await button(page, 'Add driver').click();
  await byId(page, 'profile-name').fill('Driver A');
  await byId(page, 'owner-pin-offer').click();
  await byId(page, 'owner-pin-0').click();
  await page.keyboard.type('1234', { delay: 30 });
  await byId(page, 'profile-save').click();
  await byId(page, 'recovery-done').click();

  await page.clock.setFixedTime(RIGHT);
  await page.reload();
  for (let wrong = 0; wrong < 5; wrong++) {
    await typePin(page, '9999');
    await expect(byId(page, 'pin-error')).toContainText('Wrong PIN');
  }
  await expect(byId(page, 'pin-error')).toContainText('30 seconds');
  await typePin(page, '1234');
  await page.clock.setFixedTime(RIGHT.getTime() + 18_000);
  await expect(byId(page, 'pin-error')).toContainText('Too many wrong PINs. Try again in 12 seconds');
  await page.clock.setFixedTime(RIGHT.getTime() + 30_000);
  await expect(byId(page, 'pin-error')).toHaveCount(0);
  await typePin(page, '1234');
  await expect(byId(page, 'profile-pill')).toBeVisible();
});
