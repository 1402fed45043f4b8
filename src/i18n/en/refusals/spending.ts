import type { SpendingRefusal } from '../../../domain/refusals/spending';

export const spending = {} as const satisfies Record<SpendingRefusal, string>;
