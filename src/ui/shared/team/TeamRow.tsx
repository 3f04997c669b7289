import type { ReactElement } from 'react';
import type { TeamSummary } from '../../../data/api/endpoints.generated';
import { ListRow, TeamBadge, type ListRowProps } from '../components';

interface TeamRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  team: TeamSummary;
}

export function TeamRow({ team, subtitle = team.city, ...rowProps }: TeamRowProps): ReactElement {
  return <ListRow {...rowProps} title={team.name} subtitle={subtitle} leading={<TeamBadge team={team} size={44} />} />;
}
