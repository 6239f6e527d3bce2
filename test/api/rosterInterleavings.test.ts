import { MARKS } from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { save, scan, showCode } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

const status = fc.constantFrom(null, ...MARKS);
const child = fc.nat(2);
const change = fc.record(
  {
    child,
    status: fc.record({ from: status, to: status }),
    shuttle: fc.boolean().map(to => ({ from: !to, to })),
  },
  { requiredKeys: ['child'] },
);
const action = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      coach: fc.nat(1),
      changes: fc.uniqueArray(change, {
        selector: each => each.child,
        minLength: 1,
        maxLength: 2,
      }),
    }),
  },
  { weight: 1, arbitrary: fc.record({ scanned: child }) },
);

test('no interleaving of saves and scans loses an acknowledged change', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(action, { minLength: 6, maxLength: 14 }),
      async actions => {
        const { branch, coach, session, children } = await academy.addRoster([
          'A',
          'B',
          'C',
        ]);
        const coaches = [coach, await academy.addAdmin(branch)];
        const code = await showCode(coach, session);
        const sent = actions.map(each =>
          each.changes?.map(({ child: index, ...fields }) => ({
            childId: children[index].id,
            ...fields,
          })),
        );
        const answers = await Promise.all(
          actions.map((each, index) =>
            sent[index]
              ? save(coaches[each.coach], session, sent[index], `key-${index}`)
              : scan(children[each.scanned], code),
          ),
        );

        // Replayed in order, each write starts from what the one before left, and does all that its save asked.
        const state = Object.fromEntries(
          children.map(({ id }) => [id, { status: null, shuttle: false }]),
        );
        const events = await academy.sql`select changes, (
            select 'key-' || n from generate_series(0, ${sent.length}::int) n join requests r
              on r.key = encode(sha256(convert_to(${`PATCH /sessions/${session.id}/roster\nkey-`} || n, 'UTF8')), 'hex')
            where r.record_id = roster_events.id::text) as key
          from roster_events where session_id = ${session.id} order by id`;
        for (const { changes, key } of events) {
          for (const { childId, ...fields } of changes) {
            for (const [name, { from, to }] of Object.entries(fields)) {
              expect(state[childId][name]).toBe(from);
              state[childId][name] = to;
            }
          }
          for (const { childId, ...fields } of key ? sent[key.slice(4)] : []) {
            for (const [name, { to }] of Object.entries(fields))
              expect(state[childId][name]).toBe(to);
            const overwritten = changes.find(
              each => each.childId === childId,
            )?.status;
            if (overwritten) expect(overwritten.from).toBe(fields.status.from);
          }
        }

        expect(
          answers.filter(answer => ![200, 409].includes(answer.status)),
        ).toEqual([]);
        expect(events).toHaveLength(
          answers.filter(
            answer =>
              answer.status === 200 &&
              answer.body.result !== 'already_checked_in',
          ).length,
        );
        expect(
          (await coach.get(`/sessions/${session.id}/roster`)).body.items,
        ).toMatchObject(Object.values(state));
      },
    ),
    { seed: 20270121, numRuns: 25 },
  );
});
