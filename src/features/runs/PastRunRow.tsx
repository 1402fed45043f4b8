import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Peso } from '../../components/Peso';
import { Row } from '../../components/Row';
import { excessOf, hasAny, NO_CONTAINERS, sumContainers } from '../../domain/containers/containers';
import { signedPesos } from '../../domain/pesos';
import { missingEmptiesOf } from '../../domain/runs/runSheet';
import { t } from '../../i18n';
import { containersText, dayText, joined } from '../../i18n/format';
import type { PastRun } from '../../services/runs/driverRecord';
import { progressText, RunBadge } from './RunProgressCard';

export function differenceTone(centavos: number): 'danger' | 'accent' | 'success' {
  return centavos < 0 ? 'danger' : centavos > 0 ? 'accent' : 'success';
}

/** A run in a driver's record: what it delivered, and how its cash came out. */
export function PastRunRow({ detail, onPress }: { detail: PastRun; onPress: () => void }): ReactElement {
  const { run, progress, containers, remittance } = detail;
  const missing = sumContainers(
    [containers.missing, missingEmptiesOf(run)].map((lack) => lack && excessOf(lack, NO_CONTAINERS)),
  );
  return (
    <Row
      title={dayText(run.date)}
      detail={joined(
        progressText(progress),
        containersText(containers.delivered),
        hasAny(missing) && t('runs.remit.record.missing', { containers: containersText(missing) }),
      )}
      onPress={onPress}
      testID="past-run"
    >
      <Peso
        centavos={remittance?.expectedCentavos ?? progress.cashCentavos}
        flagged={run.flagged || remittance?.flagged}
      />
      {remittance ? (
        <Badge
          label={remittance.diffCentavos === 0 ? t('runs.remit.exact') : signedPesos(remittance.diffCentavos)}
          tone={differenceTone(remittance.diffCentavos)}
        />
      ) : (
        <RunBadge run={run} />
      )}
    </Row>
  );
}
