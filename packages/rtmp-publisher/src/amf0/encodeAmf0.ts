import { concatBytes, encodeUint, encodeUtf8 } from '../bytes';
import { Amf0Marker, type Amf0Object, type Amf0Value } from './amf0Types';

const MAX_SHORT_STRING_LENGTH = 0xffff;

export function encodeAmf0(values: readonly Amf0Value[]): Uint8Array {
  return concatBytes(values.map(encodeValue));
}

/** `onMetaData` carries an ECMA array: an object preceded by its property count. */
export function encodeAmf0EcmaArray(object: Amf0Object): Uint8Array {
  return prependMarker(Amf0Marker.ecmaArray, encodeUint(Object.keys(object).length, 4), encodeProperties(object));
}

function encodeValue(value: Amf0Value): Uint8Array {
  if (value === null) return prependMarker(Amf0Marker.null);
  if (value === undefined) return prependMarker(Amf0Marker.undefined);
  if (typeof value === 'boolean') return prependMarker(Amf0Marker.boolean, Uint8Array.of(Number(value)));
  if (typeof value === 'number') return encodeNumber(value);
  if (typeof value === 'string') return encodeString(value);
  if (Array.isArray(value))
    return prependMarker(Amf0Marker.strictArray, encodeUint(value.length, 4), encodeAmf0(value));
  return prependMarker(Amf0Marker.object, encodeProperties(value));
}

function encodeNumber(value: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(8));
  view.setFloat64(0, value);
  return prependMarker(Amf0Marker.number, new Uint8Array(view.buffer));
}

function encodeString(value: string): Uint8Array {
  const bytes = encodeUtf8(value);
  return bytes.length > MAX_SHORT_STRING_LENGTH
    ? prependMarker(Amf0Marker.longString, encodeUint(bytes.length, 4), bytes)
    : prependMarker(Amf0Marker.string, encodeUint(bytes.length, 2), bytes);
}

function encodeProperties(object: Amf0Object): Uint8Array {
  const properties = Object.entries(object).flatMap(([name, value]) => {
    const nameBytes = encodeUtf8(name);
    return [encodeUint(nameBytes.length, 2), nameBytes, encodeValue(value)];
  });
  return concatBytes([...properties, Uint8Array.of(0, 0, Amf0Marker.objectEnd)]);
}

function prependMarker(marker: number, ...parts: Uint8Array[]): Uint8Array {
  return concatBytes([Uint8Array.of(marker), ...parts]);
}
