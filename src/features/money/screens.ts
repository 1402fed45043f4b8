import type { ScreenTable } from '../../context/navigation';
import { CloseContainer } from './drawer/CloseContainer';
import { CloseDayContainer } from './drawer/CloseDayContainer';
import { ClosesContainer } from './drawer/ClosesContainer';
import { CashBackContainer } from './figures/CashBackContainer';
import { ProfitContainer } from './figures/ProfitContainer';
import { TakingsContainer } from './figures/TakingsContainer';

// prettier-ignore
export const MONEY_SCREENS = {
  CloseDay: { path: 'close', permission: 'counter', container: () => CloseDayContainer, under: 'Dashboard' },
  Closes: { path: 'closes', permission: 'manage', container: () => ClosesContainer, under: 'Dashboard' },
  Close: { path: 'closes/:id', permission: 'counter', container: () => CloseContainer, under: 'Dashboard' },
  Takings: { path: 'received', permission: 'manage', container: () => TakingsContainer, under: 'Dashboard' },
  CashBack: { path: 'cash-back', permission: 'manage', container: () => CashBackContainer, under: 'Dashboard' },
  Profit: { path: 'profit', permission: 'manage', container: () => ProfitContainer, under: 'Dashboard' },
} as const satisfies ScreenTable;
