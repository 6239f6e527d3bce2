import {
  type fleetApi,
  formats,
  MINUTE,
  type Parsed,
  quarterName,
  seoulDay,
  seoulTime,
  type ShuttleWord,
  shuttleWords,
} from '@hoopbell/domain';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import { writeSpreadsheet } from '../../files/spreadsheets';
import { drawTable } from '../../files/table';
import { type Limit, spend } from '../../limits/throttle';
import { readVanRecord } from './record';

/** Making a file holds the server's one thread, so each account gets only so many. */
const RECORD_FILES: Limit = { name: 'vanRecord', limit: 20, windowMs: MINUTE };

/** Each column, with its share of a page's width. */
const COLUMNS: [ShuttleWord, number][] = [
  ['date', 4],
  ['run', 4],
  ['driver', 5],
  ['attendant', 5],
  ['startedAt', 2],
  ['finishedAt', 2.5],
  ['boarded', 2.5],
  ['gotOff', 2.5],
  ['belts', 3],
  ['emptyVan', 3],
  ['result', 3.5],
];

export async function exportVanRecord(
  context: CallerContext,
  { format, ...asked }: Parsed<typeof fleetApi.recordFile>,
) {
  const { db, caller, language } = context;
  await spend(context, RECORD_FILES, caller.id);
  const word = shuttleWords(language);
  const { van, branchName, items } = await readVanRecord(context, asked);
  await audit(context, db, {
    action: 'runs.exported',
    branchId: van.branchId,
    after: { count: items.length },
  });

  const title = `${word('record')} · ${quarterName(asked.quarter, language)}`;
  const subtitle = [formats[language].branch(branchName), van.name, van.plate]
    .filter(Boolean)
    .join(' · ');
  const rows = items.map(run => {
    const checked = run.result === 'complete' ? word('checked') : null;
    return [
      run.date,
      `${word(run.direction)} ${run.classTime}`,
      run.driver,
      run.attendant,
      run.startedAt && seoulTime(run.startedAt),
      run.finishedAt &&
        (seoulDay(run.finishedAt) === run.date
          ? seoulTime(run.finishedAt)
          : formats[language].moment(run.finishedAt)),
      run.boarded,
      run.gotOff,
      checked,
      checked,
      word(run.result),
    ];
  });

  const name = `hoopbell-${van.name.replace(/[^\p{L}\p{N}]+/gu, '-')}-${asked.quarter}`;
  const columns = COLUMNS.map(([heading, share]) => ({
    heading: word(heading),
    share,
  }));
  if (format === 'pdf')
    return {
      name: `${name}.pdf`,
      type: 'application/pdf',
      base64: await drawTable({
        title,
        subtitle,
        columns,
        rows,
        footer: word('source'),
      }),
    };
  return writeSpreadsheet(context, name, [
    {
      name: word('record'),
      rows: [
        [title],
        [subtitle],
        columns.map(column => column.heading),
        ...rows,
        [],
        [word('source')],
      ],
    },
  ]);
}
