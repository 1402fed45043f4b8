import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { checks } from '../../../components/fields/checks';
import { PesoField } from '../../../components/fields/TextField';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { Pills } from '../../../components/Pills';
import { RecordButton } from '../../../components/RecordButton';
import { Fact } from '../../../components/Row';
import type { CommandState } from '../../../components/States';
import type { Extra } from '../../../domain/money/tender';
import { isVisit } from '../../../domain/orders/orderState';
import { pesos } from '../../../domain/pesos';
import { PAYMENT_METHODS, type Product } from '../../../domain/records';
import type { StopSheet } from '../../../domain/runs/runSheet';
import { asPlanned, paidBy, viewDoor, type DoorDraft, type DoorOutcome } from '../../../forms/runs/doorDraft';
import { refusalText, t } from '../../../i18n';
import { stopName, takingsText } from '../../../i18n/stopText';
import { ContainerCounts } from '../../containers';
import { OldDebtsChip, ReferenceField, RestChoice } from '../../money';
import { ItemLines, ItemsEditor } from '../../orders';
import { useKnowsBalance } from './useKnowsBalance';

interface DoorDialogProps {
  stop: StopSheet;
  products: readonly Product[];
  /** Left out, it opens as planned. */
  start?: DoorDraft;
  command?: CommandState;
  onSave: (entry: DoorOutcome['entry'], draft: DoorDraft) => void;
  onClose: () => void;
}

function Balance({ owingCentavos, changeCentavos, advanceCentavos }: DoorOutcome): ReactElement {
  if (advanceCentavos > 0 && changeCentavos === 0) {
    return (
      <Fact label={t('runs.drive.door.advance')}>
        <Peso centavos={advanceCentavos} look="heading" tone="success" testID="door-advance" />
      </Fact>
    );
  }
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
export function DoorDialog({
  stop,
  products,
  start,
  command,
  onSave,
  onClose,
}: DoorDialogProps): ReactElement {
  const [draft, setDraft] = useState(() => start ?? asPlanned(stop));
  const edit = (fields: Partial<DoorDraft>): void => setDraft({ ...draft, ...fields });
  const { dueCentavos, oldCentavos, freedCentavos, money, returned, nothingTaken, outcome } = viewDoor(
    stop,
    products,
    draft,
  );
  // The other products stay folded away, so that the money and the empties are in view without scrolling.
  const [adding, setAdding] = useState(false);
  const Items = adding || nothingTaken ? ItemsEditor : ItemLines;
  const knowsBalance = useKnowsBalance(stop);
  const visit = isVisit(stop.order);
  const label = t(visit ? 'runs.drive.door.record' : 'runs.drive.card.delivered');
  const methods = [...PAYMENT_METHODS, ...(visit ? [] : (['credit'] as const))];
  const splits = outcome?.splits ?? [];
  /** Money typed beyond the order stays as typed. Otherwise the amount follows the choice. */
  const chooseOld = (extra: Extra): void => {
    const typedMore =
      draft.money && splits.some((split) => split.keptCentavos + split.changeCentavos > split.toDueCentavos);
    if (typedMore) return edit({ extra });
    const method = draft.method === 'credit' ? 'cash' : draft.method;
    edit({ method, paysOldBalance: extra !== 'giveBack', money: undefined, extra: undefined });
  };

  const footer = outcome ? (
    <>
      <Notice text={command?.error} />
      {(knowsBalance || outcome.changeCentavos > 0) && <Balance {...outcome} />}
      <RecordButton
        label={label}
        detail={takingsText(outcome.cashCentavos, outcome.ewalletCentavos, outcome.entry.returned)}
        busy={command?.busy ?? false}
        onPress={() => onSave(outcome.entry, draft)}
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
          {!nothingTaken && freedCentavos > 0 && (
            <Notice tone="primary" text={t('runs.drive.door.freed', { amount: pesos(freedCentavos) })} />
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
          onChange={(method) => setDraft(paidBy(draft, method))}
        />
        <OldDebtsChip oldCentavos={oldCentavos} splits={splits} onChange={chooseOld} testID="door-old" />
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
        <RestChoice
          splits={splits}
          oldCentavos={oldCentavos}
          onChange={(extra) => edit({ extra })}
          form="door"
        />
        {outcome && outcome.ewalletCentavos > 0 && (
          <ReferenceField
            value={draft.reference}
            onChange={(reference) => edit({ reference })}
            testID="door-reference"
          />
        )}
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
