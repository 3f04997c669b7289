import { describe, expect, it } from 'vitest';
import { buildGoal, buildResult, startMatch } from '../matches/support';
import { setUpTestServer } from '../support/testServer';
import { startLeague } from '../tournaments/support';
import { createTeam } from './support';

const server = setUpTestServer();

async function createTeamWithGuest(guestName: string) {
  const team = await createTeam(server);
  const { members } = (await team.owner.post(`${team.path}/members`, { guestName })).body;
  return { ...team, guestId: members.find(member => member.guestName === guestName).id };
}

/** The first player of `side` scores the only goal. */
async function finishWithGoal(recorder, side: 'home' | 'away') {
  const goal = buildGoal(side, recorder.match.lineups[side].participants[0].participantId);
  await recorder.record(goal, side === 'home' ? buildResult(1, 0) : buildResult(0, 1));
}

async function scoreForTeam(team, guestName: string) {
  const details = { home: { name: 'Hackney Wick', teamId: team.id } };
  await finishWithGoal(
    await startMatch(server, { recorder: team.owner, home: [guestName], away: [], details }),
    'home',
  );
}

const listTopScorers = async team => (await team.owner.get(`${team.path}/statistics`)).body.topScorers;

describe('a guest name with other accents', () => {
  it('is refused on the same roster', async () => {
    const { owner, path } = await createTeamWithGuest('José');

    expect((await owner.post(`${path}/members`, { guestName: 'jose' })).body.code).toBe('GUEST_NAME_TAKEN');
  });

  it('counts for the same top scorer of a team', async () => {
    const team = await createTeamWithGuest('José');

    await scoreForTeam(team, 'Jose');

    expect(await listTopScorers(team)).toMatchObject([{ memberId: team.guestId, goals: 1 }]);
  });

  it('keeps the slot in the last line-up', async () => {
    const team = await createTeamWithGuest('José');

    await scoreForTeam(team, 'Jose');

    expect((await team.owner.get(team.path)).body.lastLineup.entries).toEqual([{ memberId: team.guestId, slot: 4 }]);
  });

  it('counts for the same top scorer of a tournament', async () => {
    const league = await startLeague(server);
    for (const [sides, guestName] of Object.entries({ 'A-B': 'José', 'A-C': 'JOSE' })) {
      const side = (await league.findFixture(sides)).homeEntrantId === league.getEntrantId('A') ? 'home' : 'away';
      await finishWithGoal(await league.startMatch(sides, { [side]: [guestName] }), side);
    }

    const { scorers } = (await league.organiser.get(`${league.path}/scorers`)).body;

    expect(scorers).toMatchObject([{ entrantId: league.getEntrantId('A'), goals: 2 }]);
  });
});

describe('a roster from release 0.1.0 with both José and Jose', () => {
  async function createTeamWithBoth() {
    const team = await createTeamWithGuest('José');
    const { id } = await server.database
      .insertInto('teamMembers')
      .values({ teamId: team.id, guestName: 'Jose', position: 'MID' })
      .returning('id')
      .executeTakeFirstOrThrow();
    return { ...team, idsByName: { José: team.guestId, Jose: id } };
  }

  it.each(['José', 'Jose'])('credits a goal by %s to that member', async guestName => {
    const team = await createTeamWithBoth();

    await scoreForTeam(team, guestName);

    expect(await listTopScorers(team)).toMatchObject([{ memberId: team.idsByName[guestName], goals: 1 }]);
  });

  it('lets a captain change the position of either', async () => {
    const { owner, path, guestId } = await createTeamWithBoth();

    expect((await owner.patch(`${path}/members/${guestId}`, { position: 'GK' })).status).toBe(200);
  });
});
