import fc from 'fast-check';
import { concatBytes, encodeUint } from '../bytes';
import { PROPERTY_OPTIONS } from '../testing/packets';
import { splitNalUnits } from './nalUnits';

// Mostly 0 and 1, to come close to start codes. A valid unit never contains 00 00 00 or 00 00 01, or ends in 00.
const nalUnit = fc
  .array(fc.constantFrom(0, 1, 1, 3, 0x80), { maxLength: 20 })
  .map(bytes => Uint8Array.of(0x41, ...bytes, 1))
  .filter(bytes => !/,0,0,[01]/.test(bytes.join()));

it('splits Annex B with 3-byte and 4-byte start codes', () => {
  const startCode = fc.constantFrom(Uint8Array.of(0, 0, 1), Uint8Array.of(0, 0, 0, 1));
  fc.assert(
    fc.property(fc.array(fc.tuple(startCode, nalUnit)), pairs => {
      expect(splitNalUnits(concatBytes(pairs.flat()), 'annexB')).toEqual(pairs.map(([, unit]) => unit));
    }),
    PROPERTY_OPTIONS,
  );
});

it('does not mistake a length prefix of 300 for a start code', () => {
  const unit = new Uint8Array(300).fill(0x41);

  expect(splitNalUnits(concatBytes([encodeUint(300, 4), unit]), 'lengthPrefixed')).toEqual([unit]);
});

it('rejects a length prefix that exceeds the packet', () => {
  expect(() => splitNalUnits(Uint8Array.of(0, 0, 0, 9, 0x41), 'lengthPrefixed')).toThrow('Expected 9 bytes');
});
