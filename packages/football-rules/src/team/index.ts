export * from './initialLineup';
export * from './team';
