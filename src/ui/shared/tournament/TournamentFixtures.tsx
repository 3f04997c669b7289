import type { ReactElement } from 'react';
import type { OpenFixture } from '../../../data/api/endpoints.generated';
import { useAppNavigation } from '../navigation';
import { FixtureSections } from './FixtureSections';

/** Fixtures that have no match yet, so each opens its tournament. */
export function TournamentFixtures({ fixtures }: { fixtures: OpenFixture[] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <FixtureSections
      fixtures={fixtures}
      onSelect={({ tournamentId }) => navigation.push('TournamentDetail', { tournamentId })}
    />
  );
}
