import { VENUE_MAX_LENGTH } from '@rondo/football-rules/match';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useListOpenFixturesQuery,
  useOpenFixtureMutation,
  type OpenFixture,
} from '../../../data/api/endpoints.generated';
import { useServerClock } from '../../../data/store/hooks';
import {
  Card,
  CardList,
  DateTimeField,
  EmptyState,
  Pressable,
  QueryState,
  Section,
  Sheet,
  Text,
  TextField,
} from '../components';
import { formatTime } from '../i18n';
import { formatMatchTitle, MatchListSkeleton, MatchRowLayout } from '../match';
import { useAppNavigation } from '../navigation';
import { formatBookingCaption } from './fixtureText';
import { SubmitButton } from './SubmitButton';

function FixtureSummary({ fixture }: { fixture: OpenFixture }): ReactElement {
  const { t } = useTranslation('tournaments');
  const { scheduledAt } = fixture;
  return (
    <MatchRowLayout home={fixture.home} away={fixture.away}>
      <Text variant="number">{scheduledAt ? formatTime(scheduledAt) : t('fixtureStatus.versus')}</Text>
      {scheduledAt && (
        <Text variant="caption" color="textSecondary">
          {formatBookingCaption(fixture)}
        </Text>
      )}
    </MatchRowLayout>
  );
}

function MatchDetailsForm({
  fixture,
  onOpened,
}: {
  fixture: OpenFixture;
  onOpened: (matchId: string) => void;
}): ReactElement {
  const { t } = useTranslation(['tournaments', 'matchForm']);
  const clock = useServerClock();
  const [kickOffTime, setKickOffTime] = useState(() => new Date(fixture.scheduledAt ?? clock.now()));
  const [venue, setVenue] = useState('');
  const [openFixture] = useOpenFixtureMutation();
  const body = { scheduledAt: kickOffTime.toISOString(), venue: venue.trim() || undefined };
  return (
    <>
      <Card padding="none">
        <FixtureSummary fixture={fixture} />
      </Card>
      {fixture.pitch === null && (
        <DateTimeField label={t('matchForm:kickOff')} value={kickOffTime} onChange={setKickOffTime} />
      )}
      <TextField
        label={t('matchForm:venue')}
        placeholder={t('matchForm:venuePlaceholder')}
        hint={t('matchForm:venueHint')}
        maxLength={VENUE_MAX_LENGTH}
        value={venue}
        onChangeText={setVenue}
      />
      <SubmitButton
        label={t('fixtures.openMatch')}
        sendRequest={() => openFixture({ id: fixture.id, body })}
        onSuccess={({ matchId }) => onOpened(matchId)}
      />
    </>
  );
}

/** The next fixtures that the user is to record, by tournament. Choosing one replaces the screen with its match. */
export function OpenFixtures(): ReactElement {
  const { t } = useTranslation('tournaments');
  const navigation = useAppNavigation();
  const query = useListOpenFixturesQuery();
  const [selectedFixture, setSelectedFixture] = useState<OpenFixture | null>(null);

  const showMatch = (matchId: string): void => {
    setSelectedFixture(null);
    navigation.replace('MatchDetail', { matchId });
  };

  const renderTournaments = (fixtures: OpenFixture[]): ReactElement[] =>
    [...new Set(fixtures.map(fixture => fixture.tournamentName))].map(name => (
      <Section key={name} title={name}>
        <CardList>
          {fixtures
            .filter(fixture => fixture.tournamentName === name)
            .map(fixture => (
              <Pressable
                key={fixture.id}
                role="button"
                label={formatMatchTitle(fixture)}
                onPress={() => setSelectedFixture(fixture)}
              >
                <FixtureSummary fixture={fixture} />
              </Pressable>
            ))}
        </CardList>
      </Section>
    ));

  const emptyState = (
    <EmptyState
      illustration="trophy-outline"
      title={t('fixtures.noneOpenTitle')}
      message={t('fixtures.noneOpenMessage')}
      action={{ label: t('title'), variant: 'secondary', onPress: () => navigation.navigate('Tournaments') }}
    />
  );

  return (
    <>
      <QueryState query={query} skeleton={<MatchListSkeleton />}>
        {({ fixtures }) => (fixtures.length === 0 ? emptyState : renderTournaments(fixtures))}
      </QueryState>
      <Sheet
        visible={selectedFixture !== null}
        title={selectedFixture?.tournamentName ?? ''}
        onClose={() => setSelectedFixture(null)}
      >
        {selectedFixture && <MatchDetailsForm fixture={selectedFixture} onOpened={showMatch} />}
      </Sheet>
    </>
  );
}
