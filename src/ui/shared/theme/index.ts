export * from './colorMath';
export * from './kits';
export * from './palette';
export * from './themes';
export * from './typography';
