import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Toggle } from '../../../components/fields/Toggle';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Page, Scroll } from '../../../components/Page';
import { ReorderList } from '../../../components/reorder/ReorderList';
import { Empty } from '../../../components/States';
import { Text } from '../../../components/Text';
import { TwoPanes } from '../../../components/TwoPanes';
import { space } from '../../../design/tokens';
import { useWindowSize } from '../../../design/windowSize';
import { isDay } from '../../../domain/days';
import { pesos } from '../../../domain/pesos';
import { moved } from '../../../domain/sorting';
import { draftLoad } from '../../../forms/runs/planDraft';
import { t } from '../../../i18n';
import { containersText, joined, orderText } from '../../../i18n/format';
import { PlanChoosing, PlanDetails } from './PlanChoosing';
import type { PlanProps } from './planProps';
import { candidateName } from './wording';

function Ordering({ route, stops, products, choices, onChange }: PlanProps): ReactElement {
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
}: PlanProps): ReactElement {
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

export function PlanRunScreen(props: PlanProps): ReactElement {
  const { route, stops } = props;
  const { wide } = useWindowSize();
  const ordering = t('runs.order.tab', { number: stops.length });
  return (
    <Page
      title={route ? t('runs.plan.fromRoute', { name: route.name }) : t('runs.plan.title')}
      fixed
      footer={<Confirming {...props} />}
    >
      {wide ? (
        <Stack fill gap="xl" style={{ flexDirection: 'row', marginVertical: -space.sm }}>
          <Stack fill gap="sm" style={{ flex: 1.25 }}>
            <PlanChoosing {...props} />
          </Stack>
          <Stack fill>
            <Stack style={{ flexShrink: 1 }}>
              <Scroll>
                <PlanDetails {...props} />
              </Scroll>
            </Stack>
            <Text look="heading" role="heading" aria-level={2} style={{ flexShrink: 0 }}>
              {ordering}
            </Text>
            <Ordering {...props} />
          </Stack>
        </Stack>
      ) : (
        <TwoPanes
          label={t('runs.order.panes')}
          panes={[
            { label: t('runs.order.choose'), content: <PlanChoosing {...props} /> },
            { label: ordering, content: <Ordering {...props} /> },
          ]}
        />
      )}
    </Page>
  );
}
