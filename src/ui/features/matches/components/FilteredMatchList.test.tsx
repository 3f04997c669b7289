import { act, screen } from '@testing-library/react-native';
import { buildLiveMatch, buildMatch } from '../../../../../dev/testing/matchFixtures';
import { advanceTime, renderScreen } from '../../../../../dev/testing/render';
import { FilteredMatchList } from './FilteredMatchList';

const LIST_ROUTE = 'GET /matches';
const RESPONSE_DELAY_MS = 1000;

const buildPage = (...items) => ({ items, nextCursor: null });

it('removes a live match that finishes during a refetch', async () => {
  const match = buildLiveMatch();
  const { api, socket } = await renderScreen(<FilteredMatchList filter="live" />, {
    api: { [LIST_ROUTE]: buildPage(match) },
  });
  api.routes[LIST_ROUTE] = () => new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS, buildPage(match)));
  act(() => socket.receive('match:updated', { ...match, matchVersion: 2, detailsVersion: 2 }));
  await advanceTime(100);

  api.routes[LIST_ROUTE] = buildPage();
  act(() => socket.receive('match:updated', { ...match, matchVersion: 3, status: 'finished' }));
  await advanceTime(RESPONSE_DELAY_MS);
  await advanceTime(100);

  expect(screen.getByText('Nobody is playing right now')).toBeOnTheScreen();
});

it('marks a match that is being streamed', async () => {
  const match = buildLiveMatch({ stream: { status: 'live', watchUrl: 'https://youtu.be/sample' } });

  await renderScreen(<FilteredMatchList filter="live" />, { api: { [LIST_ROUTE]: buildPage(match) } });

  expect(screen.getByRole('button', { name: 'Reds 0, Blues 0, Live' })).toHaveProp('accessibilityHint', 'Watch live');
});

it('shows the format of a scheduled match, whose date is in the heading', async () => {
  await renderScreen(<FilteredMatchList filter="upcoming" />, { api: { [LIST_ROUTE]: buildPage(buildMatch()) } });

  expect(screen.getByText('5v5')).toBeOnTheScreen();
});

it('omits the year from a result, whose heading has it', async () => {
  const match = buildMatch({ status: 'finished', startsAt: new Date(2020, 11, 30, 12).toISOString() });

  await renderScreen(<FilteredMatchList filter="history" />, { api: { [LIST_ROUTE]: buildPage(match) } });

  expect(screen.getByText('December 2020')).toBeOnTheScreen();
  expect(screen.getByText('30 Dec')).toBeOnTheScreen();
});
