// Screens that are opened now and then. screens.ts loads them on first use.
export { CloseContainer } from './drawer/CloseContainer';
export { CloseDayContainer } from './drawer/CloseDayContainer';
export { ClosesContainer } from './drawer/ClosesContainer';
export { CashBackContainer } from './figures/CashBackContainer';
export { ProfitContainer } from './figures/ProfitContainer';
export { TakingsContainer } from './figures/TakingsContainer';
