import { branchText } from '../../mobile/src/i18n/branch';
import { childrenText } from '../../mobile/src/i18n/children';
import { commonText } from '../../mobile/src/i18n/common';
import { historyText } from '../../mobile/src/i18n/enrollmentHistory';
import { marchText } from '../../mobile/src/i18n/march';
import { sessionsText } from '../../mobile/src/i18n/sessions';
import { termText } from '../../mobile/src/i18n/term';
import { timetableText } from '../../mobile/src/i18n/timetable';
import { waitlistText } from '../../mobile/src/i18n/waitlist';
import { confirm, enter, press, tab, tap, underMore } from './stage';

const NAMES = {
  en: [
    'Tigers',
    'Bears',
    'Wolves',
    'Park Seojun',
    'Choi Hayun',
    'Jung Doyun',
    'Kang Jiho',
    'Alexander Montgomery',
  ],
  ko: [
    '타이거즈',
    '베어스',
    '울브스',
    '박서준',
    '최하윤',
    '정도윤',
    '강지호',
    '남궁한별',
  ],
};
const NOTES = {
  en: 'Her piano lesson has moved to Thursday.',
  ko: '목요일에 피아노 학원이 생겼습니다.',
};

/** Tigers for grades 3 and 4, dearer Bears, and Wolves, which is full. */
async function threeClasses({ academy, account, language }) {
  const branch = { id: account.currentBranchId };
  const [first, second, third, ...names] = NAMES[language];
  const tigers = await academy.addClass(branch, {
    title: first,
    gradeMin: 3,
    gradeMax: 4,
    capacity: 12,
  });
  const bears = await academy.addClass(branch, {
    title: second,
    weekday: 6,
    gradeMin: 4,
    gradeMax: 6,
    capacity: 12,
    monthlyFee: 180_000,
  });
  const wolves = await academy.addClass(branch, {
    title: third,
    weekday: 2,
    gradeMin: 3,
    gradeMax: 6,
    capacity: 1,
  });

  async function seat(parent, { id: childId }, { id: classId }) {
    const { enrollment } = (
      await parent.post('/enrollments', {
        childId,
        classId,
        startMonth: '2027-01',
      })
    ).body;
    await parent.post(`/enrollments/${enrollment.id}/autopay`, {
      cardToken: 'test_ok',
    });
    return { parent, childId, path: `/enrollments/${enrollment.id}` };
  }
  const pupils = [];
  for (const [n, name] of names.entries()) {
    const parent = await academy.addParent(
      branch,
      language === 'ko' ? { name: '이지영' } : {},
    );
    pupils.push(
      await seat(
        parent,
        await academy.addChild(parent, { name, grade: n === 3 ? 3 : 4 }),
        n === 0 ? wolves : tigers,
      ),
    );
  }
  const wait = ({ parent, childId }) =>
    parent.post(`/classes/${wolves.id}/waitlist`, { childId });
  for (const pupil of pupils.slice(2)) await wait(pupil);
  await pupils[3].parent.delete(
    `/classes/${wolves.id}/waitlist/${pupils[3].childId}`,
  );
  const move = { classId: bears.id, firstDay: '2027-02-01' };
  await pupils[1].parent.post(`${pupils[1].path}/move-request`, {
    ...move,
    note: NOTES[language],
  });
  await pupils[4].parent.post(`${pupils[4].path}/leave-request`, {
    firstMonth: '2027-01',
    lastMonth: '2027-02',
  });
  return { branch, tigers, pupils, move, seat, wait };
}

async function inTigers(stage) {
  const arranged = await threeClasses(stage);
  const [child] = (await stage.account.get('/children')).body.items;
  return {
    ...arranged,
    own: await arranged.seat(stage.account, child, arranged.tigers),
  };
}

/** The account's child has a change made by the desk, and stands in a line. */
const changed = (path, terms) => async stage => {
  const { branch, own, move, wait } = await inTigers(stage);
  await (
    await stage.academy.addAdmin(branch)
  ).post(`${own.path}/${path}`, terms ?? move);
  await wait(own);
};
const moving = changed('move', undefined);
const onLeave = changed('leaves', {
  firstMonth: '2027-01',
  lastMonth: '2027-03',
});

/** The child who fills Wolves is to move to Bears, and its line has that seat. */
async function seatGone(stage) {
  const { pupils, move } = await threeClasses(stage);
  await stage.account.post(`${pupils[0].path}/move`, move);
}

const named =
  (role, n) =>
  ({ phone, language }) =>
    phone.role(role, new RegExp(NAMES[language][n])).last().click();
