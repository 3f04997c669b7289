import type { ReactElement } from 'react';
import type { Entrant } from '../../../../data/api/endpoints.generated';
import { ListRow, Row, TeamBadge, Text, type ListRowProps } from '../../../shared/components';

interface EntrantRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  entrant: Entrant;
  /** The seed or the position, shown before the badge. */
  ordinal?: number;
}

export function EntrantRow({ entrant, ordinal, ...rowProps }: EntrantRowProps): ReactElement {
  const leading = (
    <Row gap="sm">
      {ordinal !== undefined && (
        <Text variant="numberSmall" color="textSecondary" align="center" style={{ minWidth: 20 }}>
          {ordinal}
        </Text>
      )}
      <TeamBadge team={entrant} size={30} />
    </Row>
  );
  return <ListRow {...rowProps} wrapTitle title={entrant.name} leading={leading} />;
}
