import { useState, type ReactElement } from 'react';
import { useTournamentUpdates } from '../../../../data/tournaments/useTournamentUpdates';
import { useRouteParams } from '../../../shared/navigation';
import { DraftView } from '../components/draft/DraftView';
import { TournamentSheets } from '../components/sheets/TournamentSheets';
import { CompetitionView } from '../components/tabs/CompetitionView';
import { TournamentLoader } from '../components/TournamentLoader';
import type { Overlay } from '../model/overlays';

export function TournamentDetailScreen(): ReactElement {
  const { tournamentId } = useRouteParams<'TournamentDetail'>();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  useTournamentUpdates(tournamentId);

  return (
    <TournamentLoader tournamentId={tournamentId}>
      {(tournament, query) => (
        <>
          {tournament.status === 'draft' ? (
            <DraftView tournament={tournament} query={query} openOverlay={setOverlay} />
          ) : (
            <CompetitionView tournament={tournament} openOverlay={setOverlay} />
          )}
          <TournamentSheets
            tournament={tournament}
            overlay={overlay}
            openOverlay={setOverlay}
            onClose={() => setOverlay(null)}
          />
        </>
      )}
    </TournamentLoader>
  );
}
