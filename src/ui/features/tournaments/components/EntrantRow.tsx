import type { ReactElement } from 'react';
import type { Entrant } from '../../../../data/api/endpoints.generated';
import { ListRow, Row, TeamBadge, Text, useIsNarrow, type ListRowProps } from '../../../shared/components';

interface EntrantRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  entrant: Entrant;
  /** The seed or the position, shown before the badge. */
  ordinal?: number;
}

export function EntrantRow({ entrant, ordinal, ...rowProps }: EntrantRowProps): ReactElement {
  // Beside controls on a narrow screen, the name needs the badge's width.
  const hasBadgeSpace = !useIsNarrow() || !rowProps.actions;
  const leading = (
    <Row gap="sm">
      {ordinal !== undefined && (
        <Text variant="numberSmall" color="textSecondary" align="center" style={{ minWidth: 20 }}>
          {ordinal}
        </Text>
      )}
      {hasBadgeSpace && <TeamBadge team={entrant} size={30} />}
    </Row>
  );
  return <ListRow {...rowProps} wrapTitle title={entrant.name} leading={leading} />;
}
