export const matchErrors = {} as const;
