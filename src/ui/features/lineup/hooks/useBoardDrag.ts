import type { FormationSlot } from '@rondo/football-rules/lineup';
import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { findDropTarget, type BoardFrames, type Frame, type Point } from '../model/dropTarget';
import type { Placement } from '../model/lineupEdits';

export interface BoardDrag {
  pitchRef: RefObject<View | null>;
  benchRef: RefObject<View | null>;
  /** The finger's position in the window. The gesture writes it on the UI thread. */
  pointer: SharedValue<Point>;
  /** Set during a drag, once the board has been measured. `origin` is the pitch's position in the window. */
  active: { participantId: string; origin: Point } | null;
  hoveredTarget: Placement | null;
  startDrag: (participantId: string) => void;
  updateDrag: (point: Point) => void;
  /** `point` is null for a cancelled gesture. */
  endDrag: (participantId: string, point: Point | null) => void;
}

function measureFrame(viewRef: RefObject<View | null>): Promise<Frame> {
  return new Promise(resolve => {
    viewRef.current?.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
  });
}

export function useBoardDrag(
  slots: readonly FormationSlot[],
  onDrop: (participantId: string, placement: Placement) => void,
): BoardDrag {
  const { haptics } = useDeviceServices();
  const pitchRef = useRef<View>(null);
  const benchRef = useRef<View>(null);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const [active, setActive] = useState<BoardDrag['active']>(null);
  const [hoveredTarget, setHoveredTarget] = useState<Placement | null>(null);
  // The board scrolls, so each drag measures it again. Chaining on the measurement keeps the gesture's events in order.
  const measurement = useRef<Promise<BoardFrames> | null>(null);

  const startDrag = (participantId: string): void => {
    haptics.trigger('selection');
    measurement.current = Promise.all([measureFrame(pitchRef), measureFrame(benchRef)]).then(([pitch, bench]) => {
      setActive({ participantId, origin: pitch });
      return { pitch, bench };
    });
  };

  const updateDrag = (point: Point): void => {
    void measurement.current?.then(frames => setHoveredTarget(findDropTarget(point, frames, slots)));
  };

  const endDrag = (participantId: string, point: Point | null): void => {
    void measurement.current?.then(frames => {
      const target = point && findDropTarget(point, frames, slots);
      setActive(null);
      setHoveredTarget(null);
      if (target !== null) {
        haptics.trigger('impact');
        onDrop(participantId, target);
      }
    });
  };

  return { pitchRef, benchRef, pointer, active, hoveredTarget, startDrag, updateDrag, endDrag };
}
