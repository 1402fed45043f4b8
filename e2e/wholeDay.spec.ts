import type { Page } from '@playwright/test';

import {
  addDriver,
  addProduct,
  byId,
  openTab,
  setUpStation,
  switchProfile,
  takeOrder,
  typePin,
} from './support/app';
import { planAllWaiting } from './support/runs';
import { expect, test } from './support/test';

// Three drivers make two trips each. A gallon refill is ₱25 and a slim refill ₱30.
// Every figure here is worked out by hand, and nothing is imported from the app.

const PIN = '2580';
const SLIM = 'Slim refill';

const tap = (page: Page, id: string, text?: string) => byId(page, id).filter({ hasText: text }).click();

async function fill(page: Page, fields: Record<string, string>) {
  for (const [id, value] of Object.entries(fields)) await byId(page, id).fill(value);
}

async function shows(page: Page, figures: Record<string, string>) {
  for (const [id, text] of Object.entries(figures)) await expect(byId(page, id), id).toHaveText(text);
}

/** Loads a screen afresh, so that what it shows has come from storage. */
async function reopen(page: Page, path: string) {
  await page.goto(path);
  await typePin(page, PIN);
  await expect(byId(page, 'profile-pill')).toBeVisible();
}

async function addCustomer(page: Page, name: string, opening: Record<string, string>) {
  await page.goto('/customers/new');
  await fill(page, { 'customer-name': name, ...opening });
  await tap(page, 'customer-save');
  await expect(byId(page, 'customer-save')).toHaveCount(0);
}

async function openStation(page: Page) {
  await setUpStation(page);
  await addProduct(page);
  await page.goto('/products/new');
  await fill(page, { 'product-name': SLIM, 'product-price': '30' });
  await page.getByRole('radio', { name: 'Slim', exact: true }).click();
  await tap(page, 'product-save');
  await expect(byId(page, 'product-save')).toHaveCount(0);
  for (const name of ['Jun', 'Marlon', 'Rey']) await addDriver(page, name);

  await addCustomer(page, 'Ana', { 'opening-gallon': '3' });
  await addCustomer(page, 'Ben', { 'opening-gallon': '2', 'customer-opening': '100' });
  await addCustomer(page, 'Cora', { 'opening-gallon': '1', 'opening-slim': '2' });
  await addCustomer(page, 'Danilo', { 'opening-gallon': '2' });
  await addCustomer(page, 'Ella', { 'opening-gallon': '4', 'customer-opening': '80' });

  await page.goto('/profiles/1');
  await tap(page, 'profile-has-pin');
  await typePin(page, PIN);
  await tap(page, 'profile-save');
  await tap(page, 'recovery-done');
}

async function plan(page: Page, driver: string, tickets: Parameters<typeof takeOrder>[1][]) {
  for (const ticket of tickets) {
    await takeOrder(page, { ...ticket, delivery: true });
    await expect(byId(page, 'line-quantity')).toHaveCount(0);
  }
  await planAllWaiting(page, driver);
}

async function setOff(page: Page, driver: string) {
  await switchProfile(page, driver);
  await tap(page, 'my-run-open');
}

/** Stops are done in any order, so each is picked from the list once the last has settled. */
async function arriveAt(page: Page, customer: string) {
  await expect(byId(page, 'road-sale')).toBeEnabled();
  await tap(page, 'stop-row', customer);
  await shows(page, { 'stop-name': customer });
}

async function adjust(page: Page, customer: string) {
  await arriveAt(page, customer);
  await tap(page, 'stop-change');
}

/** Taps a button after checking what it says that it will record. */
async function record(page: Page, id: 'stop-delivered' | 'door-save', says: string) {
  await expect(byId(page, id)).toContainText(says);
  await tap(page, id);
}

async function countCash(page: Page, expected: string, fields: Record<string, string>, difference: string) {
  await shows(page, { 'remit-expected': expected });
  await fill(page, fields);
  await shows(page, { 'remit-difference': difference });
  await tap(page, 'remit-confirm');
}

/** The driver hands in, and the owner confirms by PIN with the driver still signed in. */
async function remit(page: Page, expected: string, fields: Record<string, string>, difference: string) {
  await tap(page, 'drive-remit');
  await countCash(page, expected, fields, difference);
  await tap(page, 'remit-owner');
  await typePin(page, PIN);
  await expect(byId(page, 'run-locked')).toContainText('Confirmed by Owner');
  await expect(byId(page, 'profile-pill')).not.toContainText('Owner');
  await shows(page, { 'remit-expected': expected, 'remit-difference': difference });
}

