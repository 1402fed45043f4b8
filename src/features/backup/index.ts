export { BackupAge } from './BackupAge';
export { RecoveryContainer } from './recovery/RecoveryContainer';
export { RestorePanel } from './restore/RestorePanel';
export { FaultLogButton } from './FaultLogButton';
