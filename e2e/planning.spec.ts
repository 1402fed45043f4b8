import type { Page } from '@playwright/test';

import { addDays, dayOf } from '../src/domain/days';
import { saveRoute } from '../src/services/runs/routes';
import { exported } from '../test/support/bundles';
import { DRIVER, testStation } from '../test/support/station';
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
import { startFromBundle } from './support/bundle';
import { expect, test } from './support/test';

const nameOf = (place: number) => `House ${String(place).padStart(2, '0')}`;

/** A route of 20 houses: the odd ones have ordered 1 gallon, and the even ones are due for their usual 2. */
async function openStationWithRoute(page: Page) {
  const today = dayOf(new Date());
  const station = await testStation();
  station.setClock(`${addDays(today, -2)}T09:00`);
  const customerIds = [];
  for (let place = 1; place <= 20; place++) {
    const customerId = await station.addCustomer(nameOf(place), { area: place <= 5 ? 'Hill' : 'Town' });
    customerIds.push(customerId);
    if (place % 2 === 1) await station.order(customerId, 1);
    else for (const ago of [10, 7, 4]) await station.sell(2, { customerId, day: addDays(today, -ago) });
  }
  await station.call(saveRoute, {
    name: 'North',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    driverId: DRIVER,
    customerIds,
  });
  await startFromBundle(page, await exported(station.gate));
}

async function openRoutePlan(page: Page) {
  await openTab(page, 'deliveries');
  await byId(page, 'route-today').click();
  await expect(byId(page, 'plan-summary')).toContainText('Stops: 20');
}

/** A phone shows the driving order in a pane of its own. */
async function showDrivingOrder(page: Page) {
  if (page.viewportSize()!.width < 720) await byId(page, 'pane-1').click();
  await expect(byId(page, 'ordered-row').first()).toBeVisible();
}

async function act(page: Page) {
  await byId(page, 'dialog-action').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a 20-stop run from a saved route takes three taps, and can be shared as text', async ({
  page,
  context,
}) => {
  await openStationWithRoute(page);
  let taps = 0;
  await page.exposeFunction('countTap', () => void taps++);
  await page.evaluate("addEventListener('pointerdown', () => countTap(), true)");
  await openRoutePlan(page);
  await byId(page, 'plan-save').click();
  await expect(byId(page, 'run-stop')).toContainText(
    Array.from({ length: 20 }, (_, index) => nameOf(index + 1)),
  );
  expect(taps).toBe(3);
  await expect(byId(page, 'count-toLoad')).toHaveAccessibleName('To load: 30 gallon');
  await expect(byId(page, 'run-to-collect')).toHaveText('₱750.00');

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await byId(page, 'run-share').click();
  await expect(byText(page, /^Copied/)).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toContain('Load 30 gallon\nCollect ₱750.00');
  expect(text).toContain('2. House 02\nHill\n2 × Gallon refill\nCollect ₱50.00');
});

test('stops are dragged past the edge or moved by their arrows, and the route keeps the order', async ({
  page,
}) => {
  await openStationWithRoute(page);
  await openRoutePlan(page);
  await showDrivingOrder(page);
  const rows = byId(page, 'ordered-row');
  const list = (await byId(page, 'drag-list').boundingBox())!;
  await byId(page, 'drag-handle').first().hover();
  await page.mouse.down();
  await page.mouse.move(list.x + 24, list.y + list.height - 4, { steps: 12 });
  const leftToScroll = () =>
    byId(page, 'drag-list').evaluate((box) => box.scrollHeight - box.clientHeight - box.scrollTop);
  await expect.poll(leftToScroll).toBeLessThan(2);
  await page.mouse.up();
  await expect(rows.last()).toContainText('20. House 01');
  await button(page, 'Move House 03 up').click();
  await expect(rows.first()).toContainText('1. House 03');
  await byId(page, 'keep-order').click();
  await byId(page, 'plan-save').click();
  await expect(byId(page, 'run-stop').first()).toContainText('House 03');

  await page.goto('/routes/1');
  await expect(byId(page, 'route-name')).toHaveValue('North');
  await showDrivingOrder(page);
  await expect(rows).toContainText(['1. House 03', '2. House 02', '20. House 01']);
});

