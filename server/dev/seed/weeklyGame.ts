import { buildSideLineup, getNextWeeklyKickOff, type SidePlayer } from '@rondo/football-rules/weeklyGame';
import { randomUUID } from 'node:crypto';
import type { Account } from '../../src/routes/account/schemas';
import { createAccount } from '../../src/routes/account/service';
import { changeSettings, invitePlayers } from '../../src/routes/availability/organiserService';
import { playAgain } from '../../src/routes/availability/playAgainService';
import { replyToMatch } from '../../src/routes/availability/replyService';
import { createClaimLink, requestClaim } from '../../src/routes/guests/service';
import type { MatchRecord } from '../../src/routes/matches/matchRecord';
import type { MatchDetails } from '../../src/routes/matches/schemas';
import { createMatch } from '../../src/routes/matches/service';
import type { DevContext } from '../devContext';
import { getLocalTime } from './matches';
import { MatchScript } from './matchScript';
import { getSeedEmail } from './players';
import type { SeedTeam } from './teams';

const HALF_MINUTES = 25;
const ORGANISER = 'Rafa Silva';
const BIBS = ['Nils Berg', 'Ben Adler', ORGANISER, 'Josh Quaye', 'Leo Park'];
const SHIRTS = ['Pete Lowry', 'Sam Patel', 'Kofi Mensah', 'Big Dave', 'Ivan Novak', 'Milo Grant'];
const SCORERS = ['Leo Park', 'Ivan Novak', ORGANISER, 'Big Dave', 'Leo Park'];
const REPLIED_IN = ['Nils Berg', 'Pete Lowry', 'Kofi Mensah', 'Ben Adler', 'Ivan Novak', 'Sam Patel', 'Josh Quaye'];

type Accounts = ReadonlyMap<string, Account>;

function listIds(accounts: Accounts, names: string[]): string[] {
  return names.flatMap(name => accounts.get(name)?.id ?? []);
}

function scheduleFives(
  context: DevContext,
  creatorId: string,
  time: Date,
  details: Pick<MatchDetails, 'venue' | 'home' | 'away'>,
): Promise<MatchRecord> {
  const newMatch = {
    ...details,
    id: randomUUID(),
    creatorId,
    format: 5,
    halfMinutes: HALF_MINUTES,
    scheduledAt: time.toISOString(),
  } as const;
  return context.database.transaction().execute(transaction => createMatch(transaction, newMatch, context.clock.now()));
}

/** A name without an account plays as a guest. */
function toSidePlayer(accounts: Accounts, name: string): SidePlayer {
  const account = accounts.get(name);
  return {
    id: name,
    userId: account?.id ?? null,
    guestName: account ? null : name,
    position: account?.position ?? 'MID',
  };
}

async function seedLastGame(context: DevContext, accounts: Accounts, organiserId: string): Promise<MatchRecord> {
  const time = getLocalTime(-1, 19, 30);
  context.clock.setTime(time);
  const match = await scheduleFives(context, organiserId, time, {
    venue: 'Shoreditch Park, pitch 2',
    home: { teamId: null, name: 'Bibs', colours: ['#EA580C', '#111827'] },
    away: { teamId: null, name: 'Shirts', colours: ['#2563EB', '#FFFFFF'] },
  });
  const [home = null, away = null] = [BIBS, SHIRTS].map(names =>
    buildSideLineup(
      names.map(name => toSidePlayer(accounts, name)),
      5,
      randomUUID,
    ),
  );
  const script = new MatchScript(match, time);
  script.addAction(0, { kind: 'kickOff', lineups: { home, away } });
  SCORERS.forEach((name, index) => {
    const side = BIBS.includes(name) ? 'home' : 'away';
    const scorer = script.state.lineups[side]?.participants.find(
      ({ userId, guestName }) => guestName === name || userId === accounts.get(name)?.id,
    );
    script.addGoal(4 * (index + 1), side, { playerId: scorer?.participantId ?? null });
  });
  script.addAction(HALF_MINUTES, { kind: 'finish' });
  await script.submit(context);
  return match;
}

/** Another organiser's game, with an invitation for the sample player and spots that are open to the city. */
async function seedOpenGame(context: DevContext, accounts: Accounts): Promise<void> {
  const playerIds = listIds(accounts, [
    'Owen Pryce',
    'Luca Romano',
    'Theo Marsh',
    'Jun Sato',
    'Ravi Nair',
    'Cal Doyle',
    'Femi Ade',
  ]);
  const [organiserId = ''] = playerIds;
  const { id } = await scheduleFives(context, organiserId, getLocalTime(4, 20), {
    venue: 'Haggerston Park astro',
    home: { teamId: null, name: 'Lights', colours: ['#FACC15', '#111827'] },
    away: { teamId: null, name: 'Darks', colours: ['#1E3A8A', '#FFFFFF'] },
  });
  await invitePlayers(context, id, organiserId, {
    userIds: [...playerIds, ...listIds(accounts, [ORGANISER])],
    guestNames: [],
  });
  for (const playerId of playerIds) {
    await replyToMatch(context, id, playerId, 'in');
  }
  await changeSettings(context, id, organiserId, { isOpen: true });
}

/** The sample player's five-a-side: yesterday's result, next week's replies, and a guest who has just signed up. */
export async function seedWeeklyGame(context: DevContext, teams: SeedTeam[]): Promise<void> {
  const accounts = new Map(teams.flatMap(team => team.players).map(player => [player.displayName, player]));
  const [organiserId = ''] = listIds(accounts, [ORGANISER]);
  const lastGame = await seedLastGame(context, accounts, organiserId);

  const kickOff = getNextWeeklyKickOff(lastGame.scheduledAt, context.clock.now());
  const { matchId } = await playAgain(context, lastGame.id, organiserId, kickOff.toISOString());
  await changeSettings(context, matchId, organiserId, { playerLimit: 10 });
  for (const playerId of listIds(accounts, REPLIED_IN)) {
    await replyToMatch(context, matchId, playerId, 'in');
  }

  const profile = {
    displayName: 'Leo Park',
    location: { country: 'GB', city: 'London' },
    position: 'FWD',
    birthYear: 1996,
  } as const;
  const leo = await createAccount(context, getSeedEmail(profile.displayName), profile);
  await requestClaim(context, await createClaimLink(context, organiserId, profile.displayName), leo.id);
  await seedOpenGame(context, accounts);
}
