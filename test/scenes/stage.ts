import { SERVER_TIME_HEADER, Problem } from '@hoopbell/domain';
import { expect } from '@playwright/test';
import { LOGINS } from '../../dev/logins';
import { i18n } from '../../mobile/src/i18n';

/*
 * A scene is the way to one view of the seeded academy, in either language:
 *   name     the file name of its picture
 *   as       'parent' or 'admin' (the test logins), or 'newcomer' (one child and
 *            nothing else), 'childless' or 'newAdmin' (at an empty branch); none is signed out
 *   arrange  adds records first; it runs again for each state, on the same database
 *   steps    what to do on the phone
 *   reads    the last step opens a screen that reads data, so it has the states below too
 */
export const STATES = ['loading', 'error', 'offline'];

/** Steps that press the button or tab whose name holds one of the app's texts. */
export const tap =
  (texts, key, values?) =>
  async ({ phone, say }) => {
    const name = say(texts, key, values);
    const holding = phone.page.getByRole('button', { name }).last();
    await holding.waitFor();
    await (
      (await phone.button(name).count()) ? phone.button(name) : holding
    ).click();
  };
export const tab =
  (texts, key) =>
  ({ phone, say }) =>
    phone.tab(say(texts, key));

async function accountFor(academy, role, language) {
  const korean = language === 'ko';
  const login = LOGINS.find(
    each => each.role === role && each.branch === (korean ? '강남' : 'Songdo'),
  );
  if (login)
    return academy.db
      .selectFrom('parents')
      .selectAll()
      .where('phone', '=', login.phone)
      .executeTakeFirstOrThrow();
  const branch = await academy.addBranch(
    korean
      ? { name: '마포', district: '마포구' }
      : { name: 'Mapo', district: 'Mapo-gu' },
  );
  const person = {
    language,
    name: korean ? '남궁하늘' : 'Alexandra Montgomery',
    phoneConfirmed: false,
    emailConfirmed: false,
  };
  if (role === 'newAdmin') return academy.addAdmin(branch, person);
  const parent = await academy.addParent(branch, person);
  if (role === 'newcomer')
    await academy.addChild(parent, {
      name: korean ? '남궁한결' : 'Christopher Montgomery',
    });
  return parent;
}

function breakReads({ context }, academy, state, language) {
  const fault = {
    status: 500,
    json: new Problem('server_fault').body(language),
    headers: {
      [SERVER_TIME_HEADER]: academy.context.clock.now().toISOString(),
    },
  };
  return context.route('**/api/**', route => {
    if (route.request().method() !== 'GET') return route.continue();
    return state === 'error' ? route.fulfill(fault) : undefined;
  });
}

const settled = ({ page }) =>
  expect(page.getByRole('progressbar')).toHaveCount(0);

/** Plays a scene to its end, and returns the phone that shows it. */
export async function play(
  scene,
  { academy, open, language, width, state = undefined },
) {
  const account = scene.as && (await accountFor(academy, scene.as, language));
  const say = (texts, key, values?) =>
    i18n.getFixedT(language, texts.namespace)(key, values);
  const arranged = await scene.arrange?.({ academy, account, language });
  const steps = scene.steps ?? [];
  const breaks = state === 'loading' || state === 'error';
  const beforeLoad =
    breaks && steps.length === 0
      ? context => breakReads({ context }, academy, state, language)
      : undefined;
  const phone = await open(account, {
    language,
    width,
    height: width < 360 ? 640 : 844,
    beforeLoad,
  });

  await phone.page.getByRole('heading').first().waitFor();
  for (const step of steps) {
    await settled(phone);
    if (breaks && step === steps.at(-1))
      await breakReads(phone, academy, state, language);
    await step({ phone, say, academy, account, language, arranged });
  }
  if (state !== 'loading') await settled(phone);
  await phone.page.evaluate(() => document.fonts.ready);
  if (state === 'offline') {
    await phone.context.setOffline(true);
    await phone.page.getByRole('status').first().waitFor();
  }
  return phone;
}
