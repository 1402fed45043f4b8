import type { Option } from '../../../components/Pills';
import { useStation } from '../../../context/session';

export interface Drivers {
  /** Who can take a run: the drivers, then the owners. */
  options: Option<number>[];
  /** Those whose role is driver. */
  hiredIds: number[];
}

export function useDrivers(): Drivers {
  const active = useStation().profiles.filter((profile) => profile.active);
  const hired = active.filter(({ role }) => role === 'driver');
  const owners = active.filter(({ role }) => role === 'owner');
  return {
    options: [...hired, ...owners].map(({ id, name }) => ({ value: id, label: name })),
    hiredIds: hired.map(({ id }) => id),
  };
}
