import type { Profile, Role, Run } from '../records';

const HOLDERS = {
  /** Money figures, prices, stock, people and backups. */
  manage: ['owner'],
  /** Quick Order, Orders, Customers and Deliveries. */
  counter: ['owner', 'staff'],
  /** Marking stops and entering a remittance. A driver may do so on their own runs only. */
  drive: ['owner', 'driver'],
  signedIn: ['owner', 'staff', 'driver'],
} as const satisfies Record<string, readonly Role[]>;

/** "public" needs no profile: first launch and the profile switcher. */
export type Permission = keyof typeof HOLDERS | 'public';

export function may(role: Role | undefined, permission: Permission): boolean {
  return permission === 'public' || HOLDERS[permission].some((holder) => holder === role);
}

export function maySeeRun(actor: Pick<Profile, 'id' | 'role'>, run: Pick<Run, 'driverId'>): boolean {
  return actor.role !== 'driver' || run.driverId === actor.id;
}
