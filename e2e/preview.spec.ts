import { createPlayer, expect, test } from './support/fixtures';
import { buildGuestLineup, scheduleMatch } from './support/scheduledMatch';

const LINEUPS = {
  home: buildGuestLineup('1-2-1', ['Ada', 'Bea', 'Cal', 'Dev', 'Eli']),
  away: buildGuestLineup('1-2-1', ['Fin', 'Gus', 'Hal', 'Ivy', 'Jo']),
};
const UNAVAILABLE_TEXT = 'Preview unavailable, try later';

async function setUpMatch(sides = ['home', 'away']) {
  const player = await createPlayer();
  const match = await scheduleMatch(player);
  const saveLineup = (side, lineup = LINEUPS[side]) => player.put(`${match.path}/lineups/${side}`, lineup);
  for (const side of sides) {
    await saveLineup(side);
  }
  const setGeneratorMode = mode => player.put(`/dev${match.path}/preview-generator`, { mode });
  return { player, path: match.path, saveLineup, setGeneratorMode };
}

const getOdds = page => page.getByRole('img', { name: /^Reds win/ });

test('saved line-ups give percentages that sum to 100 and two spotlights per side', async ({ openPhone }) => {
  const { player, path, saveLineup } = await setUpMatch([]);
  for (const [side, sideName] of Object.entries({ home: 'Red', away: 'Blue' })) {
    const participants = [];
    for (const participant of LINEUPS[side].participants) {
      const { id } = await createPlayer({ displayName: `${participant.guestName} ${sideName}` });
      participants.push({ ...participant, userId: id, guestName: null });
    }
    await saveLineup(side, { ...LINEUPS[side], participants });
  }

  const { page } = await openPhone({ player, path });

  const percentages = (await getOdds(page).innerText()).match(/\d+(?=%)/g).map(Number);
  expect(percentages).toHaveLength(3);
  expect(percentages[0] + percentages[1] + percentages[2]).toBe(100);
  await expect(page.getByRole('button', { name: /Red, Reds, No recorded matches yet/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /Blue, Blues, No recorded matches yet/ })).toHaveCount(2);
});

test('an unreachable generator gives "Preview unavailable, try later", and a retry recovers', async ({ openPhone }) => {
  const { player, path, setGeneratorMode } = await setUpMatch();
  await setGeneratorMode('unreachable');
  const { page } = await openPhone({ player, path });
  await expect(page.getByText(UNAVAILABLE_TEXT)).toBeVisible();

  await setGeneratorMode('fixed');
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getOdds(page)).toHaveAccessibleName('Reds win 52%, draw 19%, Blues win 29%');
});

test('a preview request without an answer gives up after 15 seconds', async ({ openPhone }) => {
  const { player, path } = await setUpMatch();
  const phone = await openPhone({ player, path: null });
  const { page } = phone;
  await page.clock.install();
  await phone.stallRequests(`${path}/preview`);
  const previewRequest = page.waitForRequest(`**${path}/preview`);
  await phone.open(path);
  await previewRequest;

  await page.clock.fastForward(15_000);

  await expect(page.getByText(UNAVAILABLE_TEXT)).toBeVisible();
});

test('a match without a line-up says why it has no preview and links to Line-up', async ({ openPhone }) => {
  const { player, path } = await setUpMatch([]);
  const { page } = await openPhone({ player, path });
  await expect(page.getByText(/needs at least one saved line-up/)).toBeVisible();

  await page.getByRole('button', { name: 'Set line-up', exact: true }).click();

  await expect(page.getByRole('radiogroup', { name: 'Formation' })).toBeVisible();
});

test('one line-up is enough for a preview on request', async ({ openPhone }) => {
  const { player, path } = await setUpMatch(['home']);
  const { page } = await openPhone({ player, path });

  await page.getByRole('button', { name: 'Generate preview now' }).click();

  await expect(page.getByText('Blues haven’t announced a line-up.')).toBeVisible();
});

test('a changed line-up marks an open preview as outdated, with the time until it can be regenerated', async ({
  openPhone,
}) => {
  const { player, path, saveLineup } = await setUpMatch();
  const { page } = await openPhone({ player, path });
  await expect(getOdds(page)).toBeVisible();

  await saveLineup('away', buildGuestLineup('1-2-1', ['Fin', 'Gus', 'Hal', 'Ivy', 'Kit']));

  await expect(page.getByText('The line-ups have changed since this preview was made.')).toBeVisible();
  await expect(page.getByText('You can regenerate it in 60 min')).toBeVisible();
});
