export * from './badges';
export * from './history';
