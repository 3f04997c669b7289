import { randomUUID } from 'node:crypto';
import type { RequestBuilder, RequestBuilders } from './builders';

const addressChat: RequestBuilder = async scenario => ({ body: { id: (await scenario.receiveMessage()).chatId } });
const addressMatch: RequestBuilder = async scenario => ({ body: { id: (await scenario.startMatch()).match.id } });
const addressTournament: RequestBuilder = async scenario => ({ body: { id: (await scenario.createDraft()).id } });

export const SOCKET_EVENT_REQUESTS: RequestBuilders = {
  'chat:join': addressChat,
  'chat:leave': addressChat,
  async 'chat:send'(scenario) {
    scenario.readPaths.push('/chats');
    return { body: { id: randomUUID(), recipientId: (await scenario.createPlayer()).id, text: 'Rematch?' } };
  },
  async 'chat:read'(scenario) {
    const { chatId, sequence } = await scenario.receiveMessage();
    return { body: { chatId, throughSequence: sequence } };
  },
  'match:join': addressMatch,
  'match:leave': addressMatch,
  'score:join': addressMatch,
  'score:leave': addressMatch,
  'pin:join': addressMatch,
  'pin:leave': addressMatch,
  'push:join': () => ({ body: { id: randomUUID() } }),
  'push:ack': () => ({ body: { deliveryId: randomUUID() } }),
  'rankings:join': () => ({ body: {} }),
  'rankings:leave': () => ({ body: {} }),
  'tournament:join': addressTournament,
  'tournament:leave': addressTournament,
};
