import type { Locator, Page } from '@playwright/test';

import {
  addProduct,
  button,
  byId,
  byText,
  openSample,
  openTab,
  setUpStation,
  takeOrder,
} from './support/app';
import { goInPage, KEYBOARD_UP, outOfReach } from './support/layout';
import { expect, test } from './support/test';

test.skip(({ viewport }) => viewport!.width < 720, 'These tests set their own sizes.');

const dialog = (page: Page) => page.getByRole('dialog');

async function middleOf(control: Locator): Promise<[number, number]> {
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  return [x + width / 2, y + height / 2];
}

test.describe('with one debtor', () => {
  test.beforeEach(async ({ page }) => {
    await setUpStation(page);
    await addProduct(page);
    await takeOrder(page, { qty: 4, customer: 'Ana', isNew: true, paid: '0' });
  });

  test('a dialog keeps what was typed through a turn, a close and a change of screen', async ({ page }) => {
    const amount = byId(page, 'payment-amount');
    await openTab(page, 'customers');
    await byId(page, 'customer-pay').click();
    await button(page, 'Close').click();
    await expect(dialog(page)).toHaveCount(0);

    await byId(page, 'customer-pay').click();
    await amount.fill('45');
    await amount.press('Home');
    await page.keyboard.type('12');
    await expect(amount).toHaveValue('1245');
    await amount.fill('40');
    for (const size of [{ width: 600, height: 1007 }, KEYBOARD_UP, { width: 1280, height: 800 }]) {
      await page.setViewportSize(size);
      await expect.poll(() => outOfReach(page, { top: 0, bottom: 0 })).toEqual([]);
      await expect(amount).toHaveValue('40');
    }
    for (const close of [() => button(page, 'Close').click(), () => page.keyboard.press('Escape')]) {
      await close();
      await expect(dialog(page)).toHaveAccessibleName('Discard what you typed?');
      await button(page, 'Keep editing').click();
      await expect(amount).toHaveValue('40');
    }
    await page.goBack();
    await expect(byId(page, 'order-save')).toBeVisible();
    await expect(dialog(page)).toHaveCount(0);
    await openTab(page, 'customers');
    await expect(amount).toHaveValue('40');
    await button(page, 'Close').click();
    await button(page, 'Discard').click();
    await expect(dialog(page)).toHaveCount(0);
    await expect(byId(page, 'customer-balance')).toHaveText('₱100.00');
  });

  test('the picker takes the keyboard, shows its first match above it, and closes unasked', async ({
    page,
  }) => {
    await page.setViewportSize(KEYBOARD_UP);
    await byId(page, 'order-customer').click();
    await expect(byId(page, 'customer-search')).toBeFocused();
    await page.keyboard.type('An');
    await expect(byId(page, 'customer-add')).toBeInViewport({ ratio: 1 });
    await expect(byId(page, 'customer-row')).toBeInViewport({ ratio: 1 });
    await page.keyboard.press('Escape');
    await expect(dialog(page)).toHaveCount(0);

    // The ticket's foot grows by a notice, and must leave its fields in reach.
    await byId(page, 'product-tile').click();
    await byId(page, 'order-paid').fill('5');
    await expect(byText(page, /^Pick a customer for/)).toBeVisible();
    await expect.poll(() => outOfReach(page, { top: 0, bottom: 0 })).toEqual([]);
  });

  test('a second tap presses nothing that came under it, and each tap on + counts', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    await page.mouse.dblclick(...(await middleOf(byId(page, 'product-tile'))));
    await page.mouse.click(...(await middleOf(button(page, /^One more/))), { clickCount: 3 });
    await expect(byId(page, 'line-quantity')).toHaveValue('5');

    // The row lies over the product's tile. Both taps are sent at once, then a frame or more apart.
    for (const delay of [0, 40]) {
      await byId(page, 'order-customer').click();
      const row = (await byId(page, 'customer-row').boundingBox())!;
      await byId(page, 'customer-row').hover();
      const spot = [row.x + 60, row.y + 8] as const;
      await page.mouse.dblclick(...spot, { delay });
      await expect(byId(page, 'order-customer')).toContainText('Ana');
      await expect(byId(page, 'line-quantity')).toHaveValue('5');
      const tile = (await byId(page, 'product-tile').boundingBox())!;
      const position = { x: spot[0] - tile.x, y: spot[1] - tile.y };
      // A test's own click on that spot waits for the shield, and is not lost.
      await byId(page, 'product-tile').click({ position });
      await button(page, /^One fewer/).click();
      await expect(byId(page, 'line-quantity')).toHaveValue('5');
    }

    await byId(page, 'line-quantity').fill('88888');
    expect(await byId(page, 'line-quantity').evaluate((box) => box.scrollWidth - box.clientWidth)).toBe(0);
  });

  test('a row added to the top of a list is read first', async ({ page }) => {
    await openTab(page, 'orders');
    await expect(byId(page, 'order-row')).toHaveCount(1);
    await takeOrder(page, { qty: 1 });
    await openTab(page, 'orders');
    await expect(byId(page, 'order-row')).toHaveText([/#2/, /#1/]);
  });
});

test('a covered list rests and keeps its place, and one whose tab is left lets go of its rows', async ({
  page,
}) => {
  await openSample(page);
  await page.setViewportSize({ width: 390, height: 844 });
  await goInPage(page, '/orders');
  const rows = page.getByTestId('order-row');
  const newest = await rows.first().innerText();
  await rows.first().hover();
  for (let turn = 0; turn < 12; turn++) {
    await page.mouse.wheel(0, 900);
    await page.waitForTimeout(100);
  }
  const picked = await rows.nth(6).innerText();
  await rows.nth(6).click();
  await expect(byText(page, /^Order #/).first()).toBeVisible();
  await page.waitForTimeout(1000);
  expect(await rows.count()).toBeLessThan(40);
  await byId(page, 'back').click();
  await expect(rows.filter({ hasText: /#\d+/.exec(picked)![0] })).toBeInViewport();

  await openTab(page, 'more');
  await expect(rows).toHaveCount(0);
  await openTab(page, 'orders');
  await expect(rows.first()).toHaveText(newest, { useInnerText: true });
});

for (const [path, search, row] of [
  ['/orders', 'order-search', 'order-row'],
  ['/customers', 'customer-search', 'customer-row'],
]) {
  test(`a search on ${path} starts at its first match, however far the list was scrolled`, async ({
    page,
  }) => {
    await openSample(page);
    await goInPage(page, path);
    const rows = byId(page, row);
    const everyone = await rows.first().innerText();
    await byId(page, search).fill('a');
    await page.waitForTimeout(1000);
    const firstMatch = await rows.first().innerText();
    await byId(page, search).fill('');
    await expect(rows.first()).toHaveText(everyone, { useInnerText: true });

    await rows.first().hover();
    await page.mouse.wheel(0, 1500);
    await expect(rows.first()).not.toBeInViewport();
    await byId(page, search).fill('a');
    await expect(rows.first()).toHaveText(firstMatch, { useInnerText: true });
    await expect(rows.first()).toBeInViewport({ ratio: 1 });
  });
}

test('on a phone, a sale brings the products back into view and closes the keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openSample(page);
  await openTab(page, 'quick-order');
  const tile = byId(page, 'product-tile').first();
  await tile.click();
  await byId(page, 'order-paid').fill('100');
  await expect(tile).not.toBeInViewport();
  await byId(page, 'order-save').click();
  await expect(tile).toBeInViewport({ ratio: 1 });
  await expect(byId(page, 'order-paid')).not.toBeFocused();
});
