import { createPlayer, expect, test } from './support/fixtures';
import {
  enterResults,
  getButton,
  kickOffFixture,
  listPlayableFixtures,
  openTab,
  pressRepeatedly,
  saveResult,
  startTournament,
} from './support/tournaments';

/** From the Tournaments list to generated fixtures. `fillSettings` sets everything but the name. */
async function setUpTournament(page, teamNames: string[], fillSettings: () => Promise<void>) {
  await getButton(page, 'Tournaments').click();
  await getButton(page, 'Create tournament').click();
  await page.getByLabel('Name', { exact: true }).fill('Summer Sixes');
  await fillSettings();
  await getButton(page, 'Create tournament').click();
  await getButton(page, 'Type names').click();
  await page.getByLabel('Team names').fill(teamNames.join('\n'));
  await getButton(page, `Add ${teamNames.length} teams`).click();
  await expect(page.getByText(`${teamNames.length} of ${teamNames.length}`)).toBeVisible();
  await getButton(page, 'Generate fixtures').click();
  await expect(page.getByRole('tab', { name: 'Fixtures' })).toBeVisible();
}

/** `presses` maps a stepper's label to the number of times to increase it. */
async function enterResult(page, fixtureName: RegExp, presses: Record<string, number>) {
  await getButton(page, fixtureName).click();
  await getButton(page, /^(Enter|Correct) result/).click();
  for (const [label, pressCount] of Object.entries(presses)) {
    await pressRepeatedly(page, `Increase ${label}`, pressCount);
  }
  await saveResult(page);
}

test('a league of 4 teams has 6 fixtures, and a 2–1 result gives the winner 3 points', async ({ openPhone }) => {
  const { page } = await openPhone({ player: await createPlayer(), path: '/matches' });
  await setUpTournament(page, ['Reds', 'Blues', 'Greens', 'Whites'], () => pressRepeatedly(page, 'Decrease Teams', 4));

  await openTab(page, 'Fixtures');
  await expect(page.getByRole('button', { name: / v / })).toHaveCount(6);

  await enterResult(page, /^Reds v Whites/, { 'Reds goals': 1, 'Whites goals': 2 });
  await openTab(page, 'Table');
  await expect(getButton(page, '1, Whites, played 1, goal difference 1, points 3')).toBeVisible();
});

test('a knockout of 5 teams is a bracket of 8 with 3 byes', async ({ openPhone }) => {
  const { page } = await openPhone({ player: await createPlayer(), path: '/matches' });
  await setUpTournament(page, ['Reds', 'Blues', 'Greens', 'Whites', 'Golds'], async () => {
    await page.getByRole('radio', { name: 'Knockout', exact: true }).click();
    await pressRepeatedly(page, 'Decrease Teams', 3);
    await expect(page.getByText('4 fixtures · Bracket of 8 · 3 byes')).toBeVisible();
  });

  await expect(page.getByRole('heading', { name: 'Quarter-finals' })).toBeVisible();
  await expect(page.getByText('Bye', { exact: true })).toHaveCount(3);
  await expect(getButton(page, 'Whites v Golds')).toBeVisible();
});

