import { randomUUID } from 'node:crypto';

export function createPlayers(server, ...displayNames: string[]) {
  return Promise.all(displayNames.map(displayName => server.createPlayer({ displayName })));
}

export async function connectPlayers(sender, recipient) {
  await sender.post(`/circle/players/${recipient.id}/request`);
  await recipient.post(`/circle/players/${sender.id}/accept`);
}

/** Returns the acknowledgement. */
export function sendMessage(socket, recipient, text = 'Rematch?', id = randomUUID()) {
  return socket.emitWithAck('chat:send', { id, recipientId: recipient.id, text });
}

export async function listCircleNames(player, group: string) {
  const { body } = await player.get(`/circle?group=${group}`);
  return body.items.map(item => item.displayName);
}
