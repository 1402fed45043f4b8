import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import { useLive } from '../../../context/useLive';
import { pesos } from '../../../domain/pesos';
import type { RunProgress, RunSheet } from '../../../domain/runs/runSheet';
import { t } from '../../../i18n';
import { timeText } from '../../../i18n/format';
import { phoneStatus } from '../../../services/phone/status';

export interface ShownProgress {
  progress: RunProgress;
  /** Where the figures come from. A station with no phone is not told. */
  source?: string;
  /** The stops on the tablet are behind the phone, so they do not tell which is next. */
  onPhone: boolean;
}

/** A run's progress for its bar: from its stops, or from the driver's text if that is newer. */
export function useShownProgress({ run, progress }: RunSheet): ShownProgress {
  const status = useLive(phoneStatus).data;
  const sent = status?.runs[run.id];
  if (!status?.phones.length) return { progress, onPhone: false };
  if (sent?.text && sent.textLeads) {
    const { at, ...said } = sent.text;
    const pending = said.total - said.delivered - said.failed;
    const source = t('phone.progress.byText', { ...said, time: timeText(at) });
    return { progress: { ...said, pending }, source, onPhone: true };
  }
  const { lastMovedAt = '' } = progress;
  if (sent?.reportedAt && sent.reportedAt >= lastMovedAt) {
    const source = t('phone.progress.fromPhone', { time: timeText(sent.reportedAt) });
    return { progress, source, onPhone: progress.pending > 0 };
  }
  if (sent && sent.sentAt >= lastMovedAt)
    return { progress, source: t('phone.progress.onPhone'), onPhone: true };
  return { progress, source: lastMovedAt ? t('phone.progress.here') : undefined, onPhone: false };
}

/** For the remittance. */
export function BelowTextNotice({ runId }: { runId: number }): ReactElement | null {
  const sent = useLive(phoneStatus).data?.runs[runId];
  if (!sent?.text || !sent.belowText) return null;
  const { at, delivered, cashCentavos } = sent.text;
  const text = t('phone.progress.lower', { time: timeText(at), delivered, cash: pesos(cashCentavos) });
  return <Notice tone="accent" text={text} testID="below-text" />;
}
