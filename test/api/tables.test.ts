import { expect, onTestFinished, test } from 'vitest';
import { tableTypes } from '../../dev/tables/generate';
import { createDatabase } from '../support/database';

// `npm run generate` rewrites the file.
test('the table types are what the migrations give', async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);
  await expect(await tableTypes(database.url)).toMatchFileSnapshot(
    '../../backend/src/db/tables.ts',
  );
});
