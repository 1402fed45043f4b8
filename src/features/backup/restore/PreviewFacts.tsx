import type { ReactElement } from 'react';

import { IconSquare } from '../../../components/Icon';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Fact } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { sumOf } from '../../../domain/quantity';
import { t } from '../../../i18n';
import { joined, numberText } from '../../../i18n/format';
import type { RestorePreview } from '../../../services/backup/restoring';
import { momentText } from './backupText';

const SHOWN = ['customers', 'products', 'orders', 'payments', 'runs', 'expenses', 'receipts'] as const;

function Losses({ stationName, sameStation, lost }: NonNullable<RestorePreview['current']>): ReactElement {
  const kinds = (Object.keys(lost) as (keyof typeof lost)[]).filter((kind) => lost[kind] > 0);
  const total = sumOf(kinds, (kind) => lost[kind]);
  const details = kinds.map((kind) =>
    t('backup.counted', { name: t(`backup.records.${kind}`), number: numberText(lost[kind]) }),
  );
  const newer =
    total > 0
      ? t('backup.preview.losesNewer', { number: numberText(total), kinds: joined(...details) })
      : t('backup.preview.losesNothing');
  return (
    <>
      <Notice
        tone={sameStation && total === 0 ? 'primary' : 'accent'}
        text={sameStation ? newer : t('backup.preview.losesOther', { name: stationName })}
        testID="restore-losses"
      />
      <Text look="caption" tone="quiet">
        {t('backup.preview.keptFirst')}
      </Text>
      <Text look="caption" tone="quiet">
        {t(sameStation ? 'backup.preview.pinsStay' : 'backup.preview.ownPinStays')}
      </Text>
    </>
  );
}

export function PreviewFacts({ bundle, current }: RestorePreview): ReactElement {
  const warning = (kind: 'flagged' | 'missingImages'): string | undefined =>
    bundle[kind] > 0 ? t(`backup.preview.${kind}`, { number: numberText(bundle[kind]) }) : undefined;
  return (
    <Stack testID="restore-preview">
      <Inline gap="md">
        <IconSquare name="archive" />
        <Stack gap="none" fill>
          <Text look="strong">{bundle.station.name}</Text>
          <Text look="caption" tone="quiet">
            {t('backup.preview.madeAt', { time: momentText(bundle.manifest.exportedAt) })}
          </Text>
        </Stack>
      </Inline>
      <Stack gap="xs">
        {SHOWN.map((kind) => (
          <Fact key={kind} label={t(`backup.records.${kind}`)}>
            <Text look="strong" testID={`restore-count-${kind}`}>
              {numberText(bundle.counts[kind])}
            </Text>
          </Fact>
        ))}
      </Stack>
      {current && <Losses {...current} />}
      <Notice tone="accent" text={warning('flagged')} />
      <Notice tone="accent" text={warning('missingImages')} />
    </Stack>
  );
}
