import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { buildLiveMatch, buildMatch, MATCH_ID } from '../../../../../dev/testing/matchFixtures';
import { advanceTime, buildErrorResponse, renderScreen } from '../../../../../dev/testing/render';
import { SHEET_ANIMATION_MS } from '../../../shared/components/SheetPanel';
import * as textModule from '../../../shared/components/Text';
import { LiveConsoleScreen } from './LiveConsoleScreen';

const COMMANDS_ROUTE = `POST /matches/${MATCH_ID}/commands`;

function renderConsole({ element = <LiveConsoleScreen />, api = {} } = {}) {
  return renderScreen(element, {
    params: { matchId: MATCH_ID },
    api: { [`GET /matches/${MATCH_ID}`]: buildLiveMatch(), ...api },
  });
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
  await advanceTime(SHEET_ANIMATION_MS);
}

async function recordCard(team) {
  await pressButton(`Card, ${team}`);
  await pressButton('Save');
}

it('updates the score before the server replies', async () => {
  await renderConsole({ api: { [COMMANDS_ROUTE]: () => new Promise(() => {}) } });

  await pressButton('Goal, Reds');

  expect(screen.getByLabelText('Reds 1, Blues 0', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('announces the score after a goal', async () => {
  await renderConsole();

  await pressButton('Goal, Reds');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Reds 1, Blues 0');
});

it('counts one goal for a double tap', async () => {
  await renderConsole();
  const goalButton = screen.getByRole('button', { name: 'Goal, Reds' });

  fireEvent.press(goalButton);
  fireEvent.press(goalButton);
  await advanceTime(100);

  expect(screen.getByLabelText('Reds 1, Blues 0', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('stays at half-time after a double tap on End half', async () => {
  await renderConsole();

  fireEvent.press(screen.getByRole('button', { name: 'End half' }));
  await advanceTime(100);
  await pressButton('Start 2nd half');

  expect(screen.getByRole('button', { name: 'Start 2nd half' })).toBeOnTheScreen();
});

it('does not offer to add unsent goals to a result that another phone entered', async () => {
  const { api } = await renderConsole();
  const recorder = { recorderEpoch: 2, lastClientSeq: 0 };
  api.routes[`GET /matches/${MATCH_ID}`] = buildMatch({ status: 'finished', matchVersion: 3, recorder });
  api.routes[COMMANDS_ROUTE] = buildErrorResponse(409, 'NOT_RECORDER');

  await pressButton('Goal, Reds');

  expect(screen.getByText(/The result was entered on another phone/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take back and send' })).toBeNull();
});

it('renders only the clock on a tick', async () => {
  const textSpy = jest.spyOn(textModule, 'Text');
  const onCommit = jest.fn();
  await renderConsole({
    element: (
      <Profiler id="console" onRender={onCommit}>
        <LiveConsoleScreen />
      </Profiler>
    ),
  });
  textSpy.mockClear();
  onCommit.mockClear();

  await advanceTime(1200);

  expect(onCommit).toHaveBeenCalledTimes(1);
  expect(textSpy.mock.calls.map(([{ children }]) => children)).toEqual(['00:01', '1st half']);
});

it('sends a heartbeat every 30 s', async () => {
  const { api } = await renderConsole();

  await advanceTime(61_000);

  expect(api.requests.filter(({ route }) => route.endsWith('/heartbeat'))).toHaveLength(3);
});

it('sends two queued cards in order on resume, although the phone reports that it is offline', async () => {
  const { api, services } = await renderConsole();
  act(() => services.networkStatus.setOnline(false));
  await recordCard('Reds');
  await recordCard('Blues');
  api.requests.length = 0;

  act(() => {
    for (const appState of ['background', 'active']) {
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(appState));
    }
  });
  await advanceTime();

  const { commands } = api.requests.find(({ route }) => route === COMMANDS_ROUTE).body;
  expect(commands.map(command => command.details.side)).toEqual(['home', 'away']);
});
