import type { PlayerStatistics } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, Row, Text } from '../../../shared/components';
import { EventIcon, type EventKind } from '../../../shared/match';

export interface PlayerRecord extends Pick<PlayerStatistics, 'goals' | 'assists' | 'yellowCards' | 'sentOff'> {
  wasSubstituted: boolean;
}

const Mark = styled(Row)`
  position: absolute;
  padding: 2px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export function getCardKind({ yellowCards, sentOff }: PlayerRecord): EventKind | null {
  if (sentOff) {
    return yellowCards > 1 ? 'secondYellow' : 'red';
  }
  return yellowCards > 0 ? 'yellow' : null;
}

function IconCount({
  icon,
  count,
  size,
}: {
  icon: 'soccer' | 'shoe-cleat';
  count: number;
  size: number;
}): ReactElement {
  return (
    <>
      <Icon name={icon} size={size} />
      {count > 1 && (
        <Text variant="captionStrong" allowFontScaling={false} style={{ lineHeight: size, paddingHorizontal: 2 }}>
          {count}
        </Text>
      )}
    </>
  );
}

/** Goals, assists, cards and substitutions around a player's circle on the pitch. */
export function TokenMarks({ record }: { record: PlayerRecord }): ReactElement {
  const cardKind = getCardKind(record);
  return (
    <>
      {record.goals > 0 && (
        <Mark style={{ left: 29, top: 24 }}>
          <IconCount icon="soccer" count={record.goals} size={14} />
        </Mark>
      )}
      {record.assists > 0 && (
        <Mark style={{ right: 29, top: 24 }}>
          <IconCount icon="shoe-cleat" count={record.assists} size={14} />
        </Mark>
      )}
      {cardKind && (
        <Mark style={{ left: 29, top: -6 }}>
          <EventIcon kind={cardKind} size={14} />
        </Mark>
      )}
      {record.wasSubstituted && (
        <Mark style={{ right: 29, top: -6 }}>
          <EventIcon kind="sub" size={14} />
        </Mark>
      )}
    </>
  );
}

/** The same marks in a line, for a row of the bench. */
export function RowMarks({ record }: { record: PlayerRecord }): ReactElement {
  const cardKind = getCardKind(record);
  return (
    <Row gap="xs">
      {record.goals > 0 && <IconCount icon="soccer" count={record.goals} size={18} />}
      {record.assists > 0 && <IconCount icon="shoe-cleat" count={record.assists} size={18} />}
      {cardKind && <EventIcon kind={cardKind} size={18} />}
      {record.wasSubstituted && <EventIcon kind="sub" size={18} />}
    </Row>
  );
}
