import type { ReactElement, ReactNode } from 'react';
import { useGetTeamQuery, type Team } from '../../../../data/api/endpoints.generated';
import { ListSkeleton, QueryFallback, Screen, StackHeader, type QueryResult } from '../../../shared/components';

interface TeamLoaderProps {
  teamId: string;
  title?: string;
  skeleton?: ReactNode;
  /** Renders the whole screen. */
  children: (team: Team, query: QueryResult<Team>) => ReactElement;
}

/** Shows a screen with a skeleton or an error until the team is there. */
export function TeamLoader({ teamId, title, skeleton = <ListSkeleton />, children }: TeamLoaderProps): ReactElement {
  const query = useGetTeamQuery({ id: teamId });
  if (query.currentData) {
    return children(query.currentData, query);
  }
  return (
    <Screen scroll header={<StackHeader title={title} />}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
