import { expect, test, vi } from 'vitest';
import { plainLog } from '../../dev/server/log';

test('the dev server prints one line for a failed delivery, and a stack for a bug', () => {
  const print = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const log = plainLog('warn');
  const refusal = Object.assign(new Error('No such box'), { code: 'EMESSAGE' });
  log.error({ err: refusal, task: 'sendCode' }, 'job failed');
  log.warn({ err: new Error('Lost') }, 'no answer from the billing provider');
  log.error({ err: new TypeError('Oops'), task: 'sendCode' }, 'job failed');
  const printed = print.mock.calls.flat();
  print.mockRestore();
  expect(printed).toEqual([
    'job failed (task sendCode, EMESSAGE)',
    'no answer from the billing provider (Error)',
    expect.stringMatching(/^job failed \(task sendCode, TypeError\)\n +at /),
  ]);
});
