import { describe, expect, it } from 'vitest';
import { buildGoal, buildResult, playMatch, scheduleMatch, startMatch } from '../matches/support';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from './support';

const server = setUpTestServer();

const buildAwayDetails = team => ({ away: { teamId: team.id, name: 'Away' } });

describe('team statistics', () => {
  it("count an away match from the team's point of view", async () => {
    const team = await createTeam(server);
    await playMatch(server, {
      recorder: team.owner,
      home: [],
      away: [],
      score: [1, 3],
      details: buildAwayDetails(team),
    });

    const { body } = await team.owner.get(`${team.path}/statistics`);

    expect(body).toMatchObject({ matchCount: 1, winCount: 1, goalsFor: 3, goalsAgainst: 1, form: ['win'] });
  });

  it('leave out a live match', async () => {
    const team = await createTeam(server);
    await startMatch(server, { recorder: team.owner, home: [], away: [], details: buildAwayDetails(team) });

    expect((await team.owner.get(`${team.path}/statistics`)).body.matchCount).toBe(0);
  });

  it("rank the roster's scorers, guests included, without goals scored against the team", async () => {
    const team = await createTeam(server, { playerCount: 1 });
    const { members } = (await team.owner.post(`${team.path}/members`, { guestName: 'Leo' })).body;
    const [opposingMember] = team.players;
    const recorder = await startMatch(server, {
      home: [opposingMember],
      away: ['Leo', team.owner],
      details: buildAwayDetails(team),
    });
    const guestId = recorder.match.lineups.away.participants[0].participantId;
    await recorder.record(
      ...[guestId, guestId, team.owner.id].map(playerId => buildGoal('away', playerId)),
      buildGoal('home', opposingMember.id),
      buildResult(1, 3),
    );

    const { topScorers } = (await team.owner.get(`${team.path}/statistics`)).body;

    expect(topScorers).toMatchObject([
      { memberId: members.find(member => member.guestName === 'Leo').id, goals: 2 },
      { memberId: members.find(member => member.userId === team.owner.id).id, goals: 1 },
    ]);
  });
});

describe("a team's last line-up", () => {
  it('keeps the slots of current members only', async () => {
    const team = await createTeam(server);
    const nonMember = await server.createPlayer();
    await playMatch(server, {
      recorder: team.owner,
      home: [],
      away: [nonMember, team.owner],
      score: [0, 0],
      details: buildAwayDetails(team),
    });

    const { lastLineup, members } = (await team.owner.get(team.path)).body;

    expect(lastLineup).toEqual({ formation: '1-2-1', entries: [{ memberId: members[0].id, slot: 3 }] });
  });

  it('is null after a result without line-ups', async () => {
    const team = await createTeam(server);
    await (await scheduleMatch(server, team.owner, buildAwayDetails(team))).record(buildResult(1, 0));

    expect((await team.owner.get(team.path)).body.lastLineup).toBeNull();
  });
});

describe('detaching a team from a match', () => {
  async function scheduleAgainstTeam() {
    const team = await createTeam(server, { playerCount: 1 });
    const recorder = await scheduleMatch(server, await server.createPlayer(), buildAwayDetails(team));
    return { team, recorder, path: `${team.path}/matches/${recorder.match.id}` };
  }

  it('leaves a name-only side', async () => {
    const { team, recorder, path } = await scheduleAgainstTeam();

    await team.owner.delete(path);

    expect((await recorder.refresh()).away).toMatchObject({ teamId: null, name: 'Hackney Wick' });
  });

  it("removes the match from the team's fixtures", async () => {
    const { team, path } = await scheduleAgainstTeam();

    await team.owner.delete(path);

    expect((await team.owner.get(`/matches?teamId=${team.id}`)).body.items).toEqual([]);
  });

  it('is refused to a player who is not a captain', async () => {
    const { team, path } = await scheduleAgainstTeam();

    expect((await team.players[0].delete(path)).status).toBe(403);
  });

  it('is refused after kick-off', async () => {
    const { team, recorder, path } = await scheduleAgainstTeam();
    await recorder.record(buildResult(5, 0));

    expect((await team.owner.delete(path)).body.code).toBe('MATCH_STATUS_INVALID');
  });
});

it('passes a team on when its owner deletes their account', async () => {
  const { path, owner, players } = await createTeam(server, { playerCount: 1 });

  await owner.delete('/me');

  expect((await players[0].get(path)).body).toMatchObject({ ownerId: players[0].id, members: [{ role: 'captain' }] });
});
