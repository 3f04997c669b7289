import type { Page } from '@playwright/test';
import { createPlayer, type Player } from './api';
import { buildGuestLineup, scheduleMatch } from './scheduledMatch';

const HOME_NAMES = ['Nils Berg', 'Sam Patel', 'Rafa Silva', 'Tom Reid', 'Dami Okafor', 'Bruno Costa'];
const AWAY_NAMES = ['Owen Pryce', 'Ben Adler', 'Kofi Mensah', 'Jun Sato', 'Ivan Novak', 'Cal Doyle'];

/** Five starters and a substitute a side. A participant's id is the name without its space. */
export const GUEST_LINEUPS = {
  home: buildGuestLineup('1-2-1', HOME_NAMES),
  away: buildGuestLineup('1-2-1', AWAY_NAMES),
};

/** Replaces the guests whose names are those of `players` with their accounts. */
export function buildLineupsWith(players: Player[], { home, away } = GUEST_LINEUPS) {
  const convertLineup = lineup =>
    lineup && {
      ...lineup,
      participants: lineup.participants.map(participant => {
        const player = players.find(({ displayName }) => displayName === participant.guestName);
        return player ? { ...participant, userId: player.id, guestName: null } : participant;
      }),
    };
  return { home: convertLineup(home), away: convertLineup(away) };
}

/** Two new accounts for each side, which makes a match rated. The first is Rafa Silva, a home midfielder. */
export function createRatedPlayers(profile = {}) {
  const names = ['Rafa Silva', 'Dami Okafor', 'Kofi Mensah', 'Ivan Novak'];
  return Promise.all(names.map(displayName => createPlayer({ ...profile, displayName })));
}

/** Kicks off a match between Reds and Blues, `elapsedSec` ago. Pass `phoneOptions` to `openPhone` for its console. */
export async function startMatch(recorder: Player, { lineups = GUEST_LINEUPS, elapsedSec = 0, ...details } = {}) {
  const match = await scheduleMatch(recorder, details);
  await match.sendCommands({ kind: 'kickOff', lineups, clientTimestamp: Date.now() - elapsedSec * 1000 });
  return { ...match, phoneOptions: { player: recorder, deviceId: match.deviceId, path: `${match.path}/console` } };
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function chooseOption(page: Page, group: string | RegExp, name: string) {
  return page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true }).click();
}

export function getScore(page: Page, home: number, away: number) {
  return page.getByRole('img', { name: `Reds ${home}, Blues ${away}` });
}

export async function recordGoal(page: Page, team: string, scorer: string) {
  await pressButton(page, `Goal, ${team}`);
  await chooseOption(page, 'Who scored?', scorer);
  await pressButton(page, 'Done');
}

export async function recordCard(page: Page, team: string, player: string, colour: 'Yellow' | 'Red' = 'Yellow') {
  await pressButton(page, `Card, ${team}`);
  await chooseOption(page, 'Card colour', colour);
  await chooseOption(page, 'Who got it?', player);
}

/** Blows the final whistle from the console's menu. */
export async function finishMatch(page: Page) {
  await pressButton(page, 'More options');
  await pressButton(page, 'Finish match');
  await page.getByRole('dialog', { name: 'Final whistle' }).getByRole('button', { name: 'Finish match' }).click();
}

/** Returns the labels of the timeline's rows, oldest first. */
export async function listTimelineRows(page: Page) {
  const rows = page.getByRole('group', { name: 'Timeline' }).locator('> [aria-label]');
  return (await rows.evaluateAll(elements => elements.map(element => element.ariaLabel))).reverse();
}
