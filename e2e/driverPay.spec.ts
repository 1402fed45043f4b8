import { addDriver, addProduct, byId, setUpStation, takeOrder } from './support/app';
import { goInPage } from './support/layout';
import { planAllWaiting } from './support/runs';
import { expect, test } from './support/test';

test("a driver's pay is worked out, shared and taken back", async ({ page, context }) => {
  const tap = (id: string) => byId(page, id).click();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await setUpStation(page);
  await addProduct(page);
  await addDriver(page, 'Jun');
  await takeOrder(page, { qty: 20, customer: 'Ana', isNew: true, delivery: true, paid: '0' });
  await planAllWaiting(page, 'Jun');
  await goInPage(page, '/runs/1/drive');
  await tap('stop-delivered');
  await tap('drive-remit');
  await byId(page, 'remit-received').fill('480');
  await tap('remit-confirm');
  await expect(byId(page, 'run-locked')).toBeVisible();

  await goInPage(page, '/drivers');
  await expect(byId(page, 'pay-open-rates')).toHaveText('Set pay rates');
  await expect(byId(page, 'pay-card')).toHaveCount(0);
  await tap('pay-open-rates');
  await byId(page, 'rate-gallon').fill('3');
  await byId(page, 'rate-day').fill('₱200');
  await tap('dialog-action');
  await expect(byId(page, 'pay-earned')).toHaveText('₱260.00');
  await tap('pay-open-advance');
  await byId(page, 'pay-amount').fill('100');
  await tap('dialog-action');
  await expect(byId(page, 'pay-advances')).toHaveText('₱100.00');

  await tap('pay-open-pay');
  await expect(byId(page, 'pay-cash')).toHaveText('₱160.00');
  await tap('pay-deduct');
  await tap('pay-confirm');
  await tap('pay-share');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(
      [
        '20 gallon × ₱3.00: ₱60.00',
        '1 day × ₱200.00: ₱200.00',
        'Earned: ₱260.00',
        'Cash advances (vale): −₱100.00',
        'Shortages deducted: −₱20.00',
        'Take-home pay: ₱140.00',
      ].join('\n'),
    );

  await tap('pay-take-back');
  await tap('dialog-action');
  await expect(byId(page, 'pay-shortages')).toHaveText('₱20.00');
  await tap('pay-open-shortageRepaid');
  await tap('pay-forgive');
  await tap('dialog-action');
  await expect(byId(page, 'pay-shortages')).toHaveCount(0);
  await tap('pay-open-history');
  await expect(byId(page, 'pay-entry')).toContainText(['Shortage forgiven', 'Taken back', 'Cash advance']);
});
