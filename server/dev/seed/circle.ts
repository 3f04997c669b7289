import { addMilliseconds, DAY_MS, MINUTE_MS } from '@rondo/football-rules/time';
import { randomUUID } from 'node:crypto';
import { updateAccount } from '../../src/routes/account/service';
import { markChatRead, sendMessage } from '../../src/routes/chats/service';
import { acceptConnection, requestConnection } from '../../src/routes/circle/connections';
import { markNotificationsRead } from '../../src/routes/notifications/service';
import type { DevContext } from '../devContext';
import type { SeedSquad } from './players';

const SAMPLE_PLAYER = 'Rafa Silva';
const CONNECTIONS = [
  'Dami Okafor',
  'Nils Berg',
  'Sam Patel',
  'Karim Haddad',
  'Tom Reid',
  'Ivan Novak',
  'Yusuf Kaya',
  'Ana Ferreira',
  'Jade Wright',
];
const REQUESTS_RECEIVED = ['Zoë Müller', 'Kofi Mensah'];
const LOOKING_FOR_GAME = ['Eli Stone', 'Jade Wright', 'Omar Said', 'Hana Kim', 'Piotr Zając'];

const DAY_MINUTES = DAY_MS / MINUTE_MS;

/** Each line is [minutes ago, sender, text]. The sample player has read everything before his own last message. */
const CHATS: Record<string, [number, string, string][]> = {
  'Yusuf Kaya': [
    [4 * DAY_MINUTES, 'Yusuf Kaya', 'Are you lot entering the cup this year?'],
    [4 * DAY_MINUTES - 9, SAMPLE_PLAYER, 'Already in. See you in the final'],
  ],
  'Nils Berg': [
    [DAY_MINUTES + 30, SAMPLE_PLAYER, 'You left your gloves in my car'],
    [DAY_MINUTES + 12, 'Nils Berg', 'That explains the second goal'],
    [DAY_MINUTES + 10, SAMPLE_PLAYER, 'I’ll bring them on Sunday'],
  ],
  'Ivan Novak': [
    [DAY_MINUTES + 4, 'Ivan Novak', 'That second goal was ridiculous'],
    [DAY_MINUTES + 3, SAMPLE_PLAYER, 'Wind helped. Rematch next week?'],
    [95, 'Ivan Novak', 'We are one short for Tuesday. Know a keeper?'],
    [92, SAMPLE_PLAYER, 'Try Eli Stone, he is looking for a game'],
  ],
  'Dami Okafor': [
    [48, 'Dami Okafor', 'Who has the bibs?'],
    [46, 'Dami Okafor', 'Never mind, Tom has them. Pitch 3 today, by the canal'],
  ],
};

function moveClockBack(context: DevContext, minuteCount: number): void {
  context.clock.reset();
  context.clock.advance(-minuteCount * MINUTE_MS);
}

/** Gives the sample player connections, requests and chats. */
export async function seedCircle(context: DevContext, squads: SeedSquad[]): Promise<void> {
  const players = squads.flatMap(squad => squad.players);
  const getId = (name: string): string => {
    const player = players.find(({ displayName }) => displayName === name);
    if (!player) {
      throw new Error(`No seeded player has displayName ${name}`);
    }
    return player.id;
  };
  const sampleId = getId(SAMPLE_PLAYER);

  moveClockBack(context, 100 * DAY_MINUTES);
  for (const name of CONNECTIONS) {
    await requestConnection(context, getId(name), sampleId);
    await acceptConnection(context, sampleId, getId(name));
  }
  for (const name of LOOKING_FOR_GAME) {
    await updateAccount(context, getId(name), { lookingForGame: true });
  }
  await requestConnection(context, sampleId, getId('Marco Bell'));
  for (const [index, name] of REQUESTS_RECEIVED.entries()) {
    moveClockBack(context, 200 + 400 * index);
    await requestConnection(context, getId(name), sampleId);
  }

  for (const [otherName, lines] of Object.entries(CHATS)) {
    for (const [minutesAgo, senderName, text] of lines) {
      moveClockBack(context, minutesAgo);
      const senderId = getId(senderName);
      const recipientId = senderId === sampleId ? getId(otherName) : sampleId;
      const { chatId, sequence } = await sendMessage(context, senderId, { id: randomUUID(), recipientId, text });
      await markChatRead(context, senderId, { chatId, throughSequence: sequence });
    }
  }

  context.clock.reset();
  for (const { id } of players) {
    await markNotificationsRead(context, id, addMilliseconds(context.clock.now(), -DAY_MS / 4));
  }
}
