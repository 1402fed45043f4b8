import { lazyParts } from '../../components/lazyPart';
import type { ScreenTable } from '../../context/navigation';

const lazy = lazyParts(() => import('./lazyScreens'));
const CloseContainer = lazy('CloseContainer');
const CloseDayContainer = lazy('CloseDayContainer');
const ClosesContainer = lazy('ClosesContainer');
const CashBackContainer = lazy('CashBackContainer');
const ProfitContainer = lazy('ProfitContainer');
const TakingsContainer = lazy('TakingsContainer');

// prettier-ignore
export const MONEY_SCREENS = {
  CloseDay: { path: 'close', permission: 'counter', container: () => CloseDayContainer, under: 'Dashboard' },
  Closes: { path: 'closes', permission: 'manage', container: () => ClosesContainer, under: 'Dashboard' },
  Close: { path: 'closes/:id', permission: 'counter', container: () => CloseContainer, under: 'Dashboard' },
  Takings: { path: 'received', permission: 'manage', container: () => TakingsContainer, under: 'Dashboard' },
  CashBack: { path: 'cash-back', permission: 'manage', container: () => CashBackContainer, under: 'Dashboard' },
  Profit: { path: 'profit', permission: 'manage', container: () => ProfitContainer, under: 'Dashboard' },
} as const satisfies ScreenTable;
