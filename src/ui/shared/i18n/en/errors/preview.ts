export const previewErrors = {} as const;
