import { randomUUID } from 'node:crypto';
import { pressButton } from '../support/recording';
import { defineScene, expect } from '../support/scenes';

const EVERY_PATH_EXCEPT_ACCOUNT = /^\/(?!me$)/;
const PLAYER_LOOKING_FOR_GAME = { email: 'eli.stone@rondo.example' };

/** The screens whose loading, error and offline states are not part of their feature's scenes. */
const PATHS_BY_SCREEN = {
  matches: '/matches',
  'match-detail': `/matches/${randomUUID()}`,
  lineup: `/matches/${randomUUID()}/lineup`,
  'full-time': `/matches/${randomUUID()}/full-time`,
  'enter-result': `/matches/${randomUUID()}/result`,
  chats: '/chats',
  notifications: '/notifications',
  'circle-requests': '/circle/requests',
  'player-search': '/players',
  teams: '/teams',
  'team-roster': `/teams/${randomUUID()}/roster`,
  'team-invite': '/invites/sample-token',
  tournaments: '/tournaments',
  balance: `/matches/${randomUUID()}/balance`,
  'open-games': '/games',
  guests: '/guests',
  'guest-claim': '/claims/sample-token',
};

for (const [screen, path] of Object.entries(PATHS_BY_SCREEN)) {
  defineScene(`${screen}-no-data`, { player: PLAYER_LOOKING_FOR_GAME }, async ({ phone, page, capture }) => {
    await phone.stallRequests(EVERY_PATH_EXCEPT_ACCOUNT);
    await phone.open(path);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await capture('loading');

    await phone.failRequests(EVERY_PATH_EXCEPT_ACCOUNT);
    await phone.open(path);
    await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
    await capture('error');

    await phone.restoreRequests();
    await phone.setOnline(false);
    await pressButton(page, 'Try again');
    await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  });
}
