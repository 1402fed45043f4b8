import type { ReactElement } from 'react';

import { Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Fact } from '../../../components/Row';
import { excessOf, hasAny } from '../../../domain/containers/containers';
import type { Containers, Run } from '../../../domain/records';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { t } from '../../../i18n';
import { containersText, joined } from '../../../i18n/format';

interface MissingNoticeProps {
  sheet: RunSheet;
  counted: Pick<Run, 'broughtBack' | 'emptiesBack'>;
}

/** Says, by type, how the containers counted back differ from those that should be there. */
export function MissingNotice({
  sheet,
  counted: { broughtBack, emptiesBack },
}: MissingNoticeProps): ReactElement {
  const { onBoard, empties } = sheet.containers;
  if (!broughtBack && !emptiesBack)
    return <Notice tone="quiet" text={t('runs.remit.containers.nothingCounted')} testID="remit-uncounted" />;
  const beyond = (
    words: 'missingSome' | 'extraSome' | 'missingEmpties' | 'extraEmpties',
    more: Containers | undefined,
    less: Containers | undefined,
  ): string | undefined => {
    const counts = more && less && excessOf(more, less);
    return counts && hasAny(counts)
      ? t(`runs.remit.containers.${words}`, { containers: containersText(counts) })
      : undefined;
  };
  const missing = joined(
    beyond('missingSome', onBoard, broughtBack),
    beyond('missingEmpties', empties, emptiesBack),
  );
  const extra = joined(
    beyond('extraSome', broughtBack, onBoard),
    beyond('extraEmpties', emptiesBack, empties),
  );
  const uncounted = joined(
    !broughtBack && hasAny(onBoard) && t('runs.remit.containers.fullNotCounted'),
    !emptiesBack && hasAny(empties) && t('runs.remit.containers.emptiesNotCounted'),
  );
  return (
    <Notice
      tone={missing ? 'danger' : extra ? 'accent' : uncounted ? 'quiet' : 'success'}
      text={joined(missing, extra, uncounted) || t('runs.remit.containers.noneMissing')}
      testID="remit-missing"
    />
  );
}

export function ContainerFacts({ sheet: { containers } }: { sheet: RunSheet }): ReactElement {
  const shown = (['loaded', 'added', 'delivered', 'passedOn', 'empties'] as const).filter(
    (count) => (count !== 'added' && count !== 'passedOn') || hasAny(containers[count]),
  );
  return (
    <Stack gap="xs">
      {shown.map((count) => (
        <Fact key={count} label={t(`runs.remit.containers.${count}`)}>
          {containersText(containers[count])}
        </Fact>
      ))}
    </Stack>
  );
}
