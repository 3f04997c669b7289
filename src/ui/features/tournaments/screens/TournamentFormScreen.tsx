import type { ReactElement } from 'react';
import { useRouteParams } from '../../../shared/navigation';
import { TournamentForm } from '../components/form/TournamentForm';
import { TournamentLoader } from '../components/TournamentLoader';

export function TournamentFormScreen(): ReactElement {
  const tournamentId = useRouteParams<'TournamentForm'>()?.tournamentId;
  if (tournamentId === undefined) {
    return <TournamentForm />;
  }
  return (
    <TournamentLoader tournamentId={tournamentId}>
      {tournament => <TournamentForm tournament={tournament} />}
    </TournamentLoader>
  );
}
