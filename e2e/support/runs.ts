import { expect, type Page } from '@playwright/test';

import { byId, openTab } from './app';

/** Puts every unassigned order on a new run for this driver. */
export async function planAllWaiting(page: Page, driver: string) {
  await openTab(page, 'deliveries');
  await byId(page, 'run-plan').click();
  await page.getByRole('radio', { name: driver, exact: true }).click();
  await byId(page, 'plan-select-all').click();
  await byId(page, 'plan-save').click();
  await expect(page).toHaveURL(/\/runs\/\d+$/);
}
