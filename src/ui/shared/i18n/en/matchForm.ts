export const matchForm = {} as const;
