import { SIDES, type Side } from '@rondo/football-rules/lineup';
import { isInProgress } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Fixture, Tournament } from '../../../../../data/api/endpoints.generated';
import { Card, Row, TeamBadge, Text, useIsNarrow } from '../../../../shared/components';
import { MatchClock } from '../../../../shared/match';
import { formatOutcome, getFixtureSide, OptionalButton } from '../../../../shared/tournament';
import { useFixturePressHandler } from '../../hooks/useFixturePressHandler';
import type { TournamentViewProps } from '../../model/overlays';
import { formatBooking, formatFixtureLabel } from '../../model/tournamentText';

/** The cards have a computed height, which grows with the text up to this scale. */
export const MAX_CARD_FONT_SCALE = 1.3;

function SideLine({
  tournament,
  fixture,
  side,
}: {
  tournament: Tournament;
  fixture: Fixture;
  side: Side;
}): ReactElement {
  const isNarrow = useIsNarrow();
  const team = getFixtureSide(tournament, fixture, side);
  const { score, shootout, outcome, winnerEntrantId } = fixture;
  const isMuted = team.isPlaceholder || (outcome !== null && team.id !== winnerEntrantId);
  const textProps = { color: isMuted ? 'textSecondary' : 'text', maxFontSizeMultiplier: MAX_CARD_FONT_SCALE } as const;
  return (
    <Row style={{ gap: 5, minHeight: 22 }}>
      {!isNarrow && <TeamBadge team={team} size={20} />}
      <Text
        {...textProps}
        variant={isMuted ? 'bodySmall' : 'label'}
        numberOfLines={1}
        style={{ flex: 1, fontSize: 13 }}
      >
        {team.name}
      </Text>
      {score && (
        <Text {...textProps} variant="numberSmall" style={{ flexShrink: 0 }}>
          {score[side]}
          {shootout && (
            <Text {...textProps} variant="numberSmall" style={{ fontSize: 14 }}>{` (${shootout[side]})`}</Text>
          )}
        </Text>
      )}
    </Row>
  );
}

export function BracketCard(props: TournamentViewProps & { fixture: Fixture; frame: ViewStyle }): ReactElement {
  const { tournament, fixture, frame } = props;
  const { t } = useTranslation('tournaments');
  const { colors, radius } = useTheme();
  const onPress = useFixturePressHandler(props, fixture);
  const liveMatch = fixture.match && isInProgress(fixture.match.status) ? fixture.match : null;
  const borderColor = liveMatch ? colors.live : colors.border;
  return (
    <OptionalButton label={formatFixtureLabel(tournament, fixture)} onPress={onPress} style={frame}>
      <Card flex padding="sm" justify="space-evenly" style={{ borderRadius: radius.control, borderColor }}>
        {SIDES.map(side => (
          <SideLine key={side} tournament={tournament} fixture={fixture} side={side} />
        ))}
        <Row>
          {liveMatch ? (
            <MatchClock match={liveMatch} compact />
          ) : (
            <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
              {formatOutcome(fixture) ?? formatBooking(fixture) ?? t('fixtureStatus.toBePlayed')}
            </Text>
          )}
        </Row>
      </Card>
    </OptionalButton>
  );
}
