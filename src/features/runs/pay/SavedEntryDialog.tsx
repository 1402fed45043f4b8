import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmDialog, Dialog } from '../../../components/Dialog';
import { Inline } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { announce } from '../../../components/Toasts';
import { noteFault } from '../../../context/faults';
import { useStation } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { pesos } from '../../../domain/pesos';
import { canTakeBack, type PayEntry, type Slip } from '../../../domain/runs/pay/account';
import { refusalText, t } from '../../../i18n';
import { fullDayText } from '../../../i18n/format';
import { shareText } from '../../../native/shareText';
import { takeBackPayEntry } from '../../../services/runs/pay/pay';
import type { PayDialogProps } from './dialogProps';
import { SlipFacts } from './SlipFacts';
import { slipText } from './slipText';

/** A slip to share, or any other entry, with the way to take it back. */
export function SavedEntryDialog({
  name,
  account,
  entry,
  onClose,
}: PayDialogProps & { entry: PayEntry }): ReactElement {
  const { slip, day, amountCentavos, flagged } = entry;
  const station = useStation().station?.name;
  const command = useCommand(takeBackPayEntry);
  const [asking, setAsking] = useState(false);
  const [shareError, setShareError] = useState<string>();
  const reversible = canTakeBack(entry, account);

  function share(shared: Slip): void {
    setShareError(undefined);
    shareText(slipText(shared, { station, name, day })).then(
      (way) => way === 'clipboard' && announce(t('runs.run.copied')),
      (error: unknown) => {
        noteFault('sharing', error);
        setShareError(t('people.pay.slip.notShared'));
      },
    );
  }

  const footer = (slip || reversible) && (
    <>
      <Notice text={shareError} />
      <Inline wrap>
        {reversible && (
          <Button
            label={t('people.pay.past.takeBack')}
            tone="danger"
            fill
            onPress={() => setAsking(true)}
            testID="pay-take-back"
          />
        )}
        {slip && (
          <Button
            label={t('people.pay.slip.share')}
            icon="share-2"
            kind="solid"
            fill
            onPress={() => share(slip)}
            testID="pay-share"
          />
        )}
      </Inline>
    </>
  );
  return (
    <Dialog
      title={slip ? t('people.pay.slip.title', { name }) : t(`people.pay.kind.${entry.kind}`)}
      footer={footer}
      onClose={onClose}
    >
      {slip ? (
        <>
          <Notice tone="success" text={t('people.pay.slip.paidOn', { day: fullDayText(day) })} />
          <SlipFacts slip={slip} flagged={flagged} />
        </>
      ) : (
        <Fact label={fullDayText(day)}>
          <Peso centavos={amountCentavos} flagged={flagged} look="title" />
        </Fact>
      )}
      {entry.note ? <Text>{entry.note}</Text> : null}
      {!reversible && <Notice tone="quiet" text={refusalText('laterPaySlip')} />}
      {asking && (
        <ConfirmDialog
          title={t('people.pay.past.question', { amount: pesos(amountCentavos) })}
          text={t('people.pay.past.text')}
          action={t('people.pay.past.takeBack')}
          tone="danger"
          command={command}
          onAction={() =>
            command.run(entry.id, () => {
              announce(t('people.pay.past.takenBack'));
              onClose();
            })
          }
          onClose={() => setAsking(false)}
        >
          {entry.drawerMoveId !== undefined && <Notice tone="quiet" text={t('people.pay.past.ifClosed')} />}
        </ConfirmDialog>
      )}
    </Dialog>
  );
}
