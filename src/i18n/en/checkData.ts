export const checkData = {} as const;
