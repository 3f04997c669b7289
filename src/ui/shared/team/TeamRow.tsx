import type { ReactElement } from 'react';
import type { TeamSummary } from '../../../data/api/endpoints.generated';
import { useImageUrl } from '../../../data/media/useImageUrl';
import { ListRow, TeamBadge, type ListRowProps } from '../components';

interface TeamRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  team: TeamSummary;
}

export function TeamRow({ team, subtitle = team.city, ...rowProps }: TeamRowProps): ReactElement {
  const badgeUrl = useImageUrl({ kind: 'teamBadge', teamId: team.id }, team.badgeUrl);
  return (
    <ListRow
      {...rowProps}
      wrapTitle
      title={team.name}
      subtitle={subtitle}
      leading={<TeamBadge team={{ ...team, badgeUrl }} size={44} />}
    />
  );
}
