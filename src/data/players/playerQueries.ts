import { defineCursorList } from '../api/cursorList';
import { api, type BadgeKind } from '../api/endpoints.generated';
import type { AppThunk } from '../store/types';

export const playerMatchList = defineCursorList(api.endpoints.listPlayerMatches);

// A profile shows the account's fields and the player's team.
api.enhanceEndpoints({ endpoints: { getPlayer: { providesTags: ['Players', 'Account', 'Teams'] } } });

/** Hides the celebration at once. If the request fails, the next refetch shows it again. */
export function dismissNewBadge(userId: string, kind: BadgeKind): AppThunk {
  return dispatch => {
    dispatch(
      api.util.updateQueryData('getPlayer', { id: userId }, player => {
        player.badges = player.badges.map(badge => (badge.kind === kind ? { ...badge, isNew: false } : badge));
      }),
    );
    void dispatch(api.endpoints.markBadgeSeen.initiate({ kind }));
  };
}
