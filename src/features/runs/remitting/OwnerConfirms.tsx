import { useState, type ReactElement } from 'react';

import { Rows } from '../../../components/Card';
import { ConfirmDialog, Dialog } from '../../../components/Dialog';
import { Stack } from '../../../components/Layout';
import { Peso } from '../../../components/Peso';
import { Fact, Row } from '../../../components/Row';
import type { CommandState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { reckon, type HandIn } from '../../../domain/runs/remittance';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { t } from '../../../i18n';
import type { Credentials } from '../../../services/people/identity';
import type { ProfileCard } from '../../../services/station/station';
import { PinDialog, roleIcon } from '../../people';
import { Difference, HandedOver } from './CashFacts';
import { MissingNotice } from './ContainerFacts';

interface OwnerConfirmsProps {
  owners: readonly ProfileCard[];
  sheet: RunSheet;
  entry: HandIn;
  command: CommandState;
  onConfirm: (credentials: Credentials) => void;
  onClose: () => void;
}

/** The owner confirms on the driver's screen, with the figures in view. The driver stays signed in. */
export function OwnerConfirms({
  owners,
  sheet,
  entry,
  command,
  onConfirm,
  onClose,
}: OwnerConfirmsProps): ReactElement {
  const [owner, setOwner] = useState(owners.length === 1 ? owners[0] : undefined);
  if (!owner) {
    return (
      <Dialog title={t('runs.remit.whichOwner')} onClose={onClose}>
        <Rows>
          {owners.map((each) => (
            <Row key={each.id} title={each.name} icon={roleIcon(each.role)} onPress={() => setOwner(each)} />
          ))}
        </Rows>
      </Dialog>
    );
  }

  const expectedCentavos = sheet.progress.cashCentavos;
  const figures = (
    <Stack gap="sm">
      <Fact label={t('runs.remit.expected')}>
        <Peso centavos={expectedCentavos} flagged={sheet.run.flagged} />
      </Fact>
      <HandedOver {...entry} />
      <Difference centavos={reckon(expectedCentavos, entry).diffCentavos} testID="owner-difference" />
      <MissingNotice sheet={sheet} broughtBack={entry.broughtBack} />
      <Text look="caption" tone="quiet">
        {t('runs.remit.locks')}
      </Text>
    </Stack>
  );
  const profileId = owner.id;
  if (owner.hasPin) {
    return (
      <PinDialog
        name={owner.name}
        error={command.error}
        onPin={(pin) => onConfirm({ profileId, pin })}
        onClose={onClose}
      >
        {figures}
      </PinDialog>
    );
  }
  return (
    <ConfirmDialog
      title={t('runs.remit.confirmAs', { name: owner.name })}
      action={t('runs.remit.confirm')}
      command={command}
      onAction={() => onConfirm({ profileId })}
      onClose={onClose}
    >
      {figures}
    </ConfirmDialog>
  );
}
