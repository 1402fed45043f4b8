import { searchable } from '../text';

export interface AreaGroup<T> {
  /** The same for "Sto. Niño" and "sto nino". Empty for those with no area. */
  key: string;
  area?: string;
  members: T[];
}

/** By area from A to Z, and those with no area last. Members keep their order. */
export function byArea<T>(items: readonly T[], areaOf: (item: T) => string | undefined): AreaGroup<T>[] {
  const groups = new Map<string, AreaGroup<T>>();
  for (const item of items) {
    const area = areaOf(item);
    const key = searchable(area ?? '');
    const group = groups.get(key) ?? { key, area, members: [] };
    group.members.push(item);
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => Number(!a.key) - Number(!b.key) || (a.key < b.key ? -1 : 1));
}
