import { randomUUID } from 'node:crypto';
import openApi from '../../../openapi.json';

export const SQL_TEXT = "'); DROP TABLE users; --";
export const HTML_TEXT = '<img src=x onerror=alert(1)>';

// 'ß' doubles in upper case, and U+FDFA becomes 18 characters when it is normalised for search.
export function listMalformedTexts({ maxLength = 1000 } = {}) {
  const texts = ['', ' ', 'a\0b', 'a\ud800b', SQL_TEXT, HTML_TEXT, '%_\\:*&|!("<->', '__proto__'];
  return [...texts, 'ß'.repeat(maxLength), '\ufdfa'.repeat(maxLength), 'x'.repeat(maxLength + 1)];
}

function listMalformedIds(validId: unknown) {
  return [randomUUID(), '00000000-0000-0000-0000-000000000000', String(validId).toUpperCase(), 'a\0b', SQL_TEXT];
}

const MALFORMED_TIMES = [
  '0000-01-01T00:00:00.000Z',
  '2999-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59.999Z',
  '2027-02-30T10:00:00.000Z',
  `2027-01-01T10:00:00.${'9'.repeat(200)}Z`,
  'tomorrow',
];

function listMalformedNumbers({ minimum = -Number.MAX_SAFE_INTEGER, maximum = Number.MAX_SAFE_INTEGER } = {}) {
  return [...new Set([minimum - 1, minimum, -1, 0, 1.5, 2 ** 15, 2 ** 31, maximum, maximum + 1, 1e308])];
}

function listValuesOfType(schema, validValue) {
  if (schema.enum) {
    return ['constructor', 0];
  }
  if (schema.type === 'string') {
    return (
      { uuid: listMalformedIds(validValue), 'date-time': MALFORMED_TIMES }[schema.format] ?? listMalformedTexts(schema)
    );
  }
  if (schema.type === 'array') {
    const repeatItem = (length: number) => Array.from({ length }, () => validValue?.[0]);
    return [[], repeatItem(2), repeatItem(schema.maxItems ?? 1000), repeatItem((schema.maxItems ?? 1000) + 1)];
  }
  return schema.type === 'integer' || schema.type === 'number' ? listMalformedNumbers(schema) : ['text', 1];
}

function matchesBranch({ required = [], properties = {} }, value) {
  return required.every(name => name in Object(value) && (properties[name].enum?.includes(value[name]) ?? true));
}

/** Follows references, and selects the branch of a union that `value` belongs to. */
function resolveSchema(schema, value) {
  if (schema.$ref) {
    return resolveSchema(openApi.components.schemas[schema.$ref.split('/').at(-1)], value);
  }
  const branches = (schema.allOf ?? schema.anyOf ?? schema.oneOf)?.map(branch => resolveSchema(branch, value));
  return branches ? (branches.find(branch => matchesBranch(branch, value)) ?? branches[0]) : schema;
}

export interface Mutation {
  path: (string | number)[];
  value: unknown;
}

/** Lists replacements for `validValue` and for each field that its JSON schema declares, optional ones included. */
export function listMutations(unresolvedSchema, validValue, path: Mutation['path']): Mutation[] {
  const schema = resolveSchema(unresolvedSchema, validValue);
  const values = [undefined, null, {}, [[]], ...listValuesOfType(schema, validValue)];
  const childSchemas = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    ...values.map(value => ({ path, value })),
    ...(validValue ? childSchemas : []).flatMap(([key, child]) =>
      listMutations(child, validValue[key], [...path, key]),
    ),
  ];
}

/** A cursor has no published schema, so each value in it is replaced by the malformed values of every kind. */
function listSortKeyMutations(sortKey, path: Mutation['path']): Mutation[] {
  if (typeof sortKey === 'object') {
    return Object.entries(sortKey).flatMap(([key, value]) => listSortKeyMutations(value, [...path, key]));
  }
  const values = [null, ...listMalformedNumbers(), ...listMalformedTexts({ maxLength: 50 }), ...MALFORMED_TIMES];
  return values.map(value => ({ path, value }));
}

/** Returns a copy of `target` with one value replaced. */
export function applyMutation(target, { path: [key, ...rest], value }: Mutation) {
  if (key === undefined) {
    return value;
  }
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = applyMutation(copy[key], { path: rest, value });
  return copy;
}

export function listCursorMutations(validCursor: string): Mutation[] {
  const sortKey = JSON.parse(Buffer.from(validCursor, 'base64url').toString());
  return listSortKeyMutations(sortKey, []).map(mutation => ({
    path: ['query', 'cursor'],
    value: Buffer.from(JSON.stringify(applyMutation(sortKey, mutation))).toString('base64url'),
  }));
}
