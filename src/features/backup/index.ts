export { BackupAge } from './BackupAge';
export { RecoveryContainer } from './recovery/RecoveryContainer';
export { RestorePanel } from './restore/RestorePanel';
export { FaultLogButton } from './FaultLogButton';
export { UpgradeScreen } from './recovery/UpgradeScreen';
export { RestoredNotice } from './restore/RestoredNotice';
