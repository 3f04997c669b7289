import { getContrastRatio, WHITE } from '@rondo/football-rules/kit';
import { AVATAR_GRADIENTS, FIXED_COLORS } from './palette';
import { darkTheme, lightTheme } from './themes';

const TEXT_ON_BACKGROUND = [
  ...['text', 'textSecondary', 'primary', 'danger', 'golazo', 'gold', 'silver', 'bronze'].flatMap(text => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ['text', 'raised'],
  ['textSecondary', 'raised'],
  ['onPrimary', 'primary'],
  ['onPrimarySoft', 'primarySoft'],
  ['onDangerSoft', 'dangerSoft'],
  ['warning', 'warningSoft'],
  ['white', 'live'],
  ['white', 'ownMessage'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors }) => {
  it.each(TEXT_ON_BACKGROUND)('gives %s on %s a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each([...AVATAR_GRADIENTS.flat(), ...Object.values(FIXED_COLORS.form), FIXED_COLORS.pitch.grass])(
  'gives white text on %s a contrast of at least 4.5',
  background => {
    expect(getContrastRatio(WHITE, background)).toBeGreaterThanOrEqual(4.5);
  },
);
