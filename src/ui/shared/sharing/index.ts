export * from './LinkButtons';
export * from './ShareButton';
export * from './ShareResultButton';
export * from './useLinkActions';
export * from './useOpenShareSheet';
