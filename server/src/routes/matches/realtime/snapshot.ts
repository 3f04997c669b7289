import type { MatchRecord } from '../matchRecord';
import type { MatchUpdate } from './schemas';

/** The whole play state at one version. An update is the difference between two. */
export type MatchSnapshot = Omit<MatchUpdate, 'previousVersion' | 'firstEventIndex'>;

export function toSnapshot(
  match: Pick<MatchRecord, Exclude<keyof MatchSnapshot, 'score'> | 'homeScore' | 'awayScore'>,
): MatchSnapshot {
  const { id, matchVersion, detailsVersion, status, shootout, clockState, events, lastClientSeq } = match;
  const score = { home: match.homeScore, away: match.awayScore };
  const lastHeartbeatAt = match.lastHeartbeatAt?.getTime() ?? null;
  return {
    id,
    matchVersion,
    detailsVersion,
    status,
    score,
    shootout,
    clockState,
    events,
    lastClientSeq,
    lastHeartbeatAt,
  };
}
