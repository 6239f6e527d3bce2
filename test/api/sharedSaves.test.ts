import { saveRoster } from '@hoopbell/backend/flows/attendance/saveRoster';
import pg from 'pg';
import { expect, test } from 'vitest';
import { addAbsences, approve, askMakeup } from '../support/makeups';
import { mark, ride, save, storedMarks } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

const addRosters = (...names) =>
  Promise.all(names.map(name => academy.addRoster([name])));

/** Past HTTP, so that saves started in one breath are sure to meet. */
const saveNow = ({ coach, session }, ...changes) =>
  saveRoster(
    { ...academy.context, caller: coach },
    { id: session.id, changes },
  ).catch(problem => problem.code);

const present = roster => saveNow(roster, mark(roster.children[0], 'present'));

const historyOf = (...rosters) => academy.sql`
  select session_id, actor_id, id, xmin::text as transaction from roster_events
  where session_id = any(${rosters.map(roster => roster.session.id)})`;

const toldOfMarks = async ({ children: [child] }) =>
  (
    await academy.sql`select data from notices
      where parent_id = ${child.parent.id} and kind = 'attendance_changed' order by id`
  ).map(({ data }) => `${data.childName} ${data.status}`);

test('saves that meet share a transaction, and each keeps its own marks, author and notices', async () => {
  const rosters = await addRosters('A', 'B', 'C');
  const marks = ['present', 'absent', 'excused'];
  const answers = await Promise.all(
    rosters.map((roster, at) =>
      saveNow(roster, mark(roster.children[0], marks[at])),
    ),
  );

  const history = await historyOf(...rosters);
  expect(new Set(history.map(row => row.transaction)).size).toBe(1);
  for (const [at, roster] of rosters.entries()) {
    const { coach, session, children } = roster;
    const { body } = await coach.get(`/sessions/${session.id}/roster`);
    expect(body.items).toMatchObject([{ status: marks[at] }]);
    expect(answers[at]).toMatchObject(body);
    expect(await historyOf(roster)).toMatchObject([
      { actorId: coach.id, id: body.items[0].revisions.status },
    ]);
    expect(await toldOfMarks(roster)).toEqual([
      `${children[0].name} ${marks[at]}`,
    ]);
  }
});

test('a refusal of one is no refusal of the others, who are stored once', async () => {
  const [a, b, c] = await addRosters('A', 'B', 'C');
  await save(b.coach, b.session, [mark(b.children[0], 'absent')]);
  const answers = await Promise.all([a, b, c].map(present));

  expect(answers[1]).toBe('roster_clash');
  expect(await Promise.all([a, b, c].map(toldOfMarks))).toEqual([
    ['A present'],
    ['B absent'],
    ['C present'],
  ]);
});

test('two saves of one roster still take turns', async () => {
  const [a, b] = await addRosters('A', 'B');
  const answers = await Promise.all([
    present(a),
    saveNow(a, mark(a.children[0], 'absent')),
    saveNow(b, ride(b.children[0])),
    present(b),
  ]);

  expect(answers.filter(answer => answer === 'roster_clash')).toHaveLength(1);
  expect(await historyOf(a)).toHaveLength(1);
  expect(await storedMarks(b.coach, b.session)).toEqual({
    B: 'present+shuttle',
  });
});

test('a save that withdraws a makeup has a transaction to itself', async () => {
  const [a, b] = await addRosters('A', 'B');
  const { missed, slot } = await addAbsences(academy, a);
  const request = (await askMakeup(a.children[0], missed, slot)).body;
  await approve(a.coach, request);
  await Promise.all([
    saveNow(
      { ...a, session: missed },
      mark(a.children[0], 'present', 'absent'),
    ),
    present(b),
  ]);

  const [other] = await historyOf(b);
  const [makeup] =
    await academy.sql`select status, xmin::text as transaction from makeup_requests where id = ${request.id}`;
  expect(makeup.status).toBe('withdrawn');
  expect(makeup.transaction).not.toBe(other.transaction);
});

test('a roster that someone holds does not hold up those saved with it', async ({
  onTestFinished,
}) => {
  const [a, b] = await addRosters('A', 'B');
  const holder = new pg.Client(academy.databaseUrl);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query(
    `begin; select from sessions where id = '${a.session.id}' for update`,
  );

  const [held, free] = [a, b].map(present);
  expect((await free).items).toMatchObject([{ status: 'present' }]);
  expect(await historyOf(a)).toEqual([]);
  await holder.query('commit');
  expect((await held).items).toMatchObject([{ status: 'present' }]);
});

test('a crowd of saves, each sent twice with its key, are each stored once', async () => {
  const rosters = await addRosters(...'ABCDEF');
  const answers = await Promise.all(
    [...rosters, ...rosters].map(({ coach, session, children }) =>
      save(coach, session, [mark(children[0], 'present')], 'same key'),
    ),
  );

  expect(answers.map(answer => answer.status)).toEqual(Array(12).fill(200));
  for (const roster of rosters) expect(await historyOf(roster)).toHaveLength(1);
});
