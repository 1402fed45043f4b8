import type { ExplainedClose } from '../domain/money/drawer/closing';
import { overOrShort } from '../domain/money/drawer/lines';
import type { DrawerMove } from '../domain/money/drawer/moves';
import { pesos } from '../domain/pesos';
import type { OrderChange, Sum } from '../domain/records';
import { t } from '.';
import { joined, timeText } from './format';
import { moneyText, voidText } from './moneyText';
import { changeText } from './orderText';

/** One line of a list, for the screen and for a shared text alike. */
export interface Told {
  key: string;
  title: string;
  detail: string;
  centavos: number;
}

export type NameOf = (profileId: number | undefined) => string;
type KnownSum = Sum & { customerName: string | null; orderNumber: number | null; centavos: number };

const byText = ({ by, at }: Pick<Sum, 'by' | 'at'>, nameOf: NameOf): string =>
  joined(t('money.drawer.by', { name: nameOf(by) }), timeText(at));

export function resultText(differenceCentavos: number): string {
  if (differenceCentavos === 0) return t('money.drawer.exact');
  const amount = pesos(Math.abs(differenceCentavos));
  return t(differenceCentavos > 0 ? 'money.drawer.over' : 'money.drawer.under', { amount });
}

/** "₱20.00 short", or "₱200.00 over, ₱200.00 entered later". */
export function closeResultText(close: ExplainedClose): string {
  const result = resultText(overOrShort(close));
  if (close.enteredLaterCentavos === 0) return result;
  return t('money.drawer.enteredLater', { result, amount: pesos(close.enteredLaterCentavos) });
}

export function toldSum(sum: KnownSum, nameOf: NameOf): Told {
  return {
    key: `sum ${sum.id}`,
    title: joined(
      sum.kind !== 'received' && t(`money.figures.kinds.${sum.kind}`),
      sum.customerName ?? t('common.walkIn'),
      sum.orderNumber !== null && t('common.orderNumber', { number: sum.orderNumber }),
    ),
    detail: joined(
      sum.method === 'ewallet' && moneyText(sum),
      sum.reference && t('money.reference', { reference: sum.reference }),
      sum.runId !== undefined && t('money.figures.onRun'),
      byText(sum, nameOf),
    ),
    centavos: sum.centavos,
  };
}

export function toldVoid(sum: KnownSum, nameOf: NameOf): Told {
  const { title, centavos } = toldSum(sum, nameOf);
  return {
    key: `void ${sum.id}`,
    title: t('money.drawer.voidOf', { what: title }),
    detail: joined(moneyText(sum), sum.voided && joined(voidText(sum.voided), byText(sum.voided, nameOf))),
    centavos: sum.kind === 'refund' || sum.kind === 'depositRefund' ? centavos : -centavos,
  };
}

export function toldChange(change: OrderChange & { orderNumber: number }, nameOf: NameOf): Told {
  return {
    key: `change ${change.id}`,
    title: t('common.orderNumber', { number: change.orderNumber }),
    detail: joined(changeText(change), byText(change, nameOf)),
    centavos: change.toCentavos - change.fromCentavos,
  };
}

/** The moves up to `closedThrough` are in earlier closes. */
export function toldMove(move: DrawerMove, nameOf: NameOf, closedThrough = 0): Told {
  const { kind, correctsId } = move;
  const line = t(`money.drawer.lines.${kind === 'void' ? 'refunds' : kind}`);
  const what = joined(line, move.note, nameOf(move.driverId));
  return {
    key: `move ${move.id}`,
    title: correctsId === undefined ? what : t('money.drawer.correction', { what }),
    detail: joined(
      correctsId !== undefined && correctsId <= closedThrough && t('money.drawer.ofEarlierClose'),
      byText(move, nameOf),
    ),
    centavos: move.centavos,
  };
}
