import { ByteReader } from '../bytes';
import type { NalFormat } from '../media';

export const NalType = { slice: 1, idrSlice: 5, sps: 7, pps: 8, accessUnitDelimiter: 9 } as const;

export function getNalType(nalUnit: Uint8Array): number {
  return (nalUnit[0] ?? 0) & 0x1f;
}

/** Returns views into `data`, without start codes or length prefixes. */
export function splitNalUnits(data: Uint8Array, format: NalFormat): Uint8Array[] {
  const nalUnits = format === 'annexB' ? splitAnnexB(data) : splitLengthPrefixed(data);
  return nalUnits.filter(nalUnit => nalUnit.length > 0);
}

function splitLengthPrefixed(data: Uint8Array): Uint8Array[] {
  const reader = new ByteReader(data);
  const nalUnits: Uint8Array[] = [];
  while (reader.remainingLength > 0) nalUnits.push(reader.readBytes(reader.readUint(4)));
  return nalUnits;
}

function splitAnnexB(data: Uint8Array): Uint8Array[] {
  const nalUnits: Uint8Array[] = [];
  let startCodeIndex = findStartCode(data, 0);
  while (startCodeIndex < data.length) {
    const start = startCodeIndex + 3;
    startCodeIndex = findStartCode(data, start);
    // A NAL unit never ends in zero: trailing zeros are padding, or the first byte of a 4-byte start code.
    let end = startCodeIndex;
    while (end > start && data[end - 1] === 0) end--;
    nalUnits.push(data.subarray(start, end));
  }
  return nalUnits;
}

/** Returns the index of the next 00 00 01, or `data.length`. */
function findStartCode(data: Uint8Array, fromIndex: number): number {
  // Hermes has no JIT, so the native indexOf does the scanning and this loop visits about 1 byte in 256.
  for (let index = data.indexOf(1, fromIndex + 2); index !== -1; index = data.indexOf(1, index + 3)) {
    if (data[index - 1] === 0 && data[index - 2] === 0) return index - 2;
  }
  return data.length;
}
