import { SERVER_TIME_HEADER, Problem } from '@hoopbell/domain';
import { expect } from '@playwright/test';
import { LOGINS } from '../../dev/logins';
import { i18n } from '../../mobile/src/i18n';
import { branchText } from '../../mobile/src/i18n/branch';
import { sessionsText } from '../../mobile/src/i18n/sessions';
import { EMPTY_SHEET, isApi } from '../support/phone';

/*
 * A scene is the way to one view of the seeded academy, in either language:
 *   name     the file name of its picture
 *   as       'parent', 'admin' or a duty (the test logins), or 'newcomer' (one child and
 *            nothing else), 'childless' or 'newAdmin' (at an empty branch); none is signed out
 *   arrange  adds records first; it runs again for each state, on the same database
 *   steps    what to do on the phone
 *   reads    the last step opens a screen that reads data, so it has the states below too
 *   commit   further steps, in English, that save what is in view. Screenshots stop before them;
 *            finish.spec goes on, and the area's later scenes then see what was saved
 *   success  the English text that shows once the scene has saved
 */
export const LAPTOP = 1280;
const HEIGHTS = { 320: 640, 1024: 700, [LAPTOP]: 760 };

/** The windows in which an area is shown: the usual one, and the narrowest. */
export const widthsOf = area =>
  area === 'laptop' ? [LAPTOP, 1024] : [390, 320];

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

/** Steps to a screen under Manage branch > More. */
export const underMore = (texts, key) => [
  tap(sessionsText, 'manageBranch'),
  tap(branchText, 'moreHint'),
  tap(texts, key),
];

/** Steps of a commit, by English names. */
export const press =
  name =>
  ({ phone }) =>
    phone.tap(name);
export const enter =
  (label, text) =>
  ({ phone }) =>
    phone.fill(label, text);
export const confirm =
  name =>
  ({ phone }) =>
    phone.page.getByRole('dialog').locator(phone.role('button', name)).click();
export const ownPassword = ({ phone, account }) =>
  phone.fill('Current password', account.password);

/** Arranges a class for a `newAdmin`: a branch with none has its first steps in place of the tiles. */
export const withAClass = ({ academy, account }) =>
  academy.addClass({ id: account.adminBranchId });

async function accountFor(academy, role, language) {
  const korean = language === 'ko';
  const login = LOGINS.find(
    each =>
      [each.role, each.duty].includes(role) &&
      (role === 'owner' || each.branch === (korean ? '강남' : 'Songdo')),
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

export const serverFault = (academy, language) => ({
  status: 500,
  json: new Problem('server_fault').body(language),
  headers: {
    [SERVER_TIME_HEADER]: academy.context.clock.now().toISOString(),
  },
});

function breakReads({ context }, academy, state, language) {
  const fault = serverFault(academy, language);
  // A phone is wiped from /health, which must still open.
  const isRead = url => isApi(url) && url.pathname !== '/health';
  return context.route(isRead, route => {
    if (route.request().method() !== 'GET') return route.continue();
    return state === 'error' ? route.fulfill(fault) : undefined;
  });
}

const settled = ({ page }) =>
  expect(
    page.getByRole('progressbar').or(page.locator(EMPTY_SHEET)),
  ).toHaveCount(0);

/** Plays a scene up to its picture. Returns the phone that shows it, and `goOn` for further steps. */
export async function play(
  scene,
  { academy, open, language, width, state = undefined, network = undefined },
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
      : network;
  const phone = await open(account, {
    language,
    width,
    height: HEIGHTS[width] ?? 844,
    beforeLoad,
  });
  const stage = { phone, say, academy, account, language, arranged };

  await phone.page.getByRole('heading').first().waitFor();
  for (const step of steps) {
    await settled(phone);
    if (breaks && step === steps.at(-1))
      await breakReads(phone, academy, state, language);
    await step(stage);
  }
  if (state !== 'loading') await settled(phone);
  await phone.page.evaluate(() => document.fonts.ready);
  if (state === 'offline') {
    await phone.context.setOffline(true);
    await phone.page.getByRole('status').first().waitFor();
  }
  return {
    ...phone,
    async goOn(further) {
      for (const step of further) {
        await settled(phone);
        await step(stage);
      }
    },
  };
}