test('a route is filled by area, and its run gains, loses, reorders and passes stops', async ({ page }) => {
  await openStationWithRoute(page);
  await page.goto('/routes/new');
  await byId(page, 'route-name').fill('Uphill');
  await expect(byId(page, 'route-save')).toBeDisabled();
  await byId(page, 'check-group').filter({ hasText: 'Hill' }).click();
  await byId(page, 'route-save').click();
  await expect(byId(page, 'route-save')).toHaveCount(0);

  await openTab(page, 'deliveries');
  await byId(page, 'route-today').filter({ hasText: 'Uphill' }).click();
  await page.getByRole('radio', { name: 'Driver B' }).click();
  await byId(page, 'plan-save').click();
  const stops = byId(page, 'run-stop');
  await expect(stops).toHaveCount(5);
  await stops.first().click();
  await act(page);
  await byId(page, 'run-add').click();
  await byId(page, 'check-row').filter({ hasText: 'House 07' }).click();
  await act(page);
  await byId(page, 'run-reorder').click();
  await button(page, 'Move House 02 down').click();
  await act(page);
  await expect(stops).toHaveText([/House 03/, /House 02/, /House 04/, /House 05/, /House 07/]);

  await openTab(page, 'deliveries');
  await byId(page, 'run-plan').click();
  await page.getByRole('radio', { name: 'Driver A' }).click();
  await byId(page, 'plan-select-all').click();
  await byId(page, 'plan-save').click();
  await expect(stops).toHaveCount(7);
  await byId(page, 'run-pass').click();
  await byId(page, 'check-row').filter({ hasText: 'House 01' }).click();
  await act(page);
  await byId(page, 'run-delete').click();
  await act(page);
  await expect(byId(page, 'unassigned-order')).toHaveCount(6);
  await expect(byId(page, 'run-card')).toHaveText([/Driver B.*0\/6/]);
});

test('a station with no driver is led to add one, and comes back to its plan', async ({ page }) => {
  await setUpStation(page);
  await addProduct(page);
  await takeOrder(page, { qty: 2, customer: 'Ana', isNew: true, delivery: true });
  await openTab(page, 'deliveries');
  await byId(page, 'run-plan').click();
  await byId(page, 'plan-select-all').click();
  await expect(byId(page, 'plan-save')).toBeDisabled();
  await byId(page, 'driver-add').click();
  await byId(page, 'profile-name').fill('Ben');
  await byId(page, 'profile-save').click();
  await byId(page, 'plan-save').click();
  await expect(page.getByRole('heading', { name: 'Ben’s run' })).toBeVisible();
  await expect(byId(page, 'run-stop')).toContainText(['Ana']);
});

test('a new route is planned on day one, without the order for tomorrow, and a tablet shows eight stops', async ({
  page,
}) => {
  const station = await testStation();
  station.setClock(`${dayOf(new Date())}T00:00`);
  const customerIds = [];
  for (let place = 1; place <= 10; place++)
    customerIds.push(await station.addCustomer(nameOf(place), { area: `Area ${place}` }));
  for (const customerId of customerIds.slice(2)) await station.order(customerId, 1);
  const weekdays = [0, 1, 2, 3, 4, 5, 6];
  await station.call(saveRoute, {
    name: 'New',
    weekdays,
    driverId: DRIVER,
    customerIds: customerIds.slice(0, 2),
  });
  await startFromBundle(page, await exported(station.gate));

  await openTab(page, 'quick-order');
  await byId(page, 'product-tile').first().click();
  await byId(page, 'order-customer').click();
  await pickCustomer(page, 'Later', { isNew: true });
  await byId(page, 'type-delivery').click();
  await byId(page, 'deliver-tomorrow').click();
  await byId(page, 'deliver-note').fill('Before 11');
  await byId(page, 'order-save').click();
  await expect(byId(page, 'order-saved')).toContainText('To deliver');

  await openTab(page, 'deliveries');
  for (const id of ['to-routes', 'to-containers']) await expect(byId(page, id)).toBeInViewport({ ratio: 1 });
  await expect(byId(page, 'later-order')).toContainText([/Later.*Before 11/]);
  await byId(page, 'run-plan').click();
  await byId(page, 'plan-select-all').click();
  await expect(byId(page, 'plan-summary')).toContainText('Stops: 8');
  if (page.viewportSize()!.width >= 1280)
    await expect(byId(page, 'check-row').nth(7)).toBeInViewport({ ratio: 1 });

  await page.goto('/deliveries');
  await byId(page, 'route-today').click();
  await byId(page, 'plan-summary').waitFor();
  await button(page, 'One more for House 01').click({ clickCount: 3, delay: 30 });
  await byId(page, 'plan-save').click();
  await expect(byId(page, 'run-stop')).toContainText([/House 01.*3 × Gallon refill/]);
});
