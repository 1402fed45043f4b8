import { checkAmount } from '../pesos';
import type { PaymentMethod } from '../records';

/**
 * What becomes of money beyond what it was handed over for. "giveBack": all of it is change. "oldDebts": it pays
 * old debts, and the rest is change. "keep": it pays old debts, and the rest is an advance.
 */
export type Extra = 'giveBack' | 'oldDebts' | 'keep';

/** Money that a customer hands over. */
export interface Tender {
  amountCentavos: number;
  method: PaymentMethod;
  /** An e-wallet's reference number. */
  reference?: string;
  /** Left out, it is the usual one for the place and the method. */
  extra?: Extra;
}

export interface Owed {
  /** For what the money is handed over for. */
  dueCentavos: number;
  oldCentavos: number;
  /** Without a customer there is nobody to keep an advance for. */
  named: boolean;
}

/** Where a tender goes. Screens show this, and saving records it. */
export interface Split {
  method: PaymentMethod;
  extra: Extra;
  toDueCentavos: number;
  toOldCentavos: number;
  advanceCentavos: number;
  /** Always given in cash, also for an e-wallet sum. */
  changeCentavos: number;
  keptCentavos: number;
}

/** `usualForCash` applies when nothing was chosen. E-wallet money is kept, since it cannot simply be handed back. */
export function splitTender(tender: Tender, owed: Owed, usualForCash: Extra): Split {
  const { method } = tender;
  const amount = checkAmount(tender.amountCentavos);
  const extra = owed.named ? (tender.extra ?? (method === 'cash' ? usualForCash : 'keep')) : 'giveBack';
  const toDueCentavos = Math.min(amount, owed.dueCentavos);
  const toOldCentavos = extra === 'giveBack' ? 0 : Math.min(amount - toDueCentavos, owed.oldCentavos);
  const rest = amount - toDueCentavos - toOldCentavos;
  const [advanceCentavos, changeCentavos] = extra === 'keep' ? [rest, 0] : [0, rest];
  return {
    method,
    extra,
    toDueCentavos,
    toOldCentavos,
    advanceCentavos,
    changeCentavos,
    keptCentavos: amount - changeCentavos,
  };
}

/** What a split adds to the cash and to the e-wallet. An e-wallet sum is recorded whole. */
export function takingsOf(split: Split): { cashCentavos: number; ewalletCentavos: number } {
  return split.method === 'cash'
    ? { cashCentavos: split.keptCentavos, ewalletCentavos: 0 }
    : { cashCentavos: 0 - split.changeCentavos, ewalletCentavos: split.keptCentavos + split.changeCentavos };
}

const BANKNOTES = [20, 50, 100, 200, 500, 1000].map((pesos) => pesos * 100);

/** At the counter, exactly the order and the old debts means both, unless that is just one banknote. */
export function usualAtCounter(amountCentavos: number, { dueCentavos, oldCentavos }: Owed): Extra {
  const both = amountCentavos === dueCentavos + oldCentavos && !BANKNOTES.includes(amountCentavos);
  return both && oldCentavos > 0 ? 'oldDebts' : 'giveBack';
}
