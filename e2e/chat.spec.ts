import { createPlayer, expect, test } from './support/fixtures';
import { createPlayersInNewCity } from './support/ratedMatch';
import { pressButton } from './support/recording';
import {
  launchFromNotification,
  listTrayNotifications,
  sendMessages,
  typeAndSend,
  waitForPushRegistration,
} from './support/social';

const createPair = () => Promise.all(['Ana Ferreira', 'Ben Adler'].map(displayName => createPlayer({ displayName })));

test('a message to an unconnected player reaches them as a push and a thread', async ({ openPhone }) => {
  const [ana, ben] = await createPair();
  const benPhone = await openPhone({ player: ben, device: { permissionAnswer: 'granted' }, path: '/chats' });
  await pressButton(benPhone.page, 'Turn on');
  await waitForPushRegistration(ben);
  const anaPhone = await openPhone({ player: ana, path: `/players/${ben.id}` });

  await pressButton(anaPhone.page, 'Message');
  await typeAndSend(anaPhone, 'Know a keeper?');

  await expect
    .poll(() => listTrayNotifications(benPhone))
    .toMatchObject([{ title: 'Ana Ferreira', body: 'Know a keeper?' }]);
  await pressButton(benPhone.page, 'Ana Ferreira, Know a keeper?, 1 unread');
  await expect(benPhone.page.getByRole('button', { name: /^Know a keeper\?/ })).toBeVisible();
  await expect(anaPhone.page.getByRole('button', { name: /^You: Know a keeper\?.*Read$/ })).toBeVisible();
});

test('a message in the open thread appears without a push', async ({ openPhone }) => {
  const [ana, ben] = await createPair();
  const phone = await openPhone({ player: ben, path: `/chats/${ana.id}` });
  await expect(phone.page.getByText('Say hello')).toBeVisible();

  await sendMessages(ana, ben, 'First', 'Second');

  await expect(phone.page.getByRole('button', { name: /^Second/ })).toBeVisible();
  await expect.poll(() => ben.get('/me/unread-counts')).toMatchObject({ messageCount: 0, notificationCount: 0 });
  expect(await listTrayNotifications(phone)).toEqual([]);
});

test('a notification opens its thread from a cold start', async ({ openPhone }) => {
  const [ana, ben] = await createPair();
  const phone = await openPhone({ player: ben, path: `/chats/${ana.id}` });
  await typeAndSend(phone, 'Free on Tuesday?');
  await expect(phone.page.getByRole('button', { name: /Sent$/ })).toBeVisible();
  await pressButton(phone.page, 'Back');
  await sendMessages(ana, ben, 'Count me in');
  await expect.poll(() => listTrayNotifications(phone)).toHaveLength(1);
  const [notification] = await listTrayNotifications(phone);

  await launchFromNotification(phone, notification.path);

  await expect(phone.page.getByRole('button', { name: /^Count me in/ })).toBeVisible();
});

test('a message written without signal survives a restart and is sent once', async ({ openPhone }) => {
  const [ana, ben] = await createPair();
  const phone = await openPhone({ player: ana, path: `/chats/${ben.id}` });
  await expect(phone.page.getByText('Say hello')).toBeVisible();
  await phone.setOnline(false);

  await typeAndSend(phone, 'Running late');
  await expect(phone.page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.open(`/chats/${ben.id}`);
  await expect(phone.page.getByRole('button', { name: /Running late.*Not sent$/ })).toBeVisible();
  await phone.setOnline(true);

  await expect(phone.page.getByRole('button', { name: /Running late.*, Sent$/ })).toBeVisible();
  expect((await ben.get(`/chats/with/${ana.id}`)).items).toHaveLength(1);
});

test('the 31st message in a minute stays in the thread with Retry', async ({ openPhone }) => {
  const [ana, ben] = await createPair();
  const phone = await openPhone({ player: ana, path: `/chats/${ben.id}` });
  await expect(phone.page.getByText('Say hello')).toBeVisible();
  await sendMessages(ana, ben, ...Array.from({ length: 30 }, (_, index) => `Message ${index + 1}`));

  await typeAndSend(phone, 'One more');

  await expect(phone.page.getByText('You’re sending very fast. Wait a minute.')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('earlier messages load as the thread is scrolled', async ({ openPhone }) => {
  const [ana, ben] = await createPair();
  const buildTexts = (prefix: string) => Array.from({ length: 20 }, (_, index) => `${prefix} ${index + 1}`);
  await sendMessages(ana, ben, ...buildTexts('Old'));
  await sendMessages(ben, ana, ...buildTexts('New'));
  const { page } = await openPhone({ player: ana, path: `/chats/${ben.id}` });
  await page.getByText('New 20', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Old 1', { exact: true })).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('a draft is kept after leaving the thread', async ({ openPhone }) => {
  const [ana, ben] = await createPair();
  const { page } = await openPhone({ player: ana, path: `/players/${ben.id}` });
  await pressButton(page, 'Message');
  await page.getByRole('textbox', { name: 'Message' }).fill('Half a thought');

  await pressButton(page, 'Back');
  await pressButton(page, 'Message');

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Half a thought');
});

test('the chat list shows a draft', async ({ openPhone }) => {
  const [ana, ben] = await createPair();
  await sendMessages(ana, ben, 'Rematch?');
  const { page } = await openPhone({ player: ana, path: '/chats' });
  await pressButton(page, /^Ben Adler/);

  await page.getByRole('textbox', { name: 'Message' }).fill('Half a thought');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Ben Adler, Draft: Half a thought' })).toBeVisible();
});

test('New chat opens the thread of the chosen player, and Back returns to the chat list', async ({ openPhone }) => {
  const [ana] = await createPlayersInNewCity(['Ana Ferreira', 'Quentin Yardley']);
  const phone = await openPhone({ player: ana, path: '/chats' });

  await pressButton(phone.page, 'New chat');
  await pressButton(phone.page, /^Quentin Yardley/);
  await typeAndSend(phone, 'Know a keeper?');
  await pressButton(phone.page, 'Back');

  await expect(phone.page.getByRole('button', { name: 'Quentin Yardley, You: Know a keeper?' })).toBeVisible();
});

test('messages written without signal share one Retry and arrive in order', async ({ openPhone }) => {
  const [ana, ben] = await createPair();
  const phone = await openPhone({ player: ana, path: `/chats/${ben.id}` });
  await expect(phone.page.getByText('Say hello')).toBeVisible();
  await phone.setOnline(false);

  await typeAndSend(phone, 'First');
  await typeAndSend(phone, 'Second');
  await expect(phone.page.getByRole('button', { name: /Not sent$/ })).toHaveCount(2);
  await pressButton(phone.page, 'Retry');
  await phone.setOnline(true);

  await expect
    .poll(() => ben.get(`/chats/with/${ana.id}`))
    .toMatchObject({ items: [{ text: 'Second' }, { text: 'First' }] });
});

test('a thread that is not on the phone names its player without signal', async ({ openPhone }) => {
  const [ana, ben] = await createPair();
  await sendMessages(ana, ben, 'Rematch?');
  const phone = await openPhone({ player: ana, path: '/chats' });
  await expect(phone.page.getByText('Ben Adler')).toBeVisible();
  await phone.setOnline(false);

  await pressButton(phone.page, /^Ben Adler/);

  await expect(phone.page.getByRole('heading', { name: 'Ben Adler' })).toBeVisible();
});
