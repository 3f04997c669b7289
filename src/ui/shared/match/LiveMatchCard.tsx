import type { ReactElement, ReactNode } from 'react';
import { Card, Pressable, Row, Text } from '../components';
import { useAppNavigation } from '../navigation';
import { SPACING } from '../theme';
import { MatchBackdrop } from './MatchBackdrop';
import { LastUpdateNotice } from './MatchClock';
import { formatCompetition, formatMatchFormat, formatMatchLabel } from './matchText';
import { Scoreboard } from './Scoreboard';
import type { MatchOverview } from './types';
import { ViewerCount } from './ViewerCount';

interface LiveMatchCardProps {
  match: MatchOverview;
  /** Buttons below the scoreboard. */
  children?: ReactNode;
}

export function LiveMatchCard({ match, children }: LiveMatchCardProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card padding="md" gap="md">
      <MatchBackdrop match={match} />
      <Pressable
        role="button"
        label={formatMatchLabel(match)}
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
        style={{ gap: SPACING.sm }}
      >
        <Row gap="md" justify="space-between">
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {`${formatMatchFormat(match.format)} · ${formatCompetition(match)}`}
          </Text>
          {match.viewerCount ? <ViewerCount count={match.viewerCount} /> : null}
        </Row>
        <Scoreboard match={match} badgeSize={54} />
        <LastUpdateNotice match={match} />
      </Pressable>
      {children}
    </Card>
  );
}
