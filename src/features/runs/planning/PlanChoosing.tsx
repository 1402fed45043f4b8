import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button, IconButton } from '../../../components/Button';
import { checks } from '../../../components/fields/checks';
import { DateField } from '../../../components/fields/DateField';
import { Field } from '../../../components/fields/Field';
import { Inline, Stack } from '../../../components/Layout';
import { Chip, Pills } from '../../../components/Pills';
import { Empty } from '../../../components/States';
import { space } from '../../../design/tokens';
import { useWindowSize } from '../../../design/windowSize';
import { NO_CONTAINERS } from '../../../domain/containers/containers';
import type { Candidate } from '../../../domain/runs/planCandidates';
import { tick, withOneMore } from '../../../forms/runs/planDraft';
import { t } from '../../../i18n';
import { containersText, joined } from '../../../i18n/format';
import { areaGroups, Checklist, type CheckGroup } from './Checklist';
import { NoDriver } from './NoDriver';
import { SparesDialog, SuggestionDialog } from './PlanDialogs';
import type { PlanProps } from './planProps';
import { ToCollect } from './ToCollect';
import { candidateDetail, candidateName } from './wording';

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
  return [waiting, due, others, ...elsewhere].flatMap((group) => group ?? []);
}

/** The driver, the date and the spares. */
export function PlanDetails({ drivers, choices, today, onChange }: PlanProps): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <Stack>
      <NoDriver />
      <Field label={t('runs.driver')}>
        <Pills
          label={t('runs.driver')}
          options={drivers}
          value={choices.driverId}
          onChange={(driverId) => onChange({ driverId })}
        />
      </Field>
      <Inline wrap style={{ alignItems: 'flex-end' }}>
        <Stack style={{ flexGrow: 1, flexBasis: 170 }}>
          <DateField
            label={t('common.date')}
            value={choices.date}
            today={today}
            error={checks.day(choices.date)}
            onChange={(date) => onChange({ date })}
          />
        </Stack>
        <Button
          label={t('runs.sparesButton', { spares: containersText(choices.spares ?? NO_CONTAINERS) })}
          icon="gallon"
          fill
          onPress={() => setAsking(true)}
          testID="plan-spares"
        />
      </Inline>
      {asking && (
        <SparesDialog
          spares={choices.spares}
          onDone={(spares) => {
            onChange({ spares });
            setAsking(false);
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </Stack>
  );
}

/** What could go on the run. On a tablet the groups are chips above the list, which leaves it all to the orders. */
export function PlanChoosing(props: PlanProps): ReactElement {
  const { route, candidates, stops, products, onChange } = props;
  const { draft } = props.choices;
  const { wide } = useWindowSize();
  const [open, setOpen] = useState<Candidate>();
  const groups = groupsOf(candidates).filter(({ members }) => members.length > 0);
  const orders = groups.flatMap(({ members }) => members).filter(({ order }) => order);
  const chosen = new Set(stops.map(({ id }) => id));
  const isTicked = ({ id }: Candidate): boolean => chosen.has(id);
  const onTick = (some: readonly Candidate[], on: boolean): void =>
    onChange({ draft: tick(draft, some, on, stops) });
  const all = orders.every(isTicked);
  const selectAll = !route && orders.length > 0 && (
    <Button
      label={t(all ? 'runs.pick.none' : 'runs.pick.all')}
      onPress={() => onTick(orders, !all)}
      testID="plan-select-all"
    />
  );
  const header = (
    <Stack style={{ padding: space.lg }}>
      <PlanDetails {...props} />
      {selectAll}
    </Stack>
  );
  const chips = (
    <ScrollView horizontal style={{ flexGrow: 0, flexShrink: 0 }} contentContainerStyle={{ gap: space.sm }}>
      {selectAll}
      {groups.map(({ key, title, members }) => (
        <Chip
          key={key}
          label={t('runs.plan.group', { title, number: members.length })}
          on={members.every(isTicked)}
          onPress={() => onTick(members, !members.every(isTicked))}
          testID="check-group"
        />
      ))}
    </ScrollView>
  );
  return (
    <>
      {wide && groups.length > 0 && chips}
      <Checklist
        header={wide ? undefined : header}
        flat={wide}
        {...{ groups, isTicked, onTick }}
        describe={(candidate) => {
          const name = candidateName(candidate);
          if (candidate.order) {
            const detail = joined(candidateDetail(candidate, products), wide && candidate.customer?.area);
            return { title: name, detail, end: <ToCollect stop={candidate} /> };
          }
          const blank = candidate.noUsual && !isTicked(candidate);
          return {
            title: name,
            detail: blank ? t('runs.plan.noUsual') : candidateDetail(candidate, products),
            end: !blank && wide && <ToCollect stop={candidate} />,
            button: (
              <>
                <IconButton
                  icon="plus"
                  label={t('runs.plan.oneMore', { name })}
                  onPress={() => onChange({ draft: withOneMore(draft, candidate, stops) })}
                  testID="plan-one-more"
                />
                <IconButton
                  icon="edit-2"
                  label={t('runs.plan.change', { name })}
                  onPress={() => setOpen(candidate)}
                />
              </>
            ),
          };
        }}
        empty={<Empty icon="inbox" title={t('runs.noneWaiting')} hint={t('runs.noneWaitingHint')} />}
      />
      {open && (
        <SuggestionDialog
          candidate={open}
          products={products}
          onDone={(items) => {
            onChange({
              draft: { ...tick(draft, [open], true, stops), items: { ...draft.items, [open.id]: items } },
            });
            setOpen(undefined);
          }}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
