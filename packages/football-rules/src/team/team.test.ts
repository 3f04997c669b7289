import fc from 'fast-check';
import { normalizeShortName, suggestShortName, TEAM_SHORT_NAME_LENGTH } from './team';

describe('suggestShortName', () => {
  it.each([
    ['Hackney Wick', 'HAC'],
    ['F.C. Köln', 'KÖL'],
    ['  the b team', 'BTE'],
    ['FC', 'FC'],
    ['東京ユナイテッド', '東京ユ'],
    ['⚽⚽', ''],
  ])('shortens %s to %s', (teamName, expected) => {
    expect(suggestShortName(teamName)).toBe(expected);
  });

  it('never exceeds the length limit', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), teamName => {
      expect(suggestShortName(teamName).length).toBeLessThanOrEqual(TEAM_SHORT_NAME_LENGTH.max);
    });
    fc.assert(property, { seed: 5 });
  });
});

it('normalizes a short name to upper case without spaces', () => {
  expect(normalizeShortName(' h w fc ')).toBe('HWFC');
});
