export * from './AvailabilityTab';
export * from './GameCard';
export * from './PlayAgainButton';
export * from './ReplyButtons';
export * from './useAvailabilityAction';
export * from './usePlayAgain';
