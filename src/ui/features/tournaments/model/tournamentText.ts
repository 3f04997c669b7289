import { previewTournament, type TournamentStructure } from '@rondo/football-rules/tournament';
import type { Fixture, Tournament, TournamentSummary } from '../../../../data/api/endpoints.generated';
import { formatDateKey, formatDateTime, formatTime, i18n, joinDetails } from '../../../shared/i18n';
import { formatMatchFormat, formatScoreLabel } from '../../../shared/match';
import { formatFixtureTitle, formatOutcome, formatBookingCaption, getFixtureSide } from '../../../shared/tournament';

const t = i18n.getFixedT(null, 'tournaments');

/** "League · 10 teams" */
export function formatStructure({ format, teamCount }: Pick<TournamentSummary, 'format' | 'teamCount'>): string {
  return joinDetails(t(`format.${format}`), t('teamCount', { count: teamCount }));
}

/** "League · 10 teams · 5v5" */
export function formatOverview(tournament: Pick<TournamentSummary, 'format' | 'teamCount' | 'matchFormat'>): string {
  return joinDetails(formatStructure(tournament), formatMatchFormat(tournament.matchFormat));
}

function formatLastKickOff(startsAt: Date, lastKickOffAt: Date): string {
  const isSameDay = formatDateKey(startsAt) === formatDateKey(lastKickOffAt);
  return t('lastKickOff', { time: isSameDay ? formatTime(lastKickOffAt) : formatDateTime(lastKickOffAt) });
}

/** "4 fixtures · Bracket of 8 · 3 byes · Last kick-off 12:45" */
export function formatPlan(plan: TournamentStructure & Pick<Tournament, 'schedule'>, teamCount: number): string {
  const schedule = plan.schedule && { ...plan.schedule, startsAt: new Date(plan.schedule.startsAt) };
  const { fixtureCount, byeCount, knockoutRoundCount, lastKickOffAt } = previewTournament(plan, teamCount, schedule);
  return joinDetails(
    t('fixtureCount', { count: fixtureCount }),
    byeCount > 0 && t('bracketOf', { size: 2 ** knockoutRoundCount }),
    byeCount > 0 && t('byeCount', { count: byeCount }),
    schedule && lastKickOffAt && formatLastKickOff(schedule.startsAt, lastKickOffAt),
  );
}

/** "15:30 · Pitch 1", or null without a schedule. */
export function formatBooking(fixture: Fixture): string | null {
  return fixture.scheduledAt && joinDetails(formatTime(fixture.scheduledAt), formatBookingCaption(fixture));
}

/** The accessible name of a fixture's row or card. */
export function formatFixtureLabel(tournament: Tournament, fixture: Fixture): string {
  const { score } = fixture;
  const home = getFixtureSide(tournament, fixture, 'home');
  const away = getFixtureSide(tournament, fixture, 'away');
  const title = score ? formatScoreLabel({ home, away, score }) : formatFixtureTitle(tournament, fixture);
  const status = formatOutcome(fixture) ?? (score ? i18n.t('live') : formatBooking(fixture));
  return status ? `${title}, ${status}` : title;
}
