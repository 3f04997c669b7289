import { randomUUID } from 'node:crypto';
import { createPlayer } from '../support/api';
import {
  buildLineupsWith,
  chooseOption,
  GUEST_LINEUPS,
  pressButton,
  recordCard,
  startMatch,
} from '../support/recording';
import { FULL_SIZE_LINEUP, LONG_PLAYER_NAME, openConsole, RECORDER, SAMPLE_SIDES } from '../support/sampleMatch';
import { defineScene, expect } from '../support/scenes';
import { buildGuestLineup, LONG_SIDE_NAMES, scheduleMatch } from '../support/scheduledMatch';

const { deviceId } = RECORDER;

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
  await pressButton(page, 'Keep playing');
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
  await expect(page.getByRole('button', { name: 'Start 2nd half' })).toBeEnabled();
  await capture('half-time');
  await pressButton(page, 'Full time');
  await page.getByRole('checkbox', { name: 'Cal Doyle' }).click();
  await capture('final-whistle');
  await pressButton(page, 'Finish match');
  await expect(page.getByRole('heading', { name: 'Full time' })).toBeVisible();
});

defineScene('console-no-signal', { ...RECORDER, main: true }, async context => {
  await openConsole(context);
  await context.phone.setOnline(false);
  await expect(context.page.getByText(/^No signal/)).toBeVisible();
});

defineScene('console-long-names', { ...RECORDER, main: true }, context =>
  openConsole(context, { ...LONG_SIDE_NAMES, elapsedSec: 1290 }),
);

defineScene('console-rejected', RECORDER, async context => {
  const { phone, page, capture } = context;
  const match = await openConsole(context);
  await phone.stubRequests(/commands$/, { code: 'MATCH_VOIDED', message: 'Injected by the test' }, 409);
  await recordCard(page, 'Hackney Wick', 'Tom Reid');
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  await phone.open('/');
  await expect(page.getByRole('button', { name: 'Review' })).toBeVisible();
  await capture('home');
  await phone.open(`${match.path}/console`);
  await pressButton(page, 'Discard');
  await capture('discard');
  await pressButton(page, 'Cancel');
});

defineScene('console-rejected-event', { ...RECORDER, main: true }, async context => {
  const { phone, page, capture } = context;
  await openConsole(context);
  await phone.stubRequests(/commands$/, { code: 'FORBIDDEN', message: 'Injected by the test' }, 403);
  await recordCard(page, 'Hackney Wick', 'Tom Reid');
  await pressButton(page, 'Discard');
  await capture('discard');
  await pressButton(page, 'Cancel');
});

defineScene('console-other-recorder', { ...RECORDER, main: true }, async context => {
  const { page, player, capture } = context;
  const teammate = await createPlayer({ displayName: LONG_PLAYER_NAME });
  const lineups = buildLineupsWith([player, teammate], { home: FULL_SIZE_LINEUP, away: null });
  await openConsole(context, { format: 11, lineups });
  await pressButton(page, 'More options');
  await pressButton(page, 'Hand over recording');
  await pressButton(page, /^Maximilian/);
  await capture('hand-over');
  await pressButton(page, 'Hand over');
  await pressButton(page, 'Take back');
  await capture('take-back');
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('status')).toHaveCount(0);
});

defineScene('console-goal-11v11', { ...RECORDER, main: true }, async context => {
  const { page } = context;
  await openConsole(context, { format: 11, lineups: { home: FULL_SIZE_LINEUP, away: null } });
  await pressButton(page, 'Goal, Hackney Wick');
  await chooseOption(page, 'Who scored?', LONG_PLAYER_NAME);
  await chooseOption(page, 'Assist', 'Phil Neville');
});

defineScene('console-own-goal', RECORDER, async context => {
  const { page, capture } = context;
  await openConsole(context);
  await pressButton(page, 'Goal, Hackney Wick');
  await page.getByRole('checkbox', { name: 'Own goal' }).click();
  await pressButton(page, 'Close');
  await capture('discard');
  await pressButton(page, 'Keep editing');
});

defineScene('console-empty-states', RECORDER, async ({ phone, page, player, capture }) => {
  const lineups = { home: buildGuestLineup('1-2-1', ['Ana', 'Ben', 'Cal', 'Dev', 'Eve']), away: null };
  const match = await startMatch(player, { deviceId, ...SAMPLE_SIDES, lineups, elapsedSec: 200 });
  await phone.open(`${match.path}/console`);
  for (const [suffix, ...buttonNames] of [
    ['empty-timeline', /^Last event/],
    ['empty-bench', 'Sub, Hackney Wick'],
    ['sub-no-lineup', 'Sub, Canal Rovers'],
    ['hand-over-empty', 'More options', 'Hand over recording'],
  ] as const) {
    for (const buttonName of buttonNames) {
      await pressButton(page, buttonName);
    }
    await capture(suffix);
    await pressButton(page, 'Close');
  }
  await pressButton(page, 'Pause');
  await capture('paused');
  await pressButton(page, 'Goal, Canal Rovers');
});

defineScene('console-shoot-out', { ...RECORDER, main: true }, async ({ phone, page, player }) => {
  const match = await startMatch(player, { deviceId, ...SAMPLE_SIDES, elapsedSec: 1190 });
  await phone.open(`${match.path}/console`);
  await pressButton(page, 'More options');
  await pressButton(page, 'Finish match');
  await page.getByRole('switch', { name: 'Penalty shoot-out' }).click();
  await pressButton(page, 'Finish match');
  await expect(page.getByText('A shoot-out can’t end level.')).toBeVisible();
});

defineScene('console-abandoned', RECORDER, async context => {
  const { page } = context;
  await openConsole(context);
  await pressButton(page, 'More options');
  await pressButton(page, 'Abandon match');
  await pressButton(page, 'Abandon');
  await expect(page.getByRole('button', { name: 'Resume match' })).toBeVisible();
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
  const match = await scheduleMatch(player, { deviceId, ...SAMPLE_SIDES });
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
