import { getSideColors } from '@rondo/football-rules/kit';
import {
  formatClockMinute,
  getMinutesOutOfContact,
  hasEnded,
  isInProgress,
  type MatchStatus,
} from '@rondo/football-rules/match';
import type { AppContext } from '../../context';
import { getMatch } from '../matches/matchView';
import type { Match } from '../matches/schemas';
import type { LinkRow } from '../publicLinks/repository';
import { joinDetails, toTimeView, VISITOR_ID, type LiveView } from './liveView';
import { renderTemplate } from './rendering';
import { toTeamView } from './teamView';
import { listTimelineRows } from './timelineView';

const STATUS_LABELS: Record<MatchStatus, string> = {
  scheduled: 'Not started',
  live: 'Live',
  halftime: 'Half-time',
  finished: 'Full time',
  abandoned: 'Abandoned',
};

function formatNote({ shootout, status, lastHeartbeatAt }: Match, now: number): string | null {
  if (shootout) {
    return `${shootout.home}–${shootout.away} on penalties`;
  }
  const minuteCount = isInProgress(status) && lastHeartbeatAt ? getMinutesOutOfContact(lastHeartbeatAt, now) : null;
  if (minuteCount === null) {
    return null;
  }
  return `Last update ${minuteCount < 60 ? `${minuteCount} min` : `${Math.floor(minuteCount / 60)} h`} ago`;
}

export async function loadMatchView(context: AppContext, { id, venue }: LinkRow): Promise<LiveView> {
  const match = await getMatch(context, id, { userId: VISITOR_ID });
  const { home, away, score, status, stream } = match;
  const now = context.clock.now().getTime();
  const teams = [home, away].map(toTeamView);
  const competition = match.fixture?.tournamentName ?? 'Friendly';
  const format = `${match.format}v${match.format}`;
  const title = `${home.name} ${status === 'scheduled' ? 'v' : `${score.home}–${score.away}`} ${away.name}`;

  const html = renderTemplate('match', {
    title,
    teams,
    competition,
    details: joinDetails(format, venue),
    sideColors: getSideColors(home, away),
    kickOff: toTimeView(match.scheduledAt),
    score: status === 'scheduled' ? null : score,
    isLive: isInProgress(status),
    hasEnded: hasEnded(status),
    statusLabel: status === 'live' ? formatClockMinute(match, now) : STATUS_LABELS[status],
    note: formatNote(match, now),
    watchUrl: stream?.status === 'live' ? stream.watchUrl : null,
    rows: listTimelineRows(match),
  });
  return { title, description: joinDetails(STATUS_LABELS[status], competition, format), teams, html };
}
