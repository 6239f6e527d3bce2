import { balances } from '@hoopbell/backend/services/tuition/balances';
import { DAY } from '@hoopbell/domain';
import { afterEach, describe, expect, test } from 'vitest';
import {
  addGuardian,
  CARE_NOTE,
  childNames,
  noticeTitles,
  signUpThrough,
  unusedNumber,
} from '../support/guardians';
import { expectDerivedColumns } from '../support/derived';
import { addSampleBranch, counts, csvOf, outcomes } from '../support/imports';
import { mark, save } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';
import { rowsIn } from '../support/sheets';
import { fact, finished, leg, started } from '../support/shuttle';
import { newParent } from '../support/signUp';

const academy = await sharedAcademy();
afterEach(() => expectDerivedColumns(academy));

async function withFamily(overrides?) {
  const desk = await addSampleBranch(academy, overrides);
  const phone = unusedNumber();
  const { id, children } = (
    await desk.enter({
      phone,
      consent: true,
      children: [{ name: '김민준', grade: 4 }],
    })
  ).body;
  const page = async () =>
    (await desk.manager.get(`/branches/${desk.branch.id}/families/${id}`)).body;
  return { ...desk, phone, familyId: id, child: children[0], page };
}

const enroll = (caller, child, { id }) =>
  caller.post('/enrollments', {
    childId: child.id,
    classId: id,
    startMonth: '2027-01',
  });

