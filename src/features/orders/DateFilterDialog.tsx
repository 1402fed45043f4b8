import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/Dialog';
import { checks } from '../../components/fields/checks';
import { DateField } from '../../components/fields/DateField';
import { Inline } from '../../components/Layout';
import { Chip } from '../../components/Pills';
import { useToday } from '../../context/session';
import type { DayRange } from '../../domain/days';
import { quickRanges } from '../../domain/orders/orderFilter';
import { t } from '../../i18n';

interface DateFilterDialogProps {
  range: Partial<DayRange>;
  onPick: (range: Partial<DayRange>) => void;
  onClose: () => void;
}

export function DateFilterDialog({ range, onPick, onClose }: DateFilterDialogProps): ReactElement {
  const today = useToday();
  const [from, setFrom] = useState(range.from ?? today);
  const [to, setTo] = useState(range.to ?? today);
  const quick = quickRanges(today);
  const fromError = checks.day(from);
  const toError = checks.day(to) ?? (to < from ? t('orders.filter.backwards') : undefined);
  const chip = (label: string, days: Partial<DayRange>): ReactElement => (
    <Chip
      key={label}
      label={label}
      on={days.from === range.from && days.to === range.to}
      onPress={() => onPick(days)}
    />
  );
  return (
    <ConfirmDialog
      title={t('orders.filter.date')}
      action={t('orders.filter.apply')}
      disabled={Boolean(fromError ?? toError)}
      onAction={() => onPick({ from, to })}
      onClose={onClose}
    >
      <Inline wrap>
        {chip(t('orders.filter.anyDate'), { from: undefined, to: undefined })}
        {(Object.keys(quick) as (keyof typeof quick)[]).map((name) =>
          chip(t(`orders.filter.quick.${name}`), quick[name]),
        )}
      </Inline>
      <DateField label={t('common.from')} value={from} onChange={setFrom} error={fromError} />
      <DateField label={t('common.to')} value={to} onChange={setTo} error={toError} />
    </ConfirmDialog>
  );
}
