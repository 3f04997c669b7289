import { normalizeSingleLineText } from '@rondo/football-rules/input';
import { getMaxGroupsCount, TOURNAMENT_NAME_LENGTH } from '@rondo/football-rules/tournament';
import type { Tournament } from '../../../../data/api/endpoints.generated';
import { getStartOfDay, i18n } from '../../../shared/i18n';

export type TournamentFormValues = Pick<
  Tournament,
  | 'name'
  | 'format'
  | 'teamCount'
  | 'groupsCount'
  | 'legs'
  | 'pointsWin'
  | 'pointsDraw'
  | 'matchFormat'
  | 'halfMinutes'
  | 'schedule'
>;

const DEFAULT_START_HOUR = 10;
const CHANGEOVER_MINUTES = 5;

export const DEFAULT_FORM_VALUES: TournamentFormValues = {
  name: '',
  format: 'league',
  teamCount: 8,
  groupsCount: 2,
  legs: 1,
  pointsWin: 3,
  pointsDraw: 1,
  matchFormat: 5,
  halfMinutes: 10,
  schedule: null,
};

export function getFormValues(tournament: Tournament): TournamentFormValues {
  const { name, format, teamCount, groupsCount, legs, pointsWin, pointsDraw } = tournament;
  const { matchFormat, halfMinutes, schedule } = tournament;
  return { name, format, teamCount, groupsCount, legs, pointsWin, pointsDraw, matchFormat, halfMinutes, schedule };
}

/** Tomorrow morning on one pitch, with slots that hold a whole match. */
export function createDefaultSchedule(halfMinutes: number, now: number): TournamentFormValues['schedule'] {
  const startsAt = getStartOfDay(now, 1);
  startsAt.setHours(DEFAULT_START_HOUR);
  const slotMinutes = (Math.ceil((2 * halfMinutes) / CHANGEOVER_MINUTES) + 1) * CHANGEOVER_MINUTES;
  return { startsAt: startsAt.toISOString(), pitchCount: 1, slotMinutes };
}

/** Moves each setting that depends on another back into its range. */
export function clampFormValues(values: TournamentFormValues): TournamentFormValues {
  const { schedule } = values;
  return {
    ...values,
    groupsCount: Math.min(values.groupsCount, getMaxGroupsCount(values.teamCount)),
    pointsDraw: Math.min(values.pointsDraw, values.pointsWin - 1),
    schedule: schedule && { ...schedule, slotMinutes: Math.max(schedule.slotMinutes, values.halfMinutes) },
  };
}

export function validateTournamentName(name: string): string | undefined {
  const { length } = normalizeSingleLineText(name);
  const isValid = length >= TOURNAMENT_NAME_LENGTH.min && length <= TOURNAMENT_NAME_LENGTH.max;
  return isValid ? undefined : i18n.t('tournaments:form.nameError', TOURNAMENT_NAME_LENGTH);
}
