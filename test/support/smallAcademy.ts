import { authApi } from '@hoopbell/domain';
import { PASSWORD } from '../../dev/logins';
import { callAs } from '../access/world';

export const MINJUN = {
  name: 'Minjun',
  birthDate: '2016-05-14',
  gender: 'M',
  school: 'Daechi',
  district: 'Gangnam-gu',
  grade: 4,
};

const account = (name, digit) => ({
  name,
  phone: `010-0008-000${digit}`,
  email: null,
  phoneConfirmed: true,
  emailConfirmed: false,
  birthDate: '1985-03-12',
  language: 'en',
});

const weekly = (title, weekday) => ({
  title,
  weekday,
  type: 'open',
  startTime: '16:00',
  durationMin: 60,
  gradeMin: 3,
  gradeMax: 6,
  gender: 'mixed',
  capacity: 12,
  monthlyFee: 160_000,
});

/** The same few records in the fake or the real academy, twelve minutes before Minjun's Thursday class. */
export async function fillAcademy(academy) {
  await academy.setClock('2027-01-21T15:48:00+09:00');
  const branch = await academy.addBranch({
    name: 'Gangnam',
    district: 'Gangnam-gu',
  });
  const elsewhere = await academy.addBranch({
    name: 'Mapo',
    district: 'Mapo-gu',
  });
  const parent = await academy.addParent(branch, account('Lee Jiyoung', 1));
  const coach = await academy.addAdmin(branch, account('Han Sangwoo', 2));
  const child = await academy.addChild(parent, MINJUN);
  const tigers = await academy.addClass(branch, weekly('Tigers', 4));
  const bears = await academy.addClass(branch, weekly('Bears', 6));
  await academy.addEnrollment(child, tigers);
  const session = await academy.sessionOf(tigers, '2027-01-21');
  return {
    academy,
    branch,
    elsewhere,
    parent,
    coach,
    child,
    tigers,
    bears,
    session,
  };
}

/** Calls endpoints through the app's `http` port. A refusal comes back with its status beside its body. */
export function callerOn({ http }, accessToken?) {
  const client = http.create({
    headers: { Authorization: accessToken && `Bearer ${accessToken}` },
    validateStatus: null,
  });
  return async (endpoint, input = {}) => {
    const { status, data } = await callAs(client, endpoint, input);
    return status < 400
      ? endpoint.output.parse(data || undefined)
      : { status, ...data };
  };
}

export const signInThrough = (call, { phone }) =>
  call(authApi.signIn, { identifier: phone, password: PASSWORD });

/** A signed-in socket through the app's `openSocket` port. `say` gives what was heard since it was last called. */
export async function socketOn({ openSocket }, token) {
  const heard = [];
  let wake;
  const next = () => new Promise(resolve => (wake = resolve));
  const socket = openSocket({
    onOpen: () => wake(),
    onEvent: event => heard.push(event) && wake(),
    onClose() {},
  });
  await next();

  async function say(frame, awaited) {
    socket.send(frame);
    while (!heard.some(event => event.type === awaited)) await next();
    return heard.splice(0);
  }
  await say({ type: 'auth', token }, 'ready');
  return say;
}
