import type { Side } from '@rondo/football-rules/lineup';
import { isInProgress } from '@rondo/football-rules/match';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Pressable, RelativeDay, Row, TeamBadge, Text, useIsNarrow, type TeamAppearance } from '../components';
import { formatTime } from '../i18n';
import { AnimatedScore } from './AnimatedScore';
import { MatchClock } from './MatchClock';
import { formatScore, formatScoreLabel } from './matchText';
import { TeamName } from './TeamName';
import type { MatchOverview } from './types';

const MIN_SCORE_HEIGHT = 54;
/** A longer name gets three lines of smaller text, in a window of at least `MIN_WIDTH_FOR_THREE_LINES`. */
const MAX_TWO_LINE_NAME_LENGTH = 24;
const MIN_WIDTH_FOR_THREE_LINES = 380;

interface TeamColumnProps {
  team: TeamAppearance;
  badgeSize: number;
  onPress: (() => void) | undefined;
}

function TeamColumn({ team, badgeSize, onPress }: TeamColumnProps): ReactElement {
  const hasThreeLines = !useIsNarrow(MIN_WIDTH_FOR_THREE_LINES) && team.name.length > MAX_TWO_LINE_NAME_LENGTH;
  const content = (
    <Column align="center" gap="xs">
      <TeamBadge team={team} size={badgeSize} />
      <TeamName
        name={team.name}
        align="center"
        {...(hasThreeLines && { variant: 'captionStrong', numberOfLines: 3 })}
      />
    </Column>
  );
  return (
    <Column flex>
      {onPress ? (
        <Pressable role="link" label={team.name} onPress={onPress}>
          {content}
        </Pressable>
      ) : (
        content
      )}
    </Column>
  );
}

function MatchStatusLine({ match }: { match: MatchOverview }): ReactElement {
  const { t } = useTranslation('match');
  if (isInProgress(match.status)) {
    return <MatchClock match={match} />;
  }
  const endedText = match.shootout
    ? t('shootout', { score: formatScore(match.shootout) })
    : t(`status.${match.status}`);
  return (
    <Text variant="captionStrong" color="textSecondary" align="center">
      {match.status === 'scheduled' ? <RelativeDay date={match.startsAt} /> : endedText}
    </Text>
  );
}

interface ScoreboardProps {
  match: MatchOverview;
  /** Replaces the line below the score, for example with a `MatchStopwatch`. */
  status?: ReactNode;
  badgeSize?: number;
  /** Handlers for the sides whose badge opens a team. */
  onTeamPress?: Partial<Record<Side, () => void>>;
}

/** Both teams around the score, or around the kick-off time before the match starts. */
export const Scoreboard = memo(function Scoreboard({
  match,
  status,
  badgeSize = 60,
  onTeamPress,
}: ScoreboardProps): ReactElement {
  return (
    <Row align="flex-start" gap="xs">
      <TeamColumn team={match.home} badgeSize={badgeSize} onPress={onTeamPress?.home} />
      <Column align="center" gap="xxs">
        <Column justify="center" style={{ height: Math.max(badgeSize, MIN_SCORE_HEIGHT) }}>
          {match.status === 'scheduled' ? (
            <Text variant="numberLarge" maxFontSizeMultiplier={1.1}>
              {formatTime(match.startsAt)}
            </Text>
          ) : (
            <AnimatedScore key={match.id} score={match.score} label={formatScoreLabel(match)} />
          )}
        </Column>
        {status ?? <MatchStatusLine match={match} />}
      </Column>
      <TeamColumn team={match.away} badgeSize={badgeSize} onPress={onTeamPress?.away} />
    </Row>
  );
});
