// Collects drizzle-kit's SQL files into one JSON module, because the app cannot read source files.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATION_DIRECTORY = 'src/storage/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATION_DIRECTORY }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(`${MIGRATION_DIRECTORY}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`);
