import { suggestShortName } from '@rondo/football-rules/team';
import { addMember, changeMember } from '../../src/routes/teams/rosterService';
import { createTeam } from '../../src/routes/teams/teamService';
import type { DevContext } from '../devContext';
import type { SeedSquad } from './players';

export interface SeedTeam extends SeedSquad {
  teamId: string;
  captainId: string;
}

/** In the order of a squad's players. */
export const SQUAD_SHIRT_NUMBERS = [1, 4, 5, 7, 10, 8, 9, 3, 11];

const CAPTAIN_INDEX = 4;
const KITS = [
  ['#E11D48', '#FFFFFF'],
  ['#2563EB', '#FACC15'],
  ['#F59E0B', '#111827'],
  ['#7C3AED', '#FFFFFF'],
  ['#0891B2', '#FFFFFF'],
  ['#16A34A', '#FFFFFF'],
];

async function seedTeam(context: DevContext, squad: SeedSquad, colours: string[]): Promise<SeedTeam> {
  const captainId = squad.players[CAPTAIN_INDEX]?.id ?? '';
  const { id: teamId, members } = await createTeam(context, captainId, {
    name: squad.name,
    shortName: suggestShortName(squad.name),
    colours,
    location: { country: 'GB', city: 'London' },
  });
  for (const [index, player] of squad.players.entries()) {
    const shirtNumber = SQUAD_SHIRT_NUMBERS[index];
    const member = members.find(({ userId }) => userId === player.id);
    await (member
      ? changeMember(context, captainId, { teamId, memberId: member.id }, { shirtNumber })
      : addMember(context, captainId, teamId, { userId: player.id, shirtNumber }));
  }
  await addMember(context, captainId, teamId, { guestName: 'Leo Martins', shirtNumber: 14 });
  return { ...squad, teamId, captainId };
}

/** Turns each squad into a team with one guest. The sample player owns the first. */
export async function seedTeams(context: DevContext, squads: SeedSquad[]): Promise<SeedTeam[]> {
  const teams: SeedTeam[] = [];
  for (const [index, squad] of squads.entries()) {
    teams.push(await seedTeam(context, squad, KITS[index] ?? []));
  }
  return teams;
}
