import { createPlayer, expect, test } from './support/fixtures';
import {
  buildLineupsWith,
  chooseOption,
  createRatedPlayers,
  finishMatch,
  getScore,
  listTimelineRows,
  pressButton,
  recordCard,
  recordGoal,
  startMatch,
} from './support/recording';
import { buildGoal, buildGuestLineup } from './support/scheduledMatch';

async function openConsoleAndViewer(openPhone, matchOptions = {}) {
  const match = await startMatch(await createPlayer(), matchOptions);
  const { page } = await openPhone(match.phoneOptions);
  const { page: viewerPage } = await openPhone({ player: await createPlayer(), path: match.path });
  await expect(getScore(viewerPage, 0, 0)).toBeVisible();
  return { page, viewerPage };
}

test('a golazo makes it 1–0 and shows its icon in the viewer’s timeline', async ({ openPhone }) => {
  const { page, viewerPage } = await openConsoleAndViewer(openPhone);

  await pressButton(page, 'Goal, Reds');
  await chooseOption(page, 'Who scored?', 'Rafa Silva');
  await page.getByRole('switch', { name: 'Golazo' }).click();
  await pressButton(page, 'Done');

  await expect(getScore(page, 1, 0)).toBeVisible();
  await expect(getScore(viewerPage, 1, 0)).toBeVisible();
  await expect(viewerPage.getByRole('img', { name: 'Golazo' })).toBeVisible();
});

test('Undo returns to 0–0 and greys the goal as undone', async ({ openPhone }) => {
  const { page, viewerPage } = await openConsoleAndViewer(openPhone);
  await recordGoal(page, 'Reds', 'Rafa Silva');
  await expect(getScore(viewerPage, 1, 0)).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getScore(page, 0, 0)).toBeVisible();
  await expect(getScore(viewerPage, 0, 0)).toBeVisible();
  const undoneRow = viewerPage.getByRole('group', { name: /Goal, Rafa.*Undone/ });
  await expect(undoneRow.getByText(/^Rafa/)).toHaveCSS('text-decoration-line', 'line-through');
});

test('46:30 of a 45-minute half with 2 added shows 45+2’', async ({ openPhone }) => {
  const { page, viewerPage } = await openConsoleAndViewer(openPhone, { halfMinutes: 45, elapsedSec: 46 * 60 + 30 });

  await pressButton(page, 'Add time');
  await pressButton(page, 'Increase Minutes to add');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: '+2 min' })).toBeVisible();
  await expect(page.getByText("45+2'").filter({ visible: true })).toBeVisible();
  await expect(viewerPage.getByText("45+2'").filter({ visible: true })).toBeVisible();
});

test('a win against an equal side adds 12 plus bonuses, and Rankings show it at once', async ({ openPhone }) => {
  const city = `Testville ${Date.now()}`;
  const players = await createRatedPlayers({ city });
  const match = await startMatch(players[0], { lineups: buildLineupsWith(players) });
  const { page } = await openPhone(match.phoneOptions);
  const { page: viewerPage } = await openPhone({ player: players[3], path: '/rankings' });
  await viewerPage.getByText('City', { exact: true }).click();
  await expect(viewerPage.getByLabel(/Rafa Silva, rating 1,?000/).first()).toBeVisible();

  await recordGoal(page, 'Reds', 'Rafa Silva');
  await finishMatch(page);

  await expect(page.getByLabel('Rating 1000 to 1014, +14')).toBeVisible();
  await expect(viewerPage.getByLabel(/1st, Rafa Silva, rating 1,?014/)).toBeVisible();
  await pressButton(page, 'See rankings');
  await expect(page.getByRole('button', { name: /rating 1,?014/ }).last()).toBeVisible();
});

test('an own goal counts for the side whose button was pressed', async ({ openPhone }) => {
  const { page, viewerPage } = await openConsoleAndViewer(openPhone);

  await pressButton(page, 'Goal, Reds');
  await page.getByRole('checkbox', { name: 'Own goal' }).click();
  await chooseOption(page, 'Which Blues player put it in?', 'Ben Adler');

  await expect(viewerPage.getByRole('group', { name: /Own goal, Ben.*1–0/ })).toBeVisible();
});

