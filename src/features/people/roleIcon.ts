import type { IconName } from '../../components/Icon';
import type { Role } from '../../domain/records';

const ICONS: Record<Role, IconName> = { owner: 'key', staff: 'shopping-cart', driver: 'truck' };

export function roleIcon(role: Role): IconName {
  return ICONS[role];
}
