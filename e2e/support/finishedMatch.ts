import { buildLineupsWith, createRatedPlayers, startMatch } from './recording';
import { buildGoal } from './scheduledMatch';

/** A rated 1–0 between strangers, whose final whistle was `ageMs` ago. `setAge` changes the age on the server only. */
export async function playMatchWithAge(ageMs: number) {
  const players = await createRatedPlayers();
  const [recorder, , opponent] = players;
  const lineups = buildLineupsWith(players);
  const match = await startMatch(recorder, { lineups, elapsedSec: Math.round(ageMs / 1000) + 60 });
  const timing = { clientTimestamp: Date.now() - ageMs, elapsedSec: 60 };
  await match.sendCommands({ ...buildGoal('home', null), ...timing }, { kind: 'finish', ...timing });

  function setAge(newAgeMs: number) {
    return recorder.put(`/dev${match.path}/ended-at`, { endedAt: new Date(Date.now() - newAgeMs).toISOString() });
  }

  await setAge(ageMs);
  return { ...match, recorder, opponent, setAge };
}
