import { screen } from '@testing-library/react-native';
import { buildMatch } from '../../../../dev/testing/matchFixtures';
import { advanceTime, renderScreen } from '../../../../dev/testing/render';
import { MatchRow } from './MatchRow';

it('changes the day of a scheduled match from Tomorrow to Today at midnight', async () => {
  jest.setSystemTime(new Date(2026, 4, 1, 23, 59, 45));
  await renderScreen(<MatchRow match={buildMatch({ startsAt: new Date(2026, 4, 2, 10).toISOString() })} />);
  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();

  await advanceTime(30_000);

  expect(screen.getByText('Today')).toBeOnTheScreen();
});

it('shows the year of a result from another year', async () => {
  const match = buildMatch({ status: 'finished', startsAt: new Date(2020, 11, 30, 12).toISOString() });

  await renderScreen(<MatchRow match={match} showDate />);

  expect(screen.getByText('30 Dec 2020')).toBeOnTheScreen();
});
