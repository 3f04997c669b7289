import { fireEvent, screen } from '@testing-library/react-native';
import { buildMatch, MATCH_ID } from '../../../../../dev/testing/matchFixtures';
import { renderScreen } from '../../../../../dev/testing/render';
import { FullTimeScreen } from './FullTimeScreen';

const RESULT = { userId: 'user-1', side: 'home', goals: 1, assists: 0, cleanSheet: false, breakdown: null };
const BREAKDOWN = { resultPoints: 12, goalPoints: 2, assistPoints: 0, cleanSheetPoints: 0, capPoints: 0, change: 14 };

function renderFullTime({ status = 'finished', displayName = 'Dami Okafor', result = RESULT }) {
  return renderScreen(<FullTimeScreen />, {
    params: { matchId: MATCH_ID },
    api: {
      [`GET /matches/${MATCH_ID}`]: buildMatch({ status, players: [{ userId: 'user-1', displayName }] }),
      [`GET /matches/${MATCH_ID}/summary`]: { viewer: null, players: [result] },
    },
  });
}

it('expands a player’s row to the breakdown of the rating change', async () => {
  await renderFullTime({ result: { ...RESULT, ratingAfter: 1014, breakdown: BREAKDOWN } });

  fireEvent.press(screen.getByRole('button', { name: 'Dami Okafor, 1 goal, rating 1014, +14' }));

  expect(screen.getByText('+12')).toBeOnTheScreen();
});

it('does not link to the profile of a deleted player', async () => {
  await renderFullTime({ displayName: null });

  expect(screen.getByText('Deleted player')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Deleted player/ })).toBeNull();
});

it('promises no summary for an abandoned match', async () => {
  await renderFullTime({ status: 'abandoned' });

  expect(screen.getByText('This match was abandoned')).toBeOnTheScreen();
});
