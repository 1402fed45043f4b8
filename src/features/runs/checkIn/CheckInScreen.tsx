import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Inline, Stack } from '../../../components/Layout';
import { List } from '../../../components/List';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Empty, type CommandState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { space } from '../../../design/tokens';
import type { Product } from '../../../domain/records';
import type { ListedStop } from '../../../domain/runs/checkIn';
import type { CheckInRow, CheckInView, RowDraft } from '../../../forms/runs/checkInDraft';
import { t } from '../../../i18n';
import { takingsText } from '../../../i18n/stopText';
import { DoorDialog } from '../driving/DoorDialog';
import { ListedRow } from './ListedRow';

interface CheckInScreenProps {
  driverName: string;
  view: CheckInView;
  products: readonly Product[];
  dayChoice: ReactElement;
  command: CommandState;
  onChange: (orderId: number, row: RowDraft) => void;
  onSave: (stops: ListedStop[]) => void;
  onRemit: () => void;
}

/** A paper list on one sheet. Nothing is saved until all of it is. */
export function CheckInScreen(props: CheckInScreenProps): ReactElement {
  const { view, products, command, onChange } = props;
  const { rows, stops } = view;
  const [opened, open] = useState<CheckInRow>();
  const footer = rows.length > 0 && (
    <>
      <Notice text={command.error} testID="form-error" />
      <Inline wrap gap="md">
        <Text look="strong" style={{ flexGrow: 3, flexBasis: 280, flexShrink: 1 }} testID="check-in-total">
          {takingsText(view.cashCentavos, view.ewalletCentavos, view.empties)}
        </Text>
        <Button
          label={t('runs.checkIn.save', { count: rows.length })}
          icon="check"
          kind="solid"
          fill
          disabled={!stops}
          busy={command.busy}
          onPress={() => stops && props.onSave(stops)}
          testID="check-in-save"
        />
      </Inline>
    </>
  );
  const header = (
    <Stack style={{ padding: space.lg, paddingBottom: 0 }}>
      <Text tone="quiet">{t('runs.checkIn.hint')}</Text>
      {props.dayChoice}
    </Stack>
  );
  return (
    <Page title={t('runs.checkIn.titleFor', { name: props.driverName })} fixed footer={footer}>
      <List
        state={{ data: rows, error: undefined, retry: () => undefined }}
        keyOf={({ stop }) => stop.orderId}
        header={rows.length > 0 ? header : undefined}
        renderRow={(row) => (
          <ListedRow
            row={row}
            products={products}
            onChange={(draft) => onChange(row.stop.orderId, draft)}
            onMore={() => open(row)}
          />
        )}
        empty={
          <Empty icon="check" title={t('runs.checkIn.done')}>
            <Button label={t('runs.run.remit')} kind="solid" onPress={props.onRemit} />
          </Empty>
        }
      />
      {opened && (
        <DoorDialog
          stop={opened.stop}
          products={products}
          start={opened.draft}
          onSave={(_, draft) => {
            onChange(opened.stop.orderId, { ...draft, failReason: undefined });
            open(undefined);
          }}
          onClose={() => open(undefined)}
        />
      )}
    </Page>
  );
}
