export const RANKING_SCOPES = ['global', 'country', 'city', 'friends'] as const;
export type RankingScope = (typeof RANKING_SCOPES)[number];
