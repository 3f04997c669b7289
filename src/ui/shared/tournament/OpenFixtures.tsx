import { VENUE_MAX_LENGTH } from '@rondo/football-rules/match';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListOpenFixturesQuery, type OpenFixture } from '../../../data/api/endpoints.generated';
import { useServerClock } from '../../../data/store/hooks';
import { useOpenFixture } from '../../../data/tournaments/useOpenFixture';
import { Card, DateTimeField, EmptyState, QueryView, Sheet, TextField, useSheetDiscardGuard } from '../components';
import { MatchListSkeleton } from '../match';
import { useAppNavigation } from '../navigation';
import { FixtureSections, FixtureSummary } from './FixtureSections';
import { SubmitButton } from './SubmitButton';

function MatchDetailsForm({
  fixture,
  onOpened,
}: {
  fixture: OpenFixture;
  onOpened: (matchId: string) => void;
}): ReactElement {
  const { t } = useTranslation(['tournaments', 'matchForm']);
  const clock = useServerClock();
  const [initialKickOffTime] = useState(() => new Date(fixture.scheduledAt ?? clock.now()));
  const [kickOffTime, setKickOffTime] = useState(initialKickOffTime);
  const [venue, setVenue] = useState('');
  const openFixture = useOpenFixture();
  useSheetDiscardGuard(venue.trim() !== '' || kickOffTime.getTime() !== initialKickOffTime.getTime());

  const openMatch = async (): Promise<{ error?: unknown }> => {
    const result = await openFixture(fixture, {
      scheduledAt: kickOffTime.toISOString(),
      venue: venue.trim() || undefined,
    });
    if (result.ok) {
      onOpened(result.matchId);
    }
    return result.ok ? {} : result;
  };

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
      <SubmitButton label={t('fixtures.openMatch')} sendRequest={openMatch} />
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
      <QueryView query={query} skeleton={<MatchListSkeleton />}>
        {({ fixtures }) =>
          fixtures.length === 0 ? emptyState : <FixtureSections fixtures={fixtures} onSelect={setSelectedFixture} />
        }
      </QueryView>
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
