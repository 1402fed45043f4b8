import type { ScreenTable } from '../../context/navigation';
import { ReportsContainer } from './ReportsContainer';

// prettier-ignore
export const REPORTS_SCREENS = {
  Reports: { path: 'reports', permission: 'manage', container: () => ReportsContainer, under: 'More' },
} as const satisfies ScreenTable;
