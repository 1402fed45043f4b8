import { addProduct, byId, byText, openTab, setUpStation } from './support/app';
import { expect, test } from './support/test';

test('a customer comes from paper, pays up, returns containers and is deleted', async ({ page }) => {
  await setUpStation(page);
  await addProduct(page);
  await openTab(page, 'customers');
  await byId(page, 'customer-new').click();
  await byId(page, 'customer-name').fill('Ana Peña');
  await byId(page, 'customer-area').fill('Purok 3');
  await byId(page, 'customer-opening').fill('350');
  await byId(page, 'opening-gallon').fill('1');
  await byId(page, 'customer-save-another').click();
  await expect(byId(page, 'customer-name')).toHaveValue('');
  await expect(byId(page, 'customer-area')).toHaveValue('Purok 3');
  await byId(page, 'customer-name').fill('Ben');
  await byId(page, 'customer-save').click();
  await expect(byId(page, 'customer-balance')).toHaveText('₱0.00');

  await openTab(page, 'customers');
  await byId(page, 'customer-search').fill('pena');
  await expect(byId(page, 'customer-row')).toHaveText([/Owes ₱350.00/]);
  await byId(page, 'customer-row').click();
  await byId(page, 'customer-delete').click();
  await expect(byText(page, /still owes ₱350.00/)).toBeVisible();
  await byId(page, 'archive-instead').click();
  await byId(page, 'customer-restore').click();

  await byId(page, 'prices-edit').click();
  await byId(page, 'own-price').fill('20');
  await byId(page, 'dialog-action').click();
  await expect(byText(page, '₱20.00')).toBeVisible();

  await byId(page, 'customer-pay').click();
  await byId(page, 'payment-amount').fill('500');
  await expect(byId(page, 'payment-rest')).toHaveText('₱150.00');
  await byId(page, 'payment-save').click();
  await expect(byId(page, 'customer-balance')).toHaveText('₱0.00');

  await byId(page, 'containers-record').click();
  await byId(page, 'move-gallon').fill('3');
  await byId(page, 'dialog-action').click();
  await expect(byId(page, 'held-gallon')).toHaveText('0');
  await expect(byText(page, '2 extra empties')).toBeVisible();

  await byId(page, 'customer-delete').click();
  await byId(page, 'dialog-action').click();
  await expect(byText(page, 'Nobody matches')).toBeVisible();
});
