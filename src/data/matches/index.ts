export { useHomeFeedWithLocalChanges, useMatchesWithLocalChanges } from './localMatches';
export type { MatchDetails, SideDetails } from './matchDraft';
export * from './useLiveMatchSummary';
export * from './useMatch';
export * from './useMatchActions';
