import { buildLineup, scheduleMatch } from '../matches/support';

/** Schedules a match and saves a line-up for each of `home` and `away` that is given. */
export async function scheduleWithLineups(server, recorder, { home = null, away = null, details = {} }) {
  const testRecorder = await scheduleMatch(server, recorder, details);
  const saveLineup = (side, players) => recorder.put(`${testRecorder.path}/lineups/${side}`, buildLineup(players));
  for (const [side, players] of Object.entries({ home, away })) {
    if (players) {
      await saveLineup(side, players);
    }
  }
  await testRecorder.refresh();
  return { id: testRecorder.match.id, path: `${testRecorder.path}/preview`, saveLineup, testRecorder };
}

export function buildTeamSides(homeTeam, awayTeam) {
  return { home: { teamId: homeTeam.id, name: 'Home' }, away: { teamId: awayTeam.id, name: 'Away' } };
}
