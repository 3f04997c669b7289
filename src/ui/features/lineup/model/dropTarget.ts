import type { FormationSlot } from '@rondo/football-rules/lineup';
import type { Placement } from './lineupEdits';

export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

/** In window coordinates. */
export interface BoardFrames {
  pitch: Frame;
  bench: Frame;
}

function containsPoint({ x, y, width, height }: Frame, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Returns the bench, or the nearest slot for a point on the pitch. Anywhere else is not a target. */
export function findDropTarget(point: Point, frames: BoardFrames, slots: readonly FormationSlot[]): Placement | null {
  const { pitch, bench } = frames;
  if (!containsPoint(pitch, point)) {
    return containsPoint(bench, point) ? 'bench' : null;
  }
  const distances = slots.map(({ x, y }) =>
    Math.hypot(pitch.x + x * pitch.width - point.x, pitch.y + y * pitch.height - point.y),
  );
  return slots[distances.indexOf(Math.min(...distances))]?.slot ?? null;
}
