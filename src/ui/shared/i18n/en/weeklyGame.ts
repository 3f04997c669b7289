export const weeklyGame = {} as const;
