export * from './TeamPickerSheet';
export * from './TeamRow';
