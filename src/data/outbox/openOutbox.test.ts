import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { API_BASE_URL, installFakeApi } from '../../../dev/testing/fakeApi';
import { buildMatch } from '../../../dev/testing/matchFixtures';
import { sessionStarted } from '../auth/sessionSlice';
import { createAppStore } from '../store/store';
import { openOutbox } from './openOutbox';

it('sends nothing with the token of a later session', async () => {
  const api = installFakeApi({});
  const store = createAppStore(createFakeDeviceServices(API_BASE_URL));
  store.dispatch(sessionStarted('first-token'));
  const outbox = await store.dispatch(openOutbox('user-1'));
  store.dispatch(sessionStarted('second-token'));

  await outbox.cancelMatch(buildMatch());
  await outbox.sync();
  outbox.close();

  expect(api.requests).toEqual([]);
});
