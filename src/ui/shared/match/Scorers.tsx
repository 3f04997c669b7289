import type { ReactElement } from 'react';
import { Icon, Row, Text } from '../components';
import { listScorers } from './listScorers';
import type { MatchRecord } from './types';

export function Scorers({ match }: { match: MatchRecord }): ReactElement | null {
  const homeLines = listScorers(match, 'home');
  const awayLines = listScorers(match, 'away');
  if (homeLines.length + awayLines.length === 0) {
    return null;
  }
  return (
    <Row align="flex-start" gap="lg">
      <Text variant="caption" color="textSecondary" align="right" style={{ flex: 1 }}>
        {homeLines.join('\n')}
      </Text>
      <Icon name="soccer" size={15} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={{ flex: 1 }}>
        {awayLines.join('\n')}
      </Text>
    </Row>
  );
}
