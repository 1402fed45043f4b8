import type { ScreenTable } from '../../context/navigation';
import { DashboardContainer } from './dashboard/DashboardContainer';
import { InsightsContainer } from './InsightsContainer';

// prettier-ignore
export const INSIGHTS_SCREENS = {
  Dashboard: { path: 'dashboard', permission: 'manage', container: () => DashboardContainer, icon: 'home', label: 'common.screens.dashboard' },
  Insights: { path: 'insights', permission: 'manage', container: () => InsightsContainer, under: 'More' },
} as const satisfies ScreenTable;
