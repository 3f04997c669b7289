import fc from 'fast-check';
import { isValidMessageText, normalizeMultilineText } from './message';

describe('normalizeMultilineText', () => {
  it('keeps line breaks and trims the ends', () => {
    expect(normalizeMultilineText('  Kick-off 7pm\r\nBring bibs \n')).toBe('Kick-off 7pm\nBring bibs');
  });

  it('keeps joined emoji intact', () => {
    expect(normalizeMultilineText('👨‍👩‍👧 ⚽')).toBe('👨‍👩‍👧 ⚽');
  });

  it('returns stable UTF-8 text without NUL for any code units', () => {
    const codeUnit = fc.oneof(fc.nat(0x20), fc.integer({ min: 0xd800, max: 0xdfff }), fc.nat(0xffff));
    fc.assert(
      fc.property(fc.array(codeUnit), codeUnits => {
        const text = normalizeMultilineText(String.fromCharCode(...codeUnits));

        expect(text).not.toContain('\0');
        expect(Buffer.from(text).toString()).toBe(text);
        expect(normalizeMultilineText(text)).toBe(text);
      }),
      { seed: 6 },
    );
  });
});

describe('isValidMessageText', () => {
  it.each([
    [0, false],
    [1, true],
    [2000, true],
    [2001, false],
  ])('for %i emoji returns %s', (emojiCount, expected) => {
    expect(isValidMessageText('🥅'.repeat(emojiCount))).toBe(expected);
  });
});
