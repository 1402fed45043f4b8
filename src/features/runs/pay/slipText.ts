import type { Day } from '../../../domain/days';
import { pesos } from '../../../domain/pesos';
import { earningsOf, slipCash, type Earning, type Slip } from '../../../domain/runs/pay/account';
import { t } from '../../../i18n';
import { fullDayText, numberText } from '../../../i18n/format';

export interface SlipLine {
  label: string;
  centavos: number;
  /** What is handed over. */
  isCash?: boolean;
}

function earningText({ what, count, rateCentavos }: Earning): string {
  const rate = pesos(rateCentavos);
  return what === 'day'
    ? t('people.pay.slip.day', { count, rate })
    : t(`people.pay.slip.${what}`, { number: numberText(count), rate });
}

export function periodText({ runs, firstDay, lastDay }: Slip): string {
  const [from, to] = [fullDayText(firstDay), fullDayText(lastDay)];
  const days = from === to ? from : t('people.pay.slip.range', { from, to });
  return t('people.pay.slip.period', { count: runs, days });
}

/** The same lines on the screen and in the shared text. */
export function slipLines(slip: Slip): SlipLine[] {
  const lines: SlipLine[] = [
    ...earningsOf(slip).map((line) => ({ label: earningText(line), centavos: line.centavos })),
    { label: t('people.pay.slip.earned'), centavos: slip.earnedCentavos },
    { label: t('people.pay.slip.advanceDeducted'), centavos: -slip.advanceDeductedCentavos },
    { label: t('people.pay.slip.shortageDeducted'), centavos: -slip.shortageDeductedCentavos },
    { label: t('people.pay.slip.cash'), centavos: slipCash(slip), isCash: true },
    { label: t('people.pay.slip.advanceLeft'), centavos: slip.advanceLeftCentavos },
    { label: t('people.pay.slip.shortageLeft'), centavos: slip.shortageLeftCentavos },
  ];
  return lines.filter(({ centavos, isCash }) => isCash || centavos !== 0);
}

export function slipText(slip: Slip, paid: { station?: string; name: string; day: Day }): string {
  return [
    paid.station,
    t('people.pay.slip.title', { name: paid.name }),
    t('people.pay.slip.paidOn', { day: fullDayText(paid.day) }),
    periodText(slip),
    '',
    ...slipLines(slip).map(({ label, centavos }) =>
      t('people.pay.slip.line', { label, amount: pesos(centavos) }),
    ),
  ]
    .join('\n')
    .trim();
}
