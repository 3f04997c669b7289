import { generate, PostgresDialect } from 'kysely-codegen';
import { writeFile } from 'node:fs/promises';
import { createTemporaryDatabase } from '../dev/databases';

const temporaryDatabase = await createTemporaryDatabase();
const dialect = new PostgresDialect();
const db = await dialect.introspector.connect({ connectionString: temporaryDatabase.url, dialect });
try {
  const source = await generate({
    db,
    dialect,
    camelCase: true,
    includePattern: 'public.*',
    excludePattern: 'schema_migrations',
    typeMapping: { int8: 'number' },
    customImports: {
      ClockState: '@rondo/football-rules/match',
      Lineups: '@rondo/football-rules/lineup',
      MatchEvent: '@rondo/football-rules/match',
    },
    // These JSON columns are read as parsed values and written as text.
    overrides: {
      columns: {
        'matches.clock_state': 'ColumnType<ClockState, string, string>',
        'matches.events': 'ColumnType<MatchEvent[], string, string>',
        'matches.lineups': 'ColumnType<Lineups, string, string>',
      },
    },
    outFile: null,
  });
  await writeFile('src/database/tables.generated.ts', source);
} finally {
  await db.destroy();
  await temporaryDatabase.drop();
}
