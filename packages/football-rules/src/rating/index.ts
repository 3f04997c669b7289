export * from './matchRatings';
export * from './ratingFormula';
