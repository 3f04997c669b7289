import { getFormationSlots } from '@rondo/football-rules/lineup';
import { findDropTarget } from './dropTarget';

const FRAMES = {
  pitch: { x: 16, y: 100, width: 300, height: 400 },
  bench: { x: 16, y: 520, width: 300, height: 100 },
};

it.each([
  ['the nearest slot on the pitch', { x: 150, y: 490 }, 0],
  ['the bench', { x: 100, y: 560 }, 'bench'],
  ['nothing outside both', { x: 100, y: 50 }, null],
])('targets %s', (_, point, expected) => {
  expect(findDropTarget(point, FRAMES, getFormationSlots('2-2'))).toBe(expected);
});
