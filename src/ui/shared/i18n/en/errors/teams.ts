export const teamsErrors = {} as const;
