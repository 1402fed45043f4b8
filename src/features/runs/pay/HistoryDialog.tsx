import { useState, type ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Dialog } from '../../../components/Dialog';
import { List } from '../../../components/List';
import { Peso } from '../../../components/Peso';
import { Row } from '../../../components/Row';
import { Empty } from '../../../components/States';
import { usePaged } from '../../../context/useLive';
import type { PayEntry } from '../../../domain/runs/pay/account';
import { t } from '../../../i18n';
import { dayText, joined } from '../../../i18n/format';
import { payHistory } from '../../../services/runs/pay/pay';
import type { PayDialogProps } from './dialogProps';
import { SavedEntryDialog } from './SavedEntryDialog';

function EntryRow({ entry, onPress }: { entry: PayEntry; onPress: () => void }): ReactElement {
  const { kind, day, note, drawerMoveId, takenBack } = entry;
  return (
    <Row
      title={t(`people.pay.kind.${kind}`)}
      detail={joined(dayText(day), drawerMoveId !== undefined && t('people.pay.past.drawer'), note)}
      onPress={takenBack ? undefined : onPress}
      testID="pay-entry"
    >
      <Peso centavos={entry.amountCentavos} flagged={entry.flagged} tone={takenBack ? 'quiet' : 'text'} />
      {takenBack && <Badge label={t('people.pay.past.takenBack')} tone="quiet" />}
    </Row>
  );
}

export function HistoryDialog(props: PayDialogProps): ReactElement {
  const entries = usePaged(payHistory, { driverId: props.account.driverId });
  const [opened, setOpened] = useState<PayEntry>();
  return (
    <Dialog title={t('people.pay.past.title', { name: props.name })} fixed onClose={props.onClose}>
      <List
        state={entries}
        keyOf={({ id }) => id}
        renderRow={(entry) => <EntryRow entry={entry} onPress={() => setOpened(entry)} />}
        empty={
          <Empty icon="file-text" title={t('people.pay.past.empty')} hint={t('people.pay.past.emptyHint')} />
        }
      />
      {opened && <SavedEntryDialog {...props} entry={opened} onClose={() => setOpened(undefined)} />}
    </Dialog>
  );
}
