import { memo, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { Column, Pressable, Row, Text } from '../components';
import { SPACING } from '../theme';
import { formatEventKind, type EventDescription } from './describeEvent';
import { EventIcon } from './EventIcon';

interface TimelineRowProps extends EventDescription {
  eventId: string;
  /** Reserves the width of a minute, also when `minute` is empty. */
  hasMinuteColumn: boolean;
  onPress?: (eventId: string) => void;
}

export const TimelineRow = memo(function TimelineRow(props: TimelineRowProps): ReactElement {
  const { eventId, kind, side, minute, title, detail, score, undone, hasMinuteColumn, onPress } = props;
  const align = side === 'home' ? 'left' : 'right';
  const kindName = formatEventKind(kind);
  const label = [...new Set([minute, kindName, title, score, detail])].filter(Boolean).join(', ');
  const rowStyle: ViewStyle = {
    flexDirection: side === 'home' ? 'row' : 'row-reverse',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.sm,
  };
  const content = (
    <>
      {hasMinuteColumn && (
        <Text variant="numberSmall" color="textSecondary" align={align} style={{ minWidth: 40 }}>
          {minute}
        </Text>
      )}
      <Row role="img" aria-label={kindName} style={{ opacity: undone ? 0.35 : 1 }}>
        <EventIcon kind={kind} />
      </Row>
      <Column flex gap="xxs">
        <Text
          variant="bodyStrong"
          color={undone ? 'textSecondary' : 'text'}
          align={align}
          style={undone && { textDecorationLine: 'line-through' }}
        >
          {title}
          {score && <Text variant="bodyStrong" color="primary">{` ${score}`}</Text>}
        </Text>
        <Text variant="caption" color="textSecondary" align={align}>
          {kind === 'golazo' && !undone && (
            <Text variant="captionStrong" color="golazo">
              {kindName}
            </Text>
          )}
          {kind === 'golazo' && !undone && detail ? ` · ${detail}` : detail}
        </Text>
      </Column>
    </>
  );
  if (onPress && !undone) {
    return (
      <Pressable role="button" label={label} onPress={() => onPress(eventId)} style={rowStyle}>
        {content}
      </Pressable>
    );
  }
  return (
    <Row role="group" accessible aria-label={label} style={rowStyle}>
      {content}
    </Row>
  );
});
