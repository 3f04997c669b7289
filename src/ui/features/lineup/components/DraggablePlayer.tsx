import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { Pressable } from '../../../shared/components';
import type { BoardDrag } from '../hooks/useBoardDrag';

interface DraggablePlayerProps {
  participantId: string;
  label: string;
  drag: BoardDrag;
  isDraggable: boolean;
  onPress: () => void;
  children: ReactNode;
}

// Below the scroll view's own threshold, so that a drag that starts on a player never scrolls the screen.
const DRAG_THRESHOLD = 5;

export function DraggablePlayer(props: DraggablePlayerProps): ReactElement {
  const { participantId, label, drag, isDraggable, onPress, children } = props;
  const { pointer, updateDrag, endDrag } = drag;
  // The release that ends a drag must not also count as a press.
  const wasDragged = useRef(false);
  const startDrag = (): void => {
    wasDragged.current = true;
    drag.startDrag(participantId);
  };

  const gesture = usePanGesture({
    enabled: isDraggable,
    minDistance: DRAG_THRESHOLD,
    onActivate: event => {
      'worklet';
      pointer.set({ x: event.absoluteX, y: event.absoluteY });
      scheduleOnRN(startDrag);
    },
    onUpdate: event => {
      'worklet';
      const point = { x: event.absoluteX, y: event.absoluteY };
      pointer.set(point);
      scheduleOnRN(updateDrag, point);
    },
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(endDrag, participantId, event.canceled ? null : { x: event.absoluteX, y: event.absoluteY });
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ opacity: drag.active?.participantId === participantId ? 0.3 : 1 }}>
        <Pressable
          role="button"
          label={label}
          onPressIn={() => {
            wasDragged.current = false;
          }}
          onPress={() => {
            if (!wasDragged.current) {
              onPress();
            }
          }}
        >
          {children}
        </Pressable>
      </View>
    </GestureDetector>
  );
}
