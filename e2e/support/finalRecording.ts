import type { Player } from './api';
import { pressButton } from './recording';
import { enterResults, listPlayableFixtures, startTournament } from './tournaments';

/** Opens the final of a cup on the server, and kicks it off on the organiser's phone without signal. */
export async function recordFinalOffline(phone, organiser: Player) {
  const path = await startTournament(organiser, ['Reds', 'Blues', 'Greens', 'Golds'], { format: 'knockout' });
  const [semiFinal] = await listPlayableFixtures(organiser, path);
  await enterResults(organiser, path, () => [1, 0]);
  const [final] = await listPlayableFixtures(organiser, path);
  const { matchId } = await organiser.post(`/fixtures/${final.id}/match`, {});
  await phone.open();
  await phone.page.waitForFunction(id => localStorage.getItem('persist:matchCache')?.includes(id), matchId);
  await phone.setOnline(false);
  await phone.open(`/matches/${matchId}/console`);
  await pressButton(phone.page, 'Kick off');
  await pressButton(phone.page, 'Goal, Reds');
  await pressButton(phone.page, 'Done');
  return {
    correctSemiFinal: (home, away) => organiser.put(`/fixtures/${semiFinal.id}/result`, { score: { home, away } }),
    getFinal: () => organiser.get(`/matches/${matchId}`),
  };
}
