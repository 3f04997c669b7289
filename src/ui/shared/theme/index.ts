export * from '@rondo/football-rules/kit';
export * from './palette';
export * from './themes';
export * from './typography';
