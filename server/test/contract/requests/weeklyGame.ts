import { scheduleMatch } from '../../matches/support';
import { GUEST_NAME, PRIVATE_VENUE, requireBody } from '../support/Scenario';
import { buildListRequest, type RequestBuilder, type RequestBuilders } from './builders';

const GUEST_NAMES = [GUEST_NAME, 'Ben', 'Cal', 'Dev', 'Eli', 'Fin'];

/** A scheduled 3v3 for which six guests are in. */
async function createInvitationList(scenario) {
  const { match, path } = await scenario.scheduleMatch({ format: 3 });
  const { invitations } = requireBody(await scenario.owner.post(`${path}/invitations`, { guestNames: GUEST_NAMES }));
  scenario.readPaths.push(`${path}/availability`);
  return { id: match.id, invitationIds: invitations.map(invitation => invitation.id) };
}

function buildInvitationListRequest(body?: object): RequestBuilder {
  return async scenario => {
    const { id, invitationIds } = await createInvitationList(scenario);
    return { params: { id, invitationId: invitationIds[0] }, body };
  };
}

async function receiveInvitation(scenario) {
  const organiser = await scenario.createPlayer();
  const { path } = await scheduleMatch(scenario.server, organiser, { venue: PRIVATE_VENUE });
  requireBody(await organiser.post(`${path}/invitations`, { userIds: [scenario.owner.id] }));
}

async function createClaimLink(scenario) {
  await scenario.playMatch();
  return requireBody(await scenario.owner.post('/guest-claim-links', { guestName: GUEST_NAME })).token;
}

const addressClaimLink: RequestBuilder = async scenario => ({
  sender: await scenario.createPlayer(),
  params: { token: await createClaimLink(scenario) },
});

export const WEEKLY_GAME_REQUESTS: RequestBuilders = {
  listGames: buildListRequest(receiveInvitation, { scope: 'invited' }),
  getAvailability: buildInvitationListRequest(),
  changeAvailability: buildInvitationListRequest({ playerLimit: 8 }),
  replyToMatch: buildInvitationListRequest({ reply: 'in' }),
  replyForPlayer: buildInvitationListRequest({ reply: 'out' }),
  removeInvitation: buildInvitationListRequest(),
  listSplits: buildInvitationListRequest(),
  invitePlayers: async scenario => ({
    params: { id: (await scenario.scheduleMatch()).match.id },
    body: { userIds: [(await scenario.createPlayer()).id], guestNames: [GUEST_NAME] },
  }),
  async saveSplit(scenario) {
    const { id, invitationIds } = await createInvitationList(scenario);
    return { params: { id }, body: { home: invitationIds.slice(0, 3), away: invitationIds.slice(3) } };
  },
  playAgain: async scenario => ({
    params: { id: (await scenario.playMatch()).match.id },
    body: { scheduledAt: new Date().toISOString() },
  }),
  listGuests: buildListRequest(scenario => scenario.playMatch()),
  async createClaimLink(scenario) {
    await scenario.playMatch();
    return { body: { guestName: GUEST_NAME } };
  },
  getClaimOffer: addressClaimLink,
  requestClaim: addressClaimLink,
  async decideClaim(scenario) {
    const claimant = await scenario.createPlayer();
    requireBody(await claimant.post(`/guest-claim-links/${await createClaimLink(scenario)}/claim`));
    const { claims } = requireBody(await scenario.owner.get('/guests'));
    return { params: { id: claims[0].id }, body: { isApproved: true } };
  },
};
