import type { Wear } from '../../domain/maintenance/maintenanceDue';
import { t } from '../../i18n';
import { numberText } from '../../i18n/format';

/** "30 days" or "1,500 km". */
export function measureText(measure: Wear['measure'], value: number): string {
  return value === 1
    ? t(`maintenance.one.${measure}`)
    : t(`maintenance.amount.${measure}`, { number: numberText(value) });
}

/** "150 km left", "Due now" or "3 days overdue". */
export function wearText({ measure, used, interval }: Wear): string {
  if (used === interval) return t('maintenance.dueNow');
  const amount = measureText(measure, Math.abs(interval - used));
  return t(used < interval ? 'maintenance.left' : 'maintenance.over', { amount });
}
