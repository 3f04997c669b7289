import { normalizeSingleLineText } from '@rondo/football-rules/input';
import type { MatchFormat, Side } from '@rondo/football-rules/lineup';
import { SIDE_NAME_LENGTH, VENUE_MAX_LENGTH } from '@rondo/football-rules/match';
import { MINUTE_MS } from '@rondo/football-rules/time';
import type { Match, TeamSummary } from '../../../../data/api/endpoints.generated';
import type { MatchDetails, SideDetails } from '../../../../data/matches';
import { formatDateKey, i18n } from '../../../shared/i18n';
import { KIT_COLORS } from '../../../shared/theme';

export interface MatchFormValues {
  format: MatchFormat;
  home: SideDetails;
  away: SideDetails;
  scheduledAt: Date;
  venue: string;
  halfMinutes: number;
}

export const DEFAULT_HALF_MINUTES: Record<MatchFormat, number> = { 3: 10, 5: 20, 7: 25, 11: 45 };

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const AD_HOC_SIDE = { teamId: null, name: '', shortName: null, badgeUrl: null };

export const EMPTY_SIDES = {
  home: { ...AD_HOC_SIDE, colours: [KIT_COLORS.red, KIT_COLORS.white] },
  away: { ...AD_HOC_SIDE, colours: [KIT_COLORS.blue, KIT_COLORS.yellow] },
} satisfies Record<string, SideDetails>;

/** Returns the next quarter hour, or its time of day on `day`. */
function getDefaultKickOff(now: number, day: string | undefined): Date {
  const nextQuarterHour = new Date(Math.ceil(now / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
  if (day === undefined || formatDateKey(day) === formatDateKey(now)) {
    return nextQuarterHour;
  }
  return new Date(new Date(day).setHours(nextQuarterHour.getHours(), nextQuarterHour.getMinutes(), 0, 0));
}

export function createDefaultValues(now: number, day?: string): MatchFormValues {
  return {
    format: 5,
    ...EMPTY_SIDES,
    scheduledAt: getDefaultKickOff(now, day),
    venue: '',
    halfMinutes: DEFAULT_HALF_MINUTES[5],
  };
}

export function createTeamSide({ id, name, shortName, colours, badgeUrl }: TeamSummary): SideDetails {
  return { teamId: id, name, shortName, colours, badgeUrl };
}

/** Names a side "Home" or "Away" for its badge and the scoreboard, until it has a name of its own. */
export function toDisplayedSide(details: SideDetails, side: Side): SideDetails {
  const name = normalizeSingleLineText(details.name);
  const placeholder = i18n.t(`matchForm:unnamedSide.${side}`);
  return name === '' ? { ...details, name: placeholder, shortName: placeholder.toUpperCase() } : { ...details, name };
}

// The short name of an ad-hoc side derives from its name, which the form can change.
function toEditableSide(side: SideDetails): SideDetails {
  return side.teamId === null ? { ...side, shortName: null } : side;
}

export function toFormValues({ format, home, away, scheduledAt, venue, halfMinutes }: Match): MatchFormValues {
  return {
    format,
    home: toEditableSide(home),
    away: toEditableSide(away),
    scheduledAt: new Date(scheduledAt),
    venue: venue ?? '',
    halfMinutes,
  };
}

export function toMatchDetails({ format, home, away, scheduledAt, venue, halfMinutes }: MatchFormValues): MatchDetails {
  return {
    format,
    halfMinutes,
    home: { ...home, name: normalizeSingleLineText(home.name) },
    away: { ...away, name: normalizeSingleLineText(away.name) },
    scheduledAt: scheduledAt.toISOString(),
    venue: normalizeSingleLineText(venue) || null,
  };
}

/** Returns the error text, or undefined for a valid side. Two different teams may share a name. */
export function validateSide(side: SideDetails, opposingSide: SideDetails): string | undefined {
  const name = normalizeSingleLineText(side.name);
  if (name.length < SIDE_NAME_LENGTH.min) {
    return i18n.t('matchForm:sideNameRequired');
  }
  if (name.length > SIDE_NAME_LENGTH.max) {
    return i18n.t('matchForm:tooLong', { max: SIDE_NAME_LENGTH.max });
  }
  const isSameName = name.toLowerCase() === normalizeSingleLineText(opposingSide.name).toLowerCase();
  return isSameName && side.teamId === null ? i18n.t('matchForm:sideNamesEqual') : undefined;
}

export function validateVenue(venue: string): string | undefined {
  const isTooLong = normalizeSingleLineText(venue).length > VENUE_MAX_LENGTH;
  return isTooLong ? i18n.t('matchForm:tooLong', { max: VENUE_MAX_LENGTH }) : undefined;
}
