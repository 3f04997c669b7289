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
    outFile: null,
  });
  await writeFile('src/database/tables.generated.ts', source);
} finally {
  await db.destroy();
  await temporaryDatabase.drop();
}
