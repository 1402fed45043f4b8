const KEPT = 3;

export interface KeptBackup {
  stationId: string;
  records: number;
  /** Nothing was entered between the restore before it and this backup, so another file holds the same records. */
  noNewWork?: boolean;
}

/**
 * Which of the backups that were made before a restore stay, given newest first. One with no new work never
 * pushes out one that has some. Nor do a few small changes push out a station's fullest backup.
 */
export function beforeRestoreToKeep<B extends KeptBackup>(backups: readonly B[]): B[] {
  const work = backups.filter(({ noNewWork }) => !noNewWork);
  const fullest = work.filter(
    (backup) =>
      backup ===
      work
        .filter(({ stationId }) => stationId === backup.stationId)
        .reduce((most, each) => (each.records > most.records ? each : most)),
  );
  const kept = new Set([...backups.slice(0, 1), ...work.slice(0, KEPT), ...fullest]);
  for (const backup of backups) if (kept.size < KEPT) kept.add(backup);
  return backups.filter((backup) => kept.has(backup));
}
