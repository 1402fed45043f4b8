import type { Book } from '../book';
import { sumOf } from '../quantity';
import type { Records, Run, Stop } from '../records';
import { demand } from '../refusal';
import type { Progress } from './messages';

export type PassRecord = Records['passes'];

/** A phone's clock is not trusted. It says how long it has held the pass, and the tablet keeps that within reason. */
export function timeOnRoad(pass: PassRecord, seconds: number, now: string): string {
  const time = Math.min(Math.max(seconds * 1000, Date.parse(pass.issuedAt)), Date.parse(now));
  return new Date(time).toISOString();
}

function acceptedRevision(pass: PassRecord, copy: number): number {
  return pass.reports.find((report) => report.copy === copy)?.revision ?? -1;
}

/** Keeps what a text said, to show. It changes no stop and no money. */
export function noteProgress(book: Book, pass: PassRecord, text: Progress): PassRecord {
  const { copy, revision, delivered, failed, total, cashCentavos } = text;
  const shown = pass.progress?.copy === copy ? pass.progress.revision : -1;
  demand(revision > Math.max(shown, acceptedRevision(pass, copy)), 'progressRepeated');
  const at = timeOnRoad(pass, text.atMinute * 60, book.stamp.at);
  return book.put('passes', {
    ...pass,
    progress: { copy, revision, at, delivered, failed, total, cashCentavos },
  });
}

export type TextProgress = Omit<NonNullable<PassRecord['progress']>, 'copy' | 'revision'>;

/** What the tablet knows of a run that is on a phone. */
export interface Whereabouts {
  sentAt: string;
  reportedAt?: string;
  /** The newest text, with the stops that never went to the phone counted in. */
  text?: TextProgress;
  /** The text says more about the run than its stops do. */
  textLeads: boolean;
  /** Every stop is marked, and the run has less than the text said. */
  belowText: boolean;
}

export function whereabouts(pass: PassRecord, run: Run): Whereabouts {
  const { progress } = pass;
  const times = { sentAt: pass.issuedAt, reportedAt: pass.reports.at(-1)?.at };
  if (!progress) return { ...times, textLeads: false, belowText: false };

  const onPhone = new Set([...pass.sent, ...pass.marks].map(({ orderId }) => orderId));
  const others = run.stops.filter(({ orderId }) => !onPhone.has(orderId));
  const counted = (stops: readonly Stop[], outcome: Stop['outcome']): number =>
    stops.filter((stop) => stop.outcome === outcome).length;
  const cashOf = (stops: readonly Stop[]): number => sumOf(stops, (stop) => stop.collectedCentavos);
  const text = {
    at: progress.at,
    delivered: progress.delivered + counted(others, 'delivered'),
    failed: progress.failed + counted(others, 'failed'),
    total: progress.total + others.length,
    cashCentavos: progress.cashCentavos + cashOf(others),
  };
  const done = run.status === 'done';
  const marked = run.stops.length - counted(run.stops, 'pending');
  const newer = progress.revision > acceptedRevision(pass, progress.copy);
  return {
    ...times,
    text,
    textLeads: !done && newer && text.delivered + text.failed >= marked,
    belowText:
      done && (counted(run.stops, 'delivered') < text.delivered || cashOf(run.stops) < text.cashCentavos),
  };
}
