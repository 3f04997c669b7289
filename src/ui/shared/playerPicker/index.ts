export * from './candidates';
export * from './PlayerPicker';
export * from './useSquad';
