import {
  addDriver,
  button,
  byId,
  byText,
  field,
  openSample,
  openTab,
  setUpStation,
  switchProfile,
  typePin,
} from './support/app';
import { expect, test } from './support/test';

test('a cold start asks for the PIN and keeps the path, and the recovery code resets it', async ({
  page,
}) => {
  await page.goto('/');
  await byId(page, 'station-name').fill('Test Station');
  await typePin(page, '12');
  await expect(byId(page, 'setup-save')).toBeDisabled();
  await page.keyboard.type('x34', { delay: 30 });
  await byId(page, 'setup-save').click();
  const code = await byId(page, 'recovery-code').innerText();
  await byId(page, 'recovery-done').click();

  await page.goto('/settings');
  await typePin(page, '9999');
  await expect(byId(page, 'pin-error')).toContainText('Wrong PIN');
  await expect(byId(page, 'profile-pill')).toHaveCount(0);
  await typePin(page, '1234');
  await expect(byText(page, 'Expense categories')).toBeVisible();

  await page.reload();
  await button(page, 'Forgot the PIN?').click();
  await field(page, 'Recovery code').fill(code);
  await typePin(page, '5678');
  await byId(page, 'dialog-action').click();
  await expect(byId(page, 'recovery-code')).not.toHaveText(code);
});

test('each role sees its own screens, and a typed path gets no further', async ({ page }) => {
  await setUpStation(page);
  await addDriver(page, 'Driver A');
  await page.goto('/profiles/new');
  await byId(page, 'profile-name').fill('Counter');
  await byId(page, 'profile-has-pin').click();
  await expect(byId(page, 'profile-save')).toBeDisabled();
  await typePin(page, '2468');
  await byId(page, 'profile-save').click();
  await expect(byId(page, 'net-profit')).toBeVisible();

  await switchProfile(page, 'Driver A');
  for (const path of ['/dashboard', '/quick-order', '/backup']) {
    await page.goto(path);
    await expect(page).toHaveURL(/\/my-runs$/);
  }

  await switchProfile(page, 'Counter', '2468');
  await expect(page.getByRole('tab')).toHaveCount(4);
  await expect(page.getByTestId('net-profit')).toHaveCount(0);
  await page.goto('/expenses');
  await typePin(page, '2468');
  await expect(page).toHaveURL(/\/quick-order$/);
});

test('leaving a form asks before it loses what was typed', async ({ page }) => {
  await setUpStation(page);
  await page.goto('/profiles/new');
  await byId(page, 'profile-name').fill('Half typed');
  await openTab(page, 'orders');
  await button(page, 'Keep editing').click();
  await expect(byId(page, 'profile-name')).toHaveValue('Half typed');
  await byId(page, 'back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/\/dashboard$/);
});

test('the sample is marked, and leaving it returns to an empty setup', async ({ page }) => {
  await openSample(page);
  await expect(byId(page, 'run-progress')).toHaveCount(3);
  await openTab(page, 'quick-order');
  await byId(page, 'product-tile').first().click();
  await byId(page, 'sample-leave').click();
  await byId(page, 'station-name').fill('Real Station');
  await byId(page, 'setup-save').click();
  await expect(byId(page, 'receivables')).toHaveText('₱0.00');
  await expect(byId(page, 'sample-leave')).toHaveCount(0);
});

test('each profile keeps its own language, and changing it loses nothing typed', async ({ page }) => {
  await setUpStation(page);
  await addDriver(page, 'Jun');
  await page.goto('/expenses/new');
  await byId(page, 'expense-amount').fill('75');
  await byId(page, 'profile-pill').click();
  await byId(page, 'language-fil').click();
  await expect(byId(page, 'tab-more')).toContainText('Iba pa');
  await page.keyboard.press('Escape');
  await expect(byId(page, 'expense-amount')).toHaveValue('75');
  await expect(byId(page, 'expense-category')).toContainText('Kuryente');

  await page.goto('/dashboard');
  await expect(byId(page, 'tab-more')).toContainText('Iba pa');
  await switchProfile(page, 'Jun');
  await byId(page, 'profile-pill').click();
  await expect(byId(page, 'language-en')).toBeChecked();
});
