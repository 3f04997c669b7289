import { randomUUID } from 'node:crypto';
import { connectFakeChannel } from '../../../dev/youtubeAccounts';
import { buildGoal, buildLineup, scheduleMatch } from '../../matches/support';
import { STREAM_INPUT } from '../../streams/support';
import { createImage, uploadImage } from '../../support/media';
import { sendMessage } from '../../support/social';
import type { TestPlayer, TestServer } from '../../support/testServer';
import { TEAM_INPUT } from '../../teams/support';
import { SCHEDULE, SETTINGS, TestTournament } from '../../tournaments/support';

export const PRIVATE_VENUE = 'Private Lane';
export const PRIVATE_SURNAME = 'Privatesson';
export const PRIVATE_BIRTH_YEAR = 1987;
export const GUEST_NAME = `Sam ${PRIVATE_SURNAME}`;

export function requireBody({ status, body }) {
  if (status >= 300) {
    throw new Error(`A fixture request returned status ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Creates, through the API, the data that one request needs. `owner` has every right over it. */
export class Scenario {
  /** The routes that show what this scenario has created. */
  readonly readPaths: string[] = [];

  private constructor(
    readonly server: TestServer,
    readonly owner: TestPlayer,
  ) {}

  static async create(server: TestServer) {
    const owner = await server.createPlayer({
      email: `${randomUUID()}@private.example`,
      birthYear: PRIVATE_BIRTH_YEAR,
    });
    return new Scenario(server, owner);
  }

  createPlayer() {
    return this.server.createPlayer();
  }

  connectChannel() {
    return connectFakeChannel(this.server.context, this.owner.id);
  }

  async uploadImage() {
    return requireBody(await uploadImage(this.server, this.owner, await createImage().jpeg().toBuffer())).url;
  }

  /** Returns the message that `sender`, by default a new player, has sent to the owner. */
  async receiveMessage(sender?: TestPlayer) {
    const socket = await (sender ?? (await this.createPlayer())).connect();
    const { data } = await sendMessage(socket, this.owner);
    socket.disconnect();
    return data;
  }

  /** Returns the id of a new player who has asked to connect with the owner. */
  async receiveRequest() {
    const sender = await this.createPlayer();
    requireBody(await sender.post(`/circle/players/${this.owner.id}/request`));
    return sender.id;
  }

  async createTeam() {
    const { id } = requireBody(await this.owner.post('/teams', TEAM_INPUT));
    const { members } = requireBody(await this.owner.post(`/teams/${id}/members`, { guestName: GUEST_NAME }));
    this.readPaths.push(`/teams/${id}`);
    return { id, memberId: members.find(member => member.userId === null).id };
  }

  async scheduleMatch(overrides = {}) {
    const recorder = await scheduleMatch(this.server, this.owner, { venue: PRIVATE_VENUE, ...overrides });
    this.readPaths.push(recorder.path);
    return recorder;
  }

  /** The home side is the owner, a guest who has scored, and `teammates`. */
  async startMatch(teammates: TestPlayer[] = []) {
    return this.kickOff(await this.scheduleMatch(), teammates);
  }

  async kickOff(recorder, teammates: TestPlayer[] = []) {
    const lineups = { home: buildLineup([GUEST_NAME, this.owner, ...teammates]), away: buildLineup([]) };
    await recorder.record({ kind: 'kickOff', lineups }, buildGoal('home', lineups.home.participants[0].participantId));
    return recorder;
  }

  async playMatch() {
    const recorder = await this.startMatch();
    await recorder.record({ kind: 'finish' });
    return recorder;
  }

  async startStream() {
    await this.connectChannel();
    const { path } = await this.startMatch();
    return requireBody(await this.owner.post(`${path}/stream`, STREAM_INPUT)).stream;
  }

  async createDraft(entrants: object[] = [{ name: 'A' }, { name: 'B' }, { name: 'C' }], settings = {}) {
    const body = { ...SETTINGS, schedule: SCHEDULE, ...settings };
    const tournament = new TestTournament(
      this.server,
      this.owner,
      requireBody(await this.owner.post('/tournaments', body)).id,
    );
    requireBody(await this.owner.post(`${tournament.path}/entrants`, { entrants }));
    await tournament.load();
    this.readPaths.push(tournament.path, `${tournament.path}/fixtures`, `${tournament.path}/standings`);
    return tournament;
  }

  async startTournament(entrants?: object[], settings = {}) {
    const tournament = await this.createDraft(entrants, settings);
    requireBody(await this.owner.post(`${tournament.path}/fixtures`));
    return tournament;
  }

  async createFixture() {
    const tournament = await this.startTournament(undefined, { schedule: null });
    return { id: (await tournament.listFixtures())[0].id };
  }
}
