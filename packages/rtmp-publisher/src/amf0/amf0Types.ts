export type Amf0Value = number | boolean | string | null | undefined | Amf0Value[] | Amf0Object;

export interface Amf0Object {
  [name: string]: Amf0Value;
}

export const Amf0Marker = {
  number: 0x00,
  boolean: 0x01,
  string: 0x02,
  object: 0x03,
  null: 0x05,
  undefined: 0x06,
  ecmaArray: 0x08,
  objectEnd: 0x09,
  strictArray: 0x0a,
  date: 0x0b,
  longString: 0x0c,
} as const;
