import { isInProgress } from '@rondo/football-rules/match';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { CardList, Column, Icon, Pressable, RelativeDay, Row, Skeleton, TeamBadge, Text } from '../components';
import { formatDayMonth, formatShortDate, formatSignedNumber, formatTime } from '../i18n';
import { useAppNavigation } from '../navigation';
import { RADIUS } from '../theme';
import { MatchClock } from './MatchClock';
import { formatMatchFormat, formatMatchLabel, formatScore } from './matchText';
import { TeamName } from './TeamName';
import type { MatchOverview, MatchSides } from './types';

const BADGE_SIZE = 28;
const NAME_STYLE = { flex: 1, fontSize: 13, lineHeight: 17 };
// The window width at which a name of seven letters just fits beside its badge, at the default font scale.
const MIN_WINDOW_WIDTH = 300;

/** Two teams on either side of `children`. */
export function MatchRowLayout({ home, away, children }: MatchSides & { children: ReactNode }): ReactElement {
  const maxNameScale = Math.max(1, useWindowDimensions().width / MIN_WINDOW_WIDTH);
  return (
    <Row gap="xs" paddingX="sm" paddingY="sm" style={{ minHeight: 66 }}>
      <TeamName name={home.name} align="right" maxFontSizeMultiplier={maxNameScale} style={NAME_STYLE} />
      <TeamBadge team={home} size={BADGE_SIZE} />
      <Column align="center" style={{ minWidth: 76 }}>
        {children}
      </Column>
      <TeamBadge team={away} size={BADGE_SIZE} />
      <TeamName name={away.name} maxFontSizeMultiplier={maxNameScale} style={NAME_STYLE} />
    </Row>
  );
}

interface MatchRowProps {
  match: MatchOverview;
  /** Shows the date in place of "FT", or of a scheduled match's format. By default only a scheduled match shows it. */
  showDate?: boolean;
  /** False under a heading that has the year. By default a result from another year shows it. */
  showYear?: boolean;
}

function isStreaming({ stream }: MatchOverview): boolean {
  return stream?.status === 'live';
}

function RowCaption({ match, showDate = match.status === 'scheduled', showYear = true }: MatchRowProps): ReactElement {
  const { t } = useTranslation('match');
  const { clock } = useDeviceServices();
  const { status, startsAt, shootout, ratingChange } = match;
  if (isInProgress(status)) {
    return (
      <Row gap="xxs">
        <MatchClock match={match} compact />
        {isStreaming(match) && <Icon name="play-circle" size={18} color="primary" />}
      </Row>
    );
  }
  const getCaption = (): ReactNode => {
    if (status === 'scheduled') {
      return showDate ? <RelativeDay date={startsAt} /> : formatMatchFormat(match.format);
    }
    if (status === 'abandoned') {
      return t('status.abandoned');
    }
    if (shootout) {
      return t('shootoutShort', { score: formatScore(shootout) });
    }
    if (!showDate) {
      return t('fullTimeShort');
    }
    return showYear ? formatShortDate(startsAt, clock.now()) : formatDayMonth(startsAt);
  };
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {getCaption()}
      {ratingChange ? ' · ' : null}
      {ratingChange ? (
        <Text variant="captionStrong" color={ratingChange > 0 ? 'primary' : 'danger'} maxFontSizeMultiplier={1.2}>
          {formatSignedNumber(ratingChange)}
        </Text>
      ) : null}
    </Text>
  );
}

/** A row for a `CardList` or a grouped `PagedList`. It opens the match. */
export const MatchRow = memo(function MatchRow({ match, showDate, showYear }: MatchRowProps): ReactElement {
  const { t } = useTranslation('goLive');
  const navigation = useAppNavigation();
  const { score } = match;
  return (
    <Pressable
      role="button"
      label={formatMatchLabel(match)}
      accessibilityHint={isStreaming(match) ? t('watchLive') : undefined}
      onPress={() => navigation.push('MatchDetail', { matchId: match.id })}
    >
      <MatchRowLayout home={match.home} away={match.away}>
        <Text variant="number" maxFontSizeMultiplier={1.2}>
          {match.status === 'scheduled' ? formatTime(match.startsAt) : `${score.home} – ${score.away}`}
        </Text>
        <RowCaption match={match} showDate={showDate} showYear={showYear} />
      </MatchRowLayout>
    </Pressable>
  );
});

export function MatchListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <CardList>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" justify="center" style={{ height: 66 }}>
          <Skeleton width="20%" height={12} />
          <Skeleton width={BADGE_SIZE} height={BADGE_SIZE} radius={RADIUS.pill} />
          <Skeleton width={44} height={22} />
          <Skeleton width={BADGE_SIZE} height={BADGE_SIZE} radius={RADIUS.pill} />
          <Skeleton width="20%" height={12} />
        </Row>
      ))}
    </CardList>
  );
}
