import { randomUUID } from 'node:crypto';
import type { Player } from './api';

export const LONG_SIDE_NAMES = {
  home: { name: 'Walthamstow Wanderers Veterans Second XI' },
  away: { name: 'Borussia Mönchengladbach Sunday Reserves' },
};

/** Creates a 5v5 match between Reds and Blues. Open `player`'s phone with `deviceId` to record it. */
export async function scheduleMatch(
  player: Player,
  { deviceId = randomUUID(), ...details }: Record<string, unknown> & { deviceId?: string } = {},
) {
  const match = await player.post('/matches', {
    id: randomUUID(),
    deviceId,
    format: 5,
    halfMinutes: 20,
    scheduledAt: new Date().toISOString(),
    home: { name: 'Reds', colours: ['#E11D48', '#FFFFFF'] },
    away: { name: 'Blues', colours: ['#2563EB', '#FACC15'] },
    ...details,
  });
  let clientSeq = 0;

  async function sendCommands(...actions: object[]) {
    const commands = actions.map(action => ({
      id: randomUUID(),
      clientSeq: ++clientSeq,
      clientTimestamp: Date.now(),
      period: 1,
      elapsedSec: 0,
      ...action,
    }));
    const { rejection } = await player.post(`/matches/${match.id}/commands`, { deviceId, recorderEpoch: 1, commands });
    if (rejection) {
      throw new Error(`Command ${rejection.commandId} was rejected with ${rejection.error.code}`);
    }
  }

  return { id: match.id as string, path: `/matches/${match.id}`, deviceId, sendCommands };
}

/** Guests in slot order, each with their name, without spaces, as participant id. Names beyond the formation are on the bench. */
export function buildGuestLineup(formation: string, names: string[]) {
  const starterCount = formation.split('-').reduce((sum, lineSize) => sum + Number(lineSize), 1);
  const participants = names.map((guestName, index) => ({
    participantId: guestName.replace(/\W/g, ''),
    userId: null,
    guestName,
    shirtNumber: index + 1,
    starter: index < starterCount,
    slot: index < starterCount ? index : null,
  }));
  return { formation, participants };
}

export function buildGoal(side: string, playerId: string | null, details: object = {}) {
  return {
    kind: 'recordEvent',
    details: { type: 'goal', side, playerId, assistId: null, tags: [], golazo: false, ...details },
  };
}
