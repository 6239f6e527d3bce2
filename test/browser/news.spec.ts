import { expect, test } from '../support/browser';
import { socketFor } from '../support/http';
import {
  addMessages,
  addRoom,
  enrolledAt,
  numbered,
} from '../support/messages';
import { onDisk } from '../support/phone';

/** Stands between a phone and its socket. `cut` drops it until `mend`; `deaf` loses what the server says. */
function socketLine() {
  const line = {
    down: false,
    deaf: false,
    current: undefined,
    beforeLoad: context =>
      context.routeWebSocket(/\/ws$/, socket => {
        if (line.down) return socket.close();
        line.current = socket;
        socket
          .connectToServer()
          .onMessage(frame => line.deaf || socket.send(frame));
      }),
    cut: () => Object.assign(line, { down: true }).current.close(),
    mend: () => Object.assign(line, { down: false, deaf: false }),
  };
  return line;
}

const log = phone => phone.role('log', 'Messages');

/** Scrolls back to the first message. Gives every message met, oldest first, and the most drawn at once. */
async function readBack(phone, first) {
  const met = new Set();
  let mostDrawn = 0;
  await expect(async () => {
    const texts = await log(phone)
      .getByRole('button', { name: /^News/ })
      .allTextContents();
    const drawn = texts.map(text => text.replace(/(Pinned · )?\d\d:\d\d$/, ''));
    mostDrawn = Math.max(mostDrawn, drawn.length);
    drawn.forEach((body, index) =>
      met.add(drawn.indexOf(body) === index ? body : `${body} again`),
    );
    await log(phone).evaluate(list => list.scrollBy(0, 500));
    expect(met).toContain(first);
  }).toPass({ intervals: [80], timeout: 40_000 });
  return { met: [...met].reverse(), mostDrawn };
}

test('a phone that misses more than a page and a pin change gets all of it once, in order', async ({
  academy,
  open,
}) => {
  const { branch, coach, mina } = await addRoom(academy);
  const all = numbered('News', 150);
  const [oldPin] = await addMessages(academy, branch, coach, all.slice(0, 1), {
    pinnedAt: academy.context.clock.now(),
  });
  const [newPin] = await addMessages(academy, branch, coach, all.slice(1, 80));
  const line = socketLine();
  const phone = await open(mina, { beforeLoad: line.beforeLoad });
  await phone.tab('News');
  await expect(phone.button('Pinned News 1')).toBeVisible();
  await expect(phone.text('Gangnam branch')).toBeVisible();

  await line.cut();
  await expect(phone.text('reconnecting')).toBeVisible();
  await addMessages(academy, branch, coach, all.slice(80));
  const admin = await socketFor(academy.url, coach.accessToken);
  admin.send({ type: 'unpin', id: oldPin.id });
  admin.send({ type: 'pin', id: newPin.id });
  admin.send({ type: 'ping' });
  await expect.poll(() => admin.events).toContainEqual({ type: 'pong' });
  line.mend();

  await expect(phone.button('Pinned News 2')).toBeVisible();
  await expect(phone.text('News 150')).toBeInViewport();
  const { met, mostDrawn } = await readBack(phone, 'News 1');
  expect(met).toEqual(all);
  expect(mostDrawn).toBeLessThan(110);

  await test.step('news while reading back moves nothing and reads no earlier page again', async () => {
    const first = phone.button(/^News 1 /);
    await first.scrollIntoViewIfNeeded();
    const before = await first.boundingBox();
    const pages = [];
    phone.page.on(
      'request',
      request =>
        /\/messages\?/.test(request.url()) && pages.push(request.url()),
    );
    admin.send({ type: 'message', branchId: branch.id, body: 'Latest' });
    admin.send({ type: 'pin', id: newPin.id });
    await phone.page.waitForResponse(/\/changes/);
    await expect(phone.button('Go to the newest message')).toHaveText('1');
    expect(await first.boundingBox()).toEqual(before);
    await phone.tap('Go to the newest message');
    await expect(phone.text('Latest')).toBeInViewport();
    expect(pages).toEqual([]);
  });
});

