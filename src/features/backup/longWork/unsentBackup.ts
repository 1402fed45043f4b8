import { useDeviceSettings } from '../../../context/deviceSettings';
import { bundleFile } from '../useExport';
import { updateJob, useJobs } from './jobs';

function remember(): void {
  const path = useJobs.getState().backup?.file?.path;
  if (path !== useDeviceSettings.getState().unsentBackup) useDeviceSettings.setState({ unsentBackup: path });
}

/** A backup counts as made once it is written, so one that waits for the owner must still wait after a restart. */
export function keepOfferingBackup(): void {
  const path = useDeviceSettings.getState().unsentBackup;
  if (path !== undefined) updateJob('backup', { file: bundleFile({ path }) });
  useJobs.subscribe(remember);
}
