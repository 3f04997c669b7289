import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { buildLiveMatch, MATCH_ID } from '../../../../../dev/testing/matchFixtures';
import { advanceTime, renderApp } from '../../../../../dev/testing/render';

const subscribeToBack = jest.spyOn(BackHandler, 'addEventListener');

async function pressAndroidBack() {
  const listeners = subscribeToBack.mock.calls.map(([, listener]) => listener).reverse();
  act(() => void listeners.some(listener => listener()));
  await advanceTime(50);
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(50);
}

function renderGoLive({ api = {}, permissionAnswer = 'granted' } = {}) {
  subscribeToBack.mockClear();
  const match = buildLiveMatch();
  return renderApp({
    url: `rondo://matches/${MATCH_ID}/go-live`,
    setUpServices: services => {
      services.device.permissionAnswer = permissionAnswer;
      services.streamGateway.exportOverlay = () => Promise.resolve('overlay');
    },
    api: {
      [`GET /matches/${MATCH_ID}`]: { ...match, permissions: { ...match.permissions, canStream: true } },
      'GET /me/youtube': { isAvailable: true, channelTitle: 'Sunday League TV', problem: null },
      ...api,
    },
  });
}

it('keeps the typed title when Android Back leaves the permission prompt', async () => {
  await renderGoLive({ permissionAnswer: 'blocked' });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Cup final');
  await pressButton('Open camera');
  expect(screen.getByText('Allow the camera and microphone')).toBeOnTheScreen();

  await pressAndroidBack();

  expect(screen.getByDisplayValue('Cup final')).toBeOnTheScreen();
});

it('returns from the camera to the form on Android Back', async () => {
  await renderGoLive();
  await pressButton('Open camera');

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Open camera' })).toBeOnTheScreen();
});

it('keeps the camera open on Android Back while the broadcast is being created', async () => {
  await renderGoLive({ api: { [`POST /matches/${MATCH_ID}/stream`]: () => new Promise(() => {}) } });
  await pressButton('Open camera');
  await pressButton('Go live');

  await pressAndroidBack();

  expect(screen.getByText('Starting…')).toBeOnTheScreen();
});

it('announces the score after a goal that is recorded on the camera screen', async () => {
  await renderGoLive();
  await pressButton('Open camera');

  await pressButton('Goal, Reds');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Reds 1, Blues 0');
});

it('says so when the share sheet does not open', async () => {
  const stream = { id: 'stream-1', status: 'live', watchUrl: 'https://youtube.example/watch' };
  const { services } = await renderGoLive({
    api: { [`POST /matches/${MATCH_ID}/stream`]: { stream, ingestUrl: 'rtmps://ingest.example/key' } },
  });
  jest.spyOn(services.share, 'open').mockRejectedValue(new Error('No activity can share'));
  await pressButton('Open camera');
  await pressButton('Go live');

  await pressButton('Share the stream');

  expect(screen.getByText('Couldn’t open sharing. Try again.')).toBeOnTheScreen();
});
