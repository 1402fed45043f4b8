import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { checks } from '../../../components/fields/checks';
import { PesoField } from '../../../components/fields/TextField';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { Chip, Pills } from '../../../components/Pills';
import { RecordButton } from '../../../components/RecordButton';
import { Fact } from '../../../components/Row';
import type { CommandState } from '../../../components/States';
import { isVisit } from '../../../domain/orders/orderState';
import { pesos } from '../../../domain/pesos';
import { PAYMENT_METHODS, type Product } from '../../../domain/records';
import type { StopSheet } from '../../../domain/runs/runSheet';
import { asPlanned, viewDoor, type DoorDraft, type DoorOutcome } from '../../../forms/runs/doorDraft';
import { refusalText, t } from '../../../i18n';
import { stopName, takingsText } from '../../../i18n/stopText';
import { ContainerCounts } from '../../containers';
import { ItemLines, ItemsEditor } from '../../orders';

interface DoorDialogProps {
  stop: StopSheet;
  products: readonly Product[];
  command: CommandState;
  onSave: (entry: DoorOutcome['entry']) => void;
  onClose: () => void;
}

function Balance({ owingCentavos, changeCentavos }: DoorOutcome): ReactElement {
  if (changeCentavos > 0) {
    return (
      <Fact label={t('runs.drive.door.change')}>
        <Peso centavos={changeCentavos} look="heading" tone="primary" testID="door-change" />
      </Fact>
    );
  }
  return (
    <Fact label={t('runs.drive.door.owing')}>
      <Peso
        centavos={owingCentavos}
        look="heading"
        tone={owingCentavos > 0 ? 'accent' : 'success'}
        testID="door-owing"
      />
    </Fact>
  );
}

/** Every way that a delivery can differ from the plan. It opens as planned, so only the difference is entered. */
export function DoorDialog({ stop, products, command, onSave, onClose }: DoorDialogProps): ReactElement {
  const [draft, setDraft] = useState(() => asPlanned(stop));
  const edit = (fields: Partial<DoorDraft>): void => setDraft({ ...draft, ...fields });
  const { dueCentavos, carriedCentavos, money, returned, nothingTaken, outcome } = viewDoor(
    stop,
    products,
    draft,
  );
  // The other products stay folded away, so that the money and the empties are in view without scrolling.
  const [adding, setAdding] = useState(false);
  const Items = adding || nothingTaken ? ItemsEditor : ItemLines;
  const visit = isVisit(stop.order);
  const label = t(visit ? 'runs.drive.door.record' : 'runs.drive.card.delivered');
  const methods = [...PAYMENT_METHODS, ...(visit ? [] : (['credit'] as const))];
  const paysOld = draft.paysOldBalance && !draft.money;

  const footer = outcome ? (
    <>
      <Notice text={command.error} />
      <Balance {...outcome} />
      <RecordButton
        label={label}
        detail={takingsText(
          outcome.entry.tendered.cashCentavos,
          outcome.entry.tendered.ewalletCentavos,
          outcome.entry.returned,
        )}
        busy={command.busy}
        onPress={() => onSave(outcome.entry)}
        testID="door-save"
      />
    </>
  ) : (
    <Button label={label} kind="solid" large disabled onPress={onClose} testID="door-save" />
  );

  return (
    <Dialog title={stopName(stop)} onClose={onClose} footer={footer}>
      {!visit && (
        <Stack>
          <Items items={draft.items} products={products} onChange={(items) => edit({ items })} />
          {Items === ItemLines && (
            <Button
              label={t('runs.drive.door.addProduct')}
              icon="plus"
              kind="plain"
              onPress={() => setAdding(true)}
              testID="door-add"
            />
          )}
          <Notice text={nothingTaken ? refusalText('nothingDelivered') : undefined} />
          {!nothingTaken && carriedCentavos > 0 && (
            <Notice tone="primary" text={t('runs.drive.door.carried', { amount: pesos(carriedCentavos) })} />
          )}
          <Divider />
          <Fact label={t('runs.drive.door.due')}>
            <Peso centavos={dueCentavos} />
          </Fact>
        </Stack>
      )}
      <Stack gap="sm">
        <Pills
          label={t('runs.drive.door.payment')}
          options={methods.map((value) => ({
            value,
            label: t(`common.method.${value}`),
            testID: `door-by-${value}`,
          }))}
          value={draft.money ? undefined : draft.method}
          onChange={(method) =>
            edit({ method, money: undefined, paysOldBalance: paysOld && method !== 'credit' })
          }
        />
        {stop.oldBalanceCentavos > 0 && (
          <Chip
            label={t('runs.drive.door.paysOld', { amount: pesos(stop.oldBalanceCentavos) })}
            icon={paysOld ? 'check-square' : 'square'}
            on={paysOld}
            onPress={() =>
              edit({
                paysOldBalance: !paysOld,
                money: undefined,
                method: draft.method === 'credit' ? 'cash' : draft.method,
              })
            }
            testID="door-old"
          />
        )}
        <Inline top>
          {PAYMENT_METHODS.map((method) => (
            <Stack key={method} fill>
              <PesoField
                label={t(`common.method.${method}`)}
                value={money[method]}
                error={checks.amount(money[method])}
                onChange={(text) => edit({ money: { ...money, [method]: text } })}
                testID={`door-${method}`}
              />
            </Stack>
          ))}
        </Inline>
      </Stack>
      <ContainerCounts
        label={t('runs.drive.door.returned')}
        value={returned}
        onChange={(typed) => edit({ returned: typed })}
        testID="returned"
      />
    </Dialog>
  );
}
