import { api, type ServerEvents } from '../api/endpoints.generated';
import { useRealtimeEvent, useRealtimeRoom } from '../realtime/hooks';
import { useAppDispatch } from '../store/hooks';

/** Refetches the tournament queries on screen whenever the tournament or one of its matches changes. */
export function useTournamentUpdates(tournamentId: string): void {
  const dispatch = useAppDispatch();
  useRealtimeRoom(`tournament:${tournamentId}`);
  useRealtimeEvent<ServerEvents['tournament:changed']>('tournament:changed', event => {
    if (event.tournamentId === tournamentId) {
      dispatch(api.util.invalidateTags(['Tournaments']));
    }
  });
}
