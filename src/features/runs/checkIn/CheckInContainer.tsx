import { useState, type ReactElement } from 'react';

import { LeaveGuard } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/LoadedPage';
import { useGo } from '../../../context/navigation';
import { useToday } from '../../../context/session';
import { useEntryDay } from '../../../context/useEntryDay';
import { useLive } from '../../../context/useLive';
import type { Product } from '../../../domain/records';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { viewCheckIn, type CheckInDraft } from '../../../forms/runs/checkInDraft';
import { t } from '../../../i18n';
import { checkIn } from '../../../services/runs/driving';
import { runDetail } from '../../../services/runs/sheets';
import { DayChoice } from '../DayChoice';
import { useMarking } from '../useMarking';
import { CheckInScreen } from './CheckInScreen';

function Checking({ sheet, products }: { sheet: RunSheet; products: Product[] }): ReactElement {
  const { run } = sheet;
  const go = useGo();
  const today = useToday();
  const [day, setDay] = useEntryDay(`run-${run.id}`);
  const [draft, setDraft] = useState<CheckInDraft>({});
  const command = useMarking(sheet.containers.onBoard);
  const toRemit = (): void => go.instead('Remit', { id: run.id });
  return (
    <>
      <CheckInScreen
        driverName={sheet.driverName}
        view={viewCheckIn(sheet.stops, products, draft)}
        products={products}
        dayChoice={<DayChoice run={run} today={today} value={day ?? today} onChange={setDay} />}
        command={command}
        onChange={(orderId, row) => setDraft((rows) => ({ ...rows, [orderId]: row }))}
        onSave={(stops) =>
          command.run(
            (gate, { beyondLoad }) => gate.call(checkIn, { runId: run.id, stops, day, beyondLoad }),
            toRemit,
          )
        }
        onRemit={toRemit}
      />
      {command.question}
      <LeaveGuard dirty={sheet.progress.pending > 0 && Object.keys(draft).length > 0} busy={command.busy} />
    </>
  );
}

export function CheckInContainer({ id }: { id: number }): ReactElement {
  return (
    <LoadedPage title={t('runs.checkIn.title')} state={useLive(runDetail, id)}>
      {(sheet) => <Checking sheet={sheet} products={sheet.products} />}
    </LoadedPage>
  );
}
