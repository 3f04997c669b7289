import { findParticipant, listParticipants, type MatchFormat, type Participant } from '@rondo/football-rules/lineup';
import type { Score } from '@rondo/football-rules/match';
import { formatDateTime, formatPlayerName, formatSurname, i18n } from '../i18n';
import type { ListedPlayer, MatchOverview, MatchRoster, MatchSides } from './types';

/** "2–1" */
export function formatScore({ home, away }: Score): string {
  return `${home}–${away}`;
}

/** "7v7" */
export function formatMatchFormat(format: MatchFormat): string {
  return i18n.t('match:format', { format });
}

export function formatMatchTitle({ home, away }: MatchSides): string {
  return i18n.t('match:versus', { home: home.name, away: away.name });
}

export function formatCompetition({ fixture }: Pick<MatchOverview, 'fixture'>): string {
  return fixture?.tournamentName ?? i18n.t('match:friendly');
}

/** "Hackney Wick 2, Canal Rovers 1" */
export function formatScoreLabel({ home, away, score }: MatchSides & { score: Score }): string {
  return i18n.t('match:scoreLabel', { home: home.name, away: away.name, homeScore: score.home, awayScore: score.away });
}

/** The accessible name of a row or card that opens the match. */
export function formatMatchLabel(match: MatchOverview): string {
  return match.status === 'scheduled'
    ? `${formatMatchTitle(match)}, ${formatDateTime(match.startsAt)}`
    : `${formatScoreLabel(match)}, ${i18n.t(`match:status.${match.status}`)}`;
}

export function getParticipantName(participant: Participant, players: readonly ListedPlayer[]): string {
  const { userId, guestName, shirtNumber } = participant;
  if (userId !== null) {
    return formatPlayerName(players.find(player => player.userId === userId)?.displayName);
  }
  return guestName ?? (shirtNumber === null ? i18n.t('match:guest') : i18n.t('match:numberedGuest', { shirtNumber }));
}

/** The name for a shirt or a scorer list: a surname, or the whole text for an anonymous or deleted player. */
export function shortenPlayerName(name: string): string {
  return name === formatPlayerName(null) ? name : formatSurname(name);
}

/** Returns null when `participantId` is null or not listed. */
export function findParticipantName({ lineups, players }: MatchRoster, participantId: string | null): string | null {
  const participant = findParticipant(lineups, participantId);
  return participant ? getParticipantName(participant, players) : null;
}

/** Like `findParticipantName`, but shortened unless a teammate has the same short name. */
export function findShortParticipantName(
  { lineups, players }: MatchRoster,
  participantId: string | null,
): string | null {
  const participant = findParticipant(lineups, participantId);
  if (!participant) {
    return null;
  }
  const name = getParticipantName(participant, players);
  const shortName = shortenPlayerName(name);
  const isAmbiguous = listParticipants(lineups).some(
    other =>
      other.side === participant.side &&
      other.participantId !== participantId &&
      shortenPlayerName(getParticipantName(other, players)) === shortName,
  );
  return isAmbiguous ? name : shortName;
}
