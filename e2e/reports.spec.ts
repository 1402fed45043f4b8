import { readFileSync } from 'node:fs';
import { read, utils } from 'xlsx';

import { addProduct, byId, byText, field, setUpStation, takeOrder } from './support/app';
import { expect, test } from './support/test';

test("this month's report shows its summary, and downloads with its tabs and what is owed", async ({
  page,
}) => {
  await setUpStation(page);
  await addProduct(page);
  await page.goto('/dashboard');
  await takeOrder(page, { qty: 4, customer: '=1+1', isNew: true, delivery: true, paid: '40' });
  await page.goto('/reports');

  await expect(byId(page, 'report-collected')).toHaveText('Collected₱40.00₱0.00');
  await expect(byId(page, 'report-owed')).toContainText('Not delivered yet₱60.00');

  const last = await field(page, 'To').inputValue();
  await field(page, 'To').fill('2020-01-01');
  await expect(byText(page, 'The last day cannot be before the first')).toBeVisible();
  await expect(byId(page, 'report-export')).toBeDisabled();
  await field(page, 'To').fill(last);

  const downloading = page.waitForEvent('download');
  await byId(page, 'report-export').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(`report-${last.slice(0, 8)}01-to-${last}.xlsx`);
  const book = read(readFileSync(await download.path()));
  const rows = (tab: string) => utils.sheet_to_json<unknown[]>(book.Sheets[tab]!, { header: 1 });
  expect(book.SheetNames).toHaveLength(7);
  expect(rows('Product Breakdown')[1]).toEqual(['Gallon refill', 4, 100]);
  expect(rows('Unpaid Receivables')[3]?.slice(0, 4)).toEqual(['=1+1', undefined, 1, 60]);
});
