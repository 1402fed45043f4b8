import { addProduct, byId, byText, openTab, setUpStation, takeOrder } from './support/app';
import { expect, test } from './support/test';

test('an unpaid order is found, paid, edited, voided and cancelled', async ({ page }) => {
  await setUpStation(page);
  await addProduct(page);
  await takeOrder(page, { qty: 4, customer: 'Ana', isNew: true, paid: '0' });
  await openTab(page, 'orders');
  await byId(page, 'filter-unpaid').click();
  await openTab(page, 'customers');
  await openTab(page, 'orders');
  await expect(byId(page, 'filter-unpaid')).toBeChecked();
  await byId(page, 'order-search').fill('#1');
  await expect(byId(page, 'orders-total')).toHaveText('Orders: 1 · Sales ₱100.00 · Unpaid ₱100.00');
  await byId(page, 'order-row').click();
  await expect(byId(page, 'order-status')).toHaveText('Unpaid');

  await byId(page, 'order-pay').click();
  await byId(page, 'payment-amount').fill('abc');
  await expect(byText(page, 'Enter a valid amount')).toBeVisible();
  await expect(byId(page, 'payment-save')).toBeDisabled();
  await byId(page, 'payment-amount').fill('75');
  await byId(page, 'payment-save').click();
  await expect(byId(page, 'detail-balance')).toHaveText('₱25.00');

  await byId(page, 'order-edit').click();
  await byId(page, 'line-quantity').fill('2');
  await expect(byId(page, 'edit-save')).toHaveText('Save and hand back ₱25.00');
  await byId(page, 'line-quantity').fill('3');
  await byId(page, 'edit-save').click();
  await expect(byId(page, 'order-status')).toHaveText('Completed');

  await byId(page, 'payment-void').click();
  await byId(page, 'void-reason').fill('Wrong order');
  await byId(page, 'dialog-action').click();
  await expect(byId(page, 'payment-row')).toContainText('Void: Wrong order');
  await byId(page, 'order-cancel').click();
  await byId(page, 'dialog-action').click();
  await expect(byId(page, 'order-status')).toHaveText('Cancelled');
});
