import type { MatchSummary, Notification } from '../../../../data/api/endpoints.generated';
import { linkReceived } from '../../../../data/store/pendingLinkSlice';
import { formatDateTime, formatPlayerName, formatSignedNumber, i18n } from '../../../shared/i18n';
import { formatMatchTitle, formatScore } from '../../../shared/match';

export interface NotificationDescription {
  title: string;
  body: string;
  /** The deep link path of the screen that the notification opens. */
  path: string;
}

/** "Hackney Wick 2–1 Canal Rovers" */
export function formatScoreline({ home, away, score }: Pick<MatchSummary, 'home' | 'away' | 'score'>): string {
  return i18n.t('notifications:scoreline', { home: home.name, away: away.name, score: formatScore(score) });
}

/** Returns the action that opens `path`. It waits for the navigator, so it also works during a cold start. */
export function openPath(path: string): ReturnType<typeof linkReceived> {
  return linkReceived(`rondo:/${path}`);
}

function getPath({ kind, actor, match, team, tournament }: Notification): string {
  if (kind === 'message') {
    return `/chats/${actor?.id}`;
  }
  if (kind === 'connection_requested') {
    return '/circle/requests';
  }
  if (kind === 'guest_claim_requested') {
    return '/guests';
  }
  if (kind === 'match_cancelled') {
    return '/matches';
  }
  if (match) {
    return `/matches/${match.id}`;
  }
  if (tournament) {
    return `/tournaments/${tournament.id}`;
  }
  if (team) {
    return `/teams/${team.id}`;
  }
  return kind === 'connection_accepted' ? `/players/${actor?.id}` : '/profile';
}

function formatResultTitle(title: string, { status, ratingChange }: MatchSummary): string {
  if (status === 'abandoned') {
    return i18n.t('notifications:matchAbandoned');
  }
  return ratingChange === null
    ? title
    : i18n.t('notifications:ratingChange', { title, change: formatSignedNumber(ratingChange) });
}

export function describeNotification(notification: Notification): NotificationDescription {
  const { kind, actor, match, team, tournament, badgeKind, messageText } = notification;
  const kickOffAt = match?.scheduledAt ?? notification.kickOffAt;
  const values = {
    actor: formatPlayerName(actor?.displayName),
    team: team?.name ?? '',
    tournament: tournament?.name ?? '',
    badge: badgeKind ? i18n.t(`profile:badges.name.${badgeKind}`) : '',
    fixture: match ? formatMatchTitle(match) : '',
    scoreline: match ? formatScoreline(match) : '',
    kickOff: kickOffAt ? formatDateTime(kickOffAt) : '',
  };
  // A newer server can send a kind that this release has no text for.
  const textKey = i18n.exists(`notifications:kinds.${kind}.title`) ? kind : 'unknown';
  const title = i18n.t(`notifications:kinds.${textKey}.title`, values);
  return {
    title: match && (kind === 'result' || kind === 'result_corrected') ? formatResultTitle(title, match) : title,
    body: messageText ?? i18n.t(`notifications:kinds.${textKey}.body`, values),
    path: getPath(notification),
  };
}
