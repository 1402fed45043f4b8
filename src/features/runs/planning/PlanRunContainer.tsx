import { useState, type ReactElement } from 'react';

import { LeaveGuard } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/LoadedPage';
import { announce } from '../../../components/Toasts';
import { useGo } from '../../../context/navigation';
import { useSaveKey, useToday } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { useLive } from '../../../context/useLive';
import { isDay } from '../../../domain/days';
import { draftStops, plannedStop, UNTOUCHED, withDraftItems } from '../../../forms/runs/planDraft';
import { t } from '../../../i18n';
import { confirmPlan, planningBoard, type PlanningBoard } from '../../../services/runs/planning';
import type { PlanChoices } from './planProps';
import { PlanRunScreen } from './PlanRunScreen';
import { useDrivers } from './useDrivers';

export function PlanRunContainer({ routeId }: { routeId?: number }): ReactElement {
  const go = useGo();
  const today = useToday();
  const [key] = useSaveKey();
  const { options, hiredIds } = useDrivers();
  const [choices, setChoices] = useState<PlanChoices>({ date: today, draft: UNTOUCHED, keepForRoute: false });
  const board = useLive(
    planningBoard,
    { routeId, date: isDay(choices.date) ? choices.date : today },
    { smooth: true },
  );
  const confirm = useCommand(confirmPlan);

  function screen({ route, products, candidates: offered }: PlanningBoard): ReactElement {
    const { draft, ...plan } = choices;
    const candidates = withDraftItems(offered, draft, products);
    const stops = draftStops(candidates, draft);
    const usual = options.find(({ value }) => value === route?.driverId)?.value;
    const driverId = choices.driverId ?? usual ?? (hiredIds.length === 1 ? hiredIds[0] : undefined);
    const save = (driver: number): void =>
      confirm.run({ ...plan, key, routeId, driverId: driver, stops: stops.map(plannedStop) }, ({ id }) => {
        announce(t('runs.plan.saved'));
        go.instead('Run', { id });
      });
    return (
      <PlanRunScreen
        {...{ route, products, candidates, stops, today }}
        drivers={options}
        choices={{ ...choices, driverId }}
        onChange={(change) => setChoices((last) => ({ ...last, ...change }))}
        command={confirm}
        onSave={save}
      />
    );
  }

  return (
    <>
      <LoadedPage title={t('runs.plan.title')} state={board}>
        {screen}
      </LoadedPage>
      <LeaveGuard dirty={choices.draft !== UNTOUCHED} busy={confirm.busy} />
    </>
  );
}
