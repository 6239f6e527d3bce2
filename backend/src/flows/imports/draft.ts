import {
  entriesIn,
  type importsApi,
  type Parsed,
  Problem,
  schoolYearOf,
  seoulDay,
  seoulMonth,
  shiftMonth,
  startMonths,
  withChoice,
  withReading,
} from '@hoopbell/domain';
import { randomUUID } from 'node:crypto';
import type { CallerContext } from '../../context';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { assertWithinRows, readSpreadsheet } from '../../files/spreadsheets';
import { once } from '../../repeats/once';
import {
  choicesToStartFrom,
  openImport,
  storeChoices,
  storeImport,
} from '../../services/imports/records';
import { inSlices, mapInSlices } from '../../slices';
import { currentClasses } from '../children/list';
import { judgeImport } from './judge';
import { previewOf } from './preview';

export function assertBillable(month: string, now: Date) {
  if (!startMonths(seoulDay(now)).includes(month))
    throw Problem.at('billFrom', 'bad_start_month');
}

export async function uploadImport(
  context: CallerContext,
  input: Parsed<typeof importsApi.upload>,
) {
  const { db, language } = context;
  const now = context.clock.now();
  const today = seoulDay(now);
  const { id: branchId, billFrom = shiftMonth(seoulMonth(now), 1) } = input;
  assertBillable(billFrom, now);

  const sheets = await readSpreadsheet(context, input);
  const { entries, origins, ...layout } = await inSlices(
    entriesIn(sheets, await currentClasses(db, branchId, today), input.columns),
  );
  if (layout.columns.every(column => column.samples.length === 0))
    throw new Problem('no_children_in_file');
  assertWithinRows(entries.length);

  const record = {
    id: randomUUID(),
    branchId,
    billFrom,
    draft: {
      entries: await mapInSlices(entries, entry => withReading(entry, today)),
      origins,
      schoolYear: schoolYearOf(seoulMonth(now)),
    },
    choices: await choicesToStartFrom(db, branchId, input.replaces),
  };
  const judged = await judgeImport(context, db, record);
  record.choices.seenProblems = judged.problemKeys;
  const { id } = await once(context, async trx => {
    await storeImport(context, trx, record, judged.phones);
    return record.id;
  });
  return {
    ...(await previewOf({ ...record, id }, judged, language)),
    ...layout,
  };
}

export const chooseInImport = (
  context: CallerContext,
  { id, ...choice }: Parsed<typeof importsApi.choose>,
) =>
  transaction(context.db, async trx => {
    await lock(trx, { branches: context.scope.branchId });
    const stored = await openImport(trx, id);
    const record = { ...stored, choices: withChoice(stored, choice) };
    const judged = await judgeImport(context, trx, record);
    record.choices.seenProblems = judged.problemKeys;
    await storeChoices(trx, record, judged.phones);
  });
