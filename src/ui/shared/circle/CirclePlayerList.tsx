import type { ReactElement, ReactNode } from 'react';
import type { CursorListResult } from '../../../data/api/cursorList';
import type { CirclePlayerPage } from '../../../data/api/endpoints.generated';
import { PagedList } from '../components';
import { CirclePlayerRow } from './CirclePlayerRow';

interface CirclePlayerListProps {
  query: CursorListResult<CirclePlayerPage>;
  empty: ReactNode;
  header?: ReactNode;
}

/** Players who share one relationship with the user. */
export function CirclePlayerList({ query, ...listProps }: CirclePlayerListProps): ReactElement {
  return (
    <PagedList
      {...listProps}
      grouped
      query={query}
      items={query.items}
      getKey={player => player.id}
      renderItem={player => <CirclePlayerRow player={player} showStatus={false} />}
    />
  );
}