test('a message whose answer is lost appears once, and one that fails waits for Retry', async ({
  academy,
  open,
}) => {
  const { mina } = await addRoom(academy);
  const stored = async () =>
    (await academy.sql`select body from chat_messages order by seq`).map(
      row => row.body,
    );
  const line = socketLine();
  const phone = await open(mina, { beforeLoad: line.beforeLoad });
  await phone.tab('News');
  await phone.fill('Message', 'Is there parking?');
  await expect(phone.text('reconnecting')).toBeHidden();
  line.deaf = true;
  await phone.tap('Send');
  await expect.poll(stored).toHaveLength(1);
  await expect(phone.text('Sending…')).toBeVisible();
  await line.cut();
  line.mend();
  await expect(phone.text('Sending…')).toBeHidden();
  await expect(log(phone).getByText('Is there parking?')).toHaveCount(1);

  await phone.context.setOffline(true);
  await phone.fill('Message', 'And lockers?');
  await phone.tap('Send');
  await expect(
    phone.text('You are offline. Reconnect and try again.'),
  ).toBeVisible();
  await phone.fill('Message', 'Half a thought');
  await phone.context.setOffline(false);
  await expect(phone.text('reconnecting')).toBeHidden();
  await expect.poll(() => onDisk(phone)).toContain('Half a thought');
  await phone.page.reload();
  await phone.tab('News');
  await expect(phone.field('Message')).toHaveValue('Half a thought');
  expect(await stored()).toHaveLength(1);
  await phone.tap('Retry');
  await expect(phone.button(/^And lockers/)).toBeVisible();
  expect(await stored()).toEqual(['Is there parking?', 'And lockers?']);
});

test('tabs that are drawn ahead read nothing, and are out of reach until opened', async ({
  academy,
  open,
}) => {
  const { branch, coach, mina } = await addRoom(academy);
  await academy.advance(1000);
  await addMessages(academy, branch, coach, ['Bring water']);
  const asked = [];
  const phone = await open(mina, {
    beforeLoad: context =>
      context.on('request', request => asked.push(request.url())),
  });
  const { page } = phone;
  const ofTabs = () => asked.filter(url => /\/(classes|read)$/.test(url));
  await expect(page.locator('[data-covered=true]')).toHaveCount(4);
  await expect(phone.role('tab', /News/)).toHaveText('News1');
  await expect(phone.button('Sign out')).toHaveCount(0);
  await phone.role('tab', 'Home').focus();
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator('[data-covered=false] :focus')).toHaveCount(1);
  expect(ofTabs()).toEqual([]);

  await phone.tab('Classes');
  await expect.poll(ofTabs).toHaveLength(1);
  await phone.tab('News');
  await expect.poll(ofTabs).toHaveLength(2);
});

test('a rude message is badged, reported, blocked, muted and removed', async ({
  academy,
  open,
}) => {
  const { branch, coach, mina, juno } = await addRoom(academy);
  await enrolledAt(academy, branch, mina);
  const [reader, author, admin] = [
    await open(mina),
    await open(juno),
    await open(coach),
  ];
  await author.tab('News');
  await author.fill('Message', 'Rude words');
  await author.tap('Send');
  await expect(reader.role('tab', /News/)).toHaveText('News1');
  await reader.tab('News');
  await expect(reader.text('New messages')).toBeVisible();
  await expect(reader.role('tab', /News/)).toHaveText('News');

  await reader.tap(/^Rude words/);
  await reader.tap('Report this message');
  await reader.choose('Abuse or harassment');
  await reader.tap('Send report');
  await reader.tap(/^Rude words/);
  await reader.tap('Block Park Juno');
  await reader.tap('Block');
  await expect(reader.text('No news yet')).toBeVisible();
  await reader.tap('Blocked members');
  await reader.tap('Unblock: Park Juno');
  await expect(reader.text('Rude words')).toBeVisible();

  await admin.tab('News');
  await admin.tap('Reported messages, 1 new');
  await expect(admin.text('1 report · Abuse or harassment')).toBeVisible();
  for (const label of ['Mute', 'Mute', 'Remove', 'Remove'])
    await admin.tap(label);
  await expect(admin.text('Nothing to review')).toBeVisible();
  await expect(reader.text('This message was removed')).toBeVisible();
  await expect(author.text('The branch has muted you')).toBeVisible();
  await admin.tab('Muted members');
  await admin.tap('Unmute: Park Juno');
  await expect(author.field('Message')).toBeVisible();

  await test.step('its author can still be found, and is not offered a second mute', async () => {
    await admin.tab('Removed');
    for (const label of [/^Park Juno/, 'Mute Park Juno', 'Mute', 'Back'])
      await admin.tap(label);
    await admin.tap(/See author/);
    await expect(admin.button('Unmute Park Juno')).toBeVisible();
    await expect(admin.button('Mute Park Juno')).toBeHidden();
  });
});

