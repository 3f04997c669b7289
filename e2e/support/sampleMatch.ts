import { startMatch } from './recording';
import { expect } from './scenes';
import { buildGoal, buildGuestLineup } from './scheduledMatch';

/** The options of a scene whose phone records the match. */
export const RECORDER = { player: { displayName: 'Rafa Silva' }, deviceId: '00000000-0000-4000-8000-00000000000d' };

export const SAMPLE_SIDES = {
  home: { name: 'Hackney Wick', colours: ['#E11D48', '#FFFFFF'] },
  away: { name: 'Canal Rovers', colours: ['#2563EB', '#FACC15'] },
};

export const LONG_PLAYER_NAME = 'Maximilian Featherstonehaugh-Cholmondely';

/** An 11v11 side with a long name and a shared surname. It includes the scorers of `startSampleMatch`. */
export const FULL_SIZE_LINEUP = buildGuestLineup('4-4-2', [
  ...['Nils Berg', 'Gary Neville', 'Phil Neville', 'Wojciech Błaszczykowski', 'Sam Patel', 'Tom Reid', 'Rafa Silva'],
  ...['Oluwaseun Adebayo', 'Bruno Costa', LONG_PLAYER_NAME, 'Dami Okafor', 'Joel Hart', 'Leo Park'],
]);

/** Starts a match on the `RECORDER` device, which the home side leads 2–1 in the 19th minute. */
export async function startSampleMatch(player, options = {}) {
  const match = await startMatch(player, {
    deviceId: RECORDER.deviceId,
    elapsedSec: 1122,
    ...SAMPLE_SIDES,
    ...options,
  });
  await match.sendCommands(
    { ...buildGoal('home', 'DamiOkafor', { assistId: 'RafaSilva' }), elapsedSec: 330 },
    {
      ...buildGoal('away', options.lineups?.away === null ? null : 'IvanNovak', { tags: ['penalty'] }),
      elapsedSec: 800,
    },
    { ...buildGoal('home', 'RafaSilva', { tags: ['long_range'], golazo: true }), elapsedSec: 1010 },
  );
  return match;
}

export async function openConsole({ phone, page, player }, options = {}) {
  const match = await startSampleMatch(player, options);
  await phone.open(`${match.path}/console`);
  await expect(page.getByRole('timer')).toBeVisible();
  return match;
}