test('a penalty, a substitution and a second yellow reach the viewer', async ({ openPhone }) => {
  const { page, viewerPage } = await openConsoleAndViewer(openPhone);

  await pressButton(page, 'Penalty, Blues');
  await chooseOption(page, 'Who took it?', 'Ivan Novak');
  await chooseOption(page, 'What happened?', 'Saved');
  await pressButton(page, 'Sub, Reds');
  await chooseOption(page, 'Going off', 'Tom Reid');
  await chooseOption(page, 'Coming on', 'Bruno Costa');
  await recordCard(page, 'Blues', 'Jun Sato');
  await recordCard(page, 'Blues', 'Jun Sato');

  await expect
    .poll(() => listTimelineRows(viewerPage))
    .toEqual(
      [/Penalty saved, Ivan/, /Substitution, Bruno/, /Yellow card, Jun/, /Second yellow, Jun/].map(
        expect.stringMatching,
      ),
    );
});

test('an unknown scorer is filled in from the timeline', async ({ openPhone }) => {
  const { page, viewerPage } = await openConsoleAndViewer(openPhone);
  await recordGoal(page, 'Reds', 'Not sure');

  await pressButton(page, /^Last event/);
  await pressButton(page, /Goal, Reds, 1–0/);
  await chooseOption(page, 'Who scored?', 'Dami Okafor');
  await pressButton(page, 'Save');

  await expect(viewerPage.getByRole('group', { name: /Goal, Dami.*1–0/ })).toBeVisible();
});

test('undoing a substitution names the later goal that depends on it', async ({ openPhone }) => {
  const match = await startMatch(await createPlayer());
  const substitution = { type: 'sub', side: 'home', offId: 'TomReid', onId: 'BrunoCosta' };
  await match.sendCommands({ kind: 'recordEvent', details: substitution }, buildGoal('home', 'BrunoCosta'));
  const { page } = await openPhone(match.phoneOptions);

  await pressButton(page, /^Last event/);
  await pressButton(page, /Substitution/);
  await pressButton(page, 'Undo this event');

  await expect(page.getByRole('alert')).toContainText("That clashes with 1' Goal (Bruno Costa · Reds)");
});

test('the screen stays awake only while the match is in progress', async ({ openPhone }) => {
  const match = await startMatch(await createPlayer());
  const { page } = await openPhone(match.phoneOptions);
  const getHolderCount = () => page.evaluate(() => window.fakes.device.keepAwakeHolderCount);
  await expect.poll(getHolderCount).toBe(1);

  await pressButton(page, 'More options');
  await pressButton(page, 'Abandon match');
  await pressButton(page, 'Abandon');

  await expect.poll(getHolderCount).toBe(0);
});

test('closing a goal that has a tag but no scorer asks before dropping it', async ({ openPhone }) => {
  const { page } = await openPhone((await startMatch(await createPlayer())).phoneOptions);
  await pressButton(page, 'Goal, Reds');
  await page.getByRole('checkbox', { name: 'Header' }).click();

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');

  await expect(getScore(page, 1, 0)).toBeVisible();
});

test('a substitution without a bench leads to the line-up', async ({ openPhone }) => {
  const lineups = { home: buildGuestLineup('1-2-1', ['Ana', 'Ben', 'Cal', 'Dev', 'Eve']), away: null };
  const { page } = await openPhone((await startMatch(await createPlayer(), { lineups })).phoneOptions);

  await pressButton(page, 'Sub, Reds');
  await pressButton(page, 'Add a player');

  await expect(page.getByRole('heading', { name: /^Line-up/ })).toBeVisible();
});

test('the goal sheet keeps its button in view on a small phone', async ({ openPhone }) => {
  const { phoneOptions } = await startMatch(await createPlayer());
  const { page } = await openPhone({ ...phoneOptions, viewport: { width: 320, height: 480 } });

  await pressButton(page, 'Goal, Reds');

  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
});