describe('at the desk', () => {
  test("a name, a grade and a number are enough, and a class's rule asks for the rest", async () => {
    const { manager, child, wednesday, page } = await withFamily({
      type: 'team',
      gender: 'M',
      district: '강남구',
    });
    const refusal = async () =>
      (await enroll(manager, child, wednesday)).body.code;
    expect(await refusal()).toBe('gender_needed');
    await manager.put(`/children/${child.id}/entry`, { gender: 'M' });
    expect(await refusal()).toBe('district_needed');
    await manager.put(`/children/${child.id}/entry`, { district: '마포구' });
    expect(await refusal()).toBe('wrong_district');
    await manager.put(`/children/${child.id}/entry`, { district: '강남' });

    const { invoice } = (await enroll(manager, child, wednesday)).body;
    await manager.post(`/invoices/${invoice.id}/manual-payment`, {
      method: 'cash',
    });
    expect(await page()).toMatchObject({
      name: "김민준's guardian",
      consentAt: expect.any(String),
      owed: [],
      children: [{ gender: 'M', enrollments: [{ status: 'active' }] }],
    });
    expect(
      (await enroll(manager, child, (await addSampleBranch(academy)).saturday))
        .status,
    ).toBe(403);
  });

  test('a number is one family, a child is entered once, and an unpaid seat is called to the desk', async () => {
    const { enter, manager, phone, familyId, child, wednesday } =
      await withFamily();
    const again = await enter({
      phone: phone.replaceAll('-', ''),
      children: [
        { name: '김서연', grade: 2 },
        { name: '김 민준', grade: 4 },
      ],
    });
    expect(again.body).toMatchObject({
      id: familyId,
      children: [{ name: '김서연' }, { id: child.id }],
    });

    await enroll(manager, child, wednesday);
    await academy.advance(6.5 * DAY);
    await academy.runJobs();
    expect(await noticeTitles(await manager.signIn())).toContain(
      "김민준's unpaid seat is about to go",
    );
  });

  test("a corrected number revokes the invitation, and another family's number unites them only when she says so", async () => {
    const desk = await withFamily();
    const correct = body =>
      desk.manager.put(`/families/${desk.familyId}/contact`, body);
    const invitation = await desk.inviteFamily(desk.familyId, desk.phone);
    await correct({ name: '이지영', phone: unusedNumber() });
    expect((await signUpThrough(academy, invitation)).body.code).toBe(
      'invitation_unknown',
    );

    const phone = unusedNumber();
    const other = (
      await desk.enter({ phone, children: [{ name: '김서연', grade: 2 }] })
    ).body;
    expect((await correct({ phone, shownPhone: desk.phone })).body.code).toBe(
      'contact_corrected',
    );
    expect((await correct({ phone })).body.code).toBe('number_of_other_family');
    await correct({ phone, sameFamily: true });
    expect(await desk.page()).toMatchObject({
      id: other.id,
      children: [{ name: '김민준' }, { name: '김서연' }],
    });
  });

  test("a family that is called after a child follows that child's correction and removal", async () => {
    const { manager, child, phone, enter, page } = await withFamily();
    await manager.put(`/children/${child.id}/entry`, { name: '김민재' });
    expect((await page()).name).toBe("김민재's guardian");
    await enter({ phone, children: [{ name: '김서연', grade: 2 }] });
    await manager.delete(`/children/${child.id}/entry`);
    expect((await page()).name).toBe("김서연's guardian");
  });

  test('removing the last child erases a family that never joined', async () => {
    const { manager, child, wednesday, phone, children, branch } =
      await withFamily();
    const { enrollment } = (await enroll(manager, child, wednesday)).body;
    const remove = () => manager.delete(`/children/${child.id}/entry`);
    expect((await remove()).body.code).toBe('child_enrolled');
    await manager.post(`/enrollments/${enrollment.id}/cancel`, {});
    await remove();

    expect(await children()).toEqual([]);
    const left =
      await academy.sql`select f::text, ch::text, a::text from families f, children ch, audit_entries a
      where f.id = ${child.familyId} and ch.id = ${child.id} and a.branch_id = ${branch.id}`;
    expect(JSON.stringify(left)).not.toMatch(new RegExp(`${phone}|김민준`));
  });

  test('the list is searched and filtered, and its invitations are exported ready to send', async () => {
    const desk = await withFamily();
    await desk.enter({
      name: '최유진',
      phone: unusedNumber(),
      children: [{ name: '이하윤', grade: 2 }],
    });
    await enroll(desk.manager, desk.child, desk.wednesday);
    const names = async query =>
      (await desk.children(query)).map(child => child.name);
    expect(await names('q=ㅎㅇ')).toEqual(['이하윤']);
    expect(await names(`q=${desk.phone.slice(-9)}`)).toEqual(['김민준']);
    expect(await names(`classId=${desk.wednesday.id}`)).toEqual(['김민준']);

    const invite = () =>
      desk.manager.post(`/branches/${desk.branch.id}/family-invitations`, {
        joinState: 'not_invited',
        serverUrl: 'https://academy.example/',
      });
    const [, [phone, , message]] = rowsIn((await invite()).body);
    expect(message).toContain('https://academy.example/app/');
    await signUpThrough(academy, { phone, code: message });
    expect((await desk.children()).map(child => child.joinState)).toEqual([
      'joined',
      'invited',
    ]);
    expect((await invite()).body.code).toBe('nobody_to_invite');
  });
});

