export * from './BadgeArtwork';
export * from './BadgeCelebration';
export * from './badgeText';
export * from './MatchProgress';
