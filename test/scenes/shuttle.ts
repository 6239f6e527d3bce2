import { commonText } from '../../mobile/src/i18n/common';
import { fleetText } from '../../mobile/src/i18n/fleet';
import { myPageText } from '../../mobile/src/i18n/myPage';
import { ridesText } from '../../mobile/src/i18n/rides';
import { runsText } from '../../mobile/src/i18n/runs';
import { sessionsText } from '../../mobile/src/i18n/sessions';
import { TODAY } from '../support/academy';
import { classFields } from '../support/records';
import { atTime, fact, finished, leg } from '../support/shuttle';
import { confirm, enter, press, tab, tap, underMore } from './stage';

const CASTS = {
  en: {
    words: [
      'Van 1',
      'Tigers',
      'Park Youngsik',
      'Oh Miyoung',
      'Choi Mina',
      'grandmother',
      'Peanuts',
    ],
    stops: [
      'Haesong School gate',
      'Central Park, block 103',
      'Lake Town, north gate',
      'Sinjeong School',
    ],
    names: [
      'Choi Suho',
      'Park Jiho',
      'Jung Jihun',
      'Hwang Yejun',
      'Lee Geonwoo',
      'Kwon Doyun',
      'Kim Minjun',
    ],
  },
  ko: {
    words: [
      '1호차',
      '타이거즈',
      '박영식',
      '오미영',
      '최미나',
      '할머니',
      '땅콩',
    ],
    stops: ['도곡초 정문', '은마아파트 3동 앞', '개포타운 북문', '대치초 후문'],
    names: [
      '최수호',
      '박지호',
      '정지훈',
      '황예준',
      '이건우',
      '권도윤',
      '김민준',
    ],
  },
};

/** A van on its way home from an early class, past its first stop. The last rider is the account's own child. */
async function onTheWayHome({ academy, account, language }) {
  const {
    words: [vanName, title, driver, attendant, collector, relation, allergies],
    stops,
    names,
  } = CASTS[language];
  const branch = { id: account.currentBranchId };
  const manager = await academy.addAdmin(branch, { name: attendant });
  const add = (table, row) =>
    academy.insert(table, { branchId: branch.id, ...row });
  const van = await add('vans', { name: vanName, seats: 12 });
  const places = await Promise.all(stops.map(name => add('stops', { name })));
  const academyClass = await academy.addClass(branch, {
    title,
    startTime: '14:25',
  });
  const session = await academy.sessionOf(academyClass, TODAY);

  const children = [];
  for (const [index, name] of names.entries()) {
    const own = name === names.at(-1);
    const child = await academy.addChild(own ? account : manager, { name });
    const place = { sessionId: session.id, childId: child.id };
    const stop = own ? 1 : Math.floor(index / 2);
    const mustBeMet = own || index % 5 === 0;
    await academy.addEnrollment(child, academyClass);
    await academy.insert('attendance', {
      ...place,
      shuttle: true,
      status: 'present',
      markedAt: atTime('14:27'),
    });
    const trip = (direction, classTime, ...where) =>
      academy.insert('trips', {
        ...place,
        ...leg(van, ...where),
        direction,
        classTime,
        usual: false,
      });
    await trip('home', '15:25', places[stop], `15:${43 + 8 * stop}`);
    if (own) await trip('to_class', '14:25', places[3], '14:06');
    if (index === 3)
      await academy.insert('rideSkips', { ...place, direction: 'home' });
    await manager.put(`/children/${child.id}/care-note`, {
      allergies: index === 2 ? allergies : '',
      conditions: '',
      healthConsent: true,
      mustBeMet,
      collectors: mustBeMet ? [{ name: collector, relation }] : [],
    });
    children.push(child);
  }

  const [there, home] = (await manager.get(`/branches/${branch.id}/runs`)).body
    .items;
  const send = (run, ...events) =>
    manager.post(`/runs/${run.id}/events`, { events });
  const start = time => fact(time, 'started', null, { driver, attendant });
  await send(
    there,
    start('13:58'),
    fact('14:06', 'boarded', children.at(-1)),
    fact('14:19', 'got_off', children.at(-1)),
    finished('14:21'),
  );
  await send(
    home,
    ...children.toSpliced(3, 1).map(child => fact('15:33', 'boarded', child)),
    start('15:35'),
    fact('15:44', 'got_off', children[0], { metBy: collector }),
    fact('15:44', 'got_off', children[1]),
  );
}

/** A class with three usual riders, which now starts an hour later. */
async function movedClass({ academy, account, language }) {
  const {
    words: [vanName, title],
    stops,
    names,
  } = CASTS[language];
  const branchId = account.adminBranchId;
  const van = await academy.insert('vans', {
    branchId,
    name: vanName,
    seats: 12,
  });
  const { id } = await academy.addClass({ id: branchId }, { title });
  for (const [index, name] of names.slice(0, 3).entries()) {
    const stop = await academy.insert('stops', {
      branchId,
      name: stops[index],
    });
    const child = await academy.addChild(account, { name });
    const enrollment = await academy.addEnrollment(child, { id });
    await account.put(`/enrollments/${enrollment.id}/ride`, {
      toClass: leg(van, stop, `15:${30 + 7 * index}`),
      home: leg(van, stop, `17:${15 + 7 * index}`),
    });
  }
  await account.put(
    `/classes/${id}`,
    classFields({ title, startTime: '17:00' }),
  );
}

