import { randomUUID } from 'node:crypto';
import { TODAY } from './academy';

/** An instant on the default class's day. */
export const atTime = time => `${TODAY}T${time}:00+09:00`;

export const leg = (van, stop, time) => ({
  vanId: van.id,
  stopId: stop.id,
  time,
});

/** A class of children at a branch with two vans and two stops. Nobody rides yet. */
export async function addShuttleClass(academy, names) {
  const roster = await academy.addRoster(names);
  const { branch, coach } = roster;
  const add = (table, row) =>
    academy.insert(table, { branchId: branch.id, ...row });
  const van = await add('vans', { name: 'Van 1', seats: 45 });
  const gate = await add('stops', { name: 'School gate' });
  const park = await add('stops', { name: 'Central Park' });
  const bothWays = {
    toClass: leg(van, gate, '15:50'),
    home: leg(van, park, '17:20'),
  };
  const day = async (date = TODAY) =>
    (await coach.get(`/branches/${branch.id}/runs?date=${date}`)).body;

  return {
    ...roster,
    van,
    otherVan: await add('vans', { name: 'Van 2', seats: 6 }),
    gate,
    park,
    bothWays,
    day,
    giveRide: (child, legs = {}) =>
      coach.put(`/enrollments/${child.enrollment.id}/ride`, {
        ...bothWays,
        ...legs,
      }),
    run: async (direction, { id } = van) =>
      (await day()).items.find(
        run => run.direction === direction && run.vanId === id,
      ),
    send: async (run, ...events) =>
      (await coach.post(`/runs/${run.id}/events`, { events })).body,
  };
}

export const fact = (time, type, child?, rest = {}) => ({
  id: randomUUID(),
  at: atTime(time),
  type,
  childId: child?.id,
  ...rest,
});
export const started = time =>
  fact(time, 'started', null, {
    driver: 'Park Youngsik',
    attendant: 'Oh Miyoung',
  });
export const finished = (time, checks = {}) =>
  fact(time, 'finished', null, {
    beltsChecked: true,
    vanChecked: true,
    ...checks,
  });

/** A run's riders by name, as their state or else their reason for not riding. */
export const riderStates = run =>
  Object.fromEntries(
    (run?.riders ?? []).map(({ name, state, reason }) => [
      name,
      state === 'not_riding' ? reason : state,
    ]),
  );
