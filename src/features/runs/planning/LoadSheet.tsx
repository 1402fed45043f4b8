import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider, Section } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Inline, Stack } from '../../../components/Layout';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { Text, type TextProps } from '../../../components/Text';
import { byType, excessOf, hasAny, NO_CONTAINERS } from '../../../domain/containers/containers';
import { CONTAINER_TYPES, type Containers } from '../../../domain/records';
import { hasLeft } from '../../../domain/runs/load';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { t } from '../../../i18n';
import { containersText, numberText } from '../../../i18n/format';

interface CountsProps extends Pick<TextProps, 'look' | 'tone'> {
  name:
    | 'forOrders'
    | 'spares'
    | 'toLoad'
    | 'loaded'
    | 'added'
    | 'passedOn'
    | 'missingEmpties'
    | 'delivered'
    | 'onBoard'
    | 'broughtBack'
    | 'empties'
    | 'missing'
    | 'extra';
  counts: Containers;
}

function Counts({ name, counts, look = 'strong', tone }: CountsProps): ReactElement {
  const label = t(`runs.run.${name}`);
  return (
    <Inline
      accessible
      role="group"
      aria-label={`${label}: ${containersText(counts)}`}
      testID={`count-${name}`}
    >
      <Text tone={tone ?? 'quiet'} fill>
        {label}
      </Text>
      {CONTAINER_TYPES.map((type) => (
        <Text key={type} look={look} tone={tone} center style={styles.cell}>
          {numberText(counts[type])}
        </Text>
      ))}
    </Inline>
  );
}

function ToLoad({ run, containers: { loaded } }: RunSheet): ReactElement {
  const spares = run.spares ?? NO_CONTAINERS;
  return (
    <>
      <Counts name="forOrders" counts={byType((type) => loaded[type] - spares[type])} />
      <Counts name="spares" counts={spares} />
      <Counts name="toLoad" counts={loaded} look="title" tone="primary" />
    </>
  );
}

function Reconciled({ run: { broughtBack }, containers }: RunSheet): ReactElement {
  const { added, passedOn, onBoard, missingEmpties = NO_CONTAINERS } = containers;
  const [missing, extra] = [
    excessOf(onBoard, broughtBack ?? onBoard),
    excessOf(broughtBack ?? onBoard, onBoard),
  ];
  const lostEmpties = excessOf(missingEmpties, NO_CONTAINERS);
  return (
    <>
      <Counts name="loaded" counts={containers.loaded} />
      {hasAny(added) && <Counts name="added" counts={added} />}
      <Counts name="delivered" counts={containers.delivered} />
      {hasAny(passedOn) && <Counts name="passedOn" counts={passedOn} />}
      <Counts name={broughtBack ? 'broughtBack' : 'onBoard'} counts={broughtBack ?? onBoard} />
      {broughtBack && (
        <Counts name="missing" counts={missing} tone={hasAny(missing) ? 'danger' : undefined} />
      )}
      {hasAny(extra) && <Counts name="extra" counts={extra} tone="accent" />}
      <Counts name="empties" counts={containers.empties} />
      {hasAny(lostEmpties) && <Counts name="missingEmpties" counts={lostEmpties} tone="danger" />}
    </>
  );
}

/** What to load before a run leaves, and where each container went after that. */
export function LoadSheet({ sheet }: { sheet: RunSheet }): ReactElement {
  const planned = !hasLeft(sheet.run);
  return (
    <Section title={t(planned ? 'runs.run.loadSheet' : 'runs.run.containers')}>
      <Card>
        <Inline top style={styles.head}>
          {CONTAINER_TYPES.map((type) => (
            <Stack key={type} gap="xs" style={[styles.cell, styles.type]}>
              <Icon name={type} tone="primary" size={26} />
              <Text look="label" tone="quiet" center>
                {t(`common.container.${type}`)}
              </Text>
            </Stack>
          ))}
        </Inline>
        {planned ? <ToLoad {...sheet} /> : <Reconciled {...sheet} />}
        {sheet.progress.pending > 0 && (
          <>
            <Divider />
            <Fact label={t(planned ? 'runs.run.toCollect' : 'runs.run.leftToCollect')}>
              <Peso centavos={sheet.toCollectCentavos} look="heading" testID="run-to-collect" />
            </Fact>
          </>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  head: { justifyContent: 'flex-end' },
  cell: { width: '24%', fontVariant: ['tabular-nums'] },
  type: { alignItems: 'center' },
});
