import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon, Row } from '../components';
import type { EventKind } from './describeEvent';

const ICONS = {
  goal: { name: 'soccer', color: 'text' },
  scored: { name: 'soccer', color: 'text' },
  golazo: { name: 'star-shooting', color: 'golazo' },
  ownGoal: { name: 'soccer', color: 'danger' },
  missed: { name: 'close-circle-outline', color: 'danger' },
  saved: { name: 'hand-back-right', color: 'textSecondary' },
  sub: { name: 'swap-vertical-bold', color: 'primary' },
} as const;

export function EventIcon({ kind, size = 22 }: { kind: EventKind; size?: number }): ReactElement {
  const { card } = useTheme();
  if (kind !== 'yellow' && kind !== 'red' && kind !== 'secondYellow') {
    return <Icon {...ICONS[kind]} size={size} />;
  }
  const shape = { width: size * 0.58, height: size * 0.8, borderRadius: size / 9 };
  return (
    <Row justify="center" style={{ width: size, height: size }}>
      {kind === 'secondYellow' && (
        <View style={[shape, { backgroundColor: card.yellow, marginRight: -size * 0.32, marginTop: -size * 0.2 }]} />
      )}
      <View style={[shape, { backgroundColor: kind === 'yellow' ? card.yellow : card.red }]} />
    </Row>
  );
}
