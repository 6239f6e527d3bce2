import type { attendanceApi, Parsed } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { entriesOf } from '../../repeats/journal';
import { readRoster } from './roster';

export async function readSaveOutcome(
  context: CallerContext,
  { id, key }: Parsed<typeof attendanceApi.saveOutcome>,
) {
  const saves = await entriesOf(context, {
    key,
    call: `PATCH /sessions/${id}/roster`,
  });
  const save = saves.find(({ owner }) => owner === context.caller.id);
  // Read second, so that a save that was found is in the roster too.
  const roster = await readRoster(context, { id });
  return { revision: save ? Number(save.recordId) : null, roster };
}
