import { REPLIES, type Reply } from '@rondo/football-rules/weeklyGame';
import type { Notification } from '../../../../data/api/endpoints.generated';
import type { NotificationAction } from '../../../../device/notifications';
import { i18n } from '../../../shared/i18n';

// Only a notification press reads the query. A deep link ignores it, so a link cannot reply for the user.
const REPLY_PATH = /^\/matches\/([\w-]+)\?reply=(in|out)$/;

export function listReplyActions({ kind, match }: Notification): NotificationAction[] {
  if (kind !== 'match_invitation' || !match) {
    return [];
  }
  return REPLIES.map(reply => ({
    id: reply,
    label: i18n.t(`weeklyGame:reply.${reply}`),
    path: `/matches/${match.id}?reply=${reply}`,
  }));
}

export function parseReplyPath(path: string): { matchId: string; reply: Reply } | null {
  const [, matchId, reply] = REPLY_PATH.exec(path) ?? [];
  return matchId ? { matchId, reply: reply as Reply } : null;
}
