import { act, screen } from '@testing-library/react-native';
import { advanceTime, renderScreen } from '../../../../dev/testing/render';
import { messageQueued } from '../../../data/chat/unsentMessagesSlice';
import { imageQueued, PROFILE_PHOTO_TARGET } from '../../../data/media/imageQueueSlice';
import { useAppDispatch } from '../../../data/store/hooks';
import { useSignOut } from './useSignOut';

async function requestSignOutAfter(action) {
  const hooks = {};
  function Probe() {
    Object.assign(hooks, { dispatch: useAppDispatch(), signOut: useSignOut() });
    return null;
  }
  await renderScreen(<Probe />);
  act(() => void hooks.dispatch(action));
  act(() => void hooks.signOut());
  await advanceTime(500);
}

it('warns about a picture that is not uploaded', async () => {
  await requestSignOutAfter(imageQueued({ target: PROFILE_PHOTO_TARGET, image: { uri: 'data:image/png;base64,' } }));

  expect(screen.getByText(/picture is saved only on this phone/)).toBeOnTheScreen();
});

it('warns about an unsent message', async () => {
  await requestSignOutAfter(messageQueued({ id: 'message-1', recipientId: 'user-2', text: 'Late', createdAt: 0 }));

  expect(screen.getByText(/1 message is saved only on this phone/)).toBeOnTheScreen();
});
