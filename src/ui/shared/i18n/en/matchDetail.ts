export const matchDetail = {} as const;
