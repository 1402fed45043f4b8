import { useState, type ReactElement } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { checks } from '../../../components/fields/checks';
import { DateField } from '../../../components/fields/DateField';
import { Field } from '../../../components/fields/Field';
import { Toggle } from '../../../components/fields/Toggle';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Peso } from '../../../components/Peso';
import { Pills, type Option } from '../../../components/Pills';
import { ReorderList } from '../../../components/reorder/ReorderList';
import { Empty, type CommandState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { TwoPanes } from '../../../components/TwoPanes';
import { space } from '../../../design/tokens';
import { NO_CONTAINERS } from '../../../domain/containers/containers';
import { isDay, type Day } from '../../../domain/days';
import { pesos } from '../../../domain/pesos';
import type { Containers } from '../../../domain/records';
import type { Candidate } from '../../../domain/runs/planCandidates';
import { moved } from '../../../domain/sorting';
import { draftLoad, tick, toCollect, type PlanDraft } from '../../../forms/runs/planDraft';
import { t } from '../../../i18n';
import { containersText, joined, orderText } from '../../../i18n/format';
import type { PlanningBoard } from '../../../services/runs/planning';
import { areaGroups, Checklist, type CheckGroup } from './Checklist';
import { NoDriver } from './NoDriver';
import { SparesDialog, SuggestionDialog } from './PlanDialogs';
import { ToCollect } from './ToCollect';
import { candidateDetail, candidateName } from './wording';

export interface PlanChoices {
  driverId?: number;
  date: Day;
  spares?: Containers;
  keepForRoute: boolean;
  draft: PlanDraft;
}

interface Props extends PlanningBoard {
  /** The ticked candidates, in driving order. */
  stops: Candidate[];
  drivers: readonly Option<number>[];
  choices: PlanChoices;
  onChange: (change: Partial<PlanChoices>) => void;
  command: CommandState;
  onSave: (driverId: number) => void;
}

function groupsOf(candidates: readonly Candidate[]): CheckGroup<Candidate>[] {
  const partOf = ({ order, preset }: Candidate): string => (order ? 'waiting' : preset ? 'due' : 'others');
  const [waiting, due, others] = (['waiting', 'due', 'others'] as const).map((key) => ({
    key,
    title: t(`runs.plan.${key}`),
    members: candidates.filter((candidate) => candidate.onRoute && partOf(candidate) === key),
  }));
  const elsewhere = areaGroups(
    candidates.filter(({ onRoute }) => !onRoute),
    ({ customer }) => customer?.area,
  );
  return [waiting, due, ...elsewhere, others].flatMap((group) => group ?? []);
}

function Choosing({ route, candidates, stops, products, drivers, choices, onChange }: Props): ReactElement {
  const [open, setOpen] = useState<Candidate | 'spares'>();
  const { draft } = choices;
  const groups = groupsOf(candidates);
  const orders = groups.flatMap(({ members }) => members).filter(({ order }) => order);
  const chosen = new Set(stops.map(({ id }) => id));
  const all = orders.every(({ id }) => chosen.has(id));
  const onTick = (some: readonly Candidate[], on: boolean): void =>
    onChange({ draft: tick(draft, some, on, stops) });
  const close = (): void => setOpen(undefined);
  const finish = (change: Partial<PlanChoices>): void => {
    onChange(change);
    close();
  };
  const header = (
    <Stack style={{ padding: space.lg }}>
      <NoDriver />
      <Field label={t('runs.driver')}>
        <Pills
          label={t('runs.driver')}
          options={drivers}
          value={choices.driverId}
          onChange={(driverId) => onChange({ driverId })}
        />
      </Field>
      <DateField
        label={t('common.date')}
        value={choices.date}
        error={checks.day(choices.date)}
        onChange={(date) => onChange({ date })}
      />
      <Inline wrap>
        <Button
          label={t('runs.sparesButton', { spares: containersText(choices.spares ?? NO_CONTAINERS) })}
          icon="gallon"
          fill
          onPress={() => setOpen('spares')}
          testID="plan-spares"
        />
        {!route && orders.length > 0 && (
          <Button
            label={t(all ? 'runs.pick.none' : 'runs.pick.all')}
            fill
            onPress={() => onTick(orders, !all)}
            testID="plan-select-all"
          />
        )}
      </Inline>
    </Stack>
  );
  return (
    <>
      <Checklist
        header={header}
        groups={groups}
        isTicked={({ id }) => chosen.has(id)}
        onTick={onTick}
        describe={(candidate) => ({
          title: candidateName(candidate),
          detail: candidateDetail(candidate, products),
          end: candidate.order ? (
            <ToCollect order={candidate.order} />
          ) : (
            <Peso centavos={toCollect(candidate)} />
          ),
          button: !candidate.order && (
            <IconButton
              icon="edit-2"
              label={t('runs.plan.change', { name: candidateName(candidate) })}
              onPress={() => setOpen(candidate)}
            />
          ),
        })}
        empty={<Empty icon="inbox" title={t('runs.noneWaiting')} hint={t('runs.noneWaitingHint')} />}
      />
      {open === 'spares' && (
        <SparesDialog spares={choices.spares} onDone={(spares) => finish({ spares })} onClose={close} />
      )}
      {open && open !== 'spares' && (
        <SuggestionDialog
          candidate={open}
          products={products}
          onDone={(items) =>
            finish({
              draft: { ...tick(draft, [open], true, stops), items: { ...draft.items, [open.id]: items } },
            })
          }
          onClose={close}
        />
      )}
    </>
  );
}

function Ordering({ route, stops, products, choices, onChange }: Props): ReactElement {
  const { draft, keepForRoute } = choices;
  const items = stops.map((stop) => ({
    id: stop.id,
    title: candidateName(stop),
    detail: joined(!stop.order && t('runs.plan.suggested'), orderText(stop, products), stop.customer?.area),
  }));
  return (
    <>
      <ReorderList
        items={items}
        onMove={(from, to) =>
          onChange({ draft: { ...draft, sequence: moved(stops, from, to).map(({ id }) => id) } })
        }
        empty={<Empty icon="map-pin" title={t('runs.plan.noStops')} hint={t('runs.plan.noStopsHint')} />}
      />
      {route && (
        <Toggle
          label={t('runs.keepOrder')}
          value={keepForRoute}
          onChange={(keep) => onChange({ keepForRoute: keep })}
          testID="keep-order"
        />
      )}
    </>
  );
}

function Confirming({
  stops,
  products,
  choices: { driverId, date, spares },
  command,
  onSave,
}: Props): ReactElement {
  const { containers, toCollectCentavos, newOrders } = draftLoad(stops, products, spares);
  return (
    <>
      <Notice text={command.error} testID="form-error" />
      <Inline wrap gap="md">
        <Stack gap="none" style={{ flexGrow: 3, flexBasis: 280, flexShrink: 1 }}>
          <Text look="label" testID="plan-summary">
            {stops.length === 0
              ? t('refusals.noStops')
              : joined(
                  t('runs.plan.stops', { number: stops.length }),
                  t('runs.plan.load', { load: containersText(containers) }),
                  t('runs.plan.collect', { amount: pesos(toCollectCentavos) }),
                )}
          </Text>
          {newOrders > 0 && (
            <Text look="caption" tone="quiet">
              {t('runs.plan.newOrders', { number: newOrders })}
            </Text>
          )}
        </Stack>
        <Button
          label={t(driverId === undefined ? 'runs.plan.pickDriver' : 'runs.plan.save')}
          kind="solid"
          fill
          disabled={driverId === undefined || stops.length === 0 || !isDay(date)}
          busy={command.busy}
          onPress={() => driverId !== undefined && onSave(driverId)}
          testID="plan-save"
        />
      </Inline>
    </>
  );
}

export function PlanRunScreen(props: Props): ReactElement {
  const { route, stops } = props;
  return (
    <Page
      title={route ? t('runs.plan.fromRoute', { name: route.name }) : t('runs.plan.title')}
      fixed
      footer={<Confirming {...props} />}
    >
      <TwoPanes
        label={t('runs.order.panes')}
        panes={[
          { label: t('runs.order.choose'), content: <Choosing {...props} /> },
          { label: t('runs.order.tab', { number: stops.length }), content: <Ordering {...props} /> },
        ]}
      />
    </Page>
  );
}
