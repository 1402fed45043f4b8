import { beforeEach, describe, expect, it } from 'vitest';

import {
  DRIVER,
  key,
  OWNER,
  refusal,
  STAFF,
  testStation,
  type TestStation,
} from '../../../test/support/station';
import { offeredActions } from '../../domain/customers/account/actions';
import { inBrief } from '../../domain/customers/account/lines';
import { lastMonth } from '../../domain/customers/account/statement';
import { t } from '../../i18n';
import { reminderText, statementText, wordStatement } from '../../i18n/customers/letters';
import { statementPage } from '../../i18n/customers/statementPage';
import { listProducts } from '../inventory/products';
import {
  moveDeposit,
  openAccount,
  refundAdvance,
  takePayment,
  voidSum,
  writeOffDebt,
} from '../money/payments';
import { deliverStop } from '../runs/driving';
import { saveSettings } from '../station/settings';
import { accountLines, customerStatement, debtAges, letterhead } from './account';
import { recordContainers } from './customers';

let station: TestStation;
let customerId: number;
beforeEach(async () => {
  station = await testStation();
  customerId = await station.addCustomer('Rosa');
});

const cash = (amountCentavos: number) =>
  ({ key: key(), customerId, amountCentavos, method: 'cash' }) as const;
const onCredit = (qty: number, day?: string) => station.sell(qty, { customerId, tenderedCentavos: 0, day });
const lines = async () => (await station.call(accountLines, { customerId })).items;
const statement = (from: string, to: string) => station.call(customerStatement, { customerId, from, to });
let minute = 0;
const later = () => station.setClock(`2027-01-15T10:${String(++minute).padStart(2, '0')}`);

describe('an account', () => {
  it('runs through orders, a lump sum, a deposit, containers, a write-off and a refund', async () => {
    const steps = [
      () => onCredit(4),
      () => onCredit(4),
      () => station.call(takePayment, cash(15000)),
      () => station.call(moveDeposit, { ...cash(15000), kind: 'deposit' }),
      () =>
        station.call(recordContainers, {
          key: key(),
          customerId,
          reason: 'loan',
          counts: { gallon: 1, slim: 0 },
        }),
      () => station.call(writeOffDebt, { ...cash(2000), reason: 'Goodwill' }),
      () => station.call(moveDeposit, { ...cash(1000), kind: 'depositUsed' }),
      () => station.call(takePayment, { ...cash(50000), extra: 'keep' }),
      () => station.call(refundAdvance, cash(8000)),
      () => station.call(voidSum, { sumId: 1, reason: 'Fake note' }),
    ];
    for (const step of steps) {
      later();
      await step();
    }
    expect((await lines()).reverse().map((line) => [line.source, line.balanceCentavos])).toEqual([
      ['orders', 10000],
      ['orders', 20000],
      ['sums', 20000],
      ['sums', 20000],
      ['containerMoves', 20000],
      ['writeOffs', 18000],
      ['sums', 17000],
      ['sums', -33000],
      ['sums', -25000],
    ]);
    const account = await station.call(openAccount, customerId);
    expect(account.advanceCentavos).toBe(25000);
    expect(offeredActions(account, false)).toEqual(['deposit', 'depositRefund']);
    expect(offeredActions(account, true)).toEqual([
      'deposit',
      'depositRefund',
      'depositKept',
      'refund',
      'takeBack',
    ]);
  });

  it('is just the last five orders, in brief, for someone who pays as they go', async () => {
    for (let sale = 0; sale < 7; sale++) {
      later();
      await station.sell(1, { customerId });
    }
    expect(inBrief(await lines())).toMatchObject(
      [7, 6, 5, 4, 3].map((number) => ({ source: 'orders', record: { number }, balanceCentavos: 0 })),
    );
  });

  it('carries the balance from page to page, also within one instant', async () => {
    for (let sale = 0; sale < 45; sale++) await onCredit(1);
    const first = await station.call(accountLines, { customerId });
    const second = await station.call(accountLines, { customerId, after: first.next });
    expect([...first.items, ...second.items].map((line) => line.balanceCentavos)).toEqual(
      Array.from({ length: 45 }, (_, index) => (45 - index) * 2500),
    );
    expect(second.next).toBeUndefined();
  });
});

describe('the age of debts', () => {
  it('turns after 7, 30 and 60 days, and keeps apart what is not delivered', async () => {
    const days = ['2027-01-08', '2027-01-07', '2026-12-16', '2026-12-15', '2026-11-16', '2026-11-15'];
    for (const [index, day] of days.entries()) await onCredit(2 ** index, day);
    await station.order(customerId, 3);
    const all = { week: 2500, month: 15000, twoMonths: 60000, older: 80000, notDelivered: 7500 };
    expect(await station.call(debtAges, '2027-01-15')).toEqual({ all, byCustomer: { [customerId]: all } });
  });
});