async function morning(page: Page) {
  await plan(page, 'Jun', [
    { customer: 'Ana', qty: 3 },
    { customer: 'Ben', qty: 2 },
    { customer: 'Danilo', qty: 4 },
  ]);
  await plan(page, 'Marlon', [
    { customer: 'Cora', qty: 2, product: SLIM },
    { customer: 'Felisa', qty: 5, isNew: true, paid: '125' },
    { customer: 'Gil', qty: 4, isNew: true },
  ]);
  await plan(page, 'Rey', [{ customer: 'Hilda', qty: 2, isNew: true }]);

  await test.step('Jun: a closed shop, a normal stop, an old debt, a shortage and a missing container', async () => {
    await setOff(page, 'Jun');
    await arriveAt(page, 'Danilo');
    await tap(page, 'stop-failed');
    await tap(page, 'fail-quick', 'Closed');
    await fill(page, { 'returned-gallon': '2' });
    await tap(page, 'fail-save');
    await arriveAt(page, 'Ana');
    await record(page, 'stop-delivered', '₱75.00 cash · 3 gallon back');
    await adjust(page, 'Ben');
    await fill(page, { 'door-cash': '120' });
    await shows(page, { 'door-owing': '₱30.00' }); // 50 + 100 − 120
    await record(page, 'door-save', '₱120.00 cash · 2 gallon back');
    await shows(page, { 'drive-progress': '2/3 · 1 failed' });
    await remit(page, '₱195.00', { 'remit-received': '175', 'remit-back-gallon': '3' }, '−₱20.00');
    await expect(byId(page, 'remit-missing')).toContainText('Missing: 1 gallon'); // 9 loaded − 5 delivered − 3
  });

  await test.step('Marlon: e-wallet, less than was paid for, Undo, part payment, a road sale and fuel', async () => {
    await setOff(page, 'Marlon');
    await adjust(page, 'Cora');
    await tap(page, 'door-by-ewallet');
    await fill(page, { 'returned-gallon': '1' });
    await record(page, 'door-save', '₱60.00 e-wallet · 1 gallon, 2 slim back');
    await adjust(page, 'Felisa');
    await fill(page, { 'line-quantity': '3' }); // The other ₱50 becomes an advance.
    await record(page, 'door-save', 'No money · No empties');
    await arriveAt(page, 'Gil');
    await record(page, 'stop-delivered', '₱100.00 cash');
    await shows(page, { 'drive-cash': '₱100.00' });
    await tap(page, 'last-undo');
    await tap(page, 'dialog-action');
    await shows(page, { 'drive-cash': '₱0.00', 'drive-progress': '2/3' });
    await adjust(page, 'Gil');
    await fill(page, { 'door-cash': '40' });
    await record(page, 'door-save', '₱40.00 cash · No empties');
    await tap(page, 'road-sale');
    await fill(page, { 'customer-search': 'Ivy' });
    await tap(page, 'customer-add');
    await tap(page, 'line-add', 'Gallon refill');
    await tap(page, 'dialog-action');
    await record(page, 'stop-delivered', '₱25.00 cash');
    await remit(page, '₱65.00', { 'remit-received': '15', 'remit-spent': '50' }, '₱0.00');
  });

  await test.step('Rey: credit, a stop only for money and empties, and an overage', async () => {
    await setOff(page, 'Rey');
    await adjust(page, 'Hilda');
    await tap(page, 'door-by-credit');
    await record(page, 'door-save', 'No money');
    await tap(page, 'road-visit');
    await tap(page, 'customer-row', 'Ella');
    await tap(page, 'door-old');
    await fill(page, { 'returned-gallon': '3' });
    await record(page, 'door-save', '₱80.00 cash · 3 gallon back');
    await remit(page, '₱80.00', { 'remit-received': '85', 'remit-note': 'A tip' }, '+₱5.00');
  });
}

