export * from './fillWithGuests';
export * from './formations';
export * from './parseShirtNumber';
export * from './participants';
export * from './types';
export * from './validateLineup';
