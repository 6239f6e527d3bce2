import {
  attendanceRate,
  type BranchReport,
  classAndSlot,
  factsOfList,
  formats,
  groupBy,
  isOfToday,
  type Language,
  MARKS,
  type Parsed,
  type ReportList,
  type ReportRow,
  type reportsApi,
  type ReportWord,
  reportWords,
} from '@hoopbell/domain';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import { type SheetToWrite, writeSpreadsheet } from '../../files/spreadsheets';
import { readBranchReport } from './figures';
import { rowsOfList } from './lists';
import { spanAsked } from './sources';

const OF_MONTH = [
  'children',
  'joined',
  'left',
  'billed',
  'collected',
  'refunded',
  'owed',
] as const;

function listSheet(
  list: ReportList,
  rows: ReportRow[],
  language: Language,
): SheetToWrite {
  const word = reportWords(language);
  const facts = factsOfList(list, language);
  const heads: ReportWord[] = [
    'branch',
    'child',
    'class',
    'guardian',
    'phone',
    ...facts.map(fact => fact.name),
  ];
  return {
    name: word(list),
    rows: [
      heads.map(word),
      ...rows.map(row => [
        row.branchName,
        row.name,
        row.classes.map(each => classAndSlot(each, language)).join(', '),
        row.guardianName,
        row.phone,
        ...facts.map(fact => fact.value(row)),
      ]),
    ],
  };
}

function figureSheets(
  { months, branches, classes }: BranchReport,
  language: Language,
): SheetToWrite[] {
  const word = reportWords(language);
  const { monthYear } = formats[language];
  const sheet = <K extends ReportWord>(
    name: ReportWord,
    columns: K[],
    rows: Record<NoInfer<K>, string | number>[],
  ) => ({
    name: word(name),
    rows: [
      columns.map(word),
      ...rows.map(row => columns.map(column => row[column])),
    ],
  });
  return [
    sheet(
      'byMonth',
      ['month', ...OF_MONTH],
      months.map(each => ({ ...each, month: monthYear(each.month) })),
    ),
    sheet(
      'byBranch',
      ['branch', 'month', ...OF_MONTH, ...MARKS, 'attendance'],
      branches.map(each => ({
        ...each,
        branch: each.name,
        month: monthYear(each.month),
        attendance: attendanceRate(each),
      })),
    ),
    sheet(
      'byClass',
      [
        'branch',
        'class',
        'capacity',
        'seats',
        'waiting',
        ...MARKS,
        'attendance',
      ],
      classes.map(each => ({
        ...each,
        branch: each.branchName,
        class: classAndSlot(each, language),
        attendance: attendanceRate(each),
      })),
    ),
  ];
}

export async function exportBranchReport(
  context: CallerContext,
  { list, classId, ...asked }: Parsed<typeof reportsApi.file>,
) {
  const { db, language } = context;
  const span = spanAsked(context, asked);
  // The whole report ends with its one list of names.
  const listed = list ?? 'calls';
  const rows = await rowsOfList(db, span, listed, { classId });
  const figures = list
    ? []
    : figureSheets(await readBranchReport(context, asked), language);
  const byBranch = groupBy(rows, row => row.branchId);
  await audit(
    context,
    db,
    span.branchIds.map(branchId => ({
      action: 'report.exported',
      branchId,
      after: {
        month: span.lastMonth,
        count: byBranch.get(branchId)?.length ?? 0,
      },
    })),
  );
  const when = list && isOfToday(list) ? span.today : span.lastMonth;
  return writeSpreadsheet(context, `hoopbell-${list ?? 'report'}-${when}`, [
    ...figures,
    listSheet(listed, rows, language),
  ]);
}
