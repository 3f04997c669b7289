import { FakeSocket } from '../../../dev/testing/fakeSocket';
import { RealtimeClient } from './RealtimeClient';

function connectClient() {
  jest.useFakeTimers();
  const client = new RealtimeClient({ url: '', token: 'token', onUnauthenticated: jest.fn(), onResync: jest.fn() });
  client.connect();
  return client;
}

function refuseNextEvent(code, details?) {
  FakeSocket.latest.acknowledge = jest
    .fn()
    .mockReturnValueOnce({ ok: false, error: { code, details } })
    .mockReturnValue({ ok: true, data: { matchVersion: 3 } });
}

function listSentEventNames() {
  return FakeSocket.latest.sentEvents.map(event => event.name);
}

function joinWithRefusal(code, details?) {
  const client = connectClient();
  refuseNextEvent(code, details);
  const onJoined = jest.fn();
  return { onJoined, leaveRoom: client.joinRoom('match:1', onJoined) };
}

it('joins a room again after the server was unavailable', async () => {
  const { onJoined } = joinWithRefusal('SERVICE_UNAVAILABLE');

  await jest.advanceTimersByTimeAsync(5000);

  expect(onJoined).toHaveBeenCalledWith({ matchVersion: 3 });
});

it('does not retry the join of a room that it has left', async () => {
  const { leaveRoom } = joinWithRefusal('SERVICE_UNAVAILABLE');

  leaveRoom();
  await jest.advanceTimersByTimeAsync(5000);

  expect(listSentEventNames()).toEqual(['match:join', 'match:leave']);
});

it('does not retry a forbidden join', async () => {
  joinWithRefusal('FORBIDDEN');

  await jest.advanceTimersByTimeAsync(5000);

  expect(FakeSocket.latest.sentEvents).toHaveLength(1);
});

it.each(['RATE_LIMITED', 'TOO_MANY_ROOMS'])('joins again after the delay that a %s refusal names', async code => {
  const { onJoined } = joinWithRefusal(code, { retryAfterSeconds: 15 });

  await jest.advanceTimersByTimeAsync(14_999);
  const earlyJoinCount = onJoined.mock.calls.length;
  await jest.advanceTimersByTimeAsync(1);

  expect([earlyJoinCount, onJoined.mock.calls.length]).toEqual([0, 1]);
});

it('repeats a leave that was rate-limited', async () => {
  const leaveRoom = connectClient().joinRoom('score:1');
  await jest.advanceTimersByTimeAsync(0);
  refuseNextEvent('RATE_LIMITED', { retryAfterSeconds: 20 });

  leaveRoom();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(listSentEventNames()).toEqual(['score:join', 'score:leave', 'score:leave']);
});

it('leaves again when a join completes after the leave', async () => {
  const leaveRoom = connectClient().joinRoom('chat:1');

  leaveRoom();
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentEventNames()).toEqual(['chat:join', 'chat:leave', 'chat:leave']);
});

it('connects again after the delay that a refused handshake names', async () => {
  const client = connectClient();
  const error = { code: 'RATE_LIMITED', details: { retryAfterSeconds: 40 } };
  FakeSocket.latest.disconnect().receive('connect_error', { data: error });

  await jest.advanceTimersByTimeAsync(39_999);
  const wasConnectedEarly = client.isConnected();
  await jest.advanceTimersByTimeAsync(1);

  expect([wasConnectedEarly, client.isConnected()]).toEqual([false, true]);
});
