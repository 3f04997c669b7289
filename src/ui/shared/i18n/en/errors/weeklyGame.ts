export const weeklyGameErrors = {} as const;
