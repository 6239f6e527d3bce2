import { MINUTE } from '@hoopbell/domain';
import { scenesByArea } from '../scenes';
import { confirm, enter, play, press, serverFault } from '../scenes/stage';
import { expect, test } from '../support/browser';
import { lossyLine } from '../support/lossyLine';

const scenes = Object.values(scenesByArea).flat();
const sceneNamed = name => scenes.find(scene => scene.name === name);
const english = { language: 'en', width: 390 };

/** Each of these saves ends what a second one would need. The steps are how a person tries again. */
const RETRIES = {
  'change-password': [press('Change password')],
  'new-password': [press('Save and sign in')],
  'enroll-again': [press('Enroll and pay')],
  'closures-empty': [press('Close 1 day')],
  'edit-child': [confirm('Delete')],
  'delete-account-confirm': [
    press('Delete account'),
    confirm('Delete for good'),
  ],
};

async function stopped({ page }) {
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveText(/You are offline/);
}

const networkReturns = ({ page }) =>
  page.evaluate("dispatchEvent(new Event('online'))");

/** Commits a scene, and loses the connection along with the answer. */
async function cutOffIn(name, academy, open, beforeCommit = []) {
  const scene = sceneNamed(name);
  const line = lossyLine(academy);
  const phone = await play(scene, {
    academy,
    open,
    ...english,
    network: line.attach,
  });
  line.staysDown = true;
  await phone.goOn([...beforeCommit, ...scene.commit]);
  await stopped(phone);
  return {
    phone,
    line,
    async succeedsAfter(act) {
      await line.restore(act);
      await line.expectSavedOnce(phone, scene.success);
      await phone.close();
    },
  };
}

for (const [name, retry] of Object.entries(RETRIES)) {
  test(`${name}: after an outage, trying again ends in success`, async ({
    academy,
    open,
  }) => {
    const { phone, succeedsAfter } = await cutOffIn(name, academy, open);
    await succeedsAfter(() => phone.goOn(retry));
  });

  test(`${name}: after trying again in vain, reconnecting ends in success`, async ({
    academy,
    open,
  }) => {
    const { phone, succeedsAfter } = await cutOffIn(name, academy, open);
    await phone.goOn(retry);
    await stopped(phone);
    await succeedsAfter(() => networkReturns(phone));
  });
}

test('starting auto-pay ends on its receipt after an outage that outlasts the token', async ({
  academy,
  open,
}) => {
  const { phone, line } = await cutOffIn('autopay-start', academy, open);
  await academy.advance(20 * MINUTE);
  await line.restore(() => networkReturns(phone));
  await expect(phone.text('Payment complete')).toBeVisible();
  expect(await academy.charges()).toHaveLength(1);
  await phone.close();
});

test('an adjustment that was given up for lost is not made twice unasked, even after a restart', async ({
  academy,
  open,
}) => {
  const { steps, commit, success } = sceneNamed('adjust-invoice');
  const amount = enter(/^Amount/, '10000');
  const { phone, line } = await cutOffIn('adjust-invoice', academy, open, [
    amount,
  ]);
  const made = () => academy.sql`select from adjustments`;
  const { length } = await made();
  await line.restore(() => phone.page.reload());
  await phone.goOn([steps.at(-2), amount, ...commit]);
  await expect(phone.text('went through after all')).toBeVisible();
  expect(await made()).toHaveLength(length);

  await phone.goOn(commit.slice(-1));
  await expect(phone.text(success)).toBeVisible();
  expect(await made()).toHaveLength(length + 1);
  await phone.close();
});

test('deleting a child succeeds from a sheet that was closed during the outage', async ({
  academy,
  open,
}) => {
  const { commit, success } = sceneNamed('edit-child');
  const { phone, line } = await cutOffIn('edit-child', academy, open);
  await phone.tap('Not now');
  await line.restore(() => networkReturns(phone));
  await phone.goOn(commit.slice(0, 1));
  await expect(phone.text(success)).toBeVisible();
  await phone.close();
});

test('a deletion that is answered only after its sign-in is refused says that it is done', async ({
  academy,
  open,
}) => {
  const scene = sceneNamed('delete-account-confirm');
  const phone = await play(scene, { academy, open, ...english });
  await phone.page.route('**/me/deletion', async route => {
    if (route.request().method() === 'GET') return route.continue();
    const refusal = phone.page.waitForResponse('**/auth/refresh');
    const response = await route.fetch();
    await (await refusal).finished();
    return route.fulfill({ response });
  });
  await phone.goOn(scene.commit);
  await expect(phone.text(scene.success)).toBeVisible();
  await expect(phone.text('You were signed out')).toBeHidden();
});

test('asking again for a code whose answer was lost sends no second one', async ({
  academy,
  open,
}) => {
  const parent = await academy.addParent(await academy.addBranch());
  const line = lossyLine(academy);
  const phone = await open(undefined, { beforeLoad: line.attach });
  await phone.tap('Sign in');
  await phone.tap('Get a sign-in code');
  await phone.fill('Mobile number or e-mail', parent.phone);
  await phone.tap('I already have a code');
  line.staysDown = true;
  await phone.tap('Send a new code');
  await stopped(phone);
  await line.restore(() => phone.tap('Send a new code'));
  await expect(phone.text('Only the newest code works')).toBeVisible();
  expect(await academy.sentTo(parent.phone)).toHaveLength(1);
  await phone.close();
});

test('a language that could not be saved is saved on reconnecting, though the socket never dropped', async ({
  academy,
  open,
}) => {
  const parent = await academy.addParent(await academy.addBranch(), {
    language: 'ko',
  });
  const phone = await open(parent);
  await phone.tab('My page');
  await phone.page.route('**/me/language', route => route.abort(), {
    times: 1,
  });
  const failure = phone.page.waitForEvent('requestfailed');
  await phone.tap('Get them in English');
  await failure;
  await networkReturns(phone);
  await expect
    .poll(async () => (await parent.get('/me')).body.language)
    .toBe('en');
});

test('one Retry repeats every read that failed, and a lesser read that fails alone is said to', async ({
  academy,
  open,
}) => {
  const { coach } = await academy.addRoster(['Aram']);
  let failing = /\/(sessions|desk)$/;
  const phone = await open(coach, {
    beforeLoad: context =>
      context.route(
        url => failing?.test(url.pathname),
        route => route.fulfill(serverFault(academy, 'en')),
      ),
  });
  await expect(phone.text('We could not load this')).toBeVisible();
  await expect(phone.text(/Unpaid|No sessions/)).toBeHidden();
  failing = undefined;
  await phone.tap('Retry');
  await expect(phone.button('Take attendance')).toBeVisible();
  await expect(phone.button('0 Unpaid')).toBeVisible();

  failing = /\/timetable$/;
  await phone.tap('Manage branch');
  await phone.tap(/^Children/);
  await expect(phone.text('Part of this did not load')).toBeVisible();
  failing = undefined;
  await phone.tap('Refresh');
  await expect(phone.button(/^Aram.*Tigers/)).toBeVisible();
  await expect(phone.text('Part of this did not load')).toBeHidden();
});
