import { FakeSocket } from '../../../dev/testing/fakeSocket';
import { RealtimeClient } from './RealtimeClient';

function joinWithRefusal(code) {
  jest.useFakeTimers();
  const client = new RealtimeClient({ url: '', token: 'token', onUnauthenticated: jest.fn(), onResync: jest.fn() });
  FakeSocket.latest.acknowledge = jest
    .fn()
    .mockReturnValueOnce({ ok: false, error: { code } })
    .mockReturnValue({ ok: true, data: { matchVersion: 3 } });
  client.connect();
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

  expect(FakeSocket.latest.sentEvents.map(event => event.name)).toEqual(['match:join', 'match:leave']);
});

it('does not retry a forbidden join', async () => {
  joinWithRefusal('FORBIDDEN');

  await jest.advanceTimersByTimeAsync(5000);

  expect(FakeSocket.latest.sentEvents).toHaveLength(1);
});
