import { mark, save } from './roster';

/** Marks the children absent on Thursday 14 January, and opens a Saturday class that next meets on the 23rd. */
export async function addAbsences(
  academy,
  { branch, coach, academyClass, children },
  hostClass = {},
) {
  const missed = await academy.sessionOf(academyClass, '2027-01-14');
  const marks = children.map(child => mark(child, 'absent'));
  await save(coach, missed, marks);
  const host = await academy.addClass(branch, {
    title: 'Bears',
    weekday: 6,
    ...hostClass,
  });
  return { missed, host, slot: await academy.sessionOf(host, '2027-01-23') };
}

export const choice = (child, missed, slot, note = '') => ({
  childId: child.id,
  missedSessionId: missed.id,
  targetSessionId: slot.id,
  note,
});

export const askMakeup = (child, ...rest) =>
  child.parent.post('/makeups', choice(child, ...rest));

export const approve = (coach, request, body?) =>
  coach.post(`/makeups/${request.id}/approve`, body);
