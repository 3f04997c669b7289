import { getKnockoutRoundCount, getKnockoutTeamCount } from './bracket';
import { drawTournament } from './draw';
import { scheduleFixtures, type ScheduleSettings } from './schedule';
import type { TournamentStructure } from './types';

export interface TournamentPreview {
  /** Without byes. */
  fixtureCount: number;
  byeCount: number;
  knockoutRoundCount: number;
  /** Null without a schedule. */
  lastKickOffAt: Date | null;
}

/** Describes the fixtures that these settings would generate for `teamCount` teams. */
export function previewTournament(
  structure: TournamentStructure,
  teamCount: number,
  schedule: ScheduleSettings | null,
): TournamentPreview {
  const entrantIds = Array.from({ length: teamCount }, (_, index) => String(index));
  const { fixtures } = drawTournament(structure, entrantIds);
  const byeCount = fixtures.filter(fixture => fixture.outcome === 'bye').length;
  const bookings = schedule ? [...scheduleFixtures(fixtures, schedule).values()] : [];
  return {
    fixtureCount: fixtures.length - byeCount,
    byeCount,
    knockoutRoundCount: getKnockoutRoundCount(getKnockoutTeamCount(structure, teamCount)),
    lastKickOffAt: bookings.at(-1)?.scheduledAt ?? null,
  };
}
