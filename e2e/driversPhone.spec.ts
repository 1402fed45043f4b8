import type { Page } from '@playwright/test';

import { dayOf } from '../src/domain/days';
import { confirmPlan } from '../src/services/runs/planning';
import { exported } from '../test/support/bundles';
import { DRIVER, key, testStation, withStops } from '../test/support/station';
import { button, byId, byText, openTab } from './support/app';
import { startFromBundle } from './support/bundle';
import { expect, test } from './support/test';
import { film, giveCamera, openPhone } from './support/twoDevices';

/** One run of 20 stops, each for 2 gallons. */
async function openStationWithRun(page: Page) {
  const date = dayOf(new Date());
  const station = await testStation();
  station.setClock(`${date}T00:00`);
  const orderIds = [];
  for (let place = 1; place <= 20; place++) {
    const contact = { phone: `09170000${100 + place}`, addressNote: `${place} Rizal Street` };
    orderIds.push((await station.order(await station.addCustomer(`House ${place}`, contact), 2)).id);
  }
  await station.call(confirmPlan, withStops({ key: key(), driverId: DRIVER, date, orderIds }));
  await startFromBundle(page, await exported(station.gate));
}

async function paste(page: Page, text: string) {
  await byId(page, 'code-pasted').fill(text);
  await byId(page, 'code-read').click();
}

const copied = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

test('a run goes to a phone and comes back through the two cameras', async ({
  page: tablet,
  browser,
  baseURL,
}, { project }) => {
  test.skip(project.name === 'phone', 'It brings a phone of its own.');
  test.slow();
  const faults: string[] = [];
  await giveCamera(tablet);
  await tablet.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const [phone] = await Promise.all([openPhone(browser, baseURL!, faults), openStationWithRun(tablet)]);

  await test.step('a station with no phone sees nothing of it', async () => {
    await openTab(tablet, 'deliveries');
    await expect(byId(tablet, 'run-plan')).toBeVisible();
    await expect(byId(tablet, 'run-receive')).toHaveCount(0);
  });

  await test.step('pairing, which has no text form', async () => {
    await tablet.goto(`/profiles/${DRIVER}`);
    await byId(tablet, 'phone-pair').click();
    await byId(phone, 'phone-setup').click();
    await film(tablet, phone);
    await expect(byId(tablet, 'code-text')).toHaveCount(0);
    await byId(tablet, 'code-done').click();
    await expect(byText(phone, 'No run on this phone')).toBeVisible();
  });

  await test.step('the run opens on the phone, and the same code again is refused', async () => {
    await tablet.goto('/runs/1');
    await byId(tablet, 'run-send').click();
    await byId(phone, 'phone-scan').click();
    await film(tablet, phone);
    await expect(byId(phone, 'stop-name')).toHaveText('House 1');
    await expect(byId(phone, 'stop-delivered')).toBeInViewport({ ratio: 1 });
    await expect(button(phone, 'Call House 1')).toBeInViewport();

    await byId(tablet, 'code-text').click();
    await byId(tablet, 'code-done').click();
    await byId(phone, 'back').click();
    await phone.evaluate(() => (window.refuseCamera = true));
    await byId(phone, 'phone-scan').click();
    await expect(byId(phone, 'camera-refused')).toContainText('sent as a text');
    await paste(phone, await copied(tablet));
    await expect(byId(phone, 'code-error')).toContainText('already has that run');
  });

  await test.step('marks survive a reload, and a text moves the bar', async () => {
    await phone.goto('/');
    await byId(phone, 'phone-drive').click();
    for (const next of ['House 2', 'House 3']) {
      await byId(phone, 'stop-delivered').click();
      await expect(byId(phone, 'stop-name')).toHaveText(next);
    }
    await phone.reload();
    await expect(byId(phone, 'drive-cash')).toHaveText('₱100.00');
    await byId(phone, 'back').click();
    await byId(phone, 'phone-progress').click();
    await expect(byText(phone, /^Copied/)).toBeVisible();
    const text = await copied(phone);

    await openTab(tablet, 'deliveries');
    await byId(tablet, 'run-paste').click();
    await paste(tablet, text.slice(0, -9));
    await expect(byId(tablet, 'code-error')).toContainText('Part of that text is missing');
    await paste(tablet, text);
    await expect(tablet.getByRole('dialog')).toHaveCount(0);
    await openTab(tablet, 'dashboard');
    await expect(byText(tablet, /2\/20 by text at \d+:\d\d/)).toBeVisible();
    await expect(byId(tablet, 'cash-today')).toContainText('₱0.00');
  });

  await test.step('the report is accepted once, and the remittance is ready', async () => {
    await byId(phone, 'phone-drive').click();
    await byId(phone, 'drive-rest').click();
    await byId(phone, 'dialog-action').click();
    await byId(phone, 'drive-remit').click();
    await expect(byId(phone, 'code-done')).toBeVisible();
    expect(await byText(phone, /not marked yet/).count()).toBe(0);
    await openTab(tablet, 'deliveries');
    await byId(tablet, 'run-receive').click();
    await film(phone, tablet);
    await expect(byId(tablet, 'report-cash')).toHaveText('₱1,000.00');
    await byId(tablet, 'report-accept').click();
    await expect(byId(tablet, 'remit-expected')).toContainText('₱1,000.00');
    await byId(phone, 'code-done').click();
    await byId(phone, 'phone-handed-back').click();

    await byId(phone, 'phone-report').click();
    await openTab(tablet, 'deliveries');
    await byId(tablet, 'run-receive').click();
    await film(phone, tablet);
    await expect(byId(tablet, 'code-error')).toContainText('already accepted');
  });

  await phone.context().close();
  expect(faults).toEqual([]);
});
