import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/render';
import { QueryView } from './QueryView';
import { Text } from './Text';

const NETWORK_ERROR = { status: 'FETCH_ERROR' };
const SERVER_ERROR = { status: 500, data: { code: 'INTERNAL_ERROR' } };

function renderQuery(query) {
  return renderScreen(
    <QueryView query={{ refetch: jest.fn(), ...query }} skeleton={null}>
      {data => <Text>{data}</Text>}
    </QueryView>,
  );
}

it('shows the skeleton, not the data of earlier arguments, while loading', async () => {
  await renderQuery({ data: 'Earlier', currentData: undefined });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('Earlier')).toBeNull();
});

it('retries a failed query', async () => {
  const refetch = jest.fn();
  await renderQuery({ error: SERVER_ERROR, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('shows the offline state when there is no cached data', async () => {
  await renderQuery({ error: NETWORK_ERROR });

  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

it('labels cached data with its age when offline', async () => {
  await renderQuery({ currentData: 'Cached', error: NETWORK_ERROR, fulfilledTimeStamp: Date.now() - 5 * 60_000 });

  expect(screen.getByText('Cached')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. Updated 5 min ago.')).toBeOnTheScreen();
});
