import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/Button';
import { Stepper } from '../../../components/fields/Stepper';
import { Inline, Stack } from '../../../components/Layout';
import { Pills } from '../../../components/Pills';
import { Text } from '../../../components/Text';
import { space } from '../../../design/tokens';
import { useWindowSize } from '../../../design/windowSize';
import { CONTAINER_TYPES, PAYMENT_METHODS, type Product } from '../../../domain/records';
import type { CheckInRow, RowDraft } from '../../../forms/runs/checkInDraft';
import { paidBy } from '../../../forms/runs/doorDraft';
import { refusalText, t } from '../../../i18n';
import { stopName, takingsText } from '../../../i18n/stopText';
import { QuickReasons, stopReasons } from '../FailDialogs';

interface ListedRowProps {
  row: CheckInRow;
  products: readonly Product[];
  onChange: (draft: RowDraft) => void;
  onMore: () => void;
}

interface CountProps {
  label: string;
  name: string;
  value: string;
  onChange: (text: string) => void;
  testID: string;
}

function Count({ label, name, ...stepper }: CountProps): ReactElement {
  return (
    <Stack gap="none" style={styles.count}>
      <Text look="caption" tone="quiet" center>
        {label}
      </Text>
      <Stepper {...stepper} label={t('runs.checkIn.countAt', { label, name })} small />
    </Stack>
  );
}

function summaryOf({ draft, outcome, entry, nothingTaken }: CheckInRow): string | undefined {
  if (!entry) return nothingTaken ? refusalText('nothingDelivered') : t('runs.checkIn.wrong');
  return outcome
    ? takingsText(outcome.cashCentavos, outcome.ewalletCentavos, outcome.entry.returned)
    : draft.failReason;
}

/** One stop of a paper list: what was delivered, the empties, and how it was paid. */
export function ListedRow({ row, products, onChange, onMore }: ListedRowProps): ReactElement {
  const { stop, draft, returned } = row;
  const { failReason, items } = draft;
  const { wide } = useWindowSize();
  const name = stopName(stop);
  const failed = failReason !== undefined;
  const types = CONTAINER_TYPES.filter(
    (type) => stop.full[type] > 0 || (stop.customer?.containersHeld[type] ?? 0) > 0 || returned[type] !== '0',
  );
  const ways = [...PAYMENT_METHODS, 'credit', 'failed'] as const;
  return (
    <Inline wrap gap="sm" style={[styles.row, wide && styles.roomy]} testID="check-in-row">
      <Inline style={wide ? styles.name : styles.line}>
        <Stack gap="none" fill>
          <Text look="strong">{`${stop.seq}. ${name}`}</Text>
          <Text look="caption" tone={row.entry && !failed ? 'quiet' : 'danger'}>
            {summaryOf(row)}
          </Text>
        </Stack>
        <IconButton
          icon="edit-2"
          label={t('runs.checkIn.more', { name })}
          onPress={onMore}
          testID="check-in-more"
        />
      </Inline>
      <Inline wrap gap="xs" style={wide ? styles.counts : styles.line}>
        {!failed &&
          items.map(({ productId, qty }) => (
            <Count
              key={productId}
              label={products.find(({ id }) => id === productId)?.name ?? ''}
              name={name}
              value={qty}
              onChange={(text) =>
                onChange({
                  ...draft,
                  items: items.map((item) =>
                    item.productId === productId ? { productId, qty: text } : item,
                  ),
                })
              }
              testID="check-in-quantity"
            />
          ))}
        {types.map((type) => (
          <Count
            key={type}
            label={t(`runs.checkIn.empties.${type}`)}
            name={name}
            value={returned[type]}
            onChange={(text) => onChange({ ...draft, returned: { ...returned, [type]: text } })}
            testID={`check-in-${type}`}
          />
        ))}
      </Inline>
      <Stack style={wide ? styles.ways : styles.line}>
        <Pills<(typeof ways)[number]>
          label={t('runs.checkIn.outcome', { name })}
          options={ways.map((value) => ({
            value,
            label: value === 'failed' ? t('runs.run.failed') : t(`common.method.${value}`),
            testID: `check-in-${value}`,
          }))}
          value={failed ? 'failed' : draft.money ? undefined : draft.method}
          onChange={(way) =>
            onChange(
              way === 'failed'
                ? { ...draft, failReason: failReason ?? t('runs.checkIn.notDelivered') }
                : { ...paidBy(draft, way), failReason: undefined },
            )
          }
        />
      </Stack>
      {failed && (
        <Stack style={styles.line}>
          <QuickReasons
            quick={stopReasons()}
            value={failReason}
            onChange={(reason) => onChange({ ...draft, failReason: reason })}
          />
        </Stack>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // Two counts just fit side by side on a phone.
  row: { paddingHorizontal: space.xs + 2, paddingVertical: space.sm, alignItems: 'flex-end' },
  roomy: { paddingHorizontal: space.lg },
  line: { width: '100%' },
  name: { flexGrow: 1, flexBasis: 200, alignSelf: 'center' },
  counts: { width: 352 },
  count: { maxWidth: 170 },
  ways: { width: 320 },
});
