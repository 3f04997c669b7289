import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeamRoster } from '../../../../data/teams/useTeamRoster';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { LockedMatchScreen, MatchLoader, ScoreboardSkeleton } from '../../../shared/match';
import { useRouteParams } from '../../../shared/navigation';
import { MatchForm } from '../components/MatchForm';
import { createDefaultValues, createTeamSide, toFormValues } from '../model/matchFormValues';

function NewMatchForm({ homeTeamId, day }: { homeTeamId?: string; day?: string }): ReactElement {
  const { clock } = useDeviceServices();
  // The team's own screen opens this one, so the team is in the cache on the first render.
  const { team } = useTeamRoster(homeTeamId);
  return (
    <MatchForm
      initialValues={{ ...createDefaultValues(clock.now(), day), ...(team && { home: createTeamSide(team) }) }}
    />
  );
}

export function MatchFormScreen(): ReactElement {
  const { t } = useTranslation('matchForm');
  const { matchId, homeTeamId, day } = useRouteParams<'MatchForm'>() ?? {};
  if (matchId === undefined) {
    return <NewMatchForm homeTeamId={homeTeamId} day={day} />;
  }
  return (
    <MatchLoader matchId={matchId} title={t('editTitle')} skeleton={<ScoreboardSkeleton />}>
      {match =>
        match.permissions.canEdit ? (
          <MatchForm match={match} initialValues={toFormValues(match)} />
        ) : (
          <LockedMatchScreen
            screenTitle={t('editTitle')}
            title={t('notEditable.title')}
            message={t('notEditable.message')}
          />
        )
      }
    </MatchLoader>
  );
}
