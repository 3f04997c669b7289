import { expect, it } from 'vitest';
import { playMatch, scheduleMatch, startMatch } from '../matches/support';
import { connectPlayers, createPlayers } from '../support/social';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';
import { createDraft, SCHEDULE, startLeague, startTournament } from '../tournaments/support';

const server = setUpTestServer();

/** Returns the player's notification of `kind`, provided that it was also pushed. */
async function findPushedNotification(player, kind: string) {
  await server.runJobs();
  const pushedIds = server.gateways.push.listSentPayloads(player.id).map(payload => payload.notificationId);
  const { items } = (await player.get('/notifications')).body;
  return items.find(notification => notification.kind === kind && pushedIds.includes(notification.id));
}

it('tells a player that their request was accepted', async () => {
  const [ana, ben] = await createPlayers(server, 'Ana', 'Ben');

  await connectPlayers(ana, ben);

  expect(await findPushedNotification(ana, 'connection_accepted')).toMatchObject({ actor: { id: ben.id } });
});

it('tells a captain that a stranger chose their team for a match', async () => {
  const team = await createTeam(server);

  const { match } = await scheduleMatch(server, await server.createPlayer(), {
    away: { teamId: team.id, name: 'Wick' },
  });

  expect(await findPushedNotification(team.owner, 'team_added_to_match')).toMatchObject({ match: { id: match.id } });
});

it('tells a captain that their team was added to a tournament', async () => {
  const team = await createTeam(server);

  const { id } = await createDraft(server, [team]);

  expect(await findPushedNotification(team.owner, 'team_added_to_tournament')).toMatchObject({ tournament: { id } });
});

it('tells a player that the recording was handed to them', async () => {
  const [ana, ben] = await createPlayers(server, 'Ana', 'Ben');
  const recorder = await startMatch(server, { home: [ana], away: [ben] });

  await recorder.post('hand-over', { userId: ben.id });

  expect(await findPushedNotification(ben, 'recorder_assigned')).toMatchObject({ match: { id: recorder.match.id } });
});

it('tells a player that they record a fixture', async () => {
  const [league, player] = [await startLeague(server), await server.createPlayer()];

  await league.setRecorder('A-B', player);

  expect(await findPushedNotification(player, 'fixture_assigned')).toMatchObject({ tournament: { id: league.id } });
});

it.each(['teamMember', 'recorder'])('tells a %s that the fixtures are delayed', async role => {
  const team = await createTeam(server, { playerCount: 1 });
  const league = await startTournament(server, [team, 'B', 'C'], { schedule: SCHEDULE });
  const players = { teamMember: team.players[0], recorder: await server.createPlayer() };
  await league.setRecorder('B-C', players.recorder);

  await league.organiser.post(`${league.path}/delay`, { minutes: 10 });

  expect(await findPushedNotification(players[role], 'fixtures_delayed')).toMatchObject({
    tournament: { id: league.id },
  });
});

it('tells a player that a fifth straight win earned a badge', async () => {
  const [ana, ben] = await createPlayers(server, 'Ana', 'Ben');

  for (let index = 0; index < 5; index += 1) {
    await playMatch(server, { home: [ana], away: [ben], score: [2, 1] });
    server.clock.advance(1000);
  }

  expect(await findPushedNotification(ana, 'badge_earned')).toMatchObject({ badgeKind: 'streak_master' });
});
