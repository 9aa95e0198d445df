// Drizzle's migrator reads files from disk, which a phone cannot, so the app imports them as JSON.
import {writeFileSync} from 'node:fs';
import {readMigrationFiles} from 'drizzle-orm/migrator';

const FOLDER = 'src/store/migrations';

const migrations: string[][] = readMigrationFiles({
  migrationsFolder: FOLDER,
}).map(({sql}) => sql.map(statement => statement.trim()));
writeFileSync(
  `${FOLDER}/embedded.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);
