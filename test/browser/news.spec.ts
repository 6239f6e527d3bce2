import { expect, test } from '../support/browser';
import { socketFor } from '../support/http';
import { addMessages, addRoom, numbered } from '../support/messages';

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

  await test.step('news while reading back moves nothing and reads no page again', async () => {
    const first = phone.button(/^News 1 /);
    await first.scrollIntoViewIfNeeded();
    const before = await first.boundingBox();
    const pages = [];
    phone.page.on(
      'request',
      request =>
        /\/messages(\?|$)/.test(request.url()) && pages.push(request.url()),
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
  await phone.page.reload();
  await phone.tab('News');
  await expect(phone.field('Message')).toHaveValue('Half a thought');
  expect(await stored()).toHaveLength(1);
  await phone.tap('Retry');
  await expect(phone.button(/^And lockers/)).toBeVisible();
  expect(await stored()).toEqual(['Is there parking?', 'And lockers?']);
});

test('a rude message is badged, reported, blocked, muted and removed', async ({
  academy,
  open,
}) => {
  const { coach, mina, juno } = await addRoom(academy);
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
  await admin.tap('Reports');
  await expect(admin.text('1 report · Abuse or harassment')).toBeVisible();
  for (const label of ['Mute', 'Mute', 'Remove', 'Remove'])
    await admin.tap(label);
  await expect(admin.text('Nothing to review')).toBeVisible();
  await expect(reader.text('This message was removed')).toBeVisible();
  await expect(author.text('The branch has muted you')).toBeVisible();
  await admin.tab('Muted members');
  await admin.tap('Unmute: Park Juno');
  await expect(author.field('Message')).toBeVisible();
});
