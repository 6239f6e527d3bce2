import { NOW, openAcademy } from './academy';
import { rewinderOf } from './rewind';

/**
 * Lends academies one at a time. One with no options is emptied for the next borrower,
 * since a new database, its connections and their plans cost more than most tests do.
 */
export function academyLender(always = {}) {
  let spare;

  async function closeSpare() {
    await spare?.academy.close();
    spare = undefined;
  }

  async function openPlain() {
    const academy = await openAcademy(always);
    return { academy, rewind: await rewinderOf(academy) };
  }

  async function lend(options = {}) {
    if (Object.keys(options).length > 0) {
      await closeSpare();
      const academy = await openAcademy({ ...always, ...options });
      return { academy, giveBack: academy.close };
    }
    const lent = spare ?? (await openPlain());
    const { academy, rewind } = lent;
    const { level } = academy.context.log;
    spare = undefined;
    await academy.setClock(NOW);
    return {
      academy,
      async giveBack() {
        // Cutting its connections silences a server, and a request still under way can block the emptying.
        const emptied =
          academy.context.log.level === level &&
          (await rewind().catch(() => false));
        if (emptied) spare = lent;
        else await academy.close();
      },
    };
  }

  return { lend, close: closeSpare };
}
