import { randomUUID } from 'node:crypto';
import { Outbox, projectMatch } from '..';
import { buildMatch, createFakeMatchServer } from './fakeMatchServer';

export const KICK_OFF = { kind: 'kickOff', lineups: { home: null, away: null } };
export const HOME_GOAL = {
  kind: 'recordEvent',
  details: { type: 'goal', side: 'home', playerId: null, assistId: null, tags: [], golazo: false },
};

export function buildCardAction(cardColour) {
  return { kind: 'recordEvent', details: { type: 'card', side: 'away', playerId: null, cardColour } };
}

/** A phone with storage that outlasts `restart`, and a server that has `match`, kicked off. */
export async function setUpLiveMatch() {
  const match = buildMatch();
  const server = createFakeMatchServer(match);
  const items = new Map();
  const storage = {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
  const phone = {
    match,
    server,
    storage,
    clockOffsetMs: 0,
    outbox: null,
    async restart(accountId = 'user-1') {
      phone.outbox?.close();
      phone.outbox = await Outbox.open({
        storage,
        accountId,
        deviceId: 'device-1',
        sendRequest: request => server.sendRequest(request),
        createUuid: randomUUID,
        now: Date.now,
        getClockOffsetMs: () => phone.clockOffsetMs,
      });
    },
    async issue(...actions) {
      for (const action of actions) {
        await phone.outbox.issueCommand(match, action);
        await phone.outbox.sync();
      }
    },
    getQueue: () => phone.outbox.getQueues()[match.id],
    getDisplayedMatch: () => projectMatch(phone.getQueue().match, phone.getQueue().entries),
    getServerEvents: () => server.matches.get(match.id).events.filter(event => event.type !== 'period'),
  };
  await phone.restart();
  await phone.issue(KICK_OFF);
  return phone;
}
