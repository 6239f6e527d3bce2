import { afterAll, beforeEach } from 'vitest';
import { NOW, openAcademy } from './academy';

/** One academy for a file of API tests. Each test starts at NOW and adds its own records. */
export async function sharedAcademy(options?) {
  const academy = await openAcademy(options);
  beforeEach(async () => {
    await academy.setClock(NOW);
  });
  afterAll(() => academy.close());
  return academy;
}
