import { test as base, expect } from '@playwright/test';
import { academyLender } from './academyLender';
import { startBuiltServer } from './builtServer';
import { freePort } from './freePort';
import { openInProfile, openPhone } from './phone';
import { profileLender } from './profiles';

export { expect };

/** A test with these details opens the production build, which has no card, SMS or push provider. */
export const IN_PRODUCTION = { tag: '@production' };

/** Each test has a server and a database to itself, and fails on any console error or outside request. */
export const test = base.extend({
  academyOptions: [{}, { option: true }],

  // A worker's servers follow each other on one port, so that its browser knows the app's files again.
  site: [
    async ({ browser }, provide) => {
      const port = await freePort();
      const webBuild = process.env.WEB_BUILD;
      const academies = academyLender({ port, webBuild, connections: 4 });
      const profileFor = profileLender(browser, `http://127.0.0.1:${port}`);
      await provide({ academies, profileFor });
      await academies.close();
    },
    { scope: 'worker' },
  ],

  async academy({ site, academyOptions }, provide) {
    const { academy, giveBack } = await site.academies.lend(academyOptions);
    await provide(academy);
    await giveBack();
  },

  async open({ browser, site, academy }, provide, { tags }) {
    const built = tags.includes(IN_PRODUCTION.tag)
      ? await startBuiltServer(academy)
      : undefined;
    const phones = [];
    await provide(async (account?, options?) => {
      const phone = await (built
        ? openPhone(browser, built.url, academy, account, options)
        : openInProfile(
            site.profileFor,
            academy.url,
            academy,
            account,
            options,
          ));
      phones.push(phone);
      return phone;
    });
    for (const phone of phones) await phone.close();
    await built?.kill();
    expect(phones.flatMap(phone => phone.faults)).toEqual([]);
  },
});
