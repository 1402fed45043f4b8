import type { Role } from '../records';

/** A station always has an owner. The ledger on a driver's phone has its driver alone. */
export function isDriversPhone(profiles: readonly { role: Role }[]): boolean {
  return profiles.length === 1 && profiles[0]?.role === 'driver';
}
