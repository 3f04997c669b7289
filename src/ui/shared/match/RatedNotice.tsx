import type { MatchState } from '@rondo/football-rules/match';
import { findUnratedReason, MIN_REGISTERED_PLAYER_COUNT, type UnratedReason } from '@rondo/football-rules/rating';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components';
import { i18n } from '../i18n';
import type { MatchSides } from './types';

function formatUnratedReason(reason: UnratedReason, match: MatchSides): string {
  if (reason.code === 'MATCH_ABANDONED') {
    return i18n.t('match:rating.MATCH_ABANDONED');
  }
  const [side, otherSide] = reason.sides;
  const bothSides = i18n.t(reason.code === 'LINEUP_MISSING' ? 'match:rating.eitherSide' : 'match:rating.bothSides');
  const sides = side && !otherSide ? match[side].name : bothSides;
  return i18n.t(`match:rating.${reason.code}`, { sides, count: MIN_REGISTERED_PLAYER_COUNT });
}

interface RatedNoticeProps {
  match: MatchSides & Pick<MatchState, 'status' | 'lineups'>;
}

/** Says that a match will be rated, or why it is not. It shows nothing for a finished, rated match. */
export function RatedNotice({ match }: RatedNoticeProps): ReactElement | null {
  const { t } = useTranslation('match');
  const reason = findUnratedReason(match);
  if (reason) {
    return <Banner message={formatUnratedReason(reason, match)} />;
  }
  return match.status === 'finished' ? null : <Banner tone="success" icon="chart-line" message={t('rating.rated')} />;
}
