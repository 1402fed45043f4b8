import { lazyParts } from '../../components/lazyPart';
import type { ScreenTable } from '../../context/navigation';
import { MoreContainer } from './MoreContainer';

const lazy = lazyParts(() => import('./lazyScreens'));
const CheckDataContainer = lazy('CheckDataContainer');
const SettingsContainer = lazy('SettingsContainer');

// prettier-ignore
export const STATION_SCREENS = {
  More: { path: 'more', permission: 'manage', container: () => MoreContainer, icon: 'grid', label: 'common.screens.more' },
  CheckData: { path: 'check', permission: 'manage', container: () => CheckDataContainer, under: 'More' },
  Settings: { path: 'settings', permission: 'manage', container: () => SettingsContainer, under: 'More' },
} as const satisfies ScreenTable;
