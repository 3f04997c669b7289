import type { Participant, Side } from '@rondo/football-rules/lineup';
import { buildTimeline, formatClockMinute, getScoringSide } from '@rondo/football-rules/match';
import { shortenGuestNames } from '@rondo/football-rules/team';
import type { Match } from '../../../../data/api/endpoints.generated';
import { formatTime, i18n } from '../../../shared/i18n';
import { describeEvent, formatEventKind, getParticipantName, shortenPlayerName } from '../../../shared/match';

/** Long enough for the recorder to pick the scorer, whose name then replaces the team's. */
export const GOAL_BANNER_DURATION_MS = 20_000;

export interface GoalBannerContent {
  isGolazo: boolean;
  side: Side;
  title: string;
  detail: string;
}

export interface LineupContent {
  formation: string;
  starters: { shirtNumber: number | null; name: string }[];
  substituteNames: string[];
}

export function formatOverlayClock(match: Match, now: number): string {
  switch (match.status) {
    case 'scheduled':
      return formatTime(match.scheduledAt);
    case 'live':
      return formatClockMinute(match, now);
    case 'halftime':
      return i18n.t('match:halfTimeShort');
    case 'finished':
      return i18n.t('match:fullTimeShort');
    case 'abandoned':
      return i18n.t('match:status.abandoned').toUpperCase();
  }
}

/** Returns the id of the goal to announce. An undone goal is never announced, so Undo retracts its banner. */
export function findRecentGoalId({ events }: Match, now: number): string | null {
  const recentGoals = events.filter(
    event =>
      !event.undone &&
      getScoringSide(event) !== null &&
      event.minute !== null &&
      now - event.createdAt < GOAL_BANNER_DURATION_MS,
  );
  return recentGoals.at(-1)?.id ?? null;
}

export function buildGoalBanner(match: Match, eventId: string | null): GoalBannerContent | null {
  const entry = eventId === null ? undefined : buildTimeline(match).find(({ event }) => event.id === eventId);
  if (!entry || entry.event.type === 'period') {
    return null;
  }
  const publicMatch = { ...match, lineups: shortenGuestNames(match.lineups) };
  const { kind, side, minute, title, detail } = describeEvent(publicMatch, entry.event, entry);
  // The banner's label already says "Goal".
  const details = [minute, detail].filter(text => text !== '' && text !== formatEventKind('goal'));
  return { isGolazo: kind === 'golazo', side, title, detail: details.join(' · ') };
}

export function hasLineup({ lineups }: Match): boolean {
  return lineups.home !== null || lineups.away !== null;
}

export function isLineupShownByDefault(match: Match): boolean {
  return match.status === 'scheduled' || match.status === 'halftime';
}

/** The video is public, so a guest appears by first name only. */
export function buildLineupContent(match: Match, side: Side): LineupContent | null {
  const lineup = shortenGuestNames(match.lineups)[side];
  if (!lineup) {
    return null;
  }
  const getName = (participant: Participant): string => getParticipantName(participant, match.players);
  return {
    formation: lineup.formation,
    starters: lineup.participants
      .filter(participant => participant.starter)
      .sort((first, second) => (first.slot ?? 0) - (second.slot ?? 0))
      .map(participant => ({ shirtNumber: participant.shirtNumber, name: getName(participant) })),
    substituteNames: lineup.participants
      .filter(participant => !participant.starter)
      .map(participant => shortenPlayerName(getName(participant))),
  };
}
