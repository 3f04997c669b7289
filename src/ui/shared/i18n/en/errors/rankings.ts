export const rankingsErrors = {} as const;
