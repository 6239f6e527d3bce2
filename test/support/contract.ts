import { endpointName } from '@hoopbell/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { serverAt } from '../../mobile/src/api/server';
import { fakeAcademy } from '../fake';
import { openAcademy } from './academy';
import { callerOn, fillAcademy, signInThrough, socketOn } from './smallAcademy';

// Node 20 has no WebSocket of its own.
vi.stubGlobal('WebSocket', WebSocket);

/** The endpoints that have answered a contract without a refusal. */
export const exercised = new Set();

/** The fake has no limits on guessing, so it gives no device keys. */
const withoutDeviceKey = (key, value) =>
  key === 'deviceKey' ? undefined : value;

/** Takes out what two runs cannot share: ids become numbers in order of appearance, and instants lose their minutes. */
function comparable(transcript) {
  const ids = new Map();
  return JSON.parse(
    JSON.stringify(transcript, withoutDeviceKey)
      .replace(/("\w+Token"):"[^"]+"/g, '$1:"token"')
      .replace(/(T\d\d):[\d:.]+Z/g, '$1')
      .replace(
        /\w{8}(-\w{4}){3}-\w{12}/g,
        id => ids.get(id) ?? ids.set(id, `#${ids.size}`).get(id),
      ),
  );
}

async function transcriptOf(script, academy, ports) {
  const transcript = [];
  const recorded = call => async (endpoint, input?) => {
    const answer = await call(endpoint, input);
    transcript.push({ [endpointName(endpoint)]: answer ?? null });
    if (!answer?.code) exercised.add(endpoint);
    return answer;
  };
  const anyone = recorded(callerOn(ports));
  const tokenOf = async account =>
    (await signInThrough(anyone, account)).accessToken;

  await script({
    ...(await fillAcademy(academy)),
    anyone,
    as: async account => recorded(callerOn(ports, await tokenOf(account))),
    async connect(account) {
      const say = await socketOn(ports, await tokenOf(account));
      return async (frame, awaited) => {
        const events = await say(frame, awaited);
        // Sorted by key, so that ids are met in the same order.
        transcript.push(
          events.map(event => Object.fromEntries(Object.entries(event).sort())),
        );
        return events;
      };
    },
  });
  return comparable(transcript);
}

/** Runs a script against the real server and the fake. Its checks must hold on both, and every answer must be the same. */
export const contract = (name, script) =>
  test(name, async () => {
    const real = await openAcademy();
    onTestFinished(real.close);
    const expected = await transcriptOf(script, real, serverAt(real.url));
    const fake = fakeAcademy();
    expect(
      await transcriptOf(script, fake, fake.ports).finally(() =>
        expect(fake.faults).toEqual([]),
      ),
    ).toEqual(expected);
  });
