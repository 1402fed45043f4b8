// A ref names an order or a customer on both devices. One from the tablet is above zero, and one made on the road below.

/** A prime, so that times which are whole minutes still differ in it. */
const CHECKS = 4093;
const KEY_START = 'ref:';

interface Named {
  id: number;
  createdAt: string;
  key?: string;
}

/** The id, with a little of the time it was made. After a restore on another tablet, an id alone may name another record. */
export function tabletRef({ id, createdAt }: Named): number {
  return id * CHECKS + (Math.abs(Date.parse(createdAt)) % CHECKS);
}

export function tabletIdIn(ref: number): number | undefined {
  return ref > 0 ? Math.floor(ref / CHECKS) : undefined;
}

/** The phone's ledger has ids of its own, and keeps each record's ref as its key. */
export function keyFor(ref: number): string {
  return KEY_START + ref;
}

export function refOnPhone({ id, key }: Named): number {
  return key?.startsWith(KEY_START) ? Number(key.slice(KEY_START.length)) : -id;
}
