export * from './candidates';
export * from './PlayerPicker';
export * from './PlayerSearch';
export * from './useSquad';
