export * from './eventText';
export * from './period/ClockControls';
export * from './period/ShootoutFields';
export * from './RecorderSheets';
export * from './sync/SyncBanner';
export * from './useIssueCommand';
export * from './useRecorder';
export * from './useReopenMatch';
