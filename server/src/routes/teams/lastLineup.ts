import type { Database } from '../../database/database';
import { findLastPlayedLineup } from './matchRepository';
import { getPersonKey } from './personKey';
import type { Team, TeamMember } from './schemas';

/** Returns the team's last line-up, reduced to the current `members`. */
export async function findLastLineup(
  database: Database,
  teamId: string,
  members: TeamMember[],
): Promise<Team['lastLineup']> {
  const lineup = await findLastPlayedLineup(database, teamId);
  if (!lineup) {
    return null;
  }
  const memberIds = new Map(members.map(member => [getPersonKey(member), member.id]));
  const entries = lineup.participants.flatMap(participant => {
    const memberId = memberIds.get(getPersonKey(participant));
    return memberId === undefined ? [] : [{ memberId, slot: participant.slot }];
  });
  return { formation: lineup.formation, entries };
}
