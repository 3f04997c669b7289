export * from './guestName';
export * from './initialLineup';
export * from './team';
