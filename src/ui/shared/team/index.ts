export * from './ShareBar';
export * from './TeamPickerSheet';
export * from './TeamRow';
