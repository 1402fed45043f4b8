import type { ScreenTable } from '../../context/navigation';
import { ContainersContainer } from './ContainersContainer';

// prettier-ignore
export const CONTAINERS_SCREENS = {
  Containers: { path: 'containers', permission: 'counter', container: () => ContainersContainer, under: 'Deliveries' },
} as const satisfies ScreenTable;