const unplaceOne = ({ academy, account }) => academy.sql`
  insert into attendance (session_id, child_id, shuttle)
  select session_id, child_id, true from places join sessions s on s.id = session_id join classes c on c.id = class_id
  where s.date = ${TODAY} and c.branch_id = ${account.adminBranchId} and c.type = 'team'
    and not exists (select from trips where child_id = places.child_id)
    and not exists (select from absence_notices where child_id = places.child_id)
  order by child_id limit 1 on conflict do nothing`;

const pressing =
  name =>
  ({ phone }) =>
    phone.tap(name);
const run = { as: 'newAdmin', arrange: onTheWayHome };
const toRun = [tap(sessionsText, 'shuttleList'), tap(runsText, 'openRun')];
const toHandOver = [...toRun, pressing(/(Minjun|민준): /)];
const toClass = pressing(/(To class Tigers|등원 타이거즈)/);
const toFleet = underMore(fleetText, 'fleet');
const toRequest = [
  tap(fleetText, 'ridesWaiting', { count: 1 }),
  tap(fleetText, 'familyAsks'),
];
const toRides = [tab(commonText, 'MyPage'), tap(myPageText, 'Rides')];

export const shuttleScenes = [
  { name: 'run-home', ...run, steps: toRun },
  {
    name: 'run-rider',
    ...run,
    steps: [...toRun, pressing(/^(Jung Jihun|정지훈) /)],
  },
  { name: 'run-hand-over', ...run, steps: toHandOver },
  {
    name: 'run-not-met',
    ...run,
    steps: [...toHandOver, tap(runsText, 'notMet')],
  },
  { name: 'run-to-class', as: 'attendant', steps: [toClass] },
  {
    name: 'run-board-another',
    as: 'attendant',
    steps: [tap(runsText, 'openRun'), tap(runsText, 'boardAnother')],
  },
  {
    name: 'run-start',
    as: 'attendant',
    steps: [pressing(/^17:00/), tap(runsText, 'start')],
  },
  {
    name: 'run-finish-unsent',
    as: 'attendant',
    steps: [
      toClass,
      ({ phone }) => phone.context.setOffline(true),
      tap(runsText, 'all_to_class'),
      tap(runsText, 'finish'),
    ],
  },
  {
    name: 'runs-tomorrow',
    as: 'attendant',
    steps: [tap(commonText, 'nextDay')],
    reads: true,
  },
  { name: 'runs-unplaced', as: 'admin', arrange: unplaceOne },
  {
    name: 'ride-of-a-day',
    as: 'admin',
    arrange: unplaceOne,
    steps: [tap(runsText, 'place')],
    reads: true,
  },
  {
    name: 'rides-usual',
    as: 'admin',
    steps: [
      // Its call-out comes after the rest of Admin, and must be there before reads are broken.
      ({ phone, say }) =>
        phone.text(say(fleetText, 'ridesWaiting', { count: 1 })).waitFor(),
      toRequest[0],
    ],
    reads: true,
  },
  {
    name: 'ride-asked-for',
    as: 'admin',
    steps: toRequest,
    reads: true,
    commit: [enter('Pick-up time', '15:35'), press('Save')],
    success: 'ride is saved',
  },
  {
    name: 'rides-moved',
    as: 'newAdmin',
    arrange: movedClass,
    steps: [
      tap(fleetText, 'ridesWaiting', { count: 3 }),
      tap(fleetText, 'moveRides', { count: 3 }),
    ],
    commit: [confirm('Move and tell')],
    success: 'The rides are moved',
  },
  { name: 'fleet', as: 'admin', steps: toFleet, reads: true },
  { name: 'fleet-empty', as: 'newAdmin', steps: toFleet },
  {
    name: 'fleet-van',
    as: 'admin',
    steps: [...toFleet, tap(fleetText, 'addVan')],
    commit: [
      enter('Name', 'Van 3'),
      enter('Seats for children', '9'),
      press('Save'),
    ],
    success: 'Saved: Van 3',
  },
  {
    name: 'fleet-stop-in-use',
    as: 'admin',
    steps: [
      ...toFleet,
      pressing(/^(Lake Town|개포타운)/),
      tap(fleetText, 'retire'),
      stage => confirm(stage.say(fleetText, 'retire'))(stage),
      ({ phone }) => phone.page.getByRole('alert').waitFor(),
    ],
  },
  {
    name: 'fleet-record',
    as: 'admin',
    steps: [...toFleet, pressing(/PDF/)],
    reads: true,
  },
  { name: 'journey-home', as: 'newcomer', arrange: onTheWayHome },
  {
    name: 'journey-not-riding',
    as: 'parent',
    steps: [tap(ridesText, 'notRidingToday')],
    commit: [press(/^Home 17/)],
    success: 'The van and the coach will see it',
  },
  { name: 'rides-family', as: 'parent', steps: toRides, reads: true },
  {
    name: 'ride-request',
    as: 'parent',
    steps: [...toRides, tap(ridesText, 'askChange')],
    commit: [
      enter('Note to the branch', 'Ten minutes later, please'),
      press('Send the request'),
    ],
    success: 'Your request is with the branch',
  },
];
