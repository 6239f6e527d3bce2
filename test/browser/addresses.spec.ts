import { addressOf } from '@hoopbell/domain';
import { expect, test } from '../support/browser';
import { signIn } from '../support/phone';
import { enrolledFamily } from '../support/tuition';

test('a link leads through sign-in; Back, Forward and reload keep their place', async ({
  academy,
  open,
}) => {
  const family = await enrolledFamily(academy);
  const [invoice] = await family.list('/invoices');
  const path = `/app/pay?invoiceId=${invoice.id}`;
  const phone = await open(undefined, { path });
  const { page } = phone;
  const isAt = address => expect(page).toHaveURL(academy.url + address);

  await phone.fill('Mobile number or e-mail', family.parent.phone);
  await phone.tap('Forgot password?');
  await isAt('/app/request-code?purpose=reset');
  await page.reload();
  await expect(phone.field('Mobile number or e-mail')).toHaveValue(
    family.parent.phone,
  );
  await page.goBack();
  await phone.fill('Password', family.parent.password);
  await phone.fill('Mobile number or e-mail', family.parent.phone);
  await expect(
    page.locator(
      'form:has([autocomplete=username]) [autocomplete=current-password]',
    ),
  ).toBeVisible();
  await phone.tap('Sign in');
  await expect(phone.button('Pay once')).toBeVisible();
  await isAt(path);

  await phone.tap('Back');
  await isAt('/app/home');
  await phone.tab('Classes');
  await phone.tab('My page');
  await phone.tap('Enrollment history');
  await isAt('/app/enrollments');
  await page.goBack();
  await expect(phone.role('heading', 'My page')).toBeVisible();
  await expect(phone.button('Enrollment history')).toBeFocused();
  await page.goForward();
  await expect(phone.role('heading', 'Enrollment history')).toBeVisible();
  await page.reload();
  await expect(phone.role('group', 'Minjun, Tigers')).toBeVisible();
  await page.goBack();
  await expect(phone.role('heading', 'My page')).toBeVisible();
  await page.goBack();
  await expect(phone.role('heading', 'Classes')).toBeVisible();
});

test('a Back that comes while the first screen is being drawn is followed', async ({
  academy,
  open,
}) => {
  const phone = await open(await academy.addParent(await academy.addBranch()), {
    path: '/app/enrollments',
    // A real Back cannot be timed so closely.
    beforeLoad: context =>
      context.addInitScript(() =>
        new MutationObserver((_, observer) => {
          if (!document.querySelector('[aria-label=Back]')) return;
          observer.disconnect();
          history.replaceState(null, '', '/app/my-page');
          dispatchEvent(new PopStateEvent('popstate'));
        }).observe(document, { childList: true, subtree: true }),
      ),
  });
  await expect(phone.role('heading', 'My page')).toBeVisible();
  await expect(phone.page).toHaveURL(`${academy.url}/app/my-page`);
});

test('a link outlasts a sign-in that has expired, and its code leaves the address bar', async ({
  academy,
  open,
}) => {
  const parent = await academy.addParent(await academy.addBranch());
  const phone = await open(parent);
  await expect(phone.text('Hello')).toBeVisible();
  await phone.page.goto('about:blank');
  await academy.sql`delete from devices`;

  await phone.page.goto(`${academy.url}/app/security#code=SECRET`);
  await expect(phone.text('You were signed out')).toBeVisible();
  await signIn(phone, parent);
  await expect(phone.role('heading', 'Security')).toBeVisible();
  await expect(phone.page).toHaveURL(`${academy.url}/app/security`);
});

test("the browser's Back asks before dropping a form, and a wrong link says so", async ({
  academy,
  open,
}) => {
  const parent = await academy.addParent(await academy.addBranch());
  const phone = await open(parent, { path: '/app/payment-status' });
  await expect(phone.text('This link cannot be opened')).toBeVisible();
  await phone.tap('Go to the first screen');

  await phone.tap('Add a child');
  await phone.field(/name/i).first().fill('Jiho');
  await phone.page.evaluate(() => history.back());
  await phone.tap('Not now');
  await expect(phone.page).toHaveURL(`${academy.url}/app/child-form`);
  await expect(phone.field(/name/i).first()).toHaveValue('Jiho');
});

test('in a wide window, screens and sheets stand in one column', async ({
  academy,
  open,
}) => {
  const parent = await academy.addParent(await academy.addBranch());
  const laptop = await open(parent, { width: 1280, path: '/app/my-page' });
  expect(await laptop.page.getByRole('tablist').boundingBox()).toMatchObject({
    x: 370,
    width: 540,
  });
  await laptop.tap('Sign out');
  expect((await laptop.button('Close').boundingBox()).x).toBeLessThan(910);
});

/** Runs in the page: goes to an address without a reload, and gives what is then shown, once it has loaded. */
async function shownAt(address) {
  history.pushState(null, '', address);
  dispatchEvent(new PopStateEvent('popstate'));
  const arrived = () =>
    sessionStorage['hoopbell.trail'].includes(`"linked:${address}"`) &&
    ![...document.querySelectorAll('[role=progressbar]')].some(
      bar => bar.checkVisibility() && bar.ariaLabel?.startsWith('Loading'),
    );
  while (!arrived()) await new Promise(requestAnimationFrame);
  return document.body.innerText;
}

for (const [who, width] of [
  ['a visitor', 390],
  ['an owner', 390],
  ['an owner', 1280],
]) {
  test(`for ${who} at ${width} px, every address opens without its params or says that it cannot`, async ({
    academy,
    open,
  }) => {
    test.slow();
    const branch = await academy.addBranch();
    const { page, faults } = await open(
      who === 'an owner' && (await academy.addAdmin(branch, { duty: 'owner' })),
      { width },
    );
    const trail = await page.waitForFunction(
      () => sessionStorage['hoopbell.trail'],
    );
    const [[, { routeNames }]] = JSON.parse(await trail.jsonValue()).stacks;
    for (const screen of routeNames.slice(1, -1)) {
      await test.step(screen, async () => {
        expect
          .soft(await page.evaluate(shownAt, addressOf(screen)))
          .not.toMatch(/undefined|NaN|Something went wrong|could not load/);
        expect.soft(faults.splice(0)).toEqual([]);
      });
    }
  });
}

test('a screen that fails to download says so, and Retry opens it', async ({
  open,
}) => {
  const phone = await open(undefined, {
    path: '/app/sign-up',
    beforeLoad: context =>
      context.route('**/assets/signUp-*', route => route.abort()),
  });
  await expect(phone.text('Check your connection')).toBeVisible();
  await phone.context.unrouteAll();
  await phone.tap('Retry');
  await expect(phone.role('heading', 'Create an account')).toBeVisible();
});
