import type { ScreenTable } from '../../context/navigation';
import { ProfileFormContainer } from './ProfileFormContainer';

// prettier-ignore
export const PEOPLE_SCREENS = {
  NewProfile: { path: 'profiles/new', permission: 'manage', container: () => ProfileFormContainer, under: 'More' },
  EditProfile: { path: 'profiles/:id', permission: 'manage', container: () => ProfileFormContainer, under: 'More' },
} as const satisfies ScreenTable;
