import type { ScreenTable } from '../../context/navigation';
import { CheckDataContainer } from './checkData/CheckDataContainer';
import { MoreContainer } from './MoreContainer';
import { SettingsContainer } from './settings/SettingsContainer';

// prettier-ignore
export const STATION_SCREENS = {
  More: { path: 'more', permission: 'manage', container: () => MoreContainer, icon: 'grid', label: 'common.screens.more' },
  CheckData: { path: 'check', permission: 'manage', container: () => CheckDataContainer, under: 'More' },
  Settings: { path: 'settings', permission: 'manage', container: () => SettingsContainer, under: 'More' },
} as const satisfies ScreenTable;
