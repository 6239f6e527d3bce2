import { systemUserName } from '@hoopbell/backend/systemUser';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../support/database';
import { compiled, runProgram } from '../support/serverProcess';

/** What Node does under a uid with no passwd entry. Only root could take on a real one. */
const NO_PASSWD_ENTRY = `
  import os from 'node:os';
  import { syncBuiltinESMExports } from 'node:module';
  os.userInfo = () => { throw new Error('uv_os_get_passwd returned ENOENT'); };
  syncBuiltinESMExports();`;

test("the operator's command works under a bare uid, and records its number", async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);
  const operator = line =>
    runProgram(
      [
        `--import=data:text/javascript,${encodeURIComponent(NO_PASSWD_ENTRY)}`,
        compiled('operator'),
        ...line.split(' '),
      ],
      {
        DATABASE_URL: database.url,
        JWT_SECRET: '9f2b7c41d8e06a53bb17c4e2a90d6f38',
        PGUSER: process.env.PGUSER ?? systemUserName(),
        USER: undefined,
        SUDO_USER: undefined,
      },
    ).exited;

  expect(await operator('add-branch --name Mapo --district Mapo-gu')).toEqual({
    code: 0,
    output: expect.stringContaining('Mapo'),
  });
  expect((await operator('history')).output).toContain(
    `uid ${process.getuid()}`,
  );
});
