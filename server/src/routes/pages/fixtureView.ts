import { SIDES } from '@rondo/football-rules/lineup';
import { formatClockMinute } from '@rondo/football-rules/match';
import type { FixtureView } from '../tournaments/fixtureSchemas';
import { joinDetails, toTimeView, type TimeView } from './liveView';
import type { TeamView } from './teamView';

export interface FixtureCard {
  sides: { team: TeamView | undefined; name: string; score: string; hasLost: boolean }[];
  /** The minute of a fixture that is in progress. */
  liveLabel: string | null;
  kickOff: TimeView | null;
  caption: string;
}

const OUTCOME_LABELS = { played: 'Full time', walkover: 'Walkover', void: 'Void', bye: 'Bye' };
const LAST_ROUND_NAMES = ['Final', 'Semi-finals', 'Quarter-finals'];

export function formatKnockoutRound(round: number, roundCount: number): string {
  return LAST_ROUND_NAMES[roundCount - round] ?? `Round of ${2 ** (roundCount - round + 1)}`;
}

function formatLiveLabel({ match, outcome }: FixtureView, now: number): string | null {
  if (outcome === null && match?.status === 'live') {
    return formatClockMinute(match, now);
  }
  return outcome === null && match?.status === 'halftime' ? 'HT' : null;
}

export function toFixtureCard(fixture: FixtureView, teamsById: Map<string | null, TeamView>, now: number): FixtureCard {
  const { outcome, score, shootout, stage, winnerEntrantId, scheduledAt, pitch, group } = fixture;
  // A void knockout fixture has no winner, and eliminates both sides.
  const hasLoser = outcome !== null && (stage === 'knockout' || winnerEntrantId !== null);
  const sides = SIDES.map(side => {
    const entrantId = fixture[`${side}EntrantId`];
    const team = teamsById.get(entrantId);
    return {
      team,
      name: team?.name ?? (outcome ? 'No team' : 'To be decided'),
      score: `${score?.[side] ?? ''}${shootout ? ` (${shootout[side]})` : ''}`,
      hasLost: hasLoser && winnerEntrantId !== entrantId,
    };
  });
  const liveLabel = formatLiveLabel(fixture, now);
  return {
    sides,
    liveLabel,
    kickOff: scheduledAt && !outcome && !liveLabel ? toTimeView(scheduledAt) : null,
    caption: joinDetails(
      outcome && OUTCOME_LABELS[outcome],
      stage !== 'knockout' && (group ? `Group ${group}` : `Round ${fixture.round}`),
      !outcome && pitch !== null && `Pitch ${pitch}`,
    ),
  };
}
