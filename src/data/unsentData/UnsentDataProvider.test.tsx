import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { FakeSocket } from '../../../dev/testing/fakeSocket';
import { advanceTime, renderScreen, TEST_ACCOUNT } from '../../../dev/testing/render';
import { deleteAccount } from '../auth/deleteAccount';
import { startSession } from '../auth/sessionActions';
import { sessionEnded } from '../auth/sessionSlice';
import { draftChanged, messageQueued } from '../chat/unsentMessagesSlice';
import { useMessageSender } from '../chat/useMessageSender';
import { imageQueued, PROFILE_PHOTO_TARGET } from '../media/imageQueueSlice';
import { useImageQueueSender } from '../media/useImageQueueSender';
import { useAppStore } from '../store/hooks';
import { EMPTY_UNSENT_DATA } from './unsentData';

const OTHER_ACCOUNT = { ...TEST_ACCOUNT, id: '00000000-0000-4000-8000-000000000002' };
const MESSAGE = { id: 'message-1', recipientId: 'user-3', text: 'Running late' };
const IMAGE = { uri: 'data:image/png;base64,AA==', mimeType: 'image/png', fileName: 'photo.png' };
const DATA_KEY = `unsent:${TEST_ACCOUNT.id}`;

async function launchPhone() {
  let store;
  function Senders() {
    store = useAppStore();
    useMessageSender();
    useImageQueueSender();
    return null;
  }
  const view = await renderScreen(<Senders />, {
    api: { 'DELETE /me': null },
    setUpServices(services) {
      services.imagePicker.appendImage = async (form, fieldName) => form.append(fieldName, 'image');
    },
  });
  async function dispatch(...actions) {
    act(() => actions.forEach(action => void store.dispatch(action)));
    for (let step = 0; step < 4; step++) {
      await advanceTime(20);
    }
  }
  return {
    ...view,
    dispatch,
    getState: () => store.getState(),
    /** The server accepts images from now on, and the new socket is connected. */
    signIn(account) {
      Object.assign(view.api.routes, { 'POST /media': { url: '/media/1' }, 'PUT /me/photo': account });
      return dispatch(startSession({ token: `token-${account.id}`, account }));
    },
    countSentPhotos: () => view.api.requests.filter(({ route }) => route === 'PUT /me/photo').length,
  };
}

/** Leaves a message, a draft and a profile photo unsent, without a connection. */
async function launchWithUnsentData() {
  const phone = await launchPhone();
  act(() => void phone.socket.disconnect());
  await phone.dispatch(
    messageQueued({ ...MESSAGE, createdAt: 0 }),
    draftChanged({ recipientId: 'user-3', text: 'Bring the bibs' }),
    imageQueued({ target: PROFILE_PHOTO_TARGET, image: IMAGE }),
  );
  return phone;
}

function listSentMessages() {
  return FakeSocket.latest.sentEvents.filter(({ name }) => name === 'chat:send').map(({ payload }) => payload);
}

async function listUnsentKeys() {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith('unsent'));
}

describe('after the session has ended', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithUnsentData();
    await phone.dispatch(sessionEnded());
  });

  it('sends the message and the photo when the same account signs in', async () => {
    await phone.signIn(TEST_ACCOUNT);

    expect(listSentMessages()).toEqual([MESSAGE]);
    expect(phone.countSentPhotos()).toBe(1);
  });

  it('neither shows nor sends them for another account', async () => {
    await phone.signIn(OTHER_ACCOUNT);

    const { unsentMessages, imageQueue } = phone.getState();
    expect({ unsentMessages, imageQueue }).toEqual(EMPTY_UNSENT_DATA);
    expect([listSentMessages(), phone.countSentPhotos()]).toEqual([[], 0]);
  });

  it('keeps them while another account writes on the phone', async () => {
    await phone.signIn(OTHER_ACCOUNT);
    await phone.dispatch(draftChanged({ recipientId: 'user-3', text: 'Hello' }));
    await phone.dispatch(sessionEnded());

    await phone.signIn(TEST_ACCOUNT);

    expect(listSentMessages()).toEqual([MESSAGE]);
    expect(phone.getState().unsentMessages.drafts).toEqual({ 'user-3': 'Bring the bibs' });
  });

  it('removes the stored photo once it is sent', async () => {
    await phone.signIn(TEST_ACCOUNT);

    expect(await listUnsentKeys()).toEqual([DATA_KEY]);
  });
});

it('keeps a message that is queued just before the session ends', async () => {
  const phone = await launchPhone();

  await phone.dispatch(messageQueued({ ...MESSAGE, createdAt: 0 }), sessionEnded());

  expect(await AsyncStorage.getItem(DATA_KEY)).toContain(MESSAGE.text);
});

it('stores each image under its own key', async () => {
  const phone = await launchWithUnsentData();

  await phone.dispatch(imageQueued({ target: { kind: 'teamBadge', teamId: 'team-1' }, image: IMAGE }));

  expect(await listUnsentKeys()).toHaveLength(3);
  expect(await AsyncStorage.getItem(DATA_KEY)).not.toContain(IMAGE.uri);
});

it('stores with the next change what a failed write has left out', async () => {
  const error = new Error('The disk is full');
  const phone = await launchPhone();
  jest.spyOn(phone.services.storage, 'setItem').mockRejectedValueOnce(error);
  await phone.dispatch(imageQueued({ target: PROFILE_PHOTO_TARGET, image: IMAGE }));

  await phone.dispatch(draftChanged({ recipientId: 'user-3', text: 'Hello' }));

  expect(await listUnsentKeys()).toHaveLength(2);
  expect(phone.services.device.reportedErrors).toEqual([error]);
});

it('removes everything when the account is deleted', async () => {
  const phone = await launchWithUnsentData();

  await phone.dispatch(deleteAccount(TEST_ACCOUNT.id));

  expect(await listUnsentKeys()).toEqual([]);
});

it('shows the error screen rather than overwrite data of an unknown version', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await AsyncStorage.setItem(DATA_KEY, '{"version":2}');

  await launchPhone();

  expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(DATA_KEY)).toBe('{"version":2}');
});
