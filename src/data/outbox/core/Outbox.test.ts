import { computeScore, getElapsedSec } from '@rondo/football-rules/match';
import { MAX_EMPTY_QUEUE_COUNT } from './QueueStore';
import { buildMatch } from './testing/fakeMatchServer';
import { buildCardAction, HOME_GOAL, KICK_OFF, setUpLiveMatch } from './testing/testOutbox';

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await setUpLiveMatch();
});

afterEach(() => {
  phone.outbox.close();
  jest.useRealTimers();
});

describe('storing', () => {
  it('shows a goal before the server answers', async () => {
    phone.server.sendRequest = () => new Promise(() => {});

    await phone.outbox.issueCommand(phone.match, HOME_GOAL);

    expect(computeScore(phone.getDisplayedMatch().events)).toEqual({ home: 1, away: 0 });
  });

  it('neither shows nor sends a command that storage refuses', async () => {
    phone.storage.setItem = () => Promise.reject(new Error('Disk full'));

    await expect(phone.issue(HOME_GOAL)).rejects.toThrow('Disk full');

    expect(phone.getQueue().entries).toEqual([]);
    expect(phone.getServerEvents()).toEqual([]);
  });

  it('refuses a command that breaks the rules', async () => {
    const result = await phone.outbox.issueCommand(phone.match, KICK_OFF);

    expect(result).toEqual({ ok: false, error: { code: 'MATCH_STATUS_INVALID', status: 'live' } });
    expect(phone.getQueue().entries).toEqual([]);
  });

  it('numbers simultaneous taps consecutively', async () => {
    phone.server.isReachable = false;

    await Promise.all([HOME_GOAL, HOME_GOAL, HOME_GOAL].map(action => phone.outbox.issueCommand(phone.match, action)));

    expect(phone.getQueue().entries.map(entry => entry.command.clientSeq)).toEqual([2, 3, 4]);
  });

  it('keeps two queued commands when reading storage takes 6 s at launch', async () => {
    phone.server.isReachable = false;
    await phone.issue(buildCardAction('yellow'), buildCardAction('red'));
    const { getItem } = phone.storage;
    phone.storage.getItem = key => new Promise(resolve => setTimeout(() => resolve(getItem(key)), 6000));

    const restart = phone.restart();
    await jest.advanceTimersByTimeAsync(6000);
    await restart;

    expect(phone.getQueue().entries).toHaveLength(2);
  });

  it('refuses to open storage that a later release wrote', async () => {
    await phone.storage.setItem('outbox:user-1', JSON.stringify({ version: 2, queues: {} }));

    await expect(phone.restart()).rejects.toThrow('has version 2');
  });

  it("keeps each account's commands apart", async () => {
    phone.server.isReachable = false;
    await phone.issue(HOME_GOAL);

    await phone.restart('user-2');
    expect(phone.outbox.getQueues()).toEqual({});

    await phone.restart('user-1');
    expect(phone.getQueue().entries).toHaveLength(1);
  });

  it('evicts old empty queues, and never one with entries', async () => {
    phone.server.refuseCommand = command => (command.kind === 'recordEvent' ? 'FORBIDDEN' : null);
    await phone.issue(HOME_GOAL);

    for (let index = 0; index < MAX_EMPTY_QUEUE_COUNT + 3; index++) {
      await phone.outbox.createMatch(buildMatch(`other-${index}`), {});
      await phone.outbox.sync();
    }

    expect(Object.keys(phone.outbox.getQueues())).toHaveLength(MAX_EMPTY_QUEUE_COUNT + 1);
    expect(phone.getQueue().entries).toHaveLength(1);
  });

  it('keeps the clock offset that the period started with', async () => {
    phone.clockOffsetMs = 90_000;
    jest.advanceTimersByTime(10_000);

    await phone.issue({ kind: 'pauseClock' });

    expect(getElapsedSec(phone.getDisplayedMatch().clockState, Date.now())).toBe(10);
  });

  it('keeps that offset when the end of the period is undone', async () => {
    phone.clockOffsetMs = 90_000;
    await phone.issue({ kind: 'endFirstHalf' });
    jest.advanceTimersByTime(10_000);

    const targetEventId = phone.getDisplayedMatch().events.at(-1).id;
    await phone.issue({ kind: 'undoEvent', targetEventId }, { kind: 'pauseClock' });

    expect(phone.getDisplayedMatch().clockState.elapsedSec).toBe(10);
  });

  it('takes the current offset at the start of the second half', async () => {
    phone.clockOffsetMs = 90_000;

    await phone.issue({ kind: 'endFirstHalf' }, { kind: 'startSecondHalf' });

    expect(phone.getDisplayedMatch().clockState.startedAt).toBe(Date.now() + 90_000);
  });
});

describe('sending', () => {
  it('stores a goal once when its response is lost and the app restarts', async () => {
    phone.server.losesResponses = true;
    await phone.issue(HOME_GOAL);

    phone.server.losesResponses = false;
    await phone.restart();
    await phone.outbox.sync();

    expect(phone.getServerEvents()).toHaveLength(1);
    expect(computeScore(phone.getDisplayedMatch().events)).toEqual({ home: 1, away: 0 });
    expect(phone.getQueue().entries).toEqual([]);
  });

  it('counts a goal once when a broadcast arrives before its acknowledgement', async () => {
    phone.server.losesResponses = true;
    await phone.issue(HOME_GOAL);

    await phone.outbox.receiveMatch(phone.server.matches.get(phone.match.id));

    expect(computeScore(phone.getDisplayedMatch().events)).toEqual({ home: 1, away: 0 });
  });

  it('doubles the retry delay up to 30 s', async () => {
    const requestTimes = [];
    phone.server.sendRequest = async () => void requestTimes.push(Date.now());
    await phone.outbox.issueCommand(phone.match, HOME_GOAL);

    await jest.advanceTimersByTimeAsync(91_000);

    const delays = requestTimes.slice(1).map((time, index) => (time - requestTimes[index]) / 1000);
    expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  it.each([
    ['an expired session', { status: 401, body: { code: 'UNAUTHENTICATED' } }],
    ['a rate limit', { status: 429, body: { code: 'RATE_LIMITED' } }],
    ['a server error', { status: 503, body: { code: 'INTERNAL' } }],
    ["a captive portal's page", { status: 200, body: null }],
    ["a proxy's refusal", { status: 403, body: null }],
  ])('keeps a command for a retry after %s', async (_description, response) => {
    phone.server.sendRequest = async () => response;

    await phone.issue(HOME_GOAL);

    expect(phone.getQueue()).toMatchObject({ entries: [{ type: 'command' }], rejection: null });
  });

  it('creates a match before it sends the commands that were recorded offline', async () => {
    const draft = { ...buildMatch('match-2'), matchVersion: 0 };
    phone.server.isReachable = false;
    await phone.outbox.createMatch(draft, {});
    await phone.outbox.issueCommand(draft, KICK_OFF);
    await phone.outbox.issueCommand(draft, HOME_GOAL);

    phone.server.isReachable = true;
    await jest.advanceTimersByTimeAsync(30_000);

    expect(computeScore(phone.server.matches.get('match-2').events)).toEqual({ home: 1, away: 0 });
  });

  it('completes a cancellation whose first response was lost', async () => {
    phone.server.losesResponses = true;
    await phone.outbox.cancelMatch(phone.match);
    await phone.outbox.sync();

    phone.server.losesResponses = false;
    await phone.outbox.sync();

    expect(phone.getQueue()).toMatchObject({ entries: [], rejection: null, isCancelled: true });
  });
});
