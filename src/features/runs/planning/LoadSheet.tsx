import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider, Section } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Across, Stack } from '../../../components/Layout';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { Words, type WordsProps } from '../../../components/Text';
import { byType, NO_CONTAINERS } from '../../../domain/containers/containers';
import { CONTAINER_TYPES, type Containers } from '../../../domain/records';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { t } from '../../../i18n';
import { containersText, numberText } from '../../../i18n/format';

interface CountsProps extends Pick<WordsProps, 'look' | 'tone'> {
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
  const label = t(`deliveries.run.${name}`);
  return (
    <Across
      accessible
      role="group"
      aria-label={`${label}: ${containersText(counts)}`}
      testID={`count-${name}`}
    >
      <Words tone={tone ?? 'quiet'} fill>
        {label}
      </Words>
      {CONTAINER_TYPES.map((type) => (
        <Words key={type} look={look} tone={tone} center style={styles.cell}>
          {numberText(counts[type])}
        </Words>
      ))}
    </Across>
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
    <Section title={t(planned ? 'deliveries.run.loadSheet' : 'deliveries.run.containers')}>
      <Card>
        <Across top style={styles.head}>
          {CONTAINER_TYPES.map((type) => (
            <Stack key={type} gap="xs" style={[styles.cell, styles.type]}>
              <Icon name={type} tone="primary" size={26} />
              <Words look="label" tone="quiet" center>
                {t(`common.container.${type}`)}
              </Words>
            </Stack>
          ))}
        </Across>
        {planned ? <ToLoad {...sheet} /> : <Reconciled {...sheet} />}
        {sheet.progress.pending > 0 && (
          <>
            <Divider />
            <Fact label={t(planned ? 'deliveries.run.toCollect' : 'deliveries.run.leftToCollect')}>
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