async function afternoon(page: Page) {
  await switchProfile(page, 'Owner', PIN);
  // Danilo's failed order is waiting, and goes with Jun.
  await plan(page, 'Jun', [{ customer: 'Ana', qty: 1 }]);
  await plan(page, 'Marlon', [{ customer: 'Hilda', qty: 1 }]);
  await plan(page, 'Rey', [
    { customer: 'Ben', qty: 1 },
    { customer: 'Cora', qty: 1, product: SLIM },
    { customer: 'Gil', qty: 2 },
  ]);

  await test.step('Gil’s stop is passed from Rey to Marlon', async () => {
    await tap(page, 'run-pass');
    const runs = byId(page, 'pass-to');
    await runs.selectOption({ label: await runs.getByRole('option', { name: /Marlon/ }).innerText() });
    await page.getByRole('checkbox', { name: /Gil/ }).click();
    await tap(page, 'dialog-action');
    await expect(byId(page, 'run-stop')).toHaveCount(2);
  });

  await test.step('Jun: a paper list with one exception, and the rest as planned', async () => {
    await setOff(page, 'Jun');
    await adjust(page, 'Ana');
    await fill(page, { 'line-quantity': '2' });
    await record(page, 'door-save', '₱50.00 cash · 2 gallon back');
    await tap(page, 'drive-rest');
    await tap(page, 'dialog-action');
    await tap(page, 'beyond-load'); // 5 were loaded, and Ana took one more than she ordered.
    await shows(page, { 'drive-progress': '2/2' });
    await remit(page, '₱150.00', { 'remit-received': '150' }, '₱0.00'); // Ana 50, Danilo 100
  });

  await test.step('Marlon: cash with e-wallet, a typed reason, and a road stop taken back', async () => {
    await setOff(page, 'Marlon');
    await adjust(page, 'Gil');
    await fill(page, { 'door-cash': '30', 'door-ewallet': '50' });
    await shows(page, { 'door-owing': '₱30.00' }); // 50 + 60 − 80
    await record(page, 'door-save', '₱30.00 cash · ₱50.00 e-wallet · 2 gallon back');
    await tap(page, 'road-sale');
    await tap(page, 'customer-row', 'Ana');
    await tap(page, 'line-add', SLIM);
    await tap(page, 'dialog-action');
    await tap(page, 'stop-remove');
    await arriveAt(page, 'Hilda');
    await tap(page, 'stop-failed');
    await fill(page, { 'fail-reason': 'Dog at the gate' });
    await tap(page, 'fail-save');
    await shows(page, { 'drive-progress': '1/2 · 1 failed' });
    await remit(page, '₱30.00', { 'remit-received': '30' }, '₱0.00');
  });

  await test.step('Rey: change from a large note, a run ended early, and the owner remits it', async () => {
    await setOff(page, 'Rey');
    await adjust(page, 'Ben');
    await fill(page, { 'door-cash': '100' });
    await shows(page, { 'door-change': '₱45.00' }); // 100 − 25 − 30
    await tap(page, 'door-save');
    await tap(page, 'drive-end');
    await tap(page, 'fail-quick', 'Vehicle trouble');
    await tap(page, 'dialog-action');
    await shows(page, { 'drive-progress': '1/2 · 1 failed' });

    await switchProfile(page, 'Owner', PIN);
    await openTab(page, 'dashboard');
    await expect(byId(page, 'run-progress')).toContainText(['1/2 · 1 failed']);
    await openTab(page, 'deliveries');
    await tap(page, 'to-my-runs');
    await tap(page, 'driver-choice', 'Rey');
    await tap(page, 'my-run-open');
    await countCash(page, '₱55.00', { 'remit-received': '50' }, '−₱5.00');
    await expect(byId(page, 'run-locked')).toBeVisible();
  });
}

const RECORDS = [
  // Driver, stops, containers, cash due, shortages, overages.
  ['Jun', '4 delivered · 1 failed', '11 gallon', '₱345.00', '−₱20.00', '₱0.00'],
  ['Marlon', '5 delivered · 1 failed', '10 gallon, 2 slim', '₱95.00', '₱0.00', '₱0.00'],
  ['Rey', '3 delivered · 1 failed', '3 gallon', '₱135.00', '−₱5.00', '+₱5.00'],
] as const;

test('a whole day of deliveries ends with every peso and container accounted for', async ({ page }) => {
  test.setTimeout(600_000);
  await page.clock.setSystemTime(new Date('2027-01-15T07:00:00+08:00'));
  await openStation(page);
  await morning(page);
  await afternoon(page);

  await reopen(page, '/dashboard');
  await shows(page, {
    // Ana 125, Ben 75, Cora 90, Danilo 100, Felisa 75, Gil 150, Hilda 75, Ivy 25.
    'sales-today': '₱715.00',
    // 125 at the counter, and 195 + 65 + 80 + 150 + 30 + 55 on the road.
    'cash-today': '₱700.00',
    // Cora 30, Gil 30, Hilda 75.
    receivables: '₱135.00',
    // 700 cash + 110 e-wallet − 50 fuel. Shortages and overages stay on the drivers' records.
    'net-profit': '₱760.00',
  });
  await expect(byId(page, 'run-progress')).toHaveCount(0);

  await openTab(page, 'deliveries');
  await expect(byId(page, 'unassigned-order')).toHaveCount(2);
  for (const left of [/Hilda.*Dog at the gate/, /Cora.*Vehicle trouble/])
    await expect(byId(page, 'unassigned-order').filter({ hasText: left })).toBeVisible();

  await reopen(page, '/containers');
  // Gallon: 12 held at first + 24 delivered − 16 returned. Slim: 2 + 2 − 2.
  await shows(page, { 'held-gallon': '20', 'held-slim': '2' });

  await reopen(page, '/drivers');
  for (const [driver, stops, containers, due, short, over] of RECORDS) {
    await tap(page, 'driver-choice', driver);
    await shows(page, { 'record-expected': due, 'record-short': short, 'record-over': over });
    await expect(byId(page, 'record-totals')).toContainText(`${stops}Delivered${containers}`);
    await expect(byId(page, 'past-run')).toHaveCount(2);
  }
});
