export const goLive = {} as const;