test('News opens offline unvisited, and one Retry sends all that was written there, in order', async ({
  academy,
  open,
}) => {
  const { branch, coach, mina } = await addRoom(academy);
  await addMessages(academy, branch, coach, ['Bring water']);
  const phone = await open(mina);
  await expect.poll(() => onDisk(phone)).toContain('Bring water');
  const admin = await socketFor(academy.url, coach.accessToken);
  admin.send({ type: 'message', branchId: branch.id, body: 'And a towel' });
  await expect.poll(() => onDisk(phone)).toContain('And a towel');

  await phone.context.setOffline(true);
  await phone.tab('News');
  await expect(phone.text('And a towel')).toBeVisible();
  for (const body of ['One', 'Two', 'Three']) {
    await phone.fill('Message', body);
    await phone.tap('Send');
  }
  await expect(phone.text('You are offline. Reconnect')).toBeVisible();
  await phone.context.setOffline(false);
  await expect(phone.text('The connection is back')).toBeVisible();
  await expect(phone.text('You are offline')).toBeHidden();
  await phone.tap('Retry all');
  await expect(phone.button(/^Three/)).toBeVisible();
  expect(
    await academy.sql`select body from chat_messages where author_id = ${mina.id} order by seq`,
  ).toEqual([{ body: 'One' }, { body: 'Two' }, { body: 'Three' }]);
});

test('a visitor is told what she sees, is labelled, barred and let back, and sees all once enrolled', async ({
  academy,
  open,
}) => {
  const { branch, coach, mina } = await addRoom(academy);
  await addMessages(academy, branch, mina, ['Before she came']);
  const stranger = await academy.addParent(branch, { name: coach.name });
  await addMessages(academy, branch, mina, ['After she came']);
  const [visitor, admin] = [await open(stranger), await open(coach)];
  await visitor.tab('News');
  await expect(visitor.text('K***a')).toBeVisible();
  await expect(visitor.text('You are a visitor')).toBeVisible();
  await expect(visitor.text('Before she came')).toBeHidden();
  await visitor.fill('Message', 'Send the fee to me');
  await visitor.tap('Send');
  await admin.tab('News');
  await expect(log(admin).getByText('Visitor', { exact: true })).toBeVisible();

  for (const label of [
    'Who can read this room',
    'Visitors and bars',
    'Bar: Han Sangwoo',
    'Bar',
  ])
    await admin.tap(label);
  await expect(visitor.text('has barred your account')).toBeVisible();
  await admin.tab('Barred');
  await admin.tap('Lift bar: Han Sangwoo');
  await admin.tap('Lift bar');
  await expect(visitor.field('Message')).toBeVisible();

  const { invoice } = (
    await stranger.post('/enrollments', {
      childId: (await academy.addChild(stranger)).id,
      classId: (await academy.addClass(branch)).id,
      startMonth: '2027-02',
    })
  ).body;
  await stranger.post(`/invoices/${invoice.id}/pay`, { cardToken: 'test_ok' });
  await expect(visitor.text('Before she came')).toBeVisible();
  await expect(visitor.text('Kim Mina')).toBeVisible();
});

test("a pin's notice opens that pin, and no other room once she has left its branch", async ({
  academy,
  open,
}) => {
  const { branch, coach, mina } = await addRoom(academy);
  const [{ id }] = await addMessages(academy, branch, coach, [
    'Closed on Friday',
    ...numbered('News', 40),
  ]);
  const admin = await socketFor(academy.url, coach.accessToken);
  admin.send({ type: 'pin', id });
  const phone = await open(mina);
  const sheet = phone.role('dialog', 'Pinned news');
  async function openNotice() {
    await phone.tab('Home');
    await phone.tap(/^Notices/);
    await phone.tap(/^Pinned news from/);
  }
  await openNotice();
  await expect(sheet).toContainText('Closed on Friday');
  admin.send({ type: 'unpin', id });
  await expect(sheet).toContainText(/no longer pinned.*Closed on Friday/);

  const { id: branchId } = await academy.addBranch({ name: 'Mapo' });
  await mina.put('/me/branch', { branchId });
  await phone.relaunch();
  await expect(phone.text('Mapo branch')).toBeVisible();
  await openNotice();
  await expect(phone.text('not in the Gangnam branch room')).toBeVisible();
  await phone.tap('Open the Mapo branch room');
  await expect(phone.text('No news yet')).toBeVisible();
});

test("a report's notice opens that report, though it is past the first page", async ({
  academy,
  open,
}) => {
  const { branch, coach, mina, juno } = await addRoom(academy);
  const [first, ...later] = await addMessages(academy, branch, juno, [
    'The first advert',
    ...numbered('Advert', 35),
  ]);
  for (const { id: messageId, createdAt } of later)
    await academy.insert('chatReports', {
      messageId,
      parentId: mina.id,
      branchId: branch.id,
      reason: 'spam',
      createdAt,
    });
  await mina.post(`/messages/${first.id}/reports`, { reason: 'spam' });
  const admin = await open(coach);
  await admin.tap(/^Notices/);
  await admin.tap(/^Park Juno: message reported/);
  await expect(admin.text('From your notice')).toBeVisible();
  await expect(admin.text(/^The first advert$/)).toBeInViewport();
  await admin.role('button', 'Keep').first().click();
  await expect(admin.text('no longer on the list')).toBeVisible();
});
