import type { ScreenTable } from '../../context/navigation';
import { ReceivablesContainer } from './ReceivablesContainer';

// prettier-ignore
export const MONEY_SCREENS = {
  Receivables: { path: 'receivables', permission: 'counter', container: () => ReceivablesContainer, under: 'Customers' },
} as const satisfies ScreenTable;
