import { FONTS } from '../theme';
import { estimateTextWidth, fitText, LINE_HEIGHT_RATIO } from './textLayout';

const FONT = { fontFamily: FONTS.bold, fontSize: 15 };
const BOX = { width: 148, height: 46 };

describe('fitText', () => {
  it('keeps a short name on one line at the full size', () => {
    expect(fitText('Hackney Wick', FONT, BOX)).toEqual({ font: FONT, lines: ['Hackney Wick'] });
  });

  it('breaks a name of 40 characters between words only', () => {
    const name = 'Borussia Mönchengladbach Sunday Reserves';

    expect(fitText(name, FONT, BOX).lines.join(' ')).toBe(name);
  });

  it('shrinks a long word rather than break it', () => {
    expect(fitText('Wolverhamptonshire-on-Sea', FONT, BOX).lines).toHaveLength(1);
  });

  it.each(['W', '東', '🦁', 'AB C '])('fits every character of a name made of "%s" into the box', pattern => {
    const name = pattern.repeat(40 / Array.from(pattern).length).trim();

    const { font, lines } = fitText(name, FONT, BOX);

    expect(lines.flatMap(line => Array.from(line.replace(/ /g, '')))).toEqual(Array.from(name.replace(/ /g, '')));
    expect(Math.max(...lines.map(line => estimateTextWidth(line, font)))).toBeLessThanOrEqual(BOX.width);
    expect(lines.length * font.fontSize * LINE_HEIGHT_RATIO).toBeLessThanOrEqual(BOX.height);
  });
});
