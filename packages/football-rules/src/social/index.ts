export * from './connection';
export * from './listingDispute';
export * from './message';
export * from './notification';
export * from './report';
