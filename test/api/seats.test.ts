import { describe, expect, onTestFinished, test } from 'vitest';
import { clientFor } from '../support/http';
import { addAbsences, approve, askMakeup, choice } from '../support/makeups';
import { classFields } from '../support/records';
import { storedMarks } from '../support/roster';
import { spawnServer } from '../support/serverProcess';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

const enroll = (child, { id }, startMonth = '2027-01', as = child.parent) =>
  as.post('/enrollments', { childId: child.id, classId: id, startMonth });

const endAfter = (child, { id }, endMonth) =>
  child.parent.put(`/enrollments/${id}/end-month`, { endMonth });

async function makeupOf(child) {
  const [{ status, slotLost }] = (await child.parent.get('/makeups')).body
    .items;
  return slotLost ?? status;
}

/** Children of Thursday's Tigers who were absent, and Saturday's Bears with some seats. */
async function absentees(names, capacity = 40) {
  const roster = await academy.addRoster(names);
  const absence = await addAbsences(academy, roster, { capacity });
  const ask = async child =>
    (await askMakeup(child, absence.missed, absence.slot)).body;
  return { ...roster, ...absence, ask };
}

describe('an enrollment wins a seat from a guest', () => {
  test('the last approved picks another slot, whoever asked first', async () => {
    const { children, coach, host, slot, ask } = await absentees(
      ['A', 'B', 'C'],
      2,
    );
    const [a, b, c] = children;
    const [first, second] = [await ask(a), await ask(b)];
    await approve(coach, second);
    await approve(coach, first);

    expect((await enroll(c, host)).status).toBe(201);
    expect(Object.keys(await storedMarks(coach, slot))).toEqual(['B', 'C']);
    expect(await makeupOf(a)).toBe('slot_full');
    expect(await academy.sentTo(a.parent.id)).toContain(
      'A: pick another makeup slot\nThe chosen class has filled up. (Bears · Sat 23 Jan 16:00)',
    );
  });

  test('but not before it starts', async () => {
    const { children, coach, host, ask } = await absentees(['A', 'B'], 1);
    await approve(coach, await ask(children[0]));
    expect((await enroll(children[1], host, '2027-02')).status).toBe(201);
    await academy.runJobs();
    expect(await makeupOf(children[0])).toBe('approved');
  });

  test('also when it stays on after all', async () => {
    const { children, coach, host, missed } = await absentees(['A', 'B'], 1);
    const [a, b] = children;
    const seat = await academy.addEnrollment(b, host);
    await endAfter(b, seat, '2027-01');
    const freed = await academy.sessionOf(host, '2027-02-06');
    await approve(coach, (await askMakeup(a, missed, freed)).body);
    expect((await endAfter(b, seat, null)).status).toBe(200);
    expect(await makeupOf(a)).toBe('slot_full');
  });

  test('and when the class loses seats, which names the guest first', async () => {
    const { children, coach, host, ask } = await absentees(['A', 'B'], 2);
    await academy.addEnrollment(children[1], host);
    await approve(coach, await ask(children[0]));
    const smaller = classFields({ weekday: 6, capacity: 1 });
    const impact = await coach.get(
      `/classes/${host.id}/edit-impact?${new URLSearchParams(smaller)}`,
    );
    expect(impact.body.slotsLost).toMatchObject([
      { childName: 'A', date: '2027-01-23' },
    ]);
    expect(await makeupOf(children[0])).toBe('approved');
    await coach.put(`/classes/${host.id}`, smaller);
    expect(await makeupOf(children[0])).toBe('slot_full');
  });
});

