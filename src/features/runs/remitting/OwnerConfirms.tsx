import type { ReactElement } from 'react';

import { Stack } from '../../../components/Layout';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import type { CommandState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { reckon, type HandIn } from '../../../domain/runs/remittance';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { t } from '../../../i18n';
import type { Credentials } from '../../../services/people/identity';
import { OwnerApproval } from '../../people';
import { AlreadyReceived, Difference, HandedOver, OwedToDriver } from './CashFacts';
import { MissingNotice } from './ContainerFacts';

interface OwnerConfirmsProps {
  sheet: RunSheet;
  entry: HandIn;
  command: CommandState;
  onApprove: (credentials: Credentials) => void;
  onClose: () => void;
}

/** The owner confirms on someone else's screen, with the figures in view. That person stays signed in. */
export function OwnerConfirms({ sheet, entry, ...approval }: OwnerConfirmsProps): ReactElement {
  const expectedCentavos = sheet.progress.cashCentavos;
  const { diffCentavos, owedToDriverCentavos } = reckon(expectedCentavos, entry);
  return (
    <OwnerApproval {...approval}>
      <Stack gap="sm">
        <Fact label={t('runs.remit.expected')}>
          <Peso centavos={expectedCentavos} flagged={sheet.run.flagged} />
        </Fact>
        <HandedOver {...entry} />
        <Difference centavos={diffCentavos} testID="owner-difference" />
        <AlreadyReceived run={sheet.run} enteredCentavos={entry.cashCentavos} tone="accent" />
        <OwedToDriver centavos={owedToDriverCentavos} />
        <MissingNotice sheet={sheet} counted={entry} />
        <Text look="caption" tone="quiet">
          {t('runs.remit.locks')}
        </Text>
      </Stack>
    </OwnerApproval>
  );
}
