import { only, own, perWorld } from './world';

let hours = 0;

/** Each line changes a seat of its own, in two Monday classes that clash with no other of the child's. */
async function seatIn({ academy, branch, child }) {
  const startTime = `${String(hours++ % 24).padStart(2, '0')}:00`;
  const add = title =>
    academy.addClass(branch, { title, weekday: 1, startTime, durationMin: 10 });
  const [from, to] = [await add('Owls'), await add('Hawks')];
  const { id } = await academy.addEnrollment(child, from, {
    startMonth: '2027-02',
  });
  return {
    id,
    classId: from.id,
    move: { classId: to.id, firstDay: '2027-03-01' },
  };
}

const MARCH = { firstMonth: '2027-03', lastMonth: '2027-03' };

const toMove = async world => {
  const { id, move } = await seatIn(world);
  return { id, ...move };
};
const toLeave = async world => ({ id: (await seatIn(world)).id, ...MARCH });

async function moved(world) {
  const seat = await seatIn(world);
  await world.coach.post(`/enrollments/${seat.id}/move`, seat.move);
  return seat;
}
const movedSeat = async world => ({ id: (await moved(world)).id });
const movedClass = async world => ({ id: (await moved(world)).classId });

async function endedSeat(world) {
  const { id } = await seatIn(world);
  await world.coach.post(`/enrollments/${id}/cancel`, {});
  return { id };
}

async function classToMove(world) {
  const { classId, move } = await seatIn(world);
  return { id: classId, ...move, who: 'everyone' };
}

async function onLeave(world) {
  const { id } = await seatIn(world);
  const { body } = await world.coach.post(`/enrollments/${id}/leaves`, MARCH);
  return { id, leaveId: body.id, backIn: '2027-03' };
}

async function asked(world) {
  const { id } = await seatIn(world);
  const { body } = await world.parent.post(
    `/enrollments/${id}/leave-request`,
    MARCH,
  );
  return { id, requestId: body.id };
}

const inLine = perWorld(async ({ academy, branch, parent, child }) => {
  const full = await academy.addClass(branch, {
    title: 'Foxes',
    weekday: 2,
    startTime: '06:00',
    capacity: 1,
  });
  await academy.addEnrollment(
    await academy.addChild(await academy.addParent(branch)),
    full,
    { startMonth: '2027-02' },
  );
  await parent.post(`/classes/${full.id}/waitlist`, { childId: child.id });
  return { id: full.id, childId: child.id };
});
const ofLine = (more = {}) =>
  only('manager', async world => ({ id: (await inLine(world)).id, ...more }));
const ofBranch = only('manager', ({ branch }) => ({ id: branch.id }));

export const termAccess = {
  'POST /classes/:id/waitlist': only('full manager', inLine),
  'DELETE /classes/:id/waitlist/:childId': only('full', inLine),
  'PUT /classes/:id/waitlist/:childId': only('manager', async world => ({
    ...(await inLine(world)),
    position: 1,
  })),
  'GET /waitlist': own(world => inLine(world).then(() => ({}))),
  'GET /classes/:id/waitlist': ofLine(),
  'GET /classes/:id/waitlist-candidates': ofLine({ q: 'child' }),
  'GET /branches/:id/waitlists': ofBranch,

  'GET /enrollments/:id/move-options': only(
    'full manager',
    ({ enrollment }) => ({ id: enrollment.id, firstDay: '2027-03-01' }),
  ),
  'GET /enrollments/:id/swap-options': only('manager', toMove),
  'GET /enrollments/:id/move-effects': only('full manager', toMove),
  'POST /enrollments/:id/move': only('manager', toMove),
  'GET /enrollments/:id/move/undo': only('full manager', movedSeat),
  'POST /enrollments/:id/move/undo': only('full manager', movedSeat),
  'GET /enrollments/:id/cancel/undo': only('manager', endedSeat),
  'POST /enrollments/:id/cancel/undo': only('manager', endedSeat),
  'GET /enrollments/:id/leave-effects': only('full manager', toLeave),
  'POST /enrollments/:id/leaves': only('manager', toLeave),
  'GET /enrollments/:id/leaves/:leaveId/end': only('full manager', onLeave),
  'POST /enrollments/:id/leaves/:leaveId/end': only('full manager', onLeave),
  'POST /enrollments/:id/move-request': only('full', toMove),
  'POST /enrollments/:id/leave-request': only('full', toLeave),
  'DELETE /enrollments/:id/requests/:requestId': only('full', asked),
  'POST /enrollments/:id/requests/:requestId/decline': only(
    'manager',
    async world => ({ ...(await asked(world)), reason: 'Not now' }),
  ),
  'GET /branches/:id/change-requests': ofBranch,

  'GET /branches/:id/school-year': ofBranch,
  'GET /classes/:id/move-effects': only('manager', classToMove),
  'POST /classes/:id/move': only('manager', classToMove),
  'GET /classes/:id/move/undo': only('manager', movedClass),
  'POST /classes/:id/move/undo': only('manager', movedClass),
  'PUT /classes/:id/grades': only('manager', ({ academyClass }) => ({
    id: academyClass.id,
    month: '2027-03',
    gradeMin: 2,
    gradeMax: 12,
  })),
};
