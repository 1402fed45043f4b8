import {
  addProduct,
  button,
  byId,
  openTab,
  pickCustomer,
  setUpStation,
  switchProfile,
  takeOrder,
} from './support/app';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await setUpStation(page);
  await addProduct(page);
});

async function expectFigures(page, sales: string, cash: string) {
  await openTab(page, 'dashboard');
  await expect(byId(page, 'sales-today')).toHaveText(sales);
  await expect(byId(page, 'cash-today')).toHaveText(cash);
}

async function startTicketFor(page, name: string) {
  await byId(page, 'product-tile').click();
  await byId(page, 'order-customer').click();
  await pickCustomer(page, name);
}

test('a ticket pays the old debt, keeps an advance, and the next one uses it', async ({ page }) => {
  await takeOrder(page, { qty: 4, customer: 'Rosa', isNew: true, paid: '0' });
  await startTicketFor(page, 'Rosa');
  await expect(byId(page, 'order-undo')).toBeVisible();
  await byId(page, 'order-old').click();
  await expect(byId(page, 'order-paid')).toHaveValue('125');
  await byId(page, 'banknote-500').click();
  await expect(byId(page, 'order-change')).toHaveText('₱375.00');
  await byId(page, 'order-keep').click();
  await expect(byId(page, 'order-records')).toHaveText(
    'Records ₱500.00 cash · ₱100.00 for old debts · ₱375.00 as an advance',
  );
  await byId(page, 'order-save').click();
  await expect(byId(page, 'order-saved')).toContainText('#2 saved');

  await startTicketFor(page, 'Rosa');
  await expect(byId(page, 'order-from-advance')).toContainText('₱25.00');
  await expect(byId(page, 'order-paid')).toHaveValue('0');
  await byId(page, 'order-save').click();
  await expectFigures(page, '₱150.00', '₱500.00');
});

test('an earlier day stays for paper sales and through a reload, until Back to today', async ({ page }) => {
  await openTab(page, 'quick-order');
  await byId(page, 'order-earlier').click();
  for (const number of [1, 2]) {
    await byId(page, 'product-tile').click();
    await expect(byId(page, 'order-save')).toHaveText(/Save for Yesterday/);
    await byId(page, 'order-save').click();
    await expect(byId(page, 'order-saved')).toContainText(`#${number} saved`);
    await page.reload();
  }
  await button(page, 'Back to today').click();
  await takeOrder(page, { qty: 3 });
  await expectFigures(page, '₱75.00', '₱75.00');
});

test('after five minutes Undo has gone, and lowering a paid sale takes the owner', async ({ page }) => {
  await page.goto('/profiles/new?role=staff');
  await byId(page, 'profile-name').fill('Liza');
  await byId(page, 'profile-save').click();
  await expect(byId(page, 'profile-save')).toHaveCount(0);
  await page.clock.install();
  await page.goto('/quick-order');
  await switchProfile(page, 'Liza');
  await takeOrder(page, { qty: 3 });
  await page.clock.fastForward('05:01');
  await expect(byId(page, 'order-undo')).toHaveCount(0);

  await page.goto('/orders/1');
  await byId(page, 'order-edit').click();
  await byId(page, 'line-quantity').fill('2');
  await byId(page, 'edit-save').click();
  await byId(page, 'dialog-action').click();
  await expect(byId(page, 'order-change-row')).toContainText(/₱75.00 to ₱50.00.*by Owner/);
  await switchProfile(page, 'Owner');
  await expectFigures(page, '₱50.00', '₱50.00');
});

test("New order on a customer's page asks before it replaces someone else's ticket", async ({ page }) => {
  await takeOrder(page, { qty: 1, customer: 'Rosa', isNew: true });
  await byId(page, 'product-tile').click();
  await page.goto('/customers/1');
  await button(page, 'New order').click();
  await button(page, 'Go on with it').click();
  await expect(byId(page, 'order-customer')).not.toContainText('Rosa');
  await expect(byId(page, 'order-total')).toHaveText('₱25.00');
});
