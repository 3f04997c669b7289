import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { advanceTime, renderScreen } from '../../../../../dev/testing/render';
import { CreateProfileScreen } from './CreateProfileScreen';

it('asks before Android Back leaves the sign-up', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen(<CreateProfileScreen />);

  act(() => void addBackListener.mock.calls.findLast(([, listener]) => listener()));
  await advanceTime(300);

  expect(screen.getByText('Leave sign-up?')).toBeOnTheScreen();
});

it('names every invalid field beside the submit button', async () => {
  await renderScreen(<CreateProfileScreen />);
  fireEvent.press(screen.getByRole('radio', { name: 'Forward' }));

  fireEvent.press(screen.getByRole('button', { name: 'Start playing' }));
  await advanceTime(50);

  expect(screen.getByText('Check: name, city, birth year, terms')).toBeOnTheScreen();
});
