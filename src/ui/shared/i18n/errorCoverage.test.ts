import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { errors } from './en/errors';

const SOURCE_DIRECTORIES = [
  'server/src/routes',
  'server/src/http',
  'server/src/realtime',
  'packages/football-rules/src',
];
const SOURCE_FILES = ['server/src/database/pagination.ts', 'server/src/gateways/streamGateway.ts'];
const CODE_LITERAL = /(?<=')[A-Z]+(?:_[A-Z]+)+(?=')/g;
/** Reasons that a match is unrated. They are not errors, and RatedNotice has their texts. */
const UNRATED_REASON_CODES = ['LINEUP_MISSING', 'MATCH_ABANDONED', 'TOO_FEW_REGISTERED_PLAYERS'];

function listSourcePaths(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.ts') && !path.endsWith('.test.ts'))
    .map(path => join(directory, path));
}

function listErrorCodes() {
  const configSource = readFileSync('server/src/config.ts', 'utf8');
  const codes = [...SOURCE_DIRECTORIES.flatMap(listSourcePaths), ...SOURCE_FILES].flatMap(
    path => readFileSync(path, 'utf8').match(CODE_LITERAL) ?? [],
  );
  return [...new Set(codes)].filter(code => !configSource.includes(code) && !UNRATED_REASON_CODES.includes(code));
}

it('finds the error codes of routes, rules and gateways', () => {
  expect(listErrorCodes()).toEqual(
    expect.arrayContaining(['CODE_INCORRECT', 'STARTER_COUNT_MISMATCH', 'YOUTUBE_QUOTA_EXCEEDED']),
  );
});

it('has a text for every error code', () => {
  expect(listErrorCodes().filter(code => !Object.hasOwn(errors, code))).toEqual([]);
});

it('declares each error code in one file', () => {
  const codes = listSourcePaths('src/ui/shared/i18n/en/errors').flatMap(
    path => readFileSync(path, 'utf8').match(/(?<=^ {2})[A-Z_]+(?=:)/gm) ?? [],
  );

  expect(codes.toSorted()).toEqual(Object.keys(errors).toSorted());
});
