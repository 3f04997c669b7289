import { buildThreadEntries } from './threadEntries';

const buildMessage = (id, overrides = {}) => ({
  id,
  senderId: 'me',
  text: id,
  sentAt: '2027-01-10T12:00:00',
  readAt: null,
  ...overrides,
});
const buildUnsent = (id, overrides = {}) => ({
  id,
  recipientId: 'ivan',
  text: id,
  createdAt: Date.parse('2027-01-10T12:05:00'),
  errorCode: null,
  ...overrides,
});

it('lists unsent messages after stored ones, newest first', () => {
  const stored = [
    buildMessage('second', { readAt: '2027-01-10T12:01:00' }),
    buildMessage('first', { senderId: 'ivan' }),
  ];
  const unsent = [buildUnsent('third', { errorCode: 'MESSAGE_RATE_LIMITED' }), buildUnsent('fourth')];

  expect(buildThreadEntries('ivan', stored, unsent).map(({ id, status }) => [id, status])).toEqual([
    ['fourth', 'sending'],
    ['third', 'failed'],
    ['second', 'read'],
    ['first', 'received'],
  ]);
});

it('shows a message once when it is stored but its ack was lost', () => {
  const entries = buildThreadEntries(
    'ivan',
    [buildMessage('a')],
    [buildUnsent('a', { errorCode: 'NETWORK_UNAVAILABLE' })],
  );

  expect(entries).toMatchObject([{ id: 'a', status: 'sent' }]);
});

it('leaves out unsent messages to other players', () => {
  expect(buildThreadEntries('ivan', [], [buildUnsent('a', { recipientId: 'ana' })])).toEqual([]);
});

it('marks the first message of each day', () => {
  const stored = [buildMessage('c'), buildMessage('b'), buildMessage('a', { sentAt: '2027-01-09T23:59:00' })];

  expect(buildThreadEntries('ivan', stored, []).map(entry => entry.isFirstOfDay)).toEqual([false, true, true]);
});
