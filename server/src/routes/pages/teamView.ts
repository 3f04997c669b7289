import { getKit, getShieldPatternPath, SHIELD_PATH, type ColorPair, type KitOwner } from '@rondo/football-rules/kit';

export interface TeamView {
  /** The id of the team's SVG symbol, unique in its page. */
  symbolId: string;
  name: string;
  shortName: string | null;
  badgeUrl: string | null;
  kit: ColorPair;
  outlinePath: string;
  patternPath: string;
}

export function toTeamView(team: KitOwner & Pick<TeamView, 'shortName' | 'badgeUrl'>, index: number): TeamView {
  const { name, shortName, badgeUrl } = team;
  const shield = { kit: getKit(team), outlinePath: SHIELD_PATH, patternPath: getShieldPatternPath(name) };
  return { symbolId: `team-${index}`, name, shortName, badgeUrl, ...shield };
}
