import { useState, type ReactElement } from 'react';

import { useGo } from '../../../context/navigation';
import { useMay, useProfile, useStation, useToday } from '../../../context/session';
import { useLive, usePaged } from '../../../context/useLive';
import { addDays } from '../../../domain/days';
import { driverRuns } from '../../../services/runs/driverRecord';
import { openRuns } from '../../../services/runs/sheets';
import { MyRunsScreen } from './MyRunsScreen';

const RECENT_DAYS = 7;

export function MyRunsContainer(): ReactElement {
  const go = useGo();
  const today = useToday();
  const picks = useMay('manage');
  const ownId = useProfile()?.id ?? 0;
  const open = useLive(openRuns);
  const [pickedId, setPickedId] = useState<number>();

  // An owner is listed too while they have a run of their own.
  const drivers = useStation().profiles.filter(
    ({ id, role, active }) =>
      (active && role === 'driver') || open.data?.some(({ run }) => run.driverId === id),
  );
  const driverId = picks ? (pickedId ?? open.data?.[0]?.run.driverId ?? drivers[0]?.id ?? ownId) : ownId;
  const recent = usePaged(driverRuns, { driverId, from: addDays(today, 1 - RECENT_DAYS), to: today });

  return (
    <MyRunsScreen
      picker={
        picks
          ? { drivers, driverId, onPick: setPickedId, onAdd: () => go.to('NewProfile', { role: 'driver' }) }
          : undefined
      }
      open={{ ...open, data: open.data?.filter(({ run }) => run.driverId === driverId) }}
      remitted={{ ...recent, data: recent.data?.filter(({ run }) => run.status === 'remitted') }}
      onDrive={(id) => go.to('Drive', { id })}
      onRemit={(id) => go.to('Remit', { id })}
    />
  );
}
