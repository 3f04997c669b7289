export * from './RankTiles';
export * from './RatingBreakdownList';
