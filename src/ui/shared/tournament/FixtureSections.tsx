import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenFixture } from '../../../data/api/endpoints.generated';
import { CardList, Pressable, RelativeDay, Section, Text } from '../components';
import { formatTime } from '../i18n';
import { formatMatchTitle, MatchRowLayout } from '../match';

export function FixtureSummary({ fixture }: { fixture: OpenFixture }): ReactElement {
  const { t } = useTranslation('tournaments');
  const { scheduledAt, pitch } = fixture;
  return (
    <MatchRowLayout home={fixture.home} away={fixture.away}>
      <Text variant="number">{scheduledAt ? formatTime(scheduledAt) : t('fixtureStatus.versus')}</Text>
      {scheduledAt && (
        <Text variant="caption" color="textSecondary">
          <RelativeDay date={scheduledAt} />
        </Text>
      )}
      {pitch !== null && (
        <Text variant="caption" color="textSecondary">
          {t('pitch', { pitch })}
        </Text>
      )}
    </MatchRowLayout>
  );
}

interface FixtureSectionsProps {
  fixtures: OpenFixture[];
  onSelect: (fixture: OpenFixture) => void;
}

/** One section for each tournament among `fixtures`. */
export function FixtureSections({ fixtures, onSelect }: FixtureSectionsProps): ReactElement[] {
  const tournamentNames = new Map(fixtures.map(fixture => [fixture.tournamentId, fixture.tournamentName]));
  return Array.from(tournamentNames, ([tournamentId, name]) => (
    <Section key={tournamentId} title={name}>
      <CardList>
        {fixtures
          .filter(fixture => fixture.tournamentId === tournamentId)
          .map(fixture => (
            <Pressable
              key={fixture.id}
              role="button"
              label={formatMatchTitle(fixture)}
              onPress={() => onSelect(fixture)}
            >
              <FixtureSummary fixture={fixture} />
            </Pressable>
          ))}
      </CardList>
    </Section>
  ));
}
