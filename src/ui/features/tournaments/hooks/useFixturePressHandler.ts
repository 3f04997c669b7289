import type { Fixture } from '../../../../data/api/endpoints.generated';
import { useAppNavigation, type AppNavigation } from '../../../shared/navigation';
import type { TournamentViewProps } from '../model/overlays';

export function getMatchPressHandler(navigation: AppNavigation, { match }: Fixture): (() => void) | undefined {
  return match ? () => navigation.push('MatchDetail', { matchId: match.id }) : undefined;
}

/** Opens the fixture's actions for someone who has any, and otherwise its match. Undefined when there is neither. */
export function useFixturePressHandler(
  { tournament, openOverlay }: TournamentViewProps,
  fixture: Fixture,
): (() => void) | undefined {
  const navigation = useAppNavigation();
  const { outcome, ruling } = fixture;
  const hasOrganiserAction = tournament.isOrganiser && (outcome === null || outcome === 'played' || ruling !== null);
  if (hasOrganiserAction || fixture.canOpen) {
    return () => openOverlay({ kind: 'fixture', fixture });
  }
  return getMatchPressHandler(navigation, fixture);
}