describe('a statement', () => {
  it('starts as last month, also in January and after a short month', () => {
    expect(lastMonth('2027-01-15')).toEqual({ from: '2026-12-01', to: '2026-12-31' });
    expect(lastMonth('2027-03-31')).toEqual({ from: '2027-02-01', to: '2027-02-28' });
  });

  it('counts a prepaid delivery as paid ahead until it is handed over', async () => {
    const order = await station.order(customerId, 4, 6000);
    expect(await statement('2027-01-01', '2027-01-31')).toMatchObject({
      openingCentavos: 0,
      closingCentavos: -6000,
    });
    const runId = await station.plan([order]);
    await station.signIn(DRIVER);
    await station.call(deliverStop, { runId, orderId: order.id });
    await station.signIn(STAFF);
    expect(await statement('2027-01-01', '2027-01-31')).toMatchObject({
      openingCentavos: 0,
      parts: { orders: 10000, received: -10000 },
      closingCentavos: 0,
    });
  });

  it('refuses days that are backwards or half typed', async () => {
    await expect(statement('2027-01-02', '2027-01-01')).rejects.toMatchObject(refusal('statementBackwards'));
    await expect(statement('', '2027-01-01')).rejects.toMatchObject(refusal('invalidDay'));
  });

  it('keeps names as text, and the reason for a write-off to the owner', async () => {
    const name = '<img src=x> & {{amount}} $&';
    await station.call(saveSettings, { name: '</title>Aqua', gcash: '0917 123 4567' });
    await onCredit(2, '2026-11-30');
    await onCredit(4, '2026-12-31');
    await station.call(takePayment, {
      ...cash(7000),
      method: 'ewallet',
      reference: '<b>77',
      day: '2027-01-01',
    });
    await station.call(writeOffDebt, { ...cash(1000), reason: 'Never pays' });
    const worded = wordStatement(
      t,
      { station: await station.call(letterhead, undefined), customer: { name } },
      await statement('2026-12-01', '2027-01-15'),
      await station.call(listProducts, undefined),
    );
    expect(statementText(worded)).toBe(`</title>Aqua
Statement of account
${name}
Dec 1, 2026 to Jan 15, 2027

Dec 31, 2026 · Order #2 · 4 × Gallon refill: ₱100.00
Jan 1, 2027 · Payment · E-wallet · Ref. <b>77: −₱70.00
Jan 15, 2027 · Written off: −₱10.00

Opening balance: ₱50.00
Orders handed over: ₱100.00
Money received: −₱70.00
Written off: −₱10.00
Closing balance: ₱70.00

GCash: 0917 123 4567`);
    const page = statementPage(worded);
    expect(page).toContain('<h3>&#60;img src=x&#62; &#38; {{amount}} $&#38;</h3>');
    expect(page).not.toMatch(/<img|<b>|<\/title>Aqua|Never pays/);
  });
});

describe('a reminder', () => {
  const remind = async (name: string) =>
    reminderText(t, { station: await station.call(letterhead, undefined), customer: { name } }, 12000);

  it("takes the owner's wording and the GCash number, and goes back to the usual", async () => {
    const usual =
      'Good day, Rosa! This is Test Station. A friendly reminder that your balance is ₱120.00. Thank you!';
    expect(await remind('Rosa')).toBe(usual);
    await station.call(saveSettings, { reminderWording: 'Hi { Name }, {{amount}} po.' });
    await station.call(saveSettings, { gcash: ' +63 917 123 4567 (Maria S.) ' });
    await station.signIn(STAFF);
    expect(await remind('{amount} $& $t(common.save)')).toBe(
      'Hi {amount} $& $t(common.save), ₱120.00 po.\nGCash: +63 917 123 4567 (Maria S.)',
    );
    await station.signIn(OWNER);
    await station.call(saveSettings, { reminderWording: ' ', gcash: '' });
    expect(await remind('Rosa')).toBe(usual);
  });

  it.each([
    [{ reminderWording: 'Please pay, {name}' }, 'reminderNeedsAmount'],
    [{ reminderWording: '{nmae}, {amount}' }, 'unknownPlaceholder'],
    [{ gcash: '0917 123 456' }, 'invalidGcash'],
  ])('refuses %o', async (change, reason) => {
    await expect(station.call(saveSettings, change)).rejects.toMatchObject(refusal(reason));
  });
});