describe('a child is in one place at a time', () => {
  test('a class that overlaps theirs is refused at any branch, and one that follows it is not', async () => {
    const { children, branch } = await absentees(['A']);
    const at = async (startTime, where = branch) =>
      enroll(
        children[0],
        await academy.addClass(where, { title: 'Lions', startTime }),
      );
    for (const refused of [
      await at('16:30'),
      await at('15:01', await academy.addBranch()),
    ])
      expect([refused.status, refused.body.message]).toEqual([
        409,
        'A is already in Tigers at that time.',
      ]);
    expect((await at('17:00')).status).toBe(201);
  });

  test('they can move to it once theirs has ended, and then not stay on in both', async () => {
    const {
      children: [a],
      branch,
    } = await absentees(['A']);
    const next = await academy.addClass(branch, {
      title: 'Lions',
      startTime: '16:30',
    });
    await endAfter(a, a.enrollment, '2027-01');
    expect((await enroll(a, next)).body.code).toBe('time_clash');
    expect((await enroll(a, next, '2027-02')).status).toBe(201);
    for (const endMonth of [null, '2027-02'])
      expect(
        (await endAfter(a, a.enrollment, endMonth)).body.message,
      ).toContain('already in Lions');
  });

  test('a makeup that overlaps their class is refused by its name, and gives way to a new one', async () => {
    const {
      children: [a],
      branch,
      coach,
      missed,
      ask,
    } = await absentees(['A']);
    const lions = await academy.addClass(branch, {
      title: 'Lions',
      startTime: '16:30',
    });
    const refused = await askMakeup(
      a,
      missed,
      await academy.sessionOf(lions, '2027-01-28'),
    );
    expect([refused.status, refused.body.message]).toEqual([
      409,
      'The child already has Tigers at that time.',
    ]);

    await approve(coach, await ask(a));
    await enroll(
      a,
      await academy.addClass(branch, { weekday: 6, startTime: '16:30' }),
    );
    expect(await makeupOf(a)).toBe('slot_joined');
  });

  test.each(['restored', 'reopened'])(
    'a makeup gives way at once when their own session is %s',
    async how => {
      const {
        branch,
        academyClass,
        children: [child],
        coach,
        missed,
      } = await absentees(['A']);
      const day = '2027-01-28';
      const own = await academy.sessionOf(academyClass, day);
      const slot = await academy.sessionOf(
        await academy.addClass(branch, { startTime: '16:30' }),
        day,
      );
      const closure = await coach.post(`/branches/${branch.id}/closures`, {
        firstDay: day,
        lastDay: day,
        reason: 'Snow',
      });
      await coach.post(`/sessions/${slot.id}/restore`);
      await approve(coach, (await askMakeup(child, missed, slot)).body);
      expect(await makeupOf(child)).toBe('approved');

      await (how === 'restored'
        ? coach.post(`/sessions/${own.id}/restore`)
        : coach.delete(`/closures/${closure.body.id}`));
      expect(await makeupOf(child)).toBe('slot_joined');
    },
  );

  test("a timetable change names them first, without another branch's class", async () => {
    const {
      children: [a, b],
      coach,
      academyClass,
      host,
    } = await absentees(['A', 'B', 'C']);
    await academy.addEnrollment(a, host);
    await academy.addEnrollment(
      b,
      await academy.addClass(await academy.addBranch(), { weekday: 6 }),
    );
    const move = more =>
      coach.put(
        `/classes/${academyClass.id}`,
        classFields({ weekday: 6, startTime: '16:30', ...more }),
      );

    const { status, body } = await move({});
    expect([status, body.message]).toEqual([
      409,
      'These children have another class at that time: A, B.',
    ]);
    expect(body.details.clashes).toEqual([
      { childId: a.id, childName: 'A', title: 'Bears' },
      { childId: b.id, childName: 'B', title: null },
    ]);
    expect((await academy.sessionOf(academyClass, '2027-01-28')).status).toBe(
      'scheduled',
    );

    expect((await move({ shownImpact: body.details.digest })).status).toBe(200);
    expect((await move({ durationMin: 50 })).status).toBe(200);
  });
});

test('races across two server processes overfill no session, and put no child in two places', async () => {
  const second = await spawnServer(academy.databaseUrl);
  onTestFinished(() => second.kill());
  const there = account => clientFor(second.url, account.accessToken);
  const refusals = answers => answers.flatMap(({ body }) => body.code ?? []);

  for (let round = 0; round < 10; round++) {
    const { children, branch, coach, academyClass, host, missed, slot, ask } =
      await absentees(['A', 'B', 'C'], 1);
    const [a, b, c] = children;
    const on = (weekday, startTime) =>
      academy.addClass(branch, { weekday, startTime });

    const request = await ask(a);
    await Promise.all([approve(there(coach), request), enroll(b, host)]);
    expect(await storedMarks(coach, slot)).toEqual({ B: 'unmarked' });

    const mondays = [await on(1, '16:00'), await on(1, '16:30')];
    const twoClasses = await Promise.all([
      enroll(a, mondays[0]),
      enroll(a, mondays[1], '2027-01', there(a.parent)),
    ]);
    expect(refusals(twoClasses)).toEqual(['time_clash']);

    const [tuesday, guestAt] = [
      await on(2, '16:00'),
      await academy.sessionOf(await on(2, '16:30'), '2027-01-26'),
    ];
    await Promise.all([
      enroll(c, tuesday),
      there(c.parent).post('/makeups', choice(c, missed, guestAt)),
    ]);
    expect(
      await academy.sql`select from makeup_requests where target_session_id = ${guestAt.id}`,
    ).toEqual([]);

    const friday = await on(5, '16:30');
    const moveAndJoin = await Promise.all([
      there(coach).put(
        `/classes/${academyClass.id}`,
        classFields({ weekday: 5 }),
      ),
      enroll(b, friday),
    ]);
    expect(refusals(moveAndJoin)).toEqual([
      expect.stringMatching(/^time(table)?_clash$/),
    ]);
  }
}, 120_000);
