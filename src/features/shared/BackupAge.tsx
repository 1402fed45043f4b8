export function BackupAge(): null {
  return null;
}
