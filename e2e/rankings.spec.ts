import { expect, test } from './support/fixtures';
import { createPlayersInNewCity, kickOffRatedMatch } from './support/ratedMatch';
import { buildGoal } from './support/scheduledMatch';

const NAMES = ['Nils', 'Sam', 'Rafa', 'Owen', 'Ben', 'Ivan'];

async function openCityRanking(openPhone, player) {
  const phone = await openPhone({ player, path: '/rankings' });
  await phone.page.getByRole('radio', { name: 'City' }).click();
  await expect(phone.page.getByText(/^Town \w+ · /)).toBeVisible();
  return phone;
}

test('an open ranking shows the winner rise by 12 plus bonuses when the match finishes', async ({ openPhone }) => {
  const players = await createPlayersInNewCity(NAMES);
  const scorer = players[2];
  const match = await kickOffRatedMatch(players);
  const { page } = await openCityRanking(openPhone, scorer);
  await expect(page.getByRole('button', { name: /^Your rank: 3rd, rating 1000/ })).toBeVisible();

  await match.sendCommands(buildGoal('home', scorer.id), buildGoal('home', scorer.id), { kind: 'finish' });

  await expect(page.getByRole('button', { name: /^Your rank: 1st, rating 1016/ })).toBeVisible();
  await expect(page.getByRole('button', { name: '1st, Rafa, rating 1016' })).toBeVisible();
});

test('a ranking catches up on a result that arrived while the phone was offline', async ({ openPhone }) => {
  const players = await createPlayersInNewCity(NAMES);
  const match = await kickOffRatedMatch(players);
  const phone = await openCityRanking(openPhone, players[5]);
  await phone.setOnline(false);

  await match.sendCommands(buildGoal('home', null), { kind: 'finish' });
  await phone.setOnline(true);

  await expect(phone.page.getByRole('button', { name: /^Your rank: \w+, rating 988/ })).toBeVisible();
});

test('the pinned row jumps to a distant rank, from where the list scrolls both ways', async ({ openPhone }) => {
  const players = await createPlayersInNewCity(Array.from({ length: 110 }, (_, index) => `Player ${index + 1}`));
  const { page } = await openCityRanking(openPhone, players[69]);
  const getRow = rank => page.getByRole('button', { name: new RegExp(`, Player ${rank}, rating`) });
  const scrollToRow = (rank, deltaY) =>
    expect(async () => {
      await page.mouse.move(195, 400);
      await page.mouse.wheel(0, deltaY);
      await expect(getRow(rank)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [50] });

  await page.getByRole('button', { name: /^Your rank: 70th/ }).click();

  await expect(getRow(66)).toBeAttached();
  await expect(getRow(70)).toBeInViewport();
  await scrollToRow(110, 1500);
  await scrollToRow(1, -1500);
});

test("a row opens the player's profile", async ({ openPhone }) => {
  const players = await createPlayersInNewCity(NAMES);
  const { page } = await openCityRanking(openPhone, players[0]);

  await page.getByRole('button', { name: /^5th, Ben/ }).click();

  await expect(page.getByRole('heading', { name: 'Ben' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'City rank: 5th' })).toBeVisible();
});

test('pressing the open tab scrolls the ranking to the podium', async ({ openPhone }) => {
  const players = await createPlayersInNewCity(Array.from({ length: 20 }, (_, index) => `Player ${index + 1}`));
  const { page } = await openCityRanking(openPhone, players[19]);
  const leader = page.getByRole('button', { name: /^1st, Player 1,/ });
  await page.getByRole('button', { name: /^Your rank: 20th/ }).click();
  await expect(page.getByRole('button', { name: /^20th, Player 20,/ })).toBeInViewport({ ratio: 1 });

  await page.getByRole('tab', { name: 'Rankings' }).click();

  await expect(leader).toBeInViewport();
});

test('Back to top leaves a distant rank for the podium', async ({ openPhone }) => {
  const players = await createPlayersInNewCity(Array.from({ length: 70 }, (_, index) => `Player ${index + 1}`));
  const { page } = await openCityRanking(openPhone, players[69]);
  await page.getByRole('button', { name: /^Your rank: 70th/ }).click();
  await expect(page.getByRole('button', { name: /^70th, Player 70,/ })).toBeInViewport();

  await page.getByRole('button', { name: 'Back to top' }).click();

  await expect(page.getByRole('button', { name: /^1st, Player 1,/ })).toBeInViewport();
});

test('a ranking of two players leads to the player search', async ({ openPhone }) => {
  const [player] = await createPlayersInNewCity(['Nils', 'Sam']);
  const { page } = await openCityRanking(openPhone, player);

  await page.getByRole('button', { name: /^Find players/ }).click();

  await expect(page.getByLabel('Search by name')).toBeVisible();
});
