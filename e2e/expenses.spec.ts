import type { Page } from '@playwright/test';

import { addProduct, byId, setUpStation, takeOrder } from './support/app';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(new Date('2027-03-20T09:00:00+08:00'));
  await setUpStation(page);
});

async function startExpense(page: Page, category: string) {
  await page.goto('/expenses');
  await byId(page, 'expense-add').click();
  await byId(page, 'expense-category').selectOption({ label: category });
}

/** Draws rows of "label|amount" as a till would print them, turned clockwise by `degrees`. */
async function drawReceipt(page: Page, rows: string[], { degrees = 0, paper = 'white' } = {}) {
  const url = await page.evaluate(
    ({ printed, angle, ground }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 900 });
      const pen = canvas.getContext('2d')!;
      pen.fillStyle = ground;
      pen.fillRect(0, 0, canvas.width, canvas.height);
      pen.translate(400, 450);
      pen.rotate(angle);
      pen.translate(-400, -300);
      Object.assign(pen, { fillStyle: 'black', font: '34px Inter-Regular' });
      printed.forEach((row, index) => {
        const [label = '', amount = ''] = row.split('|');
        pen.fillText(label, 50, 90 + index * 64);
        pen.fillText(amount, 750 - pen.measureText(amount).width, 90 + index * 64);
      });
      return canvas.toDataURL();
    },
    { printed: rows, angle: (degrees * Math.PI) / 180, ground: paper },
  );
  return Buffer.from(url.split(',')[1]!, 'base64');
}

async function choosePhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await byId(page, 'receipt-gallery').click();
  await (await chooser).setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer });
}

const storedImages = (page: Page) =>
  page.evaluate(async () => {
    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('receipts', { create: true });
    let count = 0;
    for await (const name of (folder as unknown as { keys(): AsyncIterable<string> }).keys())
      count += Number(name.endsWith('.jpg'));
    return count;
  });

const FUEL = [
  'CORNER FUEL STATION',
  '03/02/2027 10:15 AM',
  'DIESEL|1,248.50',
  'TOTAL|1,248.50',
  'CASH|1,500.00',
  'CHANGE|251.50',
];

test('an expense comes off the month’s net profit', async ({ page }) => {
  await addProduct(page);
  await page.goto('/dashboard');
  await takeOrder(page, { qty: 40 });

  await startExpense(page, 'Electricity');
  await byId(page, 'expense-amount').fill('-5');
  await expect(page.getByText('Enter a valid amount')).toBeVisible();
  await expect(byId(page, 'expense-save')).toBeDisabled();
  await byId(page, 'expense-amount').fill('300');
  await byId(page, 'expense-save').click();
  await expect(byId(page, 'expenses-total')).toHaveText('₱300.00');
  await page.goto('/dashboard');
  await expect(byId(page, 'net-profit')).toHaveText('₱700.00');
});

test('a receipt is read with no network, kept with its expense and deleted with it', async ({ page }) => {
  await startExpense(page, 'Fuel');
  await choosePhoto(page, await drawReceipt(page, FUEL));
  await expect(byId(page, 'expense-amount')).toHaveValue('1248.50', { timeout: 90_000 });
  await expect(byId(page, 'expense-date')).toHaveValue('2027-03-02');
  await expect(page.getByRole('button', { name: 'Use Wed, Feb 3, 2027' })).toBeVisible();
  await byId(page, 'expense-save').click();
  await expect(byId(page, 'expense-row')).toContainText('₱1,248.50');

  await page.reload();
  await byId(page, 'expense-row').click();
  await byId(page, 'receipt-photo').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 800);
  await page.getByRole('button', { name: 'Close' }).click();
  expect(await storedImages(page)).toBe(1);
  await page.getByRole('button', { name: 'Delete' }).click();
  await byId(page, 'dialog-action').click();
  await expect(page.getByText('No expenses in March 2027')).toBeVisible();
  await expect.poll(() => storedImages(page)).toBe(0);
});

