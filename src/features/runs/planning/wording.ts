import { pesos } from '../../../domain/pesos';
import type { Product } from '../../../domain/records';
import type { Candidate } from '../../../domain/runs/planCandidates';
import type { RunSheet, StopSheet } from '../../../domain/runs/runSheet';
import { isPending } from '../../../domain/runs/runState';
import { t } from '../../../i18n';
import { containersText, dayText, fullDayText, joined, orderText } from '../../../i18n/format';
import { isCancelled, outcomeText, stopName } from '../../../i18n/stopText';

export function candidateName({ customer, order }: Candidate): string {
  return customer?.name ?? t('common.orderNumber', { number: order?.number ?? '' });
}

/** What it is for, and why it is here: the reason that it failed, or the day that it is expected. */
export function candidateDetail(candidate: Candidate, products: readonly Product[]): string {
  const reason = candidate.order?.failReason;
  const expected = candidate.order ? undefined : candidate.nextDay;
  return joined(
    orderText(candidate, products),
    candidate.order?.driverNote,
    reason && t('runs.failed', { reason }),
    expected && t('runs.plan.expected', { day: dayText(expected) }),
  );
}

export function runName({ driverName, run, progress }: RunSheet): string {
  return joined(driverName, dayText(run.date), t('runs.plan.stops', { number: progress.total }));
}

function stopLines(stop: StopSheet, index: number, products: readonly Product[]): string {
  const { customer, toCollectCentavos: due, oldBalanceCentavos: old } = stop;
  const held = customer?.containersHeld;
  const atTheDoor = joined(
    due > 0 ? t('runs.text.collect', { amount: pesos(due) }) : t('runs.text.nothing'),
    stop.onCredit && t('runs.terms.onCredit'),
    old > 0 && t('runs.text.oldBalance', { amount: pesos(old) }),
    held && held.gallon + held.slim > 0 && t('runs.text.holds', { containers: containersText(held) }),
  );
  return [
    `${index + 1}. ${stopName(stop)}`,
    joined(customer?.area, customer?.addressNote, customer?.phone),
    orderText(stop.order, products),
    stop.order.driverNote && t('runs.text.note', { note: stop.order.driverNote }),
    isPending(stop)
      ? atTheDoor
      : joined(
          stop.outcome === 'delivered' && !isCancelled(stop) && t('runs.run.delivered'),
          outcomeText(stop),
        ),
  ]
    .filter(Boolean)
    .join('\n');
}

/** The whole run as a message, for a driver who leaves the tablet at the counter. */
export function runText(sheet: RunSheet, products: readonly Product[]): string {
  const head = [
    joined(t('runs.run.titled', { name: sheet.driverName }), fullDayText(sheet.run.date)),
    t('runs.plan.load', { load: containersText(sheet.containers.loaded) }),
    sheet.run.spares && t('runs.sparesIncluded', { spares: containersText(sheet.run.spares) }),
    t('runs.plan.collect', { amount: pesos(sheet.toCollectCentavos) }),
  ];
  return [
    head.filter(Boolean).join('\n'),
    ...sheet.stops.map((stop, index) => stopLines(stop, index, products)),
  ].join('\n\n');
}
