import { test as base, expect } from '@playwright/test';
import { openAcademy } from './academy';
import { openPhone } from './phone';
import { serveBuild } from './webBuild';

export { expect };

/** Each test gets its own server and database, and fails on any console error or outside request. */
export const test = base.extend({
  academyOptions: [{}, { option: true }],

  async academy({ academyOptions }, provide) {
    const academy = await openAcademy(academyOptions);
    await provide(academy);
    await academy.close();
  },

  async open({ browser, academy }, provide) {
    const web = await serveBuild(academy.url);
    const phones = [];
    await provide(async (account?, options?) => {
      const phone = await openPhone(
        browser,
        web.url,
        academy,
        account,
        options,
      );
      phones.push(phone);
      return phone;
    });
    for (const phone of phones) await phone.context.close();
    await web.stop();
    expect(phones.flatMap(phone => phone.faults)).toEqual([]);
  },
});
