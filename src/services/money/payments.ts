import { accountOf, type Account } from '../../domain/money/account';
import * as deposits from '../../domain/money/deposits';
import * as rules from '../../domain/money/payments';
import * as voiding from '../../domain/money/voiding';
import * as writeOffs from '../../domain/money/writeOffs';
import { demandOwner } from '../../domain/orders/authority';
import type { Order } from '../../domain/records';
import { command, keyIn, read } from '../useCase';

export interface OpenAccount extends Account {
  /** Those that are unpaid or written off. */
  orders: Order[];
}

/** What a ticket or a payment for this customer must take into account. */
export const openAccount = read('counter', async ({ store }, customerId: number): Promise<OpenAccount> => {
  const { customers, orders } = await store.related.of({ customerIds: [customerId] }, [
    'customers',
    'orders',
  ]);
  return { ...accountOf(customers[0], orders), orders };
});

export const takePayment = command(
  'counter',
  async ({ book, load }, payment: rules.CounterPayment & { key: string }): Promise<rules.Settled> => {
    await load({ orderIds: [payment.orderId], customerIds: [payment.customerId] });
    return rules.takePayment(book, payment);
  },
  {
    keyIn: 'sums',
    repeat: ({ amountCentavos: paidCentavos }, { amountCentavos }) => ({
      paidCentavos,
      changeCentavos: Math.max(0, amountCentavos - paidCentavos),
    }),
  },
);

export const voidSum = command('manage', async ({ store, book, load }, form: voiding.SumVoid) => {
  const sum = await store.records.find('sums', form.sumId);
  await load({ sumIds: [form.sumId], orderIds: [sum?.orderId], customerIds: [form.customerId] });
  voiding.voidSum(book, form);
});

export const refundAdvance = command(
  'manage',
  async ({ book, load }, form: rules.HeldMoneyForm) => {
    await load({ customerIds: [form.customerId] });
    return rules.refundAdvance(book, form);
  },
  keyIn('sums'),
);

/** Staff take and refund deposits. Keeping one, or putting it towards a debt, is the owner's decision. */
export const moveDeposit = command(
  'counter',
  async ({ book, load }, form: deposits.DepositForm) => {
    await load({ customerIds: [form.customerId] });
    if (form.kind === 'depositKept' || form.kind === 'depositUsed') demandOwner(book);
    return deposits.moveDeposit(book, form);
  },
  keyIn('sums'),
);

export const writeOffDebt = command(
  'manage',
  async ({ book, load }, form: writeOffs.WriteOffForm & { reason: string }) => {
    await load({ customerIds: [form.customerId] });
    return writeOffs.writeOffDebt(book, form);
  },
  keyIn('writeOffs'),
);

export const takeBackWriteOff = command(
  'manage',
  async ({ book, load }, form: writeOffs.WriteOffForm) => {
    await load({ customerIds: [form.customerId] });
    writeOffs.takeBackWriteOff(book, form);
  },
  { keyIn: 'writeOffs', repeat: () => undefined },
);
