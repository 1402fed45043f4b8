import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider, Section } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Inline, Stack } from '../../../components/Layout';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { Text, type TextProps } from '../../../components/Text';
import { byType, NO_CONTAINERS } from '../../../domain/containers/containers';
import { CONTAINER_TYPES, type Containers } from '../../../domain/records';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { t } from '../../../i18n';
import { containersText, numberText } from '../../../i18n/format';

interface CountsProps extends Pick<TextProps, 'look' | 'tone'> {
  name:
    | 'forOrders'
    | 'spares'
    | 'toLoad'
    | 'loaded'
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
  const beyond = (sign: 1 | -1): Containers =>
    byType((type) => Math.max(0, sign * (containers.missing?.[type] ?? 0)));
  const [missing, extra] = [beyond(1), beyond(-1)];
  return (
    <>
      <Counts name="loaded" counts={containers.loaded} />
      <Counts name="delivered" counts={containers.delivered} />
      <Counts name={broughtBack ? 'broughtBack' : 'onBoard'} counts={broughtBack ?? containers.onBoard} />
      {broughtBack && (
        <Counts
          name="missing"
          counts={missing}
          tone={missing.gallon + missing.slim > 0 ? 'danger' : undefined}
        />
      )}
      {extra.gallon + extra.slim > 0 && <Counts name="extra" counts={extra} tone="accent" />}
      <Counts name="empties" counts={containers.empties} />
    </>
  );
}

/** What to load before a run starts, and where each container went after that. */
export function LoadSheet({ sheet }: { sheet: RunSheet }): ReactElement {
  const planned = sheet.run.status === 'planned';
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
