import { addDays } from '../src/domain/days';
import { adjustStock } from '../src/services/inventory/supplies';
import { exported } from '../test/support/bundles';
import { CAPS, key, testStation } from '../test/support/station';
import { addProduct, button, byId, byText, field, setUpStation, takeOrder } from './support/app';
import { startFromBundle } from './support/bundle';
import { expect, test } from './support/test';

test('50 caps at 10 a day for 28 days show 5 days left, with a warning', async ({ page }) => {
  const station = await testStation();
  for (let ago = 0; ago < 28; ago++) await station.sell(10, { day: addDays('2027-01-15', -ago) });
  await station.call(adjustStock, { key: key(), supplyId: CAPS, kind: 'counted', quantity: 50 });

  await page.clock.install({ time: station.devices.now() });
  await startFromBundle(page, await exported(station.gate));
  await expect(byId(page, 'sales-today')).toHaveText('₱250.00');
  await expect(byId(page, 'supply-row')).toContainText('Low stock');

  await page.goto('/insights');
  await expect(byId(page, 'supply-row')).toContainText(/Caps5 days left.*50 pcsLow stock/s);
  await expect(byId(page, 'month-revenue')).toHaveText('₱3,750.00');
  await expect(byId(page, 'projected-revenue')).toHaveText('₱7,750.00');
  await expect(byText(page, /^Based on last 28 days$/)).toBeVisible();
  await expect(field(page, 'Sales on each of the last 28 days')).toContainText('₱0');
  await expect(field(page, 'Caps used on each of the last 28 days')).toBeVisible();
});

test('a new supply follows sales, purchases and counts, before there is enough data to project', async ({
  page,
}) => {
  await setUpStation(page);
  await addProduct(page);
  await page.goto('/insights');
  await expect(byId(page, 'projected-revenue')).toHaveText('Not enough data');

  await button(page, 'Add supply').click();
  await byId(page, 'supply-name').fill('Caps');
  await byId(page, 'supply-stock').fill('100');
  await field(page, 'Gallon refill').fill('abc');
  await expect(byText(page, 'Enter a number')).toBeVisible();
  await expect(byId(page, 'supply-save')).toBeDisabled();
  await field(page, 'Gallon refill').fill('1');
  await byId(page, 'supply-save').click();
  await expect(byId(page, 'supply-row')).toContainText('No recent usage');

  await page.goto('/dashboard');
  await takeOrder(page, { qty: 3 });
  await page.goto('/supplies/1');
  await expect(byId(page, 'supply-on-hand')).toHaveText('97 pcs');
  await button(page, 'Log purchase').click();
  await byId(page, 'stock-quantity').fill('500');
  await byId(page, 'purchase-cost').fill('50');
  await byId(page, 'dialog-action').click();
  await expect(byId(page, 'supply-on-hand')).toHaveText('597 pcs');
  await button(page, 'Adjust stock').click();
  await byId(page, 'stock-quantity').fill('590');
  await byId(page, 'dialog-action').click();
  for (const move of ['−7 pcs', '+500 pcs₱50.00', 'Counted 100 pcs'])
    await expect(byId(page, 'stock-move').filter({ hasText: move })).toBeVisible();

  await byId(page, 'stock-move').filter({ hasText: 'Purchase' }).click();
  await byId(page, 'stock-quantity').fill('494');
  await byId(page, 'dialog-action').click();
  await expect(byId(page, 'stock-move').filter({ hasText: 'Counted 590 pcs' })).toContainText(/−1 pc\b/);
  await button(page, 'Adjust stock').click();
  await page.getByRole('radio', { name: 'Lost or damaged' }).click();
  await byId(page, 'stock-quantity').fill('9999');
  await byId(page, 'dialog-action').click();
  await button(page, 'Save anyway').click();
  await expect(byText(page, 'Out of stock')).toBeVisible();
  await byId(page, 'stock-move').filter({ hasText: 'Lost or damaged' }).click();
  await button(page, 'Delete').click();
  await expect(byId(page, 'supply-on-hand')).toHaveText('590 pcs');

  await page.goto('/dashboard');
  await expect(byId(page, 'net-profit')).toHaveText('₱25.00');

  await page.goto('/products');
  await byId(page, 'product-row').click();
  await button(page, 'Delete').click();
  await byId(page, 'dialog-action').click();
  await expect(byId(page, 'product-row')).toContainText('Not on sale');
});
