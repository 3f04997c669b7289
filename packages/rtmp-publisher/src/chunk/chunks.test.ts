import fc from 'fast-check';
import { concatBytes, encodeUint } from '../bytes';
import { RtmpError } from '../RtmpError';
import { PROPERTY_OPTIONS } from '../testing/packets';
import { ChunkParser } from './ChunkParser';
import { encodeChunks } from './encodeChunks';
import { MessageType } from './message';

const message = fc.record(
  {
    type: fc.constantFrom(MessageType.audio, MessageType.video, MessageType.command, MessageType.userControl),
    streamId: fc.nat(0xffffffff),
    timestampMs: fc.oneof(fc.nat(0xffffffff), fc.integer({ min: 0xfffffd, max: 0x1000001 })),
    payload: fc.uint8Array({ maxLength: 600, size: 'max' }),
  },
  { noNullPrototype: true },
);

const parseHex = (...parts) => new ChunkParser().parse(Buffer.from(parts.join('').replaceAll(' ', ''), 'hex'));

function encodeSetChunkSize(chunkSize) {
  const payload = encodeUint(chunkSize, 4);
  return encodeChunks({ type: MessageType.setChunkSize, streamId: 0, timestampMs: 0, payload }, 128);
}

function parsesOrThrowsRtmpError(bytes) {
  try {
    return Array.isArray(new ChunkParser().parse(bytes));
  } catch (error) {
    return error instanceof RtmpError;
  }
}

describe('encodeChunks', () => {
  const encodeHex = timestampMs => {
    const video = { type: MessageType.video, streamId: 1, timestampMs, payload: Uint8Array.of(0xa1, 0xa2, 0xa3) };
    return Buffer.from(encodeChunks(video, 2)).toString('hex');
  };

  it('writes the message stream id little-endian', () => {
    expect(encodeHex(5)).toBe('06' + '000005' + '000003' + '09' + '01000000' + 'a1a2' + 'c6' + 'a3');
  });

  it('repeats an extended timestamp on type 3 chunks', () => {
    expect(encodeHex(0xffffff)).toBe('06ffffff0000030901000000' + '00ffffff' + 'a1a2' + 'c6' + '00ffffff' + 'a3');
  });

  it('wraps a timestamp at 32 bits', () => {
    expect(encodeHex(2 ** 32 + 5)).toBe(encodeHex(5));
  });
});

describe('ChunkParser', () => {
  it('recovers any messages at any chunk size from reads of any size', () => {
    const size = fc.integer({ min: 1, max: 700 });
    fc.assert(
      fc.property(fc.array(message, { maxLength: 4 }), size, size, (messages, chunkSize, readSize) => {
        const bytes = concatBytes([encodeSetChunkSize(chunkSize), ...messages.map(m => encodeChunks(m, chunkSize))]);
        const parser = new ChunkParser();
        const parsed = [];
        for (let offset = 0; offset < bytes.length; offset += readSize) {
          parsed.push(...parser.parse(bytes.subarray(offset, offset + readSize)));
        }
        expect(parsed.slice(1)).toEqual(messages);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 200 },
    );
  });

  it('applies the timestamp deltas of type 1, 2 and 3 chunks', () => {
    const messages = parseHex('03 0003e8 000001 08 01000000 aa', '43 000014 000001 09 bb', '83 00000a cc', 'c3 dd');

    expect(messages.map(({ timestampMs, type, streamId }) => [timestampMs, type, streamId])).toEqual([
      [1000, 8, 1],
      [1020, 9, 1],
      [1030, 9, 1],
      [1040, 9, 1],
    ]);
  });

  it('reassembles a message that another chunk stream interrupts', () => {
    const messages = parseHex(
      '03 000000 000081 14 00000000',
      'aa'.repeat(128),
      '04 000000 000001 08 00000000 bb',
      'c3 aa',
    );

    expect(messages.map(({ payload }) => payload.length)).toEqual([1, 129]);
  });

  it('treats the 2-byte and 3-byte forms of a chunk stream id as one stream', () => {
    expect(parseHex('00 05 000000 000001 14 00000000 aa', 'c1 0500 bb')).toHaveLength(2);
  });

  it('discards a partial message on Abort', () => {
    const messages = parseHex(
      '03 000000 000081 14 00000000',
      'aa'.repeat(128),
      '02 000000 000004 02 00000000 00000003',
      '03 000000 000001 14 00000000 bb',
    );

    expect(messages.at(-1).payload).toEqual(Uint8Array.of(0xbb));
  });

  it.each([
    ['a chunk size of zero', '02 000000 000004 01 00000000 00000000'],
    ['a message longer than the limit', '03 000000 ffffff 14 00000000'],
    ['a continuation without a header', 'c3 aa'],
    ['a new header inside a message', `03 000000 000081 14 00000000 ${'aa'.repeat(128)} 83 000000`],
  ])('rejects %s', (_description, hex) => {
    expect(() => parseHex(hex)).toThrow(RtmpError);
  });

  it('rejects an unbounded number of chunk streams', () => {
    const chunks = Array.from(
      { length: 40 },
      (_, index) => `00 ${(16 + index).toString(16)} 000000 000000 14 00000000`,
    );

    expect(() => parseHex(...chunks)).toThrow('chunk streams');
  });

  it('throws only RtmpError for random bytes', () => {
    fc.assert(fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), parsesOrThrowsRtmpError), PROPERTY_OPTIONS);
  });

  it('throws only RtmpError for corrupted chunks', () => {
    fc.assert(
      fc.property(message, fc.nat(15), fc.nat(255), (original, index, byte) => {
        const bytes = concatBytes([encodeChunks(original, 128), encodeChunks(original, 128)]);
        bytes[index] = byte;
        return parsesOrThrowsRtmpError(bytes);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
