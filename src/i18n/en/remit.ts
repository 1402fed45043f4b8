export const remit = {} as const;
