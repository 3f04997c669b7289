import { TEAM_INPUT } from '../../teams/support';
import { requireBody } from '../support/Scenario';
import { buildListRequest, type RequestBuilder, type RequestBuilders } from './builders';

function buildTeamRequest(body?: object): RequestBuilder {
  return async scenario => ({ params: await scenario.createTeam(), body });
}

const addressInvite: RequestBuilder = async scenario => {
  const { url } = requireBody(await scenario.owner.post(`/teams/${(await scenario.createTeam()).id}/invites`));
  return { params: { token: url.split('/').at(-1) } };
};

export const TEAM_REQUESTS: RequestBuilders = {
  listTeams: buildListRequest(scenario => scenario.createTeam()),
  searchTeams: buildListRequest(scenario => scenario.createTeam(), { query: 'Hackney' }),
  createTeam: () => ({ body: TEAM_INPUT }),
  getTeam: buildTeamRequest(),
  getTeamStatistics: buildTeamRequest(),
  updateTeam: buildTeamRequest(TEAM_INPUT),
  setTeamBadge: [
    buildTeamRequest({ badgeUrl: null }),
    async scenario => ({ params: await scenario.createTeam(), body: { badgeUrl: await scenario.uploadImage() } }),
  ],
  async detachTeamFromMatch(scenario) {
    const { id } = await scenario.createTeam();
    const { match } = await scenario.scheduleMatch({ home: { teamId: id, name: 'Reds' } });
    return { params: { id, matchId: match.id } };
  },
  addTeamMember: [
    buildTeamRequest({ guestName: 'Joe Cole' }),
    async scenario => ({ params: await scenario.createTeam(), body: { userId: (await scenario.createPlayer()).id } }),
  ],
  updateTeamMember: buildTeamRequest({ shirtNumber: 9 }),
  removeTeamMember: buildTeamRequest(),
  createTeamInvite: buildTeamRequest(),
  revokeTeamInvites: buildTeamRequest(),
  getTeamInvite: addressInvite,
  acceptTeamInvite: addressInvite,
};
