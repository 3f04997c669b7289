import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildLiveMatch, buildMatch, MATCH_ID } from '../../../dev/testing/matchFixtures';
import { advanceTime, renderApp } from '../../../dev/testing/render';
import * as textModule from '../shared/components/Text';

const textSpy = jest.spyOn(textModule, 'Text');
const listRenderedTexts = () => textSpy.mock.calls.flatMap(([{ children }]) => children).filter(Boolean);

function buildSides(homeName) {
  const { home } = buildMatch();
  return { id: `${homeName}-match`, home: { ...home, name: homeName } };
}

/** Home lists the Reds and the Greens as live and the Golds as upcoming. */
async function renderWithHomeFeed(url?: string) {
  const match = buildLiveMatch();
  const live = [match, buildLiveMatch(buildSides('Greens'))];
  const api = {
    'GET /matches/home': { live, upcoming: [buildMatch(buildSides('Golds'))], results: [] },
    [`GET /matches/${MATCH_ID}`]: match,
  };
  const view = await renderApp({ url, api });
  await advanceTime(2000);
  expect(listRenderedTexts()).toEqual(expect.arrayContaining(['Reds', 'Greens', 'Golds']));
  textSpy.mockClear();
  return { ...view, match };
}

it('renders only the match that changed when a goal arrives on Home', async () => {
  const { socket, match } = await renderWithHomeFeed();

  act(() => socket.receive('match:updated', { ...match, matchVersion: 2, score: { home: 1, away: 0 } }));
  await advanceTime(50);

  expect(screen.getByLabelText('Reds 1, Blues 0')).toBeOnTheScreen();
  expect(listRenderedTexts()).not.toContain('Greens');
  expect(listRenderedTexts()).not.toContain('Golds');
});

it('sends no request when a goal arrives on Home', async () => {
  const { socket, match, api } = await renderWithHomeFeed();
  api.requests.length = 0;

  act(() => socket.receive('match:updated', { ...match, matchVersion: 2, score: { home: 1, away: 0 } }));
  await advanceTime(1000);

  expect(api.requests).toEqual([]);
});

it('does not render the other matches of Home when the console above it records a goal', async () => {
  await renderWithHomeFeed(`rondo://matches/${MATCH_ID}/console`);

  fireEvent.press(screen.getByRole('button', { name: 'Goal, Reds' }));
  await advanceTime(50);

  expect(listRenderedTexts()).toContain(1);
  expect(listRenderedTexts()).not.toContain('Greens');
  expect(listRenderedTexts()).not.toContain('Golds');
});
