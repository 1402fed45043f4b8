import { lazyParts } from '../../components/lazyPart';
import type { ScreenTable } from '../../context/navigation';

const lazy = lazyParts(() => import('./lazyScreens'));
const ReportsContainer = lazy('ReportsContainer');

// prettier-ignore
export const REPORTS_SCREENS = {
  Reports: { path: 'reports', permission: 'manage', container: () => ReportsContainer, under: 'More' },
} as const satisfies ScreenTable;
