import { HEARTBEAT_MS } from '@hoopbell/domain';
import { expect, test } from '../../support/browser';
import { payByCard } from '../../support/card';
import { isApi, onDisk } from '../../support/phone';
import { mark, save } from '../../support/roster';

const BANNER = /You are offline · as of 21 Jan, 15:\d\d/;

/** A parent whose child was present today, with Falcons paid for, Wolves owed and Bears open. */
async function addFamily(academy) {
  const {
    branch,
    coach,
    session,
    children: [child],
  } = await academy.addRoster(['Aram']);
  const { parent } = child;
  await save(coach, session, [mark(child, 'present')]);
  await academy.addClass(branch, { title: 'Bears', weekday: 0 });
  for (const title of ['Falcons', 'Wolves']) {
    const { id: classId } = await academy.addClass(branch, {
      title,
      weekday: title === 'Falcons' ? 6 : 5,
    });
    const { body } = await parent.post('/enrollments', {
      childId: child.id,
      classId,
      startMonth: '2027-01',
    });
    if (title === 'Falcons')
      await parent.post(`/invoices/${body.invoice.id}/pay`, {
        cardToken: 'test_ok',
      });
  }
  return parent;
}

function watchRequests({ page }) {
  const requests = [];
  page.on('request', request =>
    requests.push(`${request.method()} ${request.url()}`),
  );
  return requests;
}

const cutOff = ({ page }) => page.route(isApi, route => route.abort());

async function reconnect(phone) {
  await phone.page.unrouteAll();
  await phone.page.evaluate("dispatchEvent(new Event('online'))");
  await expect(phone.text(BANNER)).toBeHidden();
}

const expectBlocked = phone =>
  expect(phone.page.getByRole('alert')).toHaveText(
    'You are offline. Reconnect and try again.',
  );

test('11. Offline', async ({ academy, open }) => {
  const phone = await open(await addFamily(academy));
  await expect.poll(() => onDisk(phone)).toContain('/attendance');
  await phone.context.setOffline(true);
  const requests = watchRequests(phone);

  await phone.tab('Attendance');
  await expect(phone.button('Thu 21 Jan: Present')).toBeVisible();
  await expect(phone.text(BANNER)).toBeVisible();
  await phone.tab('Home');
  await phone.tap(/^Pay\b/);
  await phone.tap('Pay once');
  await expectBlocked(phone);

  await phone.context.setOffline(false);
  await expect(phone.page.getByRole('status')).toHaveCount(0);
  expect(requests.filter(request => request.startsWith('POST'))).toEqual([]);
  expect(await academy.charges()).toHaveLength(1);
});

test('a cold start with the server unreachable opens Home and both histories, and never sends a blocked enrollment', async ({
  academy,
  open,
}) => {
  const phone = await open(await addFamily(academy));
  const tour = [
    [() => phone.tab('Home'), '₩160,000'],
    [() => phone.tap('Payments').then(() => phone.tab('History')), 'Falcons'],
    [() => phone.tap('Back').then(() => phone.tab('My page')), 'Aram'],
    [() => phone.tap('Enrollment history'), 'Falcons'],
  ];
  await expect.poll(() => onDisk(phone)).toContain('GET /payments');
  await expect.poll(() => onDisk(phone)).toContain('GET /enrollments');

  await cutOff(phone);
  await phone.relaunch();
  for (const [go, shown] of tour) {
    await go();
    await expect(phone.text(shown)).toBeVisible();
    await expect(phone.text(BANNER)).toBeVisible();
  }
  await reconnect(phone);

  await phone.tap('Back');
  await phone.tab('Classes');
  await phone.tab('Open');
  await phone.tap('Enroll in Bears');
  await phone.button('Enroll and pay').waitFor();
  await cutOff(phone);
  await phone.tap('Enroll and pay');
  await expectBlocked(phone);
  const requests = watchRequests(phone);
  await reconnect(phone);
  expect(requests.filter(request => request.startsWith('POST'))).toEqual([]);
});

test('what a parent has just paid is what every kept view shows offline', async ({
  academy,
  open,
}) => {
  const parent = await addFamily(academy);
  await academy.addChild(parent, { name: 'Bora' });
  const phone = await open(parent);
  await phone.tap(/^Pay\b/);
  await phone.tap('Pay once');
  await payByCard(phone);
  await expect.poll(() => onDisk(phone)).not.toMatch(/status\W+unpaid/);
  await expect.poll(() => onDisk(phone)).toContain('/messages');

  await cutOff(phone);
  await phone.relaunch();
  const opens = async (go, shown) => {
    await go;
    await expect(phone.text(shown)).toBeVisible();
    await expect(phone.page.getByRole('alert')).toHaveCount(0);
  };
  await opens(phone.tap('Payments'), 'Nothing to pay');
  await opens(phone.tab('History'), 'Wolves');
  await phone.tap('Back');
  await opens(phone.tap('Auto-pay'), 'Wolves');
  await phone.tap('Back');
  await opens(phone.tab('News'), 'No news yet');
  await phone.tab('My page');
  await opens(phone.tap('Enrollment history'), 'Wolves');
  await expect(phone.text(/Seat held/)).toBeHidden();
  await opens(phone.choose('Bora'), 'No enrollments yet');
  await opens(phone.choose('Aram'), 'Wolves');
  await expect(phone.text(/Seat held/)).toBeHidden();
});

test('an idle screen sends nothing but heartbeats', async ({
  academy,
  open,
}) => {
  let pongs = 0;
  const phone = await open(await addFamily(academy), {
    async beforeLoad(context) {
      await context.clock.install();
      context
        .pages()[0]
        .on('websocket', socket =>
          socket.on(
            'framereceived',
            ({ payload }) => payload.includes('pong') && pongs++,
          ),
        );
    },
  });
  const requests = watchRequests(phone);
  async function idle(beats) {
    for (const last = pongs + beats; pongs < last;) {
      const before = pongs;
      await phone.context.clock.runFor(HEARTBEAT_MS);
      await expect
        .poll(() => pongs, { intervals: [20] })
        .toBeGreaterThan(before);
    }
  }

  await expect(phone.text('₩160,000')).toBeVisible();
  await phone.page.waitForLoadState('networkidle');
  for (const tab of ['Home', 'Attendance', 'News', 'My page']) {
    await phone.tab(tab);
    await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
    await idle(2);
    requests.length = 0;
    await idle(5);
    expect(requests, tab).toEqual([]);
  }
});
