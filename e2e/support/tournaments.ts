import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';
import type { Player } from './api';

export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Creates a draft of names and teams through the API, and returns its path in the API and the app. */
export async function createDraft(organiser: Player, entrants: (string | { id: string })[], settings = {}) {
  const defaults = { name: 'Summer Sixes', format: 'league', matchFormat: 5, halfMinutes: 7 };
  const { id } = await organiser.post('/tournaments', {
    ...defaults,
    teamCount: Math.max(entrants.length, 2),
    ...settings,
  });
  const path = `/tournaments/${id}`;
  if (entrants.length > 0) {
    await organiser.post(`${path}/entrants`, {
      entrants: entrants.map(entrant => (typeof entrant === 'string' ? { name: entrant } : { teamId: entrant.id })),
    });
  }
  return path;
}

export async function startTournament(organiser: Player, entrants: (string | { id: string })[], settings = {}) {
  const path = await createDraft(organiser, entrants, settings);
  await organiser.post(`${path}/fixtures`);
  return path;
}

/** Returns the remaining fixtures whose teams are known, each with `home` and `away` names. */
export async function listPlayableFixtures(organiser: Player, path: string) {
  const { entrants } = await organiser.get(path);
  const getName = (id: string) => entrants.find(entrant => entrant.id === id).name;
  const { items } = await organiser.get(`${path}/fixtures?filter=remaining&limit=100`);
  return items
    .filter(fixture => fixture.canOpen)
    .map(fixture => ({ ...fixture, home: getName(fixture.homeEntrantId), away: getName(fixture.awayEntrantId) }));
}

/** Enters `getScore(fixture)` for every playable fixture, through the API. */
export async function enterResults(organiser: Player, path: string, getScore: (fixture) => [number, number]) {
  for (const fixture of await listPlayableFixtures(organiser, path)) {
    const [home, away] = getScore(fixture);
    await organiser.put(`/fixtures/${fixture.id}/result`, { score: { home, away } });
  }
}

export async function pressRepeatedly(page: Page, buttonName: string, pressCount: number) {
  for (let index = 0; index < pressCount; index += 1) {
    await page.getByRole('button', { name: buttonName, exact: true }).click();
  }
}

export async function saveResult(page: Page) {
  await page.getByRole('button', { name: 'Save result' }).click();
  await expect(page.getByRole('button', { name: 'Save result' })).toBeHidden();
}

/** Opens the details sheet of a fixture from Home, through Create match. */
export async function selectFixture(page: Page, fixtureName: string) {
  await getButton(page, 'Create match').click();
  await page.getByRole('radio', { name: 'Tournament fixture' }).click();
  await getButton(page, fixtureName).click();
}

/** Opens the match of a fixture from Home, and kicks off. */
export async function kickOffFixture(page: Page, fixtureName: string) {
  await selectFixture(page, fixtureName);
  await getButton(page, 'Open match').click();
  await getButton(page, 'Record match').click();
  await getButton(page, 'Kick off').click();
}
