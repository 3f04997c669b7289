export * from './colorMath';
export * from './colors';
export * from './kits';
export * from './shield';
