export * from './useLinkActions';
