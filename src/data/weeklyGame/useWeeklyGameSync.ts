import { api, useListGuestsQuery } from '../api/endpoints.generated';
import { useRealtimeEvent } from '../realtime/hooks';
import { useAppDispatch } from '../store/hooks';

/** Keeps replies live, and the recorder's guests on the phone for a line-up without signal. */
export function useWeeklyGameSync(): void {
  const dispatch = useAppDispatch();
  useListGuestsQuery();
  useRealtimeEvent('availability:changed', () => dispatch(api.util.invalidateTags(['Availability'])));
}
