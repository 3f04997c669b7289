export * from './account';
export * from './text';
