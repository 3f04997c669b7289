import { randomUUID } from 'node:crypto';
import { createSession } from '../../../src/routes/auth/sessionService';
import { createImage } from '../../support/media';
import { requireBody } from '../support/Scenario';
import { buildEmptyRequest, type RequestBuilders } from './builders';

const PROFILE = {
  displayName: 'Rafa Silva',
  location: { country: 'GB', city: 'London' },
  position: 'FWD',
  birthYear: 1990,
};

export async function createSignUpClient(server) {
  const signUpEmail = `${randomUUID()}@rondo.example`;
  return server.createClient(await createSession(server.database, { signUpEmail }, server.clock.now()));
}

export const ACCOUNT_REQUESTS: RequestBuilders = {
  getLiveness: buildEmptyRequest,
  getReadiness: buildEmptyRequest,
  requestSignInCode: () => ({ body: { email: `${randomUUID()}@rondo.example` } }),
  async signIn({ server, owner }) {
    const email = `${randomUUID()}@rondo.example`;
    await owner.post('/auth/codes', { email });
    await server.runJobs();
    const mail = server.gateways.mailer.sentMails.findLast(({ to }) => to === email);
    return { body: { email, code: /\d{6}/.exec(mail.text)[0] } };
  },
  signOut: buildEmptyRequest,
  getAccount: buildEmptyRequest,
  createAccount: async ({ server }) => ({
    sender: await createSignUpClient(server),
    body: { ...PROFILE, acceptsTerms: true },
  }),
  updateAccount: () => ({ body: PROFILE }),
  deleteAccount: buildEmptyRequest,
  listCountries: buildEmptyRequest,
  searchCities: () => ({ query: { country: 'GB', query: 'Lon' } }),
  findCityAt: () => ({ body: { latitude: 51.5, longitude: -0.1 } }),
  async uploadMedia() {
    const body = new FormData();
    body.append('file', new Blob([await createImage().jpeg().toBuffer()]), 'photo.jpg');
    return { body };
  },
  setProfilePhoto: async scenario => ({ body: { photoUrl: await scenario.uploadImage() } }),
  markBadgeSeen: () => ({ params: { kind: 'goal_hunter' } }),
  getPlayer: ({ owner }) => ({ params: { id: owner.id } }),
  getPlayerInsights: ({ owner }) => ({ params: { id: owner.id } }),
  async listPlayerMatches(scenario) {
    await scenario.playMatch();
    await scenario.playMatch();
    return { params: { id: scenario.owner.id } };
  },
  async getRanking(scenario) {
    await scenario.createPlayer();
    return { params: { scope: 'global' } };
  },
  getYouTubeAccount: buildEmptyRequest,
  startYouTubeAuthorization: buildEmptyRequest,
  async connectYouTube({ owner }) {
    const { authorizationUrl } = requireBody(await owner.post('/me/youtube/authorization'));
    const { state, code } = Object.fromEntries(new URL(authorizationUrl).searchParams);
    return { body: { state, code } };
  },
  disconnectYouTube: buildEmptyRequest,
};
