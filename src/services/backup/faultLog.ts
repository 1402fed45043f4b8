import { Queue } from '../../data/queue';
import { Refusal } from '../../domain/refusal';
import type { Devices } from '../devices';
import { readWhole, writeWhole } from '../files';

export const FAULT_LOG = 'faults/fault-log.txt';

const KEPT_FAULTS = 40;
const KEPT_FRAMES = 12;
const FRAME_LENGTH = 160;
const SEPARATOR = '\n\n';

/** A message can quote what a user typed, so only these phrases are taken from it. */
const KNOWN_CAUSES =
  /SQLITE_[A-Z_]+|\bE(?:NOSPC|NOENT|ACCES|IO)\b|disk is full|disk I\/O|malformed|not a database|(?:CHECK|FOREIGN KEY|UNIQUE|NOT NULL) constraint|database is locked|no such (?:table|column)|quota|permission|out of memory|not a function|of (?:undefined|null)|never loaded/gi;

function describe(error: unknown): string[] {
  if (!(error instanceof Error)) return [`A thrown ${typeof error}`];
  const causes = [...new Set(error.message.match(KNOWN_CAUSES))].join(', ');
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at |@.*:\d+/.test(line))
    .slice(0, KEPT_FRAMES)
    .map(
      (line) =>
        `  ${line
          .trim()
          .replace(/[^\s(]*\//g, '')
          .slice(0, FRAME_LENGTH)}`,
    );
  return [causes ? `${error.name}: ${causes}` : error.name, ...frames];
}

const queue = new Queue();

export async function readFaults({ files }: Devices): Promise<string[]> {
  const text = new TextDecoder().decode((await readWhole(files, FAULT_LOG)) ?? new Uint8Array());
  return text.split(SEPARATOR).filter(Boolean);
}

/**
 * Keeps the latest faults in a file, which can be read when the ledger cannot. A refusal is not a fault. It never
 * fails, since the disk may be the very cause.
 */
export async function logFault(devices: Devices, during: string, error: unknown): Promise<void> {
  if (error instanceof Refusal) return;
  const entry = [`${devices.now().toISOString()} while ${during}`, ...describe(error)].join('\n');
  await queue
    .run(async () => {
      const entries = [...(await readFaults(devices)), entry].slice(-KEPT_FAULTS);
      await writeWhole(devices.files, FAULT_LOG, new TextEncoder().encode(entries.join(SEPARATOR)));
    })
    .catch(() => undefined);
}