test('a day of 10 teams on two pitches survives a withdrawal, a wrong score and a level semi-final', async ({
  openPhone,
}) => {
  test.slow();
  // The earlier name in the alphabet wins. Group A is Arrows, Dynamos, Eagles, Hornets and Irons.
  const teamNames = 'Arrows Badgers Comets Dynamos Eagles Foxes Giants Hornets Irons Jets'.split(' ');
  const organiser = await createPlayer();
  const { page } = await openPhone({ player: organiser, path: '/matches' });
  await setUpTournament(page, teamNames, async () => {
    await page.getByRole('radio', { name: 'Groups + knockout' }).click();
    await pressRepeatedly(page, 'Increase Teams', 2);
    await pressRepeatedly(page, 'Decrease Minutes a half', 5);
    await page.getByRole('switch', { name: 'Schedule times and pitches' }).click();
    await pressRepeatedly(page, 'Increase Pitches', 1);
    await expect(page.getByText('23 fixtures · Last kick-off 13:15')).toBeVisible();
  });
  const path = `/tournaments/${(await organiser.get('/tournaments')).items[0].id}`;
  const { page: spectatorPage } = await openPhone({ player: await createPlayer(), path });

  await test.step('a team withdraws, and its opponents are awarded 3–0', async () => {
    await getButton(page, /Jets, played/).click();
    await getButton(page, 'Withdraw from tournament').click();
    await getButton(page, 'Award their remaining fixtures').click();
    await expect(spectatorPage.getByLabel('5, Jets, played 4, goal difference -12, points 0')).toBeVisible();
  });

  await test.step('a wrong score sends the Eagles through', async () => {
    await enterResults(organiser, path, ({ home, away }) => {
      const isResultReversed = [home, away].sort().join() === 'Dynamos,Eagles';
      return home < away !== isResultReversed ? [1, 0] : [0, 1];
    });
    await openTab(spectatorPage, 'Bracket');
    await expect(spectatorPage.getByLabel('Badgers v Eagles, 12:45 · Pitch 1')).toBeVisible();
  });

  await test.step('the correction puts the Dynamos in their semi-final', async () => {
    await openTab(page, 'Fixtures');
    await page.getByRole('radio', { name: 'Results' }).click();
    await page.getByRole('radio', { name: 'Dynamos' }).click();
    await enterResult(page, /^(Dynamos 0, Eagles 1|Eagles 1, Dynamos 0)/, { 'Dynamos goals': 2 });
    await expect(spectatorPage.getByLabel('Badgers v Dynamos, 12:45 · Pitch 1')).toBeVisible();
  });

  await test.step('the remaining fixtures are delayed', async () => {
    await getButton(page, 'More options').click();
    await getButton(page, 'Delay remaining fixtures').click();
    await getButton(page, 'Delay by 10 min').click();
    await expect(spectatorPage.getByLabel('Badgers v Dynamos, 12:55 · Pitch 1')).toBeVisible();
  });

  await test.step('a level semi-final is decided on penalties', async () => {
    await openTab(page, 'Bracket');
    await enterResult(page, /^Badgers v Dynamos/, {
      'Badgers goals': 1,
      'Dynamos goals': 1,
      'Badgers penalties': 3,
      'Dynamos penalties': 4,
    });
    await expect(spectatorPage.getByText('1 (4)')).toBeVisible();
    await expect(spectatorPage.getByLabel(/^Dynamos v Winner SF 2/)).toBeVisible();
  });

  await test.step('the final gives a champion', async () => {
    await enterResult(page, /^Arrows v Comets/, { 'Arrows goals': 1 });
    await enterResult(page, /^Dynamos v Arrows/, { 'Dynamos goals': 2 });
    await getButton(spectatorPage, 'Champions: Dynamos').click();
    await expect(spectatorPage.getByRole('heading', { name: 'Dynamos' })).toBeVisible();
  });
});

test('a correction that would change a played final is refused with the reason', async ({ openPhone }) => {
  const organiser = await createPlayer();
  const path = await startTournament(organiser, ['Reds', 'Blues', 'Greens', 'Whites'], { format: 'knockout' });
  await enterResults(organiser, path, () => [1, 0]);
  await enterResults(organiser, path, () => [1, 0]);
  const { page } = await openPhone({ player: organiser, path });

  await getButton(page, /^Reds 1, Whites 0/).click();
  await getButton(page, 'Correct result').click();
  await pressRepeatedly(page, 'Increase Whites goals', 2);
  await getButton(page, 'Save result').click();

  await expect(page.getByText('That would change who plays in Reds v Blues, which has already started.')).toBeVisible();
});

test('the organiser picks the order of teams that are level on everything', async ({ openPhone }) => {
  const organiser = await createPlayer();
  const path = await startTournament(organiser, ['Reds', 'Blues', 'Greens'], { format: 'mixed' });
  await enterResults(organiser, path, () => [1, 0]);
  const { page } = await openPhone({ player: organiser, path });

  await getButton(page, 'Pick the order').click();
  await pressRepeatedly(page, 'Move Greens up', 2);
  await getButton(page, 'Save order').click();
  await openTab(page, 'Bracket');

  await expect(getButton(page, 'Greens v Reds')).toBeVisible();
});

test('a recorder opens a fixture from Create match, and a spectator’s table follows the goal', async ({
  openPhone,
}) => {
  const [organiser, recorder] = [await createPlayer(), await createPlayer()];
  const path = await startTournament(organiser, ['Reds', 'Blues']);
  const [fixture] = await listPlayableFixtures(organiser, path);
  await organiser.put(`/fixtures/${fixture.id}/recorder`, { userId: recorder.id });
  const { page: spectatorPage } = await openPhone({ player: await createPlayer(), path });
  const { page } = await openPhone({ player: recorder });

  await kickOffFixture(page, 'Reds v Blues');
  await getButton(page, /goal.*Blues|Blues.*goal/i).click();

  await expect(spectatorPage.getByLabel('1, Blues, played 1, goal difference 1, points 3')).toBeVisible();
  await expect(spectatorPage.getByText('Provisional: live scores are included.')).toBeVisible();
});