test('a scan offers its amount without replacing one that was typed', async ({ page }) => {
  await startExpense(page, 'Fuel');
  await byId(page, 'expense-amount').fill('900');
  await choosePhoto(page, await drawReceipt(page, FUEL));
  const offer = page.getByRole('button', { name: 'Use ₱1,248.50' });
  await expect(offer).toBeVisible({ timeout: 90_000 });
  await expect(byId(page, 'expense-amount')).toHaveValue('900');
  await offer.click();
  await expect(byId(page, 'expense-amount')).toHaveValue('1248.50');
});

test('a new photo takes back what the last one filled in, however it is held', async ({ page }) => {
  const [amount, date] = [byId(page, 'expense-amount'), byId(page, 'expense-date')];
  const replace = async (...photo: [rows: string[], look?: Parameters<typeof drawReceipt>[2]]) => {
    await page.getByRole('button', { name: 'Remove' }).click();
    await choosePhoto(page, await drawReceipt(page, ...photo));
    await expect(byId(page, 'receipt-status')).toContainText(/Check|No amount/, { timeout: 90_000 });
  };
  await startExpense(page, 'Fuel');
  await choosePhoto(page, await drawReceipt(page, FUEL, { degrees: 9 }));
  await expect(amount).toHaveValue('1248.50', { timeout: 90_000 });

  await replace(['SUNRISE HARDWARE', 'Nov 18, 2025', 'TOTAL|365.75'], { degrees: -90 });
  await expect(amount).toHaveValue('365.75');
  await expect(date).toHaveValue('2025-11-18');
  await replace(['THANK YOU FOR COMING']);
  await expect(amount).toHaveValue('');
  await expect(date).toHaveValue('2027-03-20');

  await date.fill('2027-03-20');
  await replace(FUEL, { paper: 'transparent' });
  await expect(amount).toHaveValue('1248.50');
  await expect(date).toHaveValue('2027-03-20');
});

test('the list turns to the month of what was saved, and any month can be picked', async ({ page }) => {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await startExpense(page, 'Fuel');
  await byId(page, 'expense-amount').fill('120');
  await byId(page, 'expense-date').fill('2026-04-09');
  await byId(page, 'expense-save').click();
  await expect(byId(page, 'expenses-month')).toContainText('April 2026');
  await expect(byId(page, 'expense-row')).toContainText('₱120.00');

  await byId(page, 'expenses-month').click();
  await press('This month');
  await expect(page.getByText('No expenses in March 2027')).toBeVisible();
  await byId(page, 'expenses-month').click();
  await press('Earlier year');
  await press('April 2026');
  await byId(page, 'expense-row').click();
  await byId(page, 'expense-date').fill('2027-01-05');
  await byId(page, 'expense-save').click();
  await expect(byId(page, 'expenses-month')).toContainText('January 2027');
});

test('when recognition fails, the amount stays blank and the photo is kept', async ({ page, context }) => {
  await context.route('**/ocr/eng.*', (route) => route.abort());
  await startExpense(page, 'Other');
  await choosePhoto(page, Buffer.from('not a photo'));
  await expect(byId(page, 'receipt-status')).toContainText('could not be opened');
  await choosePhoto(page, await drawReceipt(page, FUEL));
  await expect(byId(page, 'receipt-status')).toContainText('No amount could be read');
  await expect(byId(page, 'expense-amount')).toHaveValue('');
  await byId(page, 'expense-amount').fill('50');
  await byId(page, 'expense-save').click();
  await expect(byId(page, 'expense-row')).toContainText('Receipt');
});

test('without the camera’s permission, the form explains and still saves', async ({ page }) => {
  await startExpense(page, 'Salaries');
  await byId(page, 'receipt-camera').click();
  await expect(byId(page, 'receipt-status')).toContainText('not allowed');
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByText('Allow the camera')).toBeVisible();
  await byId(page, 'expense-amount').fill('4,800');
  await byId(page, 'expense-save').click();
  await expect(byId(page, 'expense-row')).toContainText('₱4,800.00');
});
