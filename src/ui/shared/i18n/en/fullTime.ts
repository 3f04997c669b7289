export const fullTime = {} as const;
