import type { ScreenTable } from '../../context/navigation';

// prettier-ignore
export const MONEY_SCREENS = {
} as const satisfies ScreenTable;
