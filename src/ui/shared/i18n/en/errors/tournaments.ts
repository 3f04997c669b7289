export const tournamentsErrors = {} as const;
