import fc from 'fast-check';
import { areColorsSimilar, getContrastRatio, getReadableTextColor } from './colorMath';
import { getKit, getSideColors } from './kits';
import { KIT_COLORS } from './colors';

const { red, pink, blue, white, yellow } = KIT_COLORS;
const colorArbitrary = fc.integer({ min: 0, max: 0xffffff }).map(value => `#${value.toString(16).padStart(6, '0')}`);
const teamArbitrary = fc.record({ name: fc.string(), colours: fc.tuple(colorArbitrary, colorArbitrary) });

it('uses the first colour of each side when they differ', () => {
  const sideColors = getSideColors({ name: 'A', colours: [red, white] }, { name: 'B', colours: [blue, yellow] });

  expect(sideColors).toEqual({ home: red, away: blue });
});

it('uses the second colour of the away side when the first colours are similar', () => {
  const sideColors = getSideColors({ name: 'A', colours: [red, white] }, { name: 'B', colours: [pink, yellow] });

  expect(sideColors).toEqual({ home: red, away: yellow });
});

it('never gives two sides similar colours', () => {
  const property = fc.property(teamArbitrary, teamArbitrary, (home, away) => {
    const sideColors = getSideColors(home, away);
    expect(areColorsSimilar(sideColors.home, sideColors.away)).toBe(false);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it('generates two distinct colours for a side without colours', () => {
  const [firstColor, secondColor] = getKit({ name: 'Bibs' });

  expect(areColorsSimilar(firstColor, secondColor)).toBe(false);
});

it.each([
  ['Reds', red],
  ['Blue bibs', blue],
])('gives %s the colour in their name when they have no colours', (name, expectedColor) => {
  expect(getKit({ name })[0]).toBe(expectedColor);
});

it('finds a text colour with a contrast of at least 4.5 on any kit', () => {
  const property = fc.property(colorArbitrary, color => {
    expect(getContrastRatio(color, getReadableTextColor(color))).toBeGreaterThanOrEqual(4.5);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
