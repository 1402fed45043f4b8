import type { Book } from '../book';
import { liveCustomer } from '../orders/orders';
import { balanceOf, unpaidOf } from '../orders/orderState';
import { checkPositiveAmount } from '../pesos';
import { sumOf } from '../quantity';
import type { Sum } from '../records';
import { demand } from '../refusal';
import type { HeldMoneyForm } from './payments';
import { addSum, DEPOSIT_SIGN, moving, shiftDeposit, spread } from './sums';

export interface DepositForm extends HeldMoneyForm {
  kind: Exclude<Sum['kind'], 'received' | 'refund'>;
}

/** Takes a container deposit, refunds it, keeps it for a lost container or puts it towards a debt. */
export function moveDeposit(book: Book, { kind, method, ...form }: DepositForm): Sum {
  const { key, customerId, reference } = form;
  const amountCentavos = checkPositiveAmount(form.amountCentavos);
  const change = DEPOSIT_SIGN[kind] * amountCentavos;
  shiftDeposit(book, liveCustomer(book, customerId).id, change);
  const handedOver = kind === 'deposit' || kind === 'depositRefund';
  const money = handedOver ? moving(method, change) : ({ method: 'cash', amountCentavos } as const);
  const sum = addSum(book, { ...money, kind, key, customerId, reference });
  if (kind === 'depositUsed') {
    const debts = unpaidOf(book.where('orders'), customerId);
    const owedCentavos = sumOf(debts, balanceOf);
    demand(amountCentavos <= owedCentavos, 'moreThanOwed', { owedCentavos });
    spread(book, sum, debts);
  }
  return sum;
}
