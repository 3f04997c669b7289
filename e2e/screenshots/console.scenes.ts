import { randomUUID } from 'node:crypto';
import { createPlayer } from '../support/api';
import {
  buildLineupsWith,
  chooseOption,
  createRatedPlayers,
  GUEST_LINEUPS,
  pressButton,
  recordCard,
  startMatch,
} from '../support/recording';
import { defineScene, expect } from '../support/scenes';
import { buildGoal, LONG_SIDE_NAMES, scheduleMatch } from '../support/scheduledMatch';

const deviceId = randomUUID();
const RECORDER = { player: { displayName: 'Rafa Silva' }, deviceId };
const SIDES = {
  home: { name: 'Hackney Wick', colours: ['#E11D48', '#FFFFFF'] },
  away: { name: 'Canal Rovers', colours: ['#2563EB', '#FACC15'] },
};

async function openConsole({ phone, page, player }, options = {}) {
  const match = await startMatch(player, { deviceId, elapsedSec: 1122, ...SIDES, ...options });
  await match.sendCommands(
    { ...buildGoal('home', 'DamiOkafor', { assistId: 'RafaSilva' }), elapsedSec: 330 },
    { ...buildGoal('away', 'IvanNovak', { tags: ['penalty'] }), elapsedSec: 800 },
    { ...buildGoal('home', 'RafaSilva', { tags: ['long_range'], golazo: true }), elapsedSec: 1010 },
  );
  await phone.open(`${match.path}/console`);
  await expect(page.getByRole('timer')).toBeVisible();
  return match;
}

defineScene('console', { ...RECORDER, main: true }, async context => {
  const { page, capture } = context;
  await openConsole(context);
  for (const [suffix, buttonName] of [
    ['penalty', 'Penalty, Canal Rovers'],
    ['card', 'Card, Hackney Wick'],
    ['sub', 'Sub, Canal Rovers'],
    ['added-time', 'Add time'],
    ['menu', 'More options'],
    ['timeline', /^Last event/],
  ] as const) {
    await pressButton(page, buttonName);
    await capture(suffix);
    await pressButton(page, 'Close');
  }
  await pressButton(page, 'More options');
  await pressButton(page, 'Abandon match');
  await capture('abandon');
  await pressButton(page, 'Cancel');
});

defineScene('console-goal', { ...RECORDER, main: true }, async context => {
  const { page } = context;
  await openConsole(context);
  await pressButton(page, 'Goal, Hackney Wick');
  await chooseOption(page, 'Who scored?', 'Rafa Silva');
  await chooseOption(page, 'Assist', 'Okafor');
  await page.getByRole('checkbox', { name: 'Long range' }).click();
  await page.getByRole('switch', { name: 'Golazo' }).click();
});

defineScene('celebration-golazo', { ...RECORDER, reducedMotion: 'no-preference' }, async context => {
  const { page } = context;
  await page.clock.install();
  await openConsole(context);
  await pressButton(page, 'Goal, Hackney Wick');
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  await chooseOption(page, 'Who scored?', 'Rafa Silva');
  await page.clock.pauseAt(Date.now() + 5000);
  await page.getByRole('switch', { name: 'Golazo' }).click();
  await page.clock.runFor(700);
});

defineScene('console-offline', RECORDER, async context => {
  const { phone, page, capture } = context;
  await openConsole(context);
  await phone.setOnline(false);
  await recordCard(page, 'Hackney Wick', 'Tom Reid');
  await recordCard(page, 'Canal Rovers', 'Ben Adler');
  await capture('waiting');

  await pressButton(page, 'End half');
  await capture('half-time');
  await pressButton(page, 'Full time');
  await page.getByRole('checkbox', { name: 'Cal Doyle' }).click();
  await capture('final-whistle');
  await pressButton(page, 'Finish match');
  await expect(page.getByRole('heading', { name: 'Full time' })).toBeVisible();
});

defineScene('console-long-names', { ...RECORDER, main: true }, context =>
  openConsole(context, { ...LONG_SIDE_NAMES, elapsedSec: 1290 }),
);

defineScene('console-rejected', RECORDER, async context => {
  const { phone, page, capture } = context;
  const match = await openConsole(context);
  await phone.stubRequests(/commands$/, { code: 'MATCH_VOIDED', message: 'Injected by the test' }, 409);
  await recordCard(page, 'Hackney Wick', 'Tom Reid');
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
  await phone.open('/');
  await expect(page.getByRole('button', { name: 'Review' })).toBeVisible();
  await capture('home');
  await phone.open(`${match.path}/console`);
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
});

defineScene('console-taken-over', RECORDER, async context => {
  const { phone, page, player, capture } = context;
  const teammate = await createPlayer({ displayName: 'Dami Okafor' });
  const match = await openConsole(context, { lineups: buildLineupsWith([player, teammate]) });
  await pressButton(page, 'More options');
  await pressButton(page, 'Hand over recording');
  await capture('hand-over');
  await pressButton(page, 'Close');

  await phone.setOnline(false);
  await recordCard(page, 'Hackney Wick', 'Tom Reid');
  await player.post(`${match.path}/take-over`, { deviceId: randomUUID() });
  await phone.setOnline(true);
  await expect(page.getByRole('button', { name: 'Take back and send' })).toBeVisible();
});

defineScene('console-ready', { ...RECORDER, main: true }, async ({ phone, page, player }) => {
  const match = await scheduleMatch(player, { deviceId, ...SIDES });
  await match.sendCommands({ kind: 'changeLineup', side: 'home', lineup: GUEST_LINEUPS.home });
  await phone.open(`${match.path}/console`);
  await expect(page.getByRole('button', { name: 'Kick off' })).toBeVisible();
});

defineScene('console-loading', RECORDER, async ({ phone, page, capture }) => {
  await phone.failRequests(/^\/matches\/.{36}$/);
  await phone.open(`/matches/${randomUUID()}/console`);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');
  await phone.stallRequests(/^\/matches\/.{36}$/);
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScene('enter-result', { ...RECORDER, main: true }, async ({ phone, page, player }) => {
  const match = await scheduleMatch(player, { deviceId, ...SIDES });
  await phone.open(`${match.path}/result`);
  await pressButton(page, 'Increase Hackney Wick goals');
  await pressButton(page, 'Increase Canal Rovers goals');
  await page.getByRole('switch', { name: 'Penalty shoot-out' }).click();
});

defineScene('full-time', { ...RECORDER, main: true }, async context => {
  const { phone, page, player, capture } = context;
  const [, ...otherPlayers] = await createRatedPlayers();
  const match = await openConsole(context, { lineups: buildLineupsWith([player, ...otherPlayers]) });
  await match.sendCommands({ kind: 'finish', elapsedSec: 1200 });
  await phone.open(`${match.path}/console`);
  await expect(page.getByRole('heading', { name: 'Correct result' })).toBeVisible();
  await capture('correction');
  await pressButton(page, /Add an event/);
  await capture('add-event');
  await pressButton(page, 'Close');
  await pressButton(page, /Dami Okafor/);
  await capture('edit-event');

  await phone.open(`${match.path}/full-time`);
  await expect(page.getByText('Rating changes')).toBeVisible();
});
