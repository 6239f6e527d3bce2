import { raiseRunAlerts } from '@hoopbell/backend/services/shuttle/alerts';
import { expect, test } from 'vitest';
import { managedBranch } from '../support/classes';
import { addGuardian, noticeTitles } from '../support/guardians';
import { mark, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import { addShuttleClass, atTime, fact, started } from '../support/shuttle';

const unreachable = new Set();
const academy = await sharedAcademy({
  env: { PUBLIC_URL: 'https://hoopbell.example' },
  adjust: ports => ({
    ...ports,
    sms: {
      send: (to, text) =>
        unreachable.has(to)
          ? Promise.reject(new Error('Refused'))
          : ports.sms.send(to, text),
    },
  }),
});

const textsTo = ({ phone }) => academy.sentTo(phone);
const firstLines = async account =>
  (await textsTo(account)).map(text =>
    text.split('\n')[0].replace('[HoopBell] ', ''),
  );
const turn = (account, switches) =>
  account.patch('/me/notice-settings', switches);

test('a cancelled class is one message a family, and a mark is none', async () => {
  const it = await managedBranch(academy);
  const { aram, bora } = it;
  await academy.addEnrollment(
    await academy.addChild(aram.parent, { name: 'Ari' }),
    it.academyClass,
    { startMonth: '2027-02' },
  );
  const father = await addGuardian(academy, aram.parent, 'full');
  await save(it.coach, it.session, [mark(bora, 'present')]);
  await it.cancel(await it.on('2027-02-04'));

  const [both, ...more] = await textsTo(aram.parent);
  expect([both.match(/Ar\w+: class cancelled/g).sort(), more]).toEqual([
    ['Aram: class cancelled', 'Ari: class cancelled'],
    [],
  ]);
  expect([
    await textsTo(father),
    await academy.sentTo(aram.parent.email),
  ]).toEqual([[], []]);
  expect(await textsTo(bora.parent)).toEqual([
    expect.stringContaining(
      `https://hoopbell.example/app/attendance?childId=${bora.id}&date=2027-02-04`,
    ),
  ]);
});

test('the message goes to the next guardian when the first turns it off, and to any who asks for a copy', async () => {
  const it = await managedBranch(academy);
  const mother = it.aram.parent;
  const father = await addGuardian(academy, mother, 'full');
  const grandmother = await addGuardian(academy, mother, 'view');
  await turn(mother, { schedule: false });
  const { body } = await turn(mother, { seats: false });
  expect(body).toMatchObject({
    switches: { schedule: false, seats: false, tuition: true },
    sharesFamily: true,
  });
  await turn(grandmother, { ownCopy: true });
  await it.cancel(it.session);

  expect([
    await firstLines(mother),
    await firstLines(father),
    await firstLines(grandmother),
  ]).toEqual([[], ['Aram: class cancelled'], ['Aram: class cancelled']]);
  expect(await noticeTitles(mother)).toContain('Aram: class cancelled');
});

test('only confirmed addresses are used, and e-mail stands in for a text that fails', async () => {
  const it = await managedBranch(academy);
  const guest = await it.addGuest(it.session);
  await academy.sql`update parents set phone_confirmed = false, email_confirmed = false where id = ${it.aram.parent.id}`;
  await academy.sql`update parents set phone_confirmed = false where id = ${it.bora.parent.id}`;
  unreachable.add(guest.parent.phone);
  await it.cancel(it.session);

  const mailsTo = ({ parent }) => academy.sentTo(parent.email);
  expect([
    await textsTo(it.aram.parent),
    await mailsTo(it.aram),
    await textsTo(it.bora.parent),
  ]).toEqual([[], [], []]);
  expect(await mailsTo(it.bora)).toEqual([
    expect.stringMatching(/class cancelled.*Texts and e-mails/s),
  ]);
  expect(await mailsTo(guest)).toContainEqual(
    expect.stringContaining('pick another makeup slot'),
  );
});

test("at night only tomorrow's class is worth a message; the rest waits until 08:00", async () => {
  const it = await managedBranch(academy);
  await it.travelTo('2027-01-27T21:00');
  await it.cancel(await it.on('2027-02-04'), 'Repairs');
  await it.cancel(await it.on('2027-01-28'), 'Snow');
  await it.travelTo('2027-01-28T07:59');
  expect(await textsTo(it.aram.parent)).toEqual([
    expect.stringContaining('Snow'),
  ]);

  await it.travelTo('2027-01-28T08:00');
  await Promise.all([academy.runJobs(), academy.runJobs()]);
  expect((await textsTo(it.aram.parent)).slice(1)).toEqual([
    expect.stringContaining('Repairs'),
  ]);
});

test('what was undone overnight is never sent, and what was sent is followed by its undoing', async () => {
  const it = await managedBranch(academy);
  const session = await it.on('2027-02-04');
  const restore = () => it.coach.post(`/sessions/${session.id}/restore`);
  await it.travelTo('2027-01-21T22:00');
  await it.cancel(session);
  await restore();
  await it.coach.delete(
    `/closures/${(await it.close('2027-02-06', '2027-02-09')).body.id}`,
  );
  await it.travelTo('2027-01-22T08:00');
  expect(await textsTo(it.aram.parent)).toEqual([]);

  await it.cancel(session);
  await academy.runJobs();
  await restore();
  await academy.runJobs();
  await it.edit({ weekday: 6 });
  expect(await firstLines(it.aram.parent)).toEqual([
    'Aram: class cancelled',
    'Aram: class is back on',
    'Aram: new class time',
  ]);
});

test('nothing is sent about a class whose time has passed', async () => {
  const it = await managedBranch(academy);
  await it.travelTo('2027-01-21T18:00');
  expect((await it.cancel(it.session)).status).toBe(204);
  expect(await textsTo(it.aram.parent)).toEqual([]);
});

test("a month's invoices are one message in the morning, and none for a family that has paid", async () => {
  const it = await managedBranch(academy);
  const { aram, bora } = it;
  await academy.addEnrollment(
    await academy.addChild(aram.parent, { name: 'Ari' }),
    it.academyClass,
    { startMonth: '2027-02' },
  );
  await it.travelTo('2027-02-01T00:01');
  expect(await textsTo(aram.parent)).toEqual([]);
  const [invoice] = (await bora.parent.get('/invoices?status=owed')).body.items;
  await bora.parent.post(`/invoices/${invoice.id}/pay`, {
    cardToken: 'test_ok',
  });

  await it.travelTo('2027-02-01T08:00');
  const texts = await textsTo(aram.parent);
  expect(texts.map(text => text.match(/Tuition is due|February/g))).toEqual([
    ['Tuition is due', 'February', 'February'],
  ]);
  expect(await textsTo(bora.parent)).toEqual([]);
});

test('a seat about to lapse goes out', async () => {
  const it = await managedBranch(academy);
  const newcomer = await it.join('Chaerin', '2027-01');
  await it.travelTo('2027-01-27T18:00');
  expect(await firstLines(newcomer.parent)).toEqual(['Pay to keep the seat']);
});

test('a child who is not at the stop is a message, and one who boards is not', async () => {
  const { children, giveRide, run, send } = await addShuttleClass(academy, [
    'Aram',
    'Bora',
  ]);
  const [aram, bora] = children;
  for (const child of children) await giveRide(child);
  await send(
    await run('to_class'),
    started('15:40'),
    fact('15:45', 'no_show', aram),
    fact('15:45', 'boarded', bora),
  );
  expect([
    await firstLines(aram.parent),
    await firstLines(bora.parent),
  ]).toEqual([['Aram was not at the stop'], []]);
});

test('staff get a message when a van has not set off, and when it has not been emptied', async () => {
  const { coach, children, giveRide, run, send } = await addShuttleClass(
    academy,
    ['Aram'],
  );
  await giveRide(children[0], { home: null });
  async function messagesAt(time) {
    await academy.setClock(atTime(time));
    await raiseRunAlerts(academy.context);
    await coach.signIn();
    return firstLines(coach);
  }

  expect(await messagesAt('16:05')).toEqual([
    'Van 1 · To class has not started',
  ]);
  await send(await run('to_class'), fact('16:05', 'boarded', children[0]));
  expect((await messagesAt('16:40')).slice(1)).toEqual([
    'Van 1 · To class is still open',
  ]);
});
