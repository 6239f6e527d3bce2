import { TODAY } from '../support/academy';
import { fact, leg } from '../support/shuttle';
import { only, own } from './world';

/** Gives the world's child a usual ride on a new van, for a class of their own. */
async function riding({ academy, branch, coach, child }) {
  const add = (table, row) =>
    academy.insert(table, { branchId: branch.id, ...row });
  const van = await add('vans', { name: 'Van 1', seats: 12 });
  const stop = await add('stops', { name: 'School gate' });
  const academyClass = await academy.addClass(branch, {
    weekday: 0,
    startTime: '06:00',
  });
  const enrollment = await academy.addEnrollment(child, academyClass);
  const session = await academy.sessionOf(academyClass, '2027-01-24');
  const legs = { toClass: leg(van, stop, '05:40'), home: null };
  await coach.put(`/enrollments/${enrollment.id}/ride`, legs);
  return { van, stop, enrollment, session, legs };
}

const withRide = (who, input) =>
  only(who, async world => input({ ...world, ...(await riding(world)) }));

const ofBranch = (who, rest = {}) =>
  only(who, ({ branch }) => ({ id: branch.id, ...rest }));
const ofVan = rest =>
  withRide('manager', ({ van }) => ({ id: van.id, ...rest }));
const ofStop = rest =>
  withRide('manager', ({ stop }) => ({ id: stop.id, ...rest }));
const wishes = ({ stop }) => ({
  toClass: { stopId: stop.id },
  home: null,
  note: 'By the gate',
});

export const shuttleAccess = {
  'GET /branches/:id/fleet': ofBranch('manager'),
  'POST /branches/:id/vans': ofBranch('manager', {
    name: 'Van 2',
    seats: 12,
    plate: '00가 0001',
  }),
  'PUT /vans/:id': ofVan({ name: 'Van 3', seats: 9 }),
  'PUT /vans/:id/retired': ofVan({ retired: false }),
  'GET /vans/:id/record': ofVan({ quarter: '2027-Q1' }),
  'GET /vans/:id/record/file': ofVan({ quarter: '2027-Q1', format: 'pdf' }),
  'POST /branches/:id/stops': ofBranch('manager', { name: 'Central Park' }),
  'PUT /stops/:id': ofStop({ name: 'East gate' }),
  'PUT /stops/:id/retired': ofStop({ retired: false }),
  'GET /branches/:id/rides': ofBranch('manager', { weekday: '4' }),
  'GET /enrollments/:id/ride': withRide('manager', ({ enrollment }) => ({
    id: enrollment.id,
  })),
  'PUT /enrollments/:id/ride': withRide('manager', ({ enrollment, legs }) => ({
    id: enrollment.id,
    startTime: '06:00',
    ...legs,
  })),
  'POST /classes/:id/rides/move': withRide(
    'manager',
    async ({ academy, coach, enrollment }) => {
      await academy.sql`update rides set class_time = '05:50' where enrollment_id = ${enrollment.id}`;
      const { body } = await coach.get(`/enrollments/${enrollment.id}/ride`);
      return { id: body.classId, revisions: [body.revision] };
    },
  ),
  'POST /enrollments/:id/ride-request/decline': withRide(
    'manager',
    async world => {
      const { id } = world.enrollment;
      await world.parent.put(`/enrollments/${id}/ride-request`, wishes(world));
      return { id, reason: 'The van is full' };
    },
  ),
  'GET /rides': own(),
  'PUT /enrollments/:id/ride-request': withRide('full', world => ({
    id: world.enrollment.id,
    ...wishes(world),
  })),
  'DELETE /enrollments/:id/ride-request': only('full', ({ enrollment }) => ({
    id: enrollment.id,
  })),
  'GET /children/:id/rides': withRide('view', ({ child, session }) => ({
    id: child.id,
    date: session.date,
  })),
  'PUT /children/:id/not-riding': withRide('view', ({ child, session }) => ({
    id: child.id,
    sessionId: session.id,
    directions: ['to_class'],
  })),
  'GET /branches/:id/runs': withRide('attendant', ({ branch, session }) => ({
    id: branch.id,
    date: session.date,
  })),
  'GET /branches/:id/pupils': ofBranch('attendant', { date: TODAY }),
  'POST /branches/:id/shared-rider-lists': ofBranch('attendant', {
    date: TODAY,
  }),
  'POST /runs/:id/events': withRide(
    'attendant',
    async ({ coach, branch, session, van, child }) => {
      const { items } = (
        await coach.get(`/branches/${branch.id}/runs?date=${session.date}`)
      ).body;
      return {
        id: items.find(run => run.vanId === van.id).id,
        events: [fact('15:40', 'got_off', child, { metBy: 'Mina' })],
      };
    },
  ),
  'GET /sessions/:id/trips/:childId': withRide(
    'attendant',
    ({ session, child }) => ({ id: session.id, childId: child.id }),
  ),
  'PUT /sessions/:id/trips/:childId': withRide(
    'attendant',
    ({ session, child, legs }) => ({
      id: session.id,
      childId: child.id,
      ...legs,
    }),
  ),
};
