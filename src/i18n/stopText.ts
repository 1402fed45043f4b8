import { pesos } from '../domain/pesos';
import { CONTAINER_TYPES, type Containers } from '../domain/records';
import type { StopSheet } from '../domain/runs/runSheet';
import { t } from '.';
import { containersText, joined } from './format';
import { moneyText } from './moneyText';

export function stopName({ customer, order }: StopSheet): string {
  return customer?.name ?? t('common.orderNumber', { number: order.number });
}

/** "3 gallon back", or nothing when no empties came back. */
export function emptiesText(returned: Containers): string | undefined {
  if (CONTAINER_TYPES.every((type) => returned[type] === 0)) return undefined;
  return t('runs.drive.records.empties', { containers: containersText(returned) });
}

export function ewalletText(centavos: number): string | undefined {
  return centavos > 0 ? moneyText({ ewalletCentavos: centavos }) : undefined;
}

/** "₱75.00 cash · 3 gallon back". */
export function takingsText(cashCentavos: number, ewalletCentavos: number, returned: Containers): string {
  return joined(
    moneyText({ cashCentavos, ewalletCentavos }) || t('runs.drive.records.noMoney'),
    emptiesText(returned) ?? t('runs.drive.records.noEmpties'),
  );
}

export function owedText(centavos: number): string | undefined {
  return centavos > 0 ? t('runs.drive.records.owed', { amount: pesos(centavos) }) : undefined;
}

/** Delivered, and its order cancelled since. */
export function isCancelled({ outcome, order }: StopSheet): boolean {
  return outcome === 'delivered' && order.status === 'cancelled';
}

/** What was recorded at a stop that is marked. */
export function outcomeText(stop: StopSheet): string {
  if (stop.outcome === 'failed')
    return joined(
      t('runs.drive.records.failed', { reason: stop.failReason ?? '' }),
      emptiesText(stop.returned),
    );
  if (isCancelled(stop)) return t('runs.drive.records.cancelled');
  return joined(
    takingsText(stop.collectedCentavos, stop.ewalletCentavos, stop.returned),
    owedText(stop.owedCentavos),
  );
}
