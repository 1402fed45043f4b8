import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useGateAction } from '../../context/useCommand';
import type { Run } from '../../domain/records';
import { hasLeft } from '../../domain/runs/load';
import { t } from '../../i18n';
import { leaveStation, stayAtStation } from '../../services/runs/driving';

/** Says that a run has left or, until its first stop is marked, takes that back. */
export function LeftButton({ run }: { run: Run }): ReactElement | null {
  const left = hasLeft(run);
  const command = useGateAction((gate, runId: number) =>
    gate.call(left ? stayAtStation : leaveStation, runId),
  );
  if (run.status !== 'planned' || run.stops.length === 0) return null;
  return (
    <>
      <Button
        label={t(left ? 'runs.left.back' : 'runs.left.action')}
        icon={left ? 'rotate-ccw' : 'log-out'}
        tone={left ? 'quiet' : 'primary'}
        fill
        busy={command.busy}
        onPress={() => command.run(run.id)}
        testID={left ? 'run-stay' : 'run-left'}
      />
      <Notice text={command.error} />
    </>
  );
}
