import { useEffect, useState } from 'react';

import { announce } from '../../../components/Toasts';
import { t } from '../../../i18n';
import { files } from '../../../native/files';
import { pickFile } from '../../../native/pickFile';
import type { Progress, Watch } from '../../../services/backup/pace';
import type { Restore, RestorePreview } from '../../../services/backup/restoring';
import type { FileSource } from '../../../services/devices';
import { useLongWork } from './useLongWork';

interface Steps {
  check(source: FileSource, watch: Watch): Promise<RestorePreview>;
  restore(input: Restore): Promise<void>;
}

export interface RestoreFlow {
  preview?: RestorePreview;
  progress?: Progress;
  busy: boolean;
  error?: string;
  foundDamage?: boolean;
  pick(): void;
  /** Previews a backup that is already in app storage. */
  choose(path: string): void;
  confirm(newPin?: string): void;
  cancel(): void;
}

/** Choose a file, see what is in it, then confirm. */
export function useRestore(steps: Steps): RestoreFlow {
  const work = useLongWork(() => announce(t('backup.restoring.left')));
  const [preview, setPreview] = useState<RestorePreview>();
  useEffect(() => () => void preview?.bundle.source.close().catch(() => undefined), [preview]);

  const check = (opening: Promise<FileSource | undefined>): void =>
    work.run(async (watch) => {
      const source = await opening;
      if (!source) return;
      try {
        setPreview(await steps.check(source, watch));
      } catch (error) {
        await source.close();
        throw error;
      }
    }, t('backup.restoring.unreadable'));

  return {
    preview,
    progress: work.progress,
    busy: work.busy,
    error: work.error,
    foundDamage: work.foundDamage,
    pick: () => {
      // The work starts only once there is a file, as a browser may never report that its picker was closed.
      const picking = pickFile();
      void Promise.allSettled([picking]).then(() => check(picking));
    },
    choose: (path) => check(files.open(path)),
    confirm: (newPin) =>
      work.run(async (watch) => {
        if (!preview) return;
        await steps
          .restore({ ...watch, bundle: preview.bundle, newPin })
          .finally(() => setPreview(undefined));
      }, t('backup.restoring.failed')),
    cancel: () => (work.busy ? work.cancel() : setPreview(undefined)),
  };
}
