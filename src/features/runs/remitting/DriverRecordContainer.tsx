import { useState, type ReactElement } from 'react';

import { lazyPart } from '../../../components/lazyPart';
import { useGo } from '../../../context/navigation';
import { useStation, useToday } from '../../../context/session';
import { useLive, usePaged } from '../../../context/useLive';
import { isDay, monthOf, type DayRange } from '../../../domain/days';
import { driverRuns, driverTotals } from '../../../services/runs/driverRecord';
import { DriverRecordScreen } from './DriverRecordScreen';

const LazyPay = lazyPart(async () => ({ default: (await import('../pay/PayContainer')).PayContainer }));

export function DriverRecordContainer(): ReactElement {
  const go = useGo();
  const today = useToday();
  const [typed, setTyped] = useState<DayRange>({ from: monthOf(today).from, to: today });
  // While a date is half typed, the last whole range stays on show.
  const [range, setRange] = useState(typed);
  const [pickedId, setPickedId] = useState<number>();
  const totals = useLive(driverTotals, range, { smooth: true });

  const drivers = useStation().profiles.filter(
    ({ id, role, active }) =>
      (active && role === 'driver') ||
      id === pickedId ||
      totals.data?.some(({ driverId }) => driverId === id),
  );
  const driverId = pickedId ?? totals.data?.[0]?.driverId ?? drivers[0]?.id ?? 0;
  const driver = drivers.find(({ id }) => id === driverId);
  const runs = usePaged(driverRuns, { ...range, driverId });

  return (
    <DriverRecordScreen
      range={typed}
      onRange={(next) => {
        setTyped(next);
        if (isDay(next.from) && isDay(next.to)) setRange(next);
      }}
      drivers={drivers}
      driverId={driverId}
      onPick={setPickedId}
      totals={totals}
      runs={runs}
      pay={driver && <LazyPay key={driverId} driver={driver} />}
      onOpen={(id) => go.to('Remit', { id })}
    />
  );
}
