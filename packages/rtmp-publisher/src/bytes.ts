import { RtmpError } from './RtmpError';

export const EMPTY_BYTES = new Uint8Array(0);

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const result = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

/** Encodes `value` modulo 2^(8 × byteCount) as a big-endian unsigned integer. */
export function encodeUint(value: number, byteCount: 1 | 2 | 3 | 4): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value).subarray(4 - byteCount);
}

// Hermes has no TextDecoder. The URI functions are the UTF-8 codec that every engine provides.
export function encodeUtf8(text: string): Uint8Array {
  const byteString = encodeURIComponent(text).replace(/%(..)/g, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return Uint8Array.from(byteString, character => character.charCodeAt(0));
}

export function decodeUtf8(bytes: Uint8Array): string {
  try {
    return decodeURIComponent(Array.from(bytes, byte => `%${byte.toString(16).padStart(2, '0')}`).join(''));
  } catch {
    throw new RtmpError('PROTOCOL_VIOLATION', `String of ${bytes.length} bytes is not valid UTF-8`);
  }
}

/** A bounds-checked big-endian cursor. Reading past the end throws PROTOCOL_VIOLATION. */
export class ByteReader {
  offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get remainingLength(): number {
    return this.bytes.length - this.offset;
  }

  readBytes(length: number): Uint8Array {
    if (length > this.remainingLength) {
      throw new RtmpError('PROTOCOL_VIOLATION', `Expected ${length} bytes, but ${this.remainingLength} remain`);
    }
    this.offset += length;
    return this.bytes.subarray(this.offset - length, this.offset);
  }

  readUint(byteCount: 1 | 2 | 3 | 4): number {
    return this.readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0);
  }

  readUintLittleEndian(byteCount: 1 | 2 | 4): number {
    return this.readBytes(byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
  }

  readFloat64(): number {
    const bytes = this.readBytes(8);
    return new DataView(bytes.buffer, bytes.byteOffset).getFloat64(0);
  }
}
