import { afterAll, beforeEach } from 'vitest';
import { NOW } from './academy';
import { academyLender } from './academyLender';

const academies = academyLender();

/** For a file that starts several servers of its own: PostgreSQL takes 100 connections by default. */
export const closeSpareAcademy = academies.close;

/** One academy for a file of API tests. Each test starts at NOW and adds its own records. */
export async function sharedAcademy(options?) {
  const { academy, giveBack } = await academies.lend(options);
  beforeEach(async () => {
    await academy.setClock(options?.release?.now ?? NOW);
  });
  afterAll(() => giveBack());
  return academy;
}
