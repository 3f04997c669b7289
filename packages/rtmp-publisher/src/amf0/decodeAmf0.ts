import { ByteReader, decodeUtf8 } from '../bytes';
import { RtmpError } from '../RtmpError';
import { Amf0Marker, type Amf0Object, type Amf0Value } from './amf0Types';

const MAX_DEPTH = 16;

/** Decodes consecutive values. Dates become epoch milliseconds. Malformed input throws PROTOCOL_VIOLATION. */
export function decodeAmf0(bytes: Uint8Array): Amf0Value[] {
  const reader = new ByteReader(bytes);
  const values: Amf0Value[] = [];
  while (reader.remainingLength > 0) values.push(readValue(reader, reader.readUint(1), 0));
  return values;
}

function readValue(reader: ByteReader, marker: number, depth: number): Amf0Value {
  if (depth > MAX_DEPTH) throw new RtmpError('PROTOCOL_VIOLATION', `AMF0 nesting exceeds depth ${MAX_DEPTH}`);
  switch (marker) {
    case Amf0Marker.number:
      return reader.readFloat64();
    case Amf0Marker.boolean:
      return reader.readUint(1) !== 0;
    case Amf0Marker.string:
      return readString(reader, 2);
    case Amf0Marker.longString:
      return readString(reader, 4);
    case Amf0Marker.null:
      return null;
    case Amf0Marker.undefined:
      return undefined;
    case Amf0Marker.object:
      return readProperties(reader, depth + 1);
    case Amf0Marker.ecmaArray:
      // The declared count is only a hint; the end marker terminates the array.
      reader.readBytes(4);
      return readProperties(reader, depth + 1);
    case Amf0Marker.strictArray:
      return readElements(reader, depth + 1);
    case Amf0Marker.date:
      // The last two bytes are a reserved time zone field.
      return new ByteReader(reader.readBytes(10)).readFloat64();
    default:
      throw new RtmpError('PROTOCOL_VIOLATION', `Unsupported AMF0 marker ${marker}`);
  }
}

function readString(reader: ByteReader, lengthByteCount: 2 | 4): string {
  return decodeUtf8(reader.readBytes(reader.readUint(lengthByteCount)));
}

function readProperties(reader: ByteReader, depth: number): Amf0Object {
  const entries: [string, Amf0Value][] = [];
  for (;;) {
    const name = readString(reader, 2);
    const marker = reader.readUint(1);
    // Unlike assignment, fromEntries treats "__proto__" as an ordinary name.
    if (name === '' && marker === Amf0Marker.objectEnd) return Object.fromEntries(entries);
    entries.push([name, readValue(reader, marker, depth)]);
  }
}

function readElements(reader: ByteReader, depth: number): Amf0Value[] {
  const elementCount = reader.readUint(4);
  const elements: Amf0Value[] = [];
  while (elements.length < elementCount) elements.push(readValue(reader, reader.readUint(1), depth));
  return elements;
}
