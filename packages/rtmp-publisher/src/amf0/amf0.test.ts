import fc from 'fast-check';
import { RtmpError } from '../RtmpError';
import { PROPERTY_OPTIONS } from '../testing/packets';
import { decodeAmf0 } from './decodeAmf0';
import { encodeAmf0, encodeAmf0EcmaArray } from './encodeAmf0';

const text = fc.string({ unit: 'binary' });
const { value: amf0Value } = fc.letrec(tie => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.oneof(fc.double(), fc.boolean(), text, fc.constantFrom(null, undefined)),
    fc.array(tie('value'), { maxLength: 4 }),
    fc.dictionary(text, tie('value'), { maxKeys: 4, noNullPrototype: true }),
  ),
}));

function decodeOrCatch(bytes) {
  try {
    return decodeAmf0(bytes);
  } catch (error) {
    return error;
  }
}

const isValuesOrRtmpError = outcome => Array.isArray(outcome) || outcome instanceof RtmpError;

it('encodes a command in the documented byte layout', () => {
  expect(Buffer.from(encodeAmf0(['é', 1, { a: true }, null])).toString('hex')).toBe(
    '020002c3a9' + '003ff0000000000000' + '030001610101000009' + '05',
  );
});

it('decodes every value that it encodes', () => {
  fc.assert(
    fc.property(fc.array(amf0Value), values => {
      expect(decodeAmf0(encodeAmf0(values))).toEqual(values);
    }),
    PROPERTY_OPTIONS,
  );
});

it('round-trips a string longer than 65,535 bytes', () => {
  expect(decodeAmf0(encodeAmf0(['x'.repeat(70_000)]))).toEqual(['x'.repeat(70_000)]);
});

it('decodes an ECMA array as an object', () => {
  expect(decodeAmf0(encodeAmf0EcmaArray({ width: 1280 }))).toEqual([{ width: 1280 }]);
});

it('decodes a date as epoch milliseconds', () => {
  expect(decodeAmf0(Buffer.from('0b408f4000000000000000', 'hex'))).toEqual([1000]);
});

it('keeps a "__proto__" property from changing the prototype', () => {
  const [object] = decodeAmf0(encodeAmf0([JSON.parse('{"__proto__":{"code":"x"}}')]));

  expect(object.code).toBeUndefined();
});

it('rejects every truncation of a value', () => {
  fc.assert(
    fc.property(amf0Value, fc.nat(), (value, index) => {
      const bytes = encodeAmf0([value]);
      fc.pre(bytes.length > 1);
      expect(() => decodeAmf0(bytes.subarray(0, 1 + (index % (bytes.length - 1))))).toThrow(RtmpError);
    }),
    PROPERTY_OPTIONS,
  );
});

it('throws only RtmpError for random bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => isValuesOrRtmpError(decodeOrCatch(bytes))),
    PROPERTY_OPTIONS,
  );
});

it('throws only RtmpError for a corrupted value', () => {
  fc.assert(
    fc.property(amf0Value, fc.nat(), fc.nat(255), (value, index, byte) => {
      const bytes = encodeAmf0([value]);
      bytes[index % bytes.length] = byte;
      return isValuesOrRtmpError(decodeOrCatch(bytes));
    }),
    PROPERTY_OPTIONS,
  );
});

it('rejects nesting that would overflow the stack', () => {
  expect(() => decodeAmf0(Buffer.from('0a00000001'.repeat(50_000), 'hex'))).toThrow('nesting exceeds depth');
});

it('rejects an array that declares more elements than it has', () => {
  expect(() => decodeAmf0(Buffer.from('0affffffff05', 'hex'))).toThrow(RtmpError);
});
