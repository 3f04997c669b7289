import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { CardList, ListRow } from '../../../shared/components';
import { formatDateTime, formatPlayerName } from '../../../shared/i18n';
import { formatCompetition, formatMatchFormat, RatedNotice } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';

export function DetailsTab({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('matchDetail');
  const navigation = useAppNavigation();
  const { fixture, recorder, venue, halfMinutes } = match;
  const openRecorder =
    recorder.displayName === null ? undefined : () => navigation.push('PlayerProfile', { userId: recorder.userId });
  const openTournament = fixture
    ? () => navigation.push('TournamentDetail', { tournamentId: fixture.tournamentId })
    : undefined;
  return (
    <>
      <CardList>
        <ListRow icon="calendar-clock" title={formatDateTime(match.startsAt)} subtitle={t('info.kickOff')} />
        {venue ? <ListRow icon="map-marker-outline" title={venue} subtitle={t('info.venue')} /> : null}
        <ListRow
          icon="soccer-field"
          title={t('info.formatValue', { format: formatMatchFormat(match.format), halfMinutes })}
          subtitle={t('info.format')}
        />
        <ListRow
          icon="trophy-outline"
          title={formatCompetition(match)}
          subtitle={t('info.competition')}
          chevron={Boolean(openTournament)}
          onPress={openTournament}
        />
        <ListRow
          icon="whistle-outline"
          title={formatPlayerName(recorder.displayName)}
          subtitle={t('info.recorder')}
          chevron={Boolean(openRecorder)}
          onPress={openRecorder}
        />
      </CardList>
      <RatedNotice match={match} />
    </>
  );
}
