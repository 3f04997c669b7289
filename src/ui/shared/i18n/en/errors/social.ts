export const socialErrors = {} as const;
