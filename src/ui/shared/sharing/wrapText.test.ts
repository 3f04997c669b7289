import { wrapText } from './wrapText';

describe('wrapText', () => {
  it('keeps a short name on one line', () => {
    expect(wrapText('Hackney Wick', 12)).toEqual(['Hackney Wick']);
  });

  it('breaks between words and truncates the second line', () => {
    expect(wrapText('Bow United Veterans Second XI', 12)).toEqual(['Bow United', 'Veterans Se…']);
  });

  it('truncates a long word without splitting a surrogate pair', () => {
    expect(wrapText('🦁🦁🦁🦁', 3)).toEqual(['🦁🦁…']);
  });
});
