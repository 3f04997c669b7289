import type { Lineup, MatchFormat } from '@rondo/football-rules/lineup';
import { buildInitialLineup } from '@rondo/football-rules/team';
import { useTeamRoster } from '../../../data/teams/useTeamRoster';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { isListedIn, type Candidate } from './candidates';

interface Squad {
  candidates: Candidate[];
  /** The cached roster and last line-up may be about to change. */
  isFetching: boolean;
  /** Proposes the team's last line-up, without the players of `opposingLineup`. */
  proposeLineup: (format: MatchFormat, opposingLineup: Lineup | null) => Lineup;
}

/** The roster of a side's team. It is empty for a side without a team. */
export function useSquad(teamId: string | null): Squad {
  const { randomSource } = useDeviceServices();
  const { team, isFetching } = useTeamRoster(teamId);
  // A viewer outside the team gets a guest's first name in `name`, and no `guestName`.
  const members = (team?.members ?? []).map(member => ({
    ...member,
    guestName: member.userId === null ? member.name : null,
  }));
  return {
    candidates: members,
    isFetching,
    proposeLineup: (format, opposingLineup) =>
      buildInitialLineup({
        format,
        roster: members.filter(member => member.userId === null || !isListedIn(opposingLineup, member)),
        lastLineup: team?.lastLineup ?? null,
        createParticipantId: () => randomSource.createUuid(),
      }),
  };
}
