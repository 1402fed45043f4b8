import type { Close } from '../../../domain/money/drawer/lines';
import { pesos, signedPesos } from '../../../domain/pesos';
import { t } from '../../../i18n';
import {
  closeResultText,
  toldChange,
  toldMove,
  toldSum,
  toldVoid,
  type NameOf,
  type Told,
} from '../../../i18n/drawerText';
import { fullDayText, joined, timeText } from '../../../i18n/format';
import type { CloseReport, Review } from '../../../services/money/drawer/closing';

export function toldOdd({ voids, refunds, changes }: Review, nameOf: NameOf): Told[] {
  return [
    ...voids.map((sum) => toldVoid(sum, nameOf)),
    ...refunds.map((sum) => toldSum(sum, nameOf)),
    ...changes.map((change) => toldChange(change, nameOf)),
  ];
}

export function toldLater({ later }: CloseReport, nameOf: NameOf): Told[] {
  return [
    // Cash that was assigned to an earlier close was never expected in this one.
    ...later.voids.map((sum) => {
      const told = toldVoid(sum, nameOf);
      return { ...told, centavos: told.centavos + (sum.countedCentavos ?? 0) };
    }),
    ...later.corrections.map((move) => toldMove(move, nameOf)),
  ];
}

export function piecesText({ pieces = [] }: Close): string {
  return pieces
    .map(({ centavos, count }) => t('common.line', { qty: count, name: pesos(centavos) }))
    .join(', ');
}

/** Where the counted cash went, and what was not there to count. */
export function outcomeOf(close: Close): { label: string; centavos: number }[] {
  const { countedCentavos, leftCentavos, withDriversCentavos } = close;
  return [
    { label: t('money.drawer.leftAsFloat'), centavos: leftCentavos },
    { label: t('money.drawer.takenOut'), centavos: countedCentavos - leftCentavos },
    ...(withDriversCentavos ? [{ label: t('money.drawer.withDrivers'), centavos: withDriversCentavos }] : []),
  ];
}

/** A close as plain text, for a message. */
export function closeText(report: CloseReport, stationName: string, nameOf: NameOf): string {
  const { close } = report;
  const line = (what: string, amount: string): string => t('money.drawer.entered', { what, amount });
  const part = (title: string, told: Told[]): string[] =>
    told.length === 0
      ? []
      : [
          title,
          ...told.map((each) => joined(each.title, each.centavos !== 0 && pesos(each.centavos), each.detail)),
        ];
  const ewallet = report.ewallet.map((sum) => {
    const told = toldSum(sum, nameOf);
    return { ...told, detail: joined(told.detail, !sum.seen && t('money.drawer.notTicked')) };
  });
  const moves = report.moves.map((move) => toldMove(move, nameOf, close.moves.after));
  return [
    [
      stationName,
      t('money.drawer.closeOf', { day: fullDayText(close.day) }),
      t('money.drawer.countedBy', { name: nameOf(close.by), time: timeText(close.at) }),
    ],
    [
      line(t('money.drawer.lines.float'), pesos(close.floatCentavos)),
      ...close.lines.map((each) => line(t(`money.drawer.lines.${each.line}`), signedPesos(each.centavos))),
      line(t('money.drawer.expected'), pesos(close.expectedCentavos)),
    ],
    [
      line(t('money.drawer.counted'), pesos(close.countedCentavos)),
      piecesText(close),
      closeResultText(close),
      ...outcomeOf(close).map(({ label, centavos }) => line(label, pesos(centavos))),
      close.note,
    ],
    part(t('money.drawer.later'), toldLater(report, nameOf)),
    part(t('money.drawer.moves'), moves),
    part(t('money.drawer.ewallet'), ewallet),
    part(t('money.drawer.odd'), toldOdd(report, nameOf)),
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
