import { buildMatch } from './testing/fakeMatchServer';
import { buildCardAction, HOME_GOAL, setUpLiveMatch } from './testing/testOutbox';

let phone;

beforeEach(async () => {
  phone = await setUpLiveMatch();
});

afterEach(() => phone.outbox.close());

async function queueOffline(...actions) {
  phone.server.isReachable = false;
  await phone.issue(...actions);
  phone.server.isReachable = true;
}

function listServerCards() {
  return phone.getServerEvents().map(event => event.cardColour ?? event.type);
}

describe('a rejected command', () => {
  beforeEach(async () => {
    await queueOffline(buildCardAction('yellow'), HOME_GOAL, buildCardAction('red'));
    phone.server.refuseCommand = command => (command.details?.type === 'goal' ? 'FORBIDDEN' : null);
    await phone.outbox.sync();
  });

  it('pauses the queue and keeps the later commands', () => {
    const { entries, rejection } = phone.getQueue();

    expect(listServerCards()).toEqual(['yellow']);
    expect(entries).toHaveLength(2);
    expect(rejection).toEqual({ entryId: entries[0].id, error: { code: 'FORBIDDEN' } });
  });

  it('lets other matches sync', async () => {
    await phone.outbox.createMatch(buildMatch('match-2'), {});
    await phone.outbox.sync();

    expect(phone.server.matches.has('match-2')).toBe(true);
  });

  it('is sent again by Retry', async () => {
    phone.server.refuseCommand = () => null;

    await phone.outbox.retryRejectedEntry(phone.match.id);
    await phone.outbox.sync();

    expect(listServerCards()).toEqual(['yellow', 'goal', 'red']);
  });

  it('is skipped by Discard without a gap in the sequence', async () => {
    await phone.outbox.discardRejectedEntry(phone.match.id);
    await phone.outbox.sync();

    expect(listServerCards()).toEqual(['yellow', 'red']);
    expect(phone.getQueue().entries).toEqual([]);
  });
});

it('finds the one invalid command of a batch that is refused whole', async () => {
  await queueOffline(buildCardAction('yellow'), buildCardAction('red'), HOME_GOAL, buildCardAction('yellow'));
  const { sendRequest } = phone.server;
  phone.server.sendRequest = async request =>
    request.body?.commands.some(command => command.details.type === 'goal')
      ? { status: 400, body: { code: 'VALIDATION_FAILED' } }
      : sendRequest(request);

  await phone.outbox.sync();

  expect(listServerCards()).toEqual(['yellow', 'red']);
  expect(phone.getQueue().rejection.entryId).toBe(phone.getQueue().entries[0].id);
});

it('discards only the command whose id the server already has', async () => {
  await queueOffline(buildCardAction('yellow'), HOME_GOAL, buildCardAction('red'));
  const reusedId = phone.getQueue().entries[1].id;
  const { sendRequest } = phone.server;
  phone.server.sendRequest = async request =>
    request.body?.commands.some(command => command.id === reusedId)
      ? { status: 409, body: { code: 'COMMAND_ID_REUSED' } }
      : sendRequest(request);
  await phone.outbox.sync();

  await phone.outbox.discardRejectedEntry(phone.match.id);
  await phone.outbox.sync();

  expect(listServerCards()).toEqual(['yellow', 'red']);
});

describe('after a take-over', () => {
  beforeEach(async () => {
    phone.server.losesResponses = true;
    await phone.issue(buildCardAction('yellow'));
    phone.server.losesResponses = false;
    await queueOffline(buildCardAction('red'));
    phone.server.changeRecorder(phone.match.id);
    await phone.outbox.sync();
  });

  it('keeps exactly the commands that the server lacks', () => {
    expect(phone.getQueue()).toMatchObject({
      entries: [{ command: { details: { cardColour: 'red' } } }],
      rejection: { error: { code: 'NOT_RECORDER' } },
    });
  });

  it('sends them in the new epoch when this device reclaims the match', async () => {
    await phone.outbox.resumeRecording(phone.server.changeRecorder(phone.match.id));
    await phone.outbox.sync();

    expect(listServerCards()).toEqual(['yellow', 'red']);
  });
});

/** Pauses the queue with the 409 `code`, as the server answers a whole batch. */
async function refuseBatch(code) {
  const { sendRequest } = phone.server;
  phone.server.sendRequest = async request =>
    request.method === 'POST' ? { status: 409, body: { code } } : sendRequest(request);
  await phone.outbox.sync();
  phone.server.sendRequest = sendRequest;
}

it('discards a recording of former sides whole, and keeps what was recorded for the new ones', async () => {
  await queueOffline(buildCardAction('yellow'), HOME_GOAL);
  phone.server.changeRecorder(phone.match.id);
  await refuseBatch('FIXTURE_SIDES_CHANGED');
  await phone.issue(buildCardAction('red'));

  await phone.outbox.discardRejectedEntry(phone.match.id);
  await phone.outbox.sync();

  expect(listServerCards()).toEqual(['red']);
});

it('does not move commands to a later epoch when a sequence gap is retried', async () => {
  await queueOffline(HOME_GOAL);
  await refuseBatch('CLIENT_SEQ_GAP');
  await phone.outbox.receiveMatch(phone.server.changeRecorder(phone.match.id));

  await phone.outbox.retryRejectedEntry(phone.match.id);
  await phone.outbox.sync();

  expect(listServerCards()).toEqual([]);
  expect(phone.getQueue().rejection.error.code).toBe('NOT_RECORDER');
});
