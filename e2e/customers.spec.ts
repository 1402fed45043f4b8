import { csvOf, longList, workbookOf } from '../test/support/lists';
import { addProduct, byId, byText, openSample, openTab, setUpStation } from './support/app';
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

test('someone who is on record is offered before being added again', async ({ page }) => {
  await setUpStation(page);
  await addProduct(page);
  await page.goto('/customers/new');
  await byId(page, 'customer-name').fill('Nena’s Store');
  await byId(page, 'customer-phone').fill('+63 917 000 0001');
  await byId(page, 'customer-opening').fill('350');
  await byId(page, 'customer-opening-day').fill('2025-03-04');
  await byId(page, 'customer-more').click();
  await byId(page, 'customer-pays-later').click();
  await byId(page, 'customer-save').click();
  await expect(byText(page, /Mar 4, 2025/)).toBeVisible();
  await byId(page, 'customer-archive').click();
  await expect(byId(page, 'customer-restore')).toBeVisible();

  await page.goto('/customers/new');
  await byId(page, 'customer-name').fill('Aling Nena');
  await byId(page, 'customer-phone').fill('09170000001');
  await byId(page, 'customer-save').click();
  await expect(byId(page, 'customer-same')).toHaveText([/Nena’s Store.*Archived.*Owes ₱350.00/]);
  await byId(page, 'customer-add-anyway').click();
  await expect(byId(page, 'customer-balance')).toHaveText('₱0.00');

  await openTab(page, 'quick-order');
  await byId(page, 'order-customer').click();
  await byId(page, 'customer-search').fill('nenas store');
  await expect(byId(page, 'customer-row')).toHaveText([/Archived/]);
  // All that an 8-inch tablet has left with its keyboard up.
  await page.setViewportSize({ width: 1007, height: 300 });
  await expect(byId(page, 'customer-row')).toBeInViewport({ ratio: 1 });
  await byId(page, 'customer-row').click({ trial: true });
  await byId(page, 'customer-add').click();
  await byId(page, 'customer-same').click();
  await expect(byId(page, 'order-customer')).toContainText('Nena’s Store');
});

test('the list filters by habit and area, and a renamed customer stays on show', async ({ page }, {
  project,
}) => {
  test.skip(project.name === 'phone', 'A phone has no detail beside the list.');
  await openSample(page);
  await openTab(page, 'customers');
  await byId(page, 'customer-edit').click();
  await byId(page, 'customer-name').fill('Zeny Zamora');
  await byId(page, 'customer-save').click();
  await expect(page.getByRole('heading', { name: 'Zeny Zamora' })).toBeVisible();

  await byId(page, 'customers-late').click();
  await expect(byId(page, 'customer-row').first()).toContainText(/days? late/);
  await byId(page, 'customers-late').click();
  await byId(page, 'customers-area').click();
  await byId(page, 'area-choice').last().click();
  const area = (await byId(page, 'customers-area').getAttribute('aria-label'))!;
  await expect(byId(page, 'customer-row').filter({ hasNotText: area })).toHaveCount(0);
  await expect(byId(page, 'customer-text').nth(1)).toBeVisible();
});

test('a list is previewed, imported once and taken back', async ({ page }) => {
  const choose = async (bytes: Uint8Array) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      byId(page, 'import-pick').click(),
    ]);
    await chooser.setFiles({
      name: 'list',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    });
  };
  await setUpStation(page);
  await byId(page, 'start-import').click();
  await choose(Buffer.from('%PDF-1.7'));
  await expect(byId(page, 'import-error')).toContainText('not a list of customers');

  await choose(workbookOf({ Suki: [...longList(3), ['Unclear', '', '', '', '1.250']] }));
  await expect(byId(page, 'import-owed')).toHaveText('₱153.00');
  await expect(byId(page, 'import-problem')).toHaveText([/Row 5 · Unclear.*1\.250/]);
  await byId(page, 'import-row').first().click();
  await expect(byId(page, 'import-owed')).toHaveText('₱127.50');
  await byId(page, 'import-confirm').click();
  await expect(byId(page, 'import-done')).toContainText('2 customers imported');

  await choose(Buffer.from(csvOf(longList(3), ';'), 'latin1'));
  await expect(byId(page, 'import-row')).toHaveText([/Suki Ibañez 0/]);
  await expect(byId(page, 'import-known')).toHaveCount(2);
  await byId(page, 'import-cancel').click();

  await byId(page, 'import-text').fill('Rosa Lim\t120');
  await byId(page, 'import-read').click();
  await byId(page, 'import-column').last().selectOption({ label: 'What they owe' });
  await expect(byId(page, 'import-owed')).toHaveText('₱120.00');
  await byId(page, 'import-confirm').click();

  await byId(page, 'import-past').filter({ hasText: '2 customers' }).getByTestId('import-undo').click();
  await byId(page, 'dialog-action').click();
  await expect(byId(page, 'import-past')).toHaveCount(1);
  await openTab(page, 'customers');
  await expect(byId(page, 'customer-row')).toHaveText([/Rosa Lim.*Owes ₱120.00/]);
});