describe('joining', () => {
  const row = (phone, name = '김민준', classes = '수요반') =>
    `${name},2016-05-01,남,4,이지영,${phone},${classes}`;

  test("brings the history, asks for what is missing, and next month's file keeps her corrections", async () => {
    const desk = await addSampleBranch(academy);
    const phone = unusedNumber();
    await desk.take(csvOf(row(phone)));
    const [child] = await desk.children();
    const parent = await signUpThrough(
      academy,
      await desk.inviteFamily(child.familyId, phone),
    );
    expect((await parent.get('/home')).body).toMatchObject({
      children: [{ incomplete: true }],
      bills: [{ amount: 150_000 }],
    });

    const corrected = {
      name: '김민쥰',
      birthDate: '2016-05-02',
      grade: 5,
      school: '새솔초',
      district: '서초구',
    };
    await parent.put(`/children/${child.id}`, corrected);
    const next = await desk.take(
      csvOf(row(phone), row(phone, '김민준', '토요반'), row(phone, '김민재')),
    );
    expect(next.made).toEqual(counts(0, 1, 2));
    expect((await parent.get('/children')).body.items).toMatchObject([
      { name: '김민재' },
      corrected,
    ]);
    expect(
      (
        await desk.manager.put(`/children/${child.id}/entry`, {
          name: '김민준',
        })
      ).body.code,
    ).toBe('details_are_theirs');

    await parent.post('/me/deletion', { password: newParent.password });
    expect(outcomes(await desk.preview(csvOf(row(phone))))).toEqual([
      'child_was_deleted',
    ]);
  });

  test('a number gives a child only to an account that has confirmed it, or that the manager vouches for', async () => {
    const desk = await addSampleBranch(academy);
    const [confirmed, stranger, vouched] = [
      await academy.addParent(desk.branch),
      await academy.addParent(desk.branch, {
        phoneConfirmed: false,
        name: '남궁하늘',
      }),
      await academy.addParent(desk.branch, { phoneConfirmed: false }),
    ];
    await academy.addChild(stranger, {
      name: '김민준',
      birthDate: '2016-05-01',
    });
    const preview = await desk.preview(
      csvOf(...[confirmed, stranger, vouched].map(({ phone }) => row(phone))),
    );
    expect(preview.rows[1].account).toEqual({
      name: '남**늘',
      childNames: [],
      sharedWith: [],
      confirmed: false,
      sameFamily: null,
    });
    await desk.choose(preview, {
      account: { phone: vouched.phone, sameFamily: true },
    });
    expect((await desk.commit(preview)).body).toEqual(counts(1, 3, 3));

    expect(await childNames(confirmed)).toEqual(['김민준']);
    expect(await noticeTitles(vouched)).toEqual([
      '김민준 is enrolled in 수요반',
    ]);
    expect((await stranger.get('/enrollments')).body.items).toEqual([]);
    const siblings = csvOf(
      row(vouched.phone, '김민재'),
      row(stranger.phone, '김민재'),
    );
    expect((await desk.preview(siblings)).making).toMatchObject(
      counts(0, 2, 2),
    );

    await desk.manager.post(`/imports/${preview.id}/undo`);
    expect([await childNames(vouched), await noticeTitles(vouched)]).toEqual([
      [],
      [],
    ]);
    expect((await desk.preview(siblings)).making).toMatchObject(
      counts(2, 2, 2),
    );
  });

  test("an unconfirmed account's own enrollment is known, and anything more waits for the manager's word", async () => {
    const desk = await addSampleBranch(academy);
    const parent = await academy.addParent(desk.branch, {
      phoneConfirmed: false,
    });
    await academy.addEnrollment(
      await academy.addChild(parent, { name: '민준', birthDate: '2016-05-01' }),
      desk.wednesday,
    );
    const preview = await desk.preview(
      csvOf(
        row(parent.phone),
        row(parent.phone, '김민준', '토요반'),
        row(parent.phone, '김민재'),
      ),
    );
    expect(outcomes(preview)).toEqual([
      'known',
      'same_family_unsure',
      'same_family_unsure',
    ]);
    await desk.choose(preview, {
      account: { phone: parent.phone, sameFamily: true },
    });
    expect((await desk.commit(preview)).body).toEqual(counts(0, 1, 2));
  });

  async function sharedFamily() {
    const desk = await addSampleBranch(academy);
    const mother = await academy.addParent(desk.branch, { name: '이지영' });
    await academy.addEnrollment(
      await academy.addChild(mother, {
        name: '김민준',
        birthDate: '2016-05-01',
      }),
      desk.saturday,
    );
    const father = await addGuardian(academy, mother, 'full', {
      name: '김동욱',
    });
    return { ...desk, mother, father };
  }

  test.each([
    ['father', 'mother', '이지영'],
    ['mother', 'father', '김동욱'],
  ])(
    "a new child under the %s's number reaches the %s only on the manager's word",
    async (holder, other, otherName) => {
      const desk = await sharedFamily();
      const { phone } = desk[holder];
      const preview = await desk.preview(
        csvOf(row(phone), row(phone, '박하준')),
      );
      expect(outcomes(preview)).toEqual(['new', 'shared_family_unsure']);
      expect(preview.rows[1].account.sharedWith).toEqual([otherName]);
      await desk.choose(preview, { account: { phone, sameFamily: false } });
      expect((await desk.commit(preview)).body).toEqual(counts(1, 1, 2));

      const [{ familyId }] = await desk.children('q=박하준');
      const { code } = await desk.inviteFamily(familyId, phone);
      await desk[holder].post('/invitations/accept', { code });
      const enter = async (name, word?) =>
        (await desk.enter({ phone, children: [{ name, grade: 2 }], ...word }))
          .body;
      expect((await enter('김서연')).code).toBe('shared_family_unsure');
      await enter('김서연', { sameFamily: true });
      await enter('박하윤', { sameFamily: false });
      await enter('박하린', { sameFamily: true, familyId });

      expect((await childNames(desk[other])).sort()).toEqual([
        '김민준',
        '김서연',
      ]);
      expect(await childNames(desk[holder])).toHaveLength(5);
    },
  );

  test.each([
    ['father', 'mother'],
    ['mother', 'father'],
  ])(
    "the %s's invitation shows the %s only the child whom their family has already",
    async (holder, other) => {
      const desk = await sharedFamily();
      const { id, phone } = desk[holder];
      await academy.sql`update parents set phone_confirmed = false where id = ${id}`;
      const preview = await desk.preview(
        csvOf(row(phone), row(phone, '박하준')),
      );
      await desk.choose(preview, { account: { phone, sameFamily: false } });
      await desk.commit(preview);
      const [{ familyId }] = await desk.children('q=박하준');
      const { code } = await desk.inviteFamily(familyId, phone);
      await desk[holder].post('/invitations/accept', { code });

      expect(await childNames(desk[other])).toEqual(['김민준']);
      expect((await desk[other].get('/enrollments')).body.items).toHaveLength(
        2,
      );
      expect((await childNames(desk[holder])).sort()).toEqual([
        '김민준',
        '박하준',
      ]);
    },
  );

  async function typedInTwice(overrides) {
    const desk = await addSampleBranch(academy, overrides);
    const parent = await academy.addParent(desk.branch, {
      phoneConfirmed: false,
    });
    await desk.take(csvOf(`김민준,,,4,,${parent.phone},수요반`));
    const [child] = await desk.children();
    const { code } = await desk.inviteFamily(child.familyId, parent.phone);
    return {
      ...desk,
      parent,
      child,
      copy: await academy.addChild(parent, { name: '김민준' }),
      accept: () => parent.post('/invitations/accept', { code }),
    };
  }

  test('a copy who waited for the seat that the child has leaves the line', async () => {
    const { parent, copy, wednesday, accept } = await typedInTwice({
      capacity: 1,
    });
    const line = () =>
      academy.sql`select child_id from waitlist where class_id = ${wednesday.id}`;
    await parent.post(`/classes/${wednesday.id}/waitlist`, {
      childId: copy.id,
    });
    expect(await line()).toHaveLength(1);
    await accept();
    expect(await line()).toEqual([]);
  });

  test("a copy's rides become the child's, and the run stays finished", async () => {
    const { branch, manager, parent, child, copy, wednesday, accept } =
      await typedInTwice({ weekday: 4 });
    const van = await academy.insert('vans', {
      branchId: branch.id,
      name: 'Van 1',
      seats: 9,
    });
    const stop = await academy.insert('stops', {
      branchId: branch.id,
      name: 'Gate',
    });
    await academy.addEnrollment(copy, wednesday);
    for (const {
      id,
    } of await academy.sql`select id from enrollments where class_id = ${wednesday.id}`)
      await manager.put(`/enrollments/${id}/ride`, {
        toClass: leg(van, stop, '15:50'),
        home: null,
      });
    const runs = async () =>
      (await manager.get(`/branches/${branch.id}/runs?date=2027-01-21`)).body
        .items;
    await manager.post(`/runs/${(await runs())[0].id}/events`, {
      events: [
        started('15:30'),
        fact('15:35', 'boarded', copy),
        fact('15:40', 'got_off', copy),
        fact('15:41', 'no_show', child),
        finished('15:45'),
      ],
    });

    await accept();
    expect(
      (await parent.get(`/children/${child.id}/rides?date=2027-01-21`)).body
        .items,
    ).toMatchObject([{ state: 'got_off' }]);
    expect(await runs()).toMatchObject([
      { status: 'finished', riders: [{ childId: child.id, state: 'got_off' }] },
    ]);
  });

  test.each([
    ['neither', { owed: 1, owedBack: 0 }],
    ['the parent', { owed: 0, owedBack: 0 }],
    ['both', { owed: 0, owedBack: 1 }],
  ])(
    'a child typed in and enrolled twice ends as one, billed once, when %s had paid',
    async (paid, expected) => {
      const desk = await addSampleBranch(academy, { weekday: 4 });
      const parent = await academy.addParent(desk.branch, {
        phoneConfirmed: false,
      });
      await desk.take(csvOf(`김민준,,,4,,${parent.phone},수요반`));
      const [child] = await desk.children();
      const copy = await academy.addChild(parent, { name: '민준' });
      await academy.addChild(parent, { name: '서연', birthDate: '2018-09-14' });
      const father = await addGuardian(academy, parent, 'full');
      const { invoice } = (await enroll(parent, copy, desk.wednesday)).body;
      if (paid !== 'neither')
        await parent.post(`/invoices/${invoice.id}/pay`, {
          cardToken: 'test_ok',
        });
      if (paid === 'both') {
        const { owed } = (
          await desk.manager.get(
            `/branches/${desk.branch.id}/families/${child.familyId}`,
          )
        ).body;
        await desk.manager.post(`/invoices/${owed[0].id}/manual-payment`, {
          method: 'cash',
        });
      }
      const session = await academy.sessionOf(desk.wednesday, '2027-01-21');
      await save(desk.manager, session, [
        mark(child, 'absent'),
        mark(copy, 'present'),
      ]);
      await parent.put(`/children/${copy.id}/care-note`, CARE_NOTE);
      await desk.manager.put(`/children/${child.id}/care-note`, {
        ...CARE_NOTE,
        allergies: 'Eggs',
      });

      const { code } = await desk.inviteFamily(child.familyId, parent.phone);
      expect(
        (await parent.post('/invitations/accept', { code })).body.families,
      ).toEqual([{ id: child.familyId, access: 'full' }]);

      expect((await father.get('/children')).body.items).toMatchObject([
        {
          id: child.id,
          name: '김민준',
          birthDate: copy.birthDate,
          parentId: parent.id,
        },
        { name: '서연' },
      ]);
      expect(
        (await desk.manager.get(`/sessions/${session.id}/roster`)).body.items,
      ).toMatchObject([{ childId: child.id, status: 'present' }]);
      expect(
        (await parent.get(`/children/${child.id}/care-note`)).body,
      ).toMatchObject({ allergies: 'Eggs; Peanuts', conditions: 'Asthma' });
      await academy.runJobs();
      const invoices = await balances(academy.db)
        .where('e.childId', '=', child.id)
        .execute();
      const months = figure =>
        invoices.reduce((sum, each) => sum + each[figure], 0) / 150_000;
      expect({ owed: months('owed'), owedBack: months('owedBack') }).toEqual(
        expected,
      );
      expect(months('owed') + months('kept')).toBe(1);
      expect(await desk.children()).toHaveLength(1);
    },
  );
});
