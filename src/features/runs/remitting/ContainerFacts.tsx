import type { ReactElement } from 'react';

import { Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Fact } from '../../../components/Row';
import { byType } from '../../../domain/containers/containers';
import type { Containers } from '../../../domain/records';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { t } from '../../../i18n';
import { containersText, joined } from '../../../i18n/format';

/** Says, by type, how the full containers brought back differ from those that should be on board. */
export function MissingNotice({
  sheet,
  broughtBack,
}: {
  sheet: RunSheet;
  broughtBack: Containers | undefined;
}): ReactElement | null {
  if (!broughtBack) return null;
  const { onBoard } = sheet.containers;
  const beyond = (more: Containers, less: Containers): string | undefined => {
    const counts = byType((type) => Math.max(0, more[type] - less[type]));
    return counts.gallon + counts.slim > 0 ? containersText(counts) : undefined;
  };
  const [missing, extra] = [beyond(onBoard, broughtBack), beyond(broughtBack, onBoard)];
  const text = joined(
    missing && t('runs.remit.containers.missingSome', { containers: missing }),
    extra && t('runs.remit.containers.extraSome', { containers: extra }),
  );
  return (
    <Notice
      tone={missing ? 'danger' : extra ? 'accent' : 'success'}
      text={text || t('runs.remit.containers.noneMissing')}
      testID="remit-missing"
    />
  );
}

export function ContainerFacts({ sheet: { containers } }: { sheet: RunSheet }): ReactElement {
  return (
    <Stack gap="xs">
      {(['loaded', 'delivered', 'empties'] as const).map((count) => (
        <Fact key={count} label={t(`runs.remit.containers.${count}`)}>
          {containersText(containers[count])}
        </Fact>
      ))}
    </Stack>
  );
}
