export const liveConsole = {} as const;
