import { countFreeSpots, resolveReply, type Reply } from '@rondo/football-rules/weeklyGame';
import { api, type Account, type Availability, type Game, type Invitation } from '../api/endpoints.generated';
import type { AppThunk } from '../store/types';
import { GAME_SCOPES, gameList } from './gameList';

/** Shows its change at once. It resolves to the request's error, after undoing the change, or to undefined. */
export type AvailabilityAction = AppThunk<Promise<unknown>>;

function sendWithPatch(
  matchId: string,
  recipe: (availability: Availability) => void,
  sendRequest: AppThunk<PromiseLike<{ error?: unknown }>>,
): AvailabilityAction {
  return async dispatch => {
    const patch = dispatch(api.util.updateQueryData('getAvailability', { id: matchId }, recipe));
    const { error } = await dispatch(sendRequest);
    if (error) {
      patch.undo();
    }
    return error;
  };
}

function applyReply(availability: Availability, invitation: Invitation | undefined, reply: Reply): void {
  if (!invitation) {
    return;
  }
  const { playerLimit, invitations } = availability;
  const status = resolveReply(invitation.status, reply, countFreeSpots(playerLimit, invitations));
  if (status !== invitation.status) {
    availability.invitations = [...invitations.filter(({ id }) => id !== invitation.id), { ...invitation, status }];
  }
}

function applyReplyToGame(game: Game, reply: Reply): void {
  const status = resolveReply(game.ownStatus ?? 'invited', reply, game.playerLimit - game.inCount);
  game.inCount += Number(status === 'in') - Number(game.ownStatus === 'in');
  game.ownStatus = status;
}

export function sendOwnReply(matchId: string, reply: Reply, account: Account): AvailabilityAction {
  const { id: userId, displayName: name, photoUrl, position, rating } = account;
  const newInvitation: Invitation = { id: userId, userId, name, photoUrl, position, rating, status: 'invited' };
  return async dispatch => {
    const listPatches = GAME_SCOPES.map(scope =>
      dispatch(
        gameList.updatePages({ scope }, pages => {
          const game = pages.flatMap(page => page.items).find(item => item.match.id === matchId);
          return game && applyReplyToGame(game, reply);
        }),
      ),
    );
    const error = await dispatch(
      sendWithPatch(
        matchId,
        draft => applyReply(draft, draft.invitations.find(row => row.userId === userId) ?? newInvitation, reply),
        api.endpoints.replyToMatch.initiate({ id: matchId, body: { reply } }),
      ),
    );
    if (error) {
      listPatches.forEach(patch => patch.undo());
    }
    return error;
  };
}

export function sendReplyForPlayer(matchId: string, invitation: Invitation, reply: Reply): AvailabilityAction {
  return sendWithPatch(
    matchId,
    draft => applyReply(draft, invitation, reply),
    api.endpoints.replyForPlayer.initiate({ id: matchId, invitationId: invitation.id, body: { reply } }),
  );
}

export function removeInvitation(matchId: string, invitationId: string): AvailabilityAction {
  return sendWithPatch(
    matchId,
    draft => void (draft.invitations = draft.invitations.filter(({ id }) => id !== invitationId)),
    api.endpoints.removeInvitation.initiate({ id: matchId, invitationId }),
  );
}

export function changeSettings(matchId: string, body: { playerLimit?: number; isOpen?: boolean }): AvailabilityAction {
  return sendWithPatch(
    matchId,
    draft => void Object.assign(draft, body),
    api.endpoints.changeAvailability.initiate({ id: matchId, body }),
  );
}
