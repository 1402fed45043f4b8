import { button, byId, setUpStation } from './support/app';
import { expect, test } from './support/test';

test('a vehicle falls due by its odometer, and its service becomes an expense', async ({ page }) => {
  await setUpStation(page);

  await page.goto('/maintenance');
  await byId(page, 'item-add').click();
  await byId(page, 'item-name').fill('Tricycle oil');
  await page.getByRole('radio', { name: 'Vehicle' }).click();
  await expect(byId(page, 'item-save')).toBeDisabled();
  await byId(page, 'intervalKm').fill('1,500');
  await byId(page, 'reading-odometer').fill('12000');
  await byId(page, 'item-save').click();
  await byId(page, 'maintenance-row').click();
  const summary = byId(page, 'maintenance-summary');
  await expect(summary).toContainText('13,500 km');

  await page.getByRole('button', { name: 'Update reading' }).click();
  await byId(page, 'reading-odometer').fill('1335');
  await expect(page.getByText('Enter 12000 or more')).toBeVisible();
  await byId(page, 'reading-odometer').fill('13350');
  await byId(page, 'dialog-action').click();
  await expect(summary).toContainText('Due soon');

  await page.goto('/dashboard');
  await expect(byId(page, 'maintenance-row')).toContainText('150 km left');
  await byId(page, 'maintenance-row').click();
  await byId(page, 'service-add').click();
  await byId(page, 'service-cost').fill('450');
  await byId(page, 'service-save').click();
  await expect(summary).toContainText('14,850 km');

  await byId(page, 'service-row').click();
  await byId(page, 'service-cost').fill('480');
  await byId(page, 'service-save').click();
  await expect(byId(page, 'service-row')).toContainText('₱480.00');
  await page.goto('/dashboard');
  await expect(byId(page, 'net-profit')).toHaveText('−₱480.00');
  await expect(byId(page, 'maintenance-row')).toHaveCount(0);
});

test('an item keeps its edits when archived, and closes its screens when deleted', async ({ page }) => {
  await setUpStation(page);
  await page.goto('/maintenance/new');
  await byId(page, 'item-name').fill('Van');
  await byId(page, 'intervalKm').fill('5000');
  await expect(byId(page, 'item-save')).toBeDisabled();
  await byId(page, 'reading-odometer').fill('80,000');
  await byId(page, 'item-save').click();
  await expect(byId(page, 'item-save')).toHaveCount(0);

  await page.goto('/maintenance/1');
  await button(page, 'Edit').click();
  await byId(page, 'item-name').fill('Old van');
  await button(page, 'Archive').click();
  await expect(byId(page, 'maintenance-summary')).toContainText('Old vanArchived');
  await button(page, 'Edit').click();
  await button(page, 'Bring back').click();
  await button(page, 'Update reading').click();
  await byId(page, 'reading-odometer').fill('85000');
  await byId(page, 'dialog-action').click();
  await expect(byId(page, 'maintenance-summary')).toContainText('Due now');

  await page.goto('/dashboard');
  await byId(page, 'maintenance-row').click();
  await button(page, 'Edit').click();
  await byId(page, 'item-name').fill('Typed, and then deleted');
  await button(page, 'Delete').click();
  await byId(page, 'dialog-action').click();
  await expect(page).toHaveURL(/dashboard/);
  await expect(byId(page, 'dialog-action')).toHaveCount(0);
  await expect(byId(page, 'maintenance-row')).toHaveCount(0);
});
