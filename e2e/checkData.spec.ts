import { altered, exported } from '../test/support/bundles';
import { testStation } from '../test/support/station';
import { byId, openSample } from './support/app';
import { startFromBundle } from './support/bundle';
import { expect, test } from './support/test';

test('Check my data finds that the sample station adds up', async ({ page }) => {
  await openSample(page);
  await page.goto('/check');
  await byId(page, 'check-start').click();
  await expect(byId(page, 'check-verdict')).toContainText('Everything adds up');
});

test('Check my data lists what disagrees or is flagged, and leads to it', async ({ page }) => {
  const station = await testStation();
  await station.sell(3);
  const bundle = await altered(await exported(station.gate), ({ data }) => {
    data.supplies![0]!.onHand = 990;
    data.products![1]!.priceCentavos = 'thirty';
  });
  await page.clock.setSystemTime(station.devices.now());
  await startFromBundle(page, bundle);
  await page.goto('/check');
  await byId(page, 'check-start').click();
  await expect(byId(page, 'check-verdict')).toContainText('Records to look at: 2');
  await expect(byId(page, 'check-finding')).toContainText(['CapsShows 990, adds up to 997', 'Slim refill']);
  await byId(page, 'check-finding').last().click();
  await expect(byId(page, 'product-name')).toHaveValue('Slim refill');
});
