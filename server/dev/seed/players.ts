import type { PlayerPosition } from '@rondo/football-rules/input';
import { normalizeSearchText } from '@rondo/football-rules/input';
import type { Account } from '../../src/routes/account/schemas';
import { createAccount } from '../../src/routes/account/service';
import type { DevContext } from '../devContext';

export interface SeedSquad {
  name: string;
  /** In the order of SQUAD_POSITIONS. */
  players: Account[];
}

export const SAMPLE_PLAYER_EMAIL = 'rafa.silva@rondo.example';

const SQUAD_POSITIONS: PlayerPosition[] = ['GK', 'DEF', 'DEF', 'MID', 'MID', 'MID', 'FWD', 'DEF', 'FWD'];

const PLAYER_NAMES_BY_SQUAD = {
  'Hackney Wick':
    'Nils Berg, Sam Patel, Marek Kowal, Karim Haddad, Rafa Silva, Tom Reid, Dami Okafor, Joel Hart, Bruno Costa',
  'Canal Rovers':
    'Owen Pryce, Ben Adler, Luca Romano, Kofi Mensah, Theo Marsh, Jun Sato, Ivan Novak, Ravi Nair, Cal Doyle',
  'Marsh Athletic':
    'Pete Lowry, Emre Demir, Noah Lindqvist, Ana Ferreira, Josh Quaye, Milo Grant, Yusuf Kaya, Arlo Finch, Zoë Müller',
  'Bow United':
    'Eli Stone, Dev Sharma, Femi Ade, Marco Bell, Hugo Laurent, Isla Munro, Nico Vargas, Rob Tierney, Tariq Aziz',
  'Leyton Lions':
    'Max Weller, Chidi Eze, Liam Foley, Sofia Rossi, Aaron Blake, Mateo Ruiz, Jade Wright, Piotr Zając, Kai Brooks',
  'Dalston City':
    'Gus Hale, Omar Said, Finn Carey, Leah Cohen, Andre Boateng, Wes Turner, Diego Peña, Hana Kim, Seb Moreau',
};

export function getSeedEmail(displayName: string): string {
  return `${normalizeSearchText(displayName).replace(' ', '.')}@rondo.example`;
}

/** Creates six squads of nine Londoners. Each signs in as first.last@rondo.example. */
export async function seedSquads(context: DevContext): Promise<SeedSquad[]> {
  const squads: SeedSquad[] = [];
  for (const [name, playerNames] of Object.entries(PLAYER_NAMES_BY_SQUAD)) {
    const players: Account[] = [];
    for (const [index, displayName] of playerNames.split(', ').entries()) {
      const email = getSeedEmail(displayName);
      const position = SQUAD_POSITIONS[index] ?? 'MID';
      const location = { country: 'GB', city: 'London' };
      players.push(await createAccount(context, email, { displayName, location, position, birthYear: 1990 + index }));
    }
    squads.push({ name, players });
  }
  return squads;
}
