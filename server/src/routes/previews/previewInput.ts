import { getOpposingSide, SIDES, type Side } from '@rondo/football-rules/lineup';
import { createHash } from 'node:crypto';
import type { Database } from '../../database/database';
import type { PreviewInput, PreviewSide } from '../../gateways/previewGenerator';
import type { MatchRecord } from '../matches/matchRecord';
import { listMembers } from '../teams/memberRepository';
import { hasHomeAdvantage } from './oddsService';

/** A side without a line-up is represented by its roster, less anyone who is listed for the opponents. */
async function loadSide(database: Database, match: MatchRecord, side: Side): Promise<PreviewSide> {
  const teamId = match[`${side}TeamId`];
  const lineup = match.lineups[side];
  if (lineup) {
    return { teamId, players: lineup.participants.map(player => ({ ...player, playerId: player.participantId })) };
  }
  const opponents = match.lineups[getOpposingSide(side)]?.participants ?? [];
  const members = teamId === null ? [] : await listMembers(database, teamId);
  const players = members
    .filter(({ userId }) => userId === null || !opponents.some(opponent => opponent.userId === userId))
    .map(member => ({ ...member, playerId: member.id }));
  return { teamId, players };
}

export async function loadPreviewInput(database: Database, match: MatchRecord): Promise<PreviewInput> {
  const [home, away] = await Promise.all([loadSide(database, match, 'home'), loadSide(database, match, 'away')]);
  return {
    matchId: match.id,
    kickOffAt: match.startsAt,
    format: match.format,
    halfMinutes: match.halfMinutes,
    hasHomeAdvantage: hasHomeAdvantage(match),
    home,
    away,
  };
}

/** Changes with the format, the teams and who is listed. Slots and shirt numbers do not affect a preview. */
export function hashPreviewInput(match: MatchRecord): string {
  const sides = SIDES.map(side => [
    match[`${side}TeamId`],
    match.lineups[side]?.participants.map(({ userId, participantId }) => userId ?? participantId).sort(),
  ]);
  return createHash('sha256')
    .update(JSON.stringify([match.format, match.halfMinutes, sides]))
    .digest('base64url');
}
