import { expect, type Page } from '@playwright/test';

// The steps that many tests share, done as a user would. Covered screens stay in the page, hidden.

export const byId = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true });
export const byText = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string | RegExp) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Takes a tab's path, such as "quick-order". */
export const openTab = (page: Page, path: string) => page.getByTestId(`tab-${path}`).click();

export async function typePin(page: Page, pin: string) {
  await byId(page, 'pin-0').click();
  await page.keyboard.type(pin, { delay: 30 });
}

export async function setUpStation(page: Page, name = 'Test Station') {
  await page.goto('/');
  await byId(page, 'station-name').fill(name);
  await byId(page, 'setup-save').click();
  await expect(byId(page, 'profile-pill')).toBeVisible();
}

export async function openSample(page: Page) {
  await page.goto('/');
  await byId(page, 'sample-open').click();
  await expect(byId(page, 'sample-leave')).toBeVisible({ timeout: 60_000 });
}

export async function switchProfile(page: Page, name: string, pin?: string) {
  await byId(page, 'profile-pill').click();
  await byId(page, 'profile-choice').filter({ hasText: name }).first().click();
  if (pin) await typePin(page, pin);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(byId(page, 'profile-pill')).toContainText(name);
}

async function saveForm(page: Page, path: string, form: string, fields: Record<string, string>) {
  await page.goto(path);
  for (const [name, value] of Object.entries(fields)) await byId(page, `${form}-${name}`).fill(value);
  await byId(page, `${form}-save`).click();
  await expect(byId(page, `${form}-save`)).toHaveCount(0);
}

/** A gallon refill, which is what the form starts as. */
export const addProduct = (page: Page, name = 'Gallon refill', price = '25') =>
  saveForm(page, '/products/new', 'product', { name, price });

export const addDriver = (page: Page, name: string) =>
  saveForm(page, '/profiles/new?role=driver', 'profile', { name });

/** In the open customer picker, picks this customer, adding them first if they are new. */
export async function pickCustomer(page: Page, name: string, { isNew = false } = {}) {
  await byId(page, 'customer-search').fill(name);
  const choice = isNew
    ? byId(page, 'customer-add')
    : byId(page, 'customer-row').filter({ hasText: name }).first();
  await choice.click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

interface Ticket {
  product?: string;
  qty: number;
  customer?: string;
  isNew?: boolean;
  delivery?: boolean;
  paid?: string;
}

export async function takeOrder(
  page: Page,
  { product = 'Gallon refill', qty, customer, isNew, delivery, paid }: Ticket,
) {
  await openTab(page, 'quick-order');
  await byId(page, 'product-tile').filter({ hasText: product }).first().click();
  await byId(page, 'line-quantity').fill(String(qty));
  if (customer) {
    await byId(page, 'order-customer').click();
    await pickCustomer(page, customer, { isNew });
  }
  if (delivery) await byId(page, 'type-delivery').click();
  if (paid !== undefined) await byId(page, 'order-paid').fill(paid);
  await byId(page, 'order-save').click();
  await expect(byId(page, 'order-undo')).toBeVisible();
}
