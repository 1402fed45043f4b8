export function RestorePanel(): null {
  return null;
}
