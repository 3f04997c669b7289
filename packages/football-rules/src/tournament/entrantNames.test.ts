import fc from 'fast-check';
import { parseEntrantNames } from '.';
import { PROPERTY_OPTIONS } from './testing/tournaments';

it('reads one name per line and drops blank lines and outer spaces', () => {
  expect(parseEntrantNames('  Bow  United \r\n\nOld Boys\n')).toEqual(['Bow United', 'Old Boys']);
});

it('removes the numbering of a pasted list', () => {
  expect(parseEntrantNames('1. Bow United\n2) Old Boys\n• Reds')).toEqual(['Bow United', 'Old Boys', 'Reds']);
});

it('keeps a number that belongs to a name', () => {
  expect(parseEntrantNames('1. FC Union\nOld Boys')).toEqual(['1. FC Union', 'Old Boys']);
});

it('returns only trimmed, non-empty, single-line names', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(parseEntrantNames(text).filter(name => !/^\S(.*\S)?$/u.test(name))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
