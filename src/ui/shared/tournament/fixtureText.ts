import type { Side } from '@rondo/football-rules/lineup';
import { getSlotSeeds } from '@rondo/football-rules/tournament';
import type { Entrant, Fixture, Tournament } from '../../../data/api/endpoints.generated';
import type { TeamAppearance } from '../components';
import { formatDate, i18n } from '../i18n';

const t = i18n.getFixedT(null, 'tournaments');

export function findEntrant(tournament: Tournament, entrantId: string | null): Entrant | undefined {
  return tournament.entrants.find(entrant => entrant.id === entrantId);
}

function getRoundTeamCount(round: number, knockoutRoundCount: number): number {
  return 2 ** (knockoutRoundCount - round + 1);
}

export function formatKnockoutRound(round: number, knockoutRoundCount: number): string {
  const key = (['final', 'semiFinals', 'quarterFinals'] as const)[knockoutRoundCount - round];
  return key ? t(`round.${key}`) : t('round.roundOf', { teamCount: getRoundTeamCount(round, knockoutRoundCount) });
}

/** "Round 3" or "Semi-finals" */
export function formatRound({ stage, round }: Pick<Fixture, 'stage' | 'round'>, knockoutRoundCount: number): string {
  return stage === 'knockout' ? formatKnockoutRound(round, knockoutRoundCount) : t('round.numbered', { round });
}

/** The line under a kick-off time: the pitch that the schedule booked, or else the date that the recorder set. */
export function formatBookingCaption({ scheduledAt, pitch }: Pick<Fixture, 'scheduledAt' | 'pitch'>): string | null {
  return pitch === null ? scheduledAt && formatDate(scheduledAt) : t('pitch', { pitch });
}

function formatUnknownSide({ knockoutRoundCount, groupsCount }: Tournament, fixture: Fixture, side: Side): string {
  const slotIndex = 2 * fixture.indexInRound + (side === 'home' ? 0 : 1);
  if (fixture.outcome === 'bye' && side === 'away') {
    return t('side.bye');
  }
  if (fixture.outcome === 'walkover' || fixture.outcome === 'void') {
    return t('side.none');
  }
  if (fixture.round === 1) {
    const seed = getSlotSeeds(knockoutRoundCount)[slotIndex] ?? 1;
    return t(seed <= groupsCount ? 'side.groupWinner' : 'side.runnerUp');
  }
  const key = (['semiFinalWinner', 'quarterFinalWinner'] as const)[knockoutRoundCount - fixture.round];
  const teamCount = getRoundTeamCount(fixture.round - 1, knockoutRoundCount);
  return t(`side.${key ?? 'roundWinner'}`, { number: slotIndex + 1, teamCount });
}

/** Returns the entrant, or a placeholder that names where it will come from, such as "Winner SF 2". */
export function getFixtureSide(tournament: Tournament, fixture: Fixture, side: Side): TeamAppearance & { id?: string } {
  const entrant = findEntrant(tournament, side === 'home' ? fixture.homeEntrantId : fixture.awayEntrantId);
  return entrant ?? { name: formatUnknownSide(tournament, fixture, side), isPlaceholder: true };
}

export function formatFixtureTitle(tournament: Tournament, fixture: Fixture): string {
  const home = getFixtureSide(tournament, fixture, 'home').name;
  const away = getFixtureSide(tournament, fixture, 'away').name;
  return i18n.t('match:versus', { home, away });
}

/** Null while the fixture is undecided. */
export function formatOutcome({ outcome, shootout }: Fixture): string | null {
  if (outcome === 'played') {
    return t(shootout ? 'fixtureStatus.afterPenalties' : 'fixtureStatus.fullTime');
  }
  return outcome && t(`fixtureStatus.${outcome}`);
}
