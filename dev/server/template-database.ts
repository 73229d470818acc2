import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { withDatabaseClient } from '@earmark/server/database/connection';
import { migrateDatabase, MIGRATION_DIRECTORY } from '@earmark/server/database/migrate';

import {
  createTemporaryDatabase,
  getDatabaseUrl,
  hasDatabase,
  type TemporaryDatabase,
} from './databases';

/** The name changes with the list of migrations, so an outdated template is never cloned. */
async function getTemplateName(): Promise<string> {
  const journal = await readFile(join(MIGRATION_DIRECTORY, 'meta/_journal.json'));
  return `earmark_template_${createHash('sha256').update(journal).digest('hex').slice(0, 12)}`;
}

/** Returns a migrated, empty database. The first call migrates the template that later ones copy. */
export async function cloneTemplateDatabase(): Promise<TemporaryDatabase> {
  const templateName = await getTemplateName();
  await withDatabaseClient(getDatabaseUrl('postgres'), async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    if (!(await hasDatabase(client, templateName))) {
      const database = await createTemporaryDatabase();
      await migrateDatabase(database.url);
      await client.query(`alter database ${database.name} rename to ${templateName}`);
    }
  });
  return createTemporaryDatabase(templateName);
}
