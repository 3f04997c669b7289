import { computeSum } from '@rondo/football-rules/arithmetic';
import { listParticipants } from '@rondo/football-rules/lineup';
import { computePlayerStatistics, getOutcome, type MatchOutcome } from '@rondo/football-rules/match';
import { TEAM_FORM_MATCH_COUNT, TOP_SCORER_MATCH_COUNT } from '@rondo/football-rules/team';
import type { AppContext } from '../../context';
import { listDetailedTeamResults, listTeamResults, type DetailedTeamResult, type TeamResult } from './matchRepository';
import { createMemberLookup } from './memberLookup';
import { listMembers } from './memberRepository';
import { requireTeam } from './rosterAccess';
import type { TeamMember, TeamStatistics } from './schemas';
import { findTeam } from './teamRepository';

const TOP_SCORER_COUNT = 5;

export function getResultOutcome({ goalsFor, goalsAgainst }: TeamResult): MatchOutcome {
  return getOutcome({ home: goalsFor, away: goalsAgainst }, 'home');
}

export function countOutcomes(results: readonly TeamResult[], outcome: MatchOutcome): number {
  return results.filter(result => getResultOutcome(result) === outcome).length;
}

/** Takes results newest first, and returns the latest outcomes oldest first. */
export function getForm(results: readonly TeamResult[]): MatchOutcome[] {
  return results.slice(0, TEAM_FORM_MATCH_COUNT).map(getResultOutcome).reverse();
}

function listTopScorers(results: DetailedTeamResult[], members: TeamMember[]): TeamStatistics['topScorers'] {
  const findMember = createMemberLookup(members);
  const totals = new Map(members.map(({ id }) => [id, { memberId: id, goals: 0, assists: 0, matchCount: 0 }]));
  for (const result of results) {
    const memberIds = new Map(
      listParticipants(result.lineups).map(entry => [entry.participantId, findMember(entry)?.id]),
    );
    for (const player of computePlayerStatistics(result)) {
      const total = totals.get(memberIds.get(player.participantId) ?? '');
      if (total && player.side === result.side && player.appeared) {
        total.goals += player.goals;
        total.assists += player.assists;
        total.matchCount += 1;
      }
    }
  }
  return [...totals.values()]
    .filter(total => total.goals > 0)
    .sort(
      (first, second) =>
        second.goals - first.goals || second.assists - first.assists || first.matchCount - second.matchCount,
    )
    .slice(0, TOP_SCORER_COUNT);
}

export async function getTeamStatistics({ database }: AppContext, teamId: string): Promise<TeamStatistics> {
  requireTeam(await findTeam(database, teamId), teamId);
  const [results, detailedResults, members] = await Promise.all([
    listTeamResults(database, teamId),
    listDetailedTeamResults(database, teamId, TOP_SCORER_MATCH_COUNT),
    listMembers(database, teamId),
  ]);
  return {
    matchCount: results.length,
    winCount: countOutcomes(results, 'win'),
    drawCount: countOutcomes(results, 'draw'),
    lossCount: countOutcomes(results, 'loss'),
    goalsFor: computeSum(results, result => result.goalsFor),
    goalsAgainst: computeSum(results, result => result.goalsAgainst),
    form: getForm(results),
    topScorers: listTopScorers(detailedResults, members),
  };
}
