import type { Database } from '../../database/database';
import { findLastPlayedLineup } from './matchRepository';
import { createMemberLookup } from './memberLookup';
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
  const findMember = createMemberLookup(members);
  const entries = lineup.participants.flatMap(participant => {
    const member = findMember(participant);
    return member ? [{ memberId: member.id, slot: participant.slot }] : [];
  });
  return { formation: lineup.formation, entries };
}
