export type SpendingRefusal = never;