const review = tap(termText, 'review');
const history = [tab(commonText, 'MyPage'), tap(historyText, 'title')];
const catalog = [tab(commonText, 'Classes'), tab(commonText, 'open')];
const changeClass = [...history, tap(termText, 'changeClass')];
const leave = [...history, tap(termText, 'takeLeave')];
const requests = underMore(termText, 'requestsHint');
const waitlists = underMore(waitlistText, 'menuHint');
const waitlist = [...waitlists, named('button', 2)];
const schoolYear = underMore(marchText, 'menuHint');
const classPlan = [...schoolYear, named('button', 0)];
const menu = tap(sessionsText, 'manageBranch');
const choosePartner = [
  menu,
  tap(childrenText, 'menuHint'),
  named('button', 5),
  tap(termText, 'changeClass'),
  named('radio', 2),
  named('radio', 3),
];

const ofParent = { as: 'newcomer', arrange: inTigers };
const ofDesk = { as: 'newAdmin', arrange: threeClasses };

export const termScenes = [
  { ...ofParent, name: 'term-full-class', steps: catalog },
  {
    ...ofParent,
    name: 'term-join-line',
    steps: [...catalog, tap(waitlistText, 'join')],
    commit: [confirm('Join waitlist')],
    success: 'is number 3 in line',
  },
  { ...ofParent, name: 'term-change-class', steps: changeClass, reads: true },
  {
    ...ofParent,
    name: 'term-ask-move',
    steps: [...changeClass, named('radio', 1), review],
    commit: [confirm('Send request')],
    success: 'Request sent to the branch',
  },
  {
    ...ofParent,
    name: 'term-leave',
    steps: leave,
    reads: true,
    commit: [press('See what changes'), confirm('Send request')],
    success: 'Request sent to the branch',
  },
  {
    ...ofParent,
    name: 'term-moving',
    arrange: moving,
    steps: history,
    commit: [press('Undo the change'), confirm('Undo the change')],
    success: 'The change of class is undone',
  },
  { ...ofParent, name: 'term-on-leave', arrange: onLeave, steps: history },
  {
    ...ofParent,
    name: 'term-come-back',
    arrange: onLeave,
    steps: [...history, tap(termText, 'comeBack')],
    commit: [confirm('Call off the leave')],
    success: 'The leave is changed',
  },
  {
    ...ofDesk,
    name: 'term-requests',
    steps: requests,
    reads: true,
    commit: [
      press('Decline Choi Hayun'),
      enter('Reason', 'Ask in March'),
      confirm('Decline'),
    ],
    success: 'Request declined',
  },
  {
    ...ofDesk,
    name: 'term-grant-leave',
    steps: [
      ...requests,
      stage =>
        tap(termText, 'approveFor', { name: NAMES[stage.language][7] })(stage),
    ],
    commit: [confirm('Grant the leave')],
    success: 'The leave is set',
  },
  { ...ofDesk, name: 'term-choose-partner', steps: choosePartner },
  {
    ...ofDesk,
    name: 'term-swap',
    steps: [...choosePartner, review],
    commit: [confirm('Swap classes')],
    success: 'Jung Doyun and Park Seojun swap classes',
  },
  {
    ...ofDesk,
    name: 'term-retire-new-class',
    arrange: seatGone,
    steps: [
      menu,
      tap(branchText, 'classesHint'),
      named('button', 1),
      tap(timetableText, 'retire'),
      ({ phone, language }) =>
        phone
          .text(new RegExp(`${NAMES[language][3]}.*${NAMES[language][2]}`))
          .waitFor(),
    ],
  },
  { ...ofDesk, name: 'term-waitlists', steps: waitlists, reads: true },
  {
    ...ofDesk,
    name: 'term-waitlist',
    steps: waitlist,
    reads: true,
    commit: [press('Put back Kang Jiho'), confirm('Put back')],
    success: 'is number 2 in line',
  },
  { as: 'admin', name: 'term-school-year', steps: schoolYear, reads: true },
  { ...ofDesk, name: 'term-class-plan', steps: classPlan },
  {
    ...ofDesk,
    name: 'term-raise-grades',
    steps: [...classPlan, tap(marchText, 'raise')],
    commit: [confirm('Raise grades')],
    success: 'Grades 4–5 from March',
  },
  {
    ...ofDesk,
    name: 'term-move-class',
    steps: [...classPlan, tap(marchText, 'move'), named('button', 1)],
    commit: [confirm('Move 3 children')],
    success: 'The children are moved',
  },
];
