import { takingTurns } from '@hoopbell/backend/turns';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.useRealTimers());

test('work that would wait too long is refused as busy and never run, and the queue recovers', async () => {
  vi.useFakeTimers();
  const inTurn = takingTurns({ slots: 1, maxWaiting: 1, maxWaitMs: 1000 });
  const ran = [];
  const attempt = name =>
    inTurn(async () => ran.push(name)).catch(error => error.code);
  let finish;
  const slow = inTurn(() => new Promise(resolve => (finish = resolve)));
  await vi.advanceTimersByTimeAsync(0);

  const waiting = attempt('waiting');
  expect(await attempt('one too many')).toBe('busy');
  await vi.advanceTimersByTimeAsync(1000);
  expect(await waiting).toBe('busy');

  finish('done');
  expect(await slow).toBe('done');
  await vi.advanceTimersByTimeAsync(0);
  await attempt('later');
  expect(ran).toEqual(['later']);
});
