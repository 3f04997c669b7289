import { isInProgress } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fixture, Tournament } from '../../../../data/api/endpoints.generated';
import { Text } from '../../../shared/components';
import { formatTime } from '../../../shared/i18n';
import { formatScore, MatchClock, MatchRowLayout } from '../../../shared/match';
import { formatBookingCaption, formatOutcome, getFixtureSide, OptionalButton } from '../../../shared/tournament';
import { formatFixtureLabel } from '../model/tournamentText';

function FixtureCaption({ fixture }: { fixture: Fixture }): ReactElement | null {
  const { t } = useTranslation('match');
  const { match, shootout, outcome } = fixture;
  if (outcome === null && match && isInProgress(match.status)) {
    return <MatchClock match={match} compact />;
  }
  const caption = shootout
    ? t('shootoutShort', { score: formatScore(shootout) })
    : (formatOutcome(fixture) ?? formatBookingCaption(fixture));
  return caption === null ? null : (
    <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {caption}
    </Text>
  );
}

interface FixtureRowProps {
  tournament: Tournament;
  fixture: Fixture;
  onPress: (() => void) | undefined;
}

export function FixtureRow({ tournament, fixture, onPress }: FixtureRowProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const { score, scheduledAt, outcome } = fixture;
  const home = getFixtureSide(tournament, fixture, 'home');
  const away = getFixtureSide(tournament, fixture, 'away');
  const timeText = scheduledAt && outcome === null ? formatTime(scheduledAt) : t('fixtureStatus.versus');
  return (
    <OptionalButton label={formatFixtureLabel(tournament, fixture)} onPress={onPress}>
      <MatchRowLayout home={home} away={away}>
        <Text variant="number" maxFontSizeMultiplier={1.2}>
          {score ? `${score.home} – ${score.away}` : timeText}
        </Text>
        <FixtureCaption fixture={fixture} />
      </MatchRowLayout>
    </OptionalButton>
  );
}
