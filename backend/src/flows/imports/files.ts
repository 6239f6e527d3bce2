import {
  classLabel,
  faultText,
  FIELD_EXAMPLES,
  FIELD_NAMES,
  IMPORT_FIELDS,
  type ImportDraft,
  type Leftover,
  LIST_FIELDS,
  listWords,
  Problem,
  REQUIRED_FIELDS,
  seoulDay,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { writeSpreadsheet } from '../../files/spreadsheets';
import { openImport, outcomeOfImport } from '../../services/imports/records';
import { currentClasses } from '../children/list';
import { type Judged, judgeImport } from './judge';

export const leftoversOf = ({ origins }: ImportDraft, { rows, plan }: Judged) =>
  rows.flatMap<Leftover>(({ table, line, typed }, at) => {
    const faults = plan.verdicts[at]?.faults ?? [];
    return faults.length > 0
      ? { sheet: origins[table]?.sheet ?? null, line, typed, faults }
      : [];
  });

async function problemRowsOf(context: CallerContext, id: string) {
  const { made, leftovers } = await outcomeOfImport(context.db, id);
  if (leftovers) return leftovers;
  if (made) throw new Problem('import_expired');
  const record = await openImport(context.db, id);
  return leftoversOf(
    record.draft,
    await judgeImport(context, context.db, record),
  );
}

export async function exportProblemRows(
  context: CallerContext,
  { id }: { id: string },
) {
  const { clock, language } = context;
  const word = listWords(language);
  const rows = (await problemRowsOf(context, id)).map(
    ({ sheet, line, typed, faults }) => [
      ...IMPORT_FIELDS.map(field => typed[field]),
      sheet ? `${sheet} ${line}` : line,
      faults
        .map(
          fault =>
            (fault.field ? `[${FIELD_NAMES[fault.field][language]}] ` : '') +
            faultText(fault, language),
        )
        .join(' '),
    ],
  );
  const headers = [
    ...IMPORT_FIELDS.map(field => FIELD_NAMES[field][language]),
    word('row'),
    word('reason'),
  ];
  return writeSpreadsheet(
    context,
    `hoopbell-rows-to-mend-${seoulDay(clock.now())}`,
    [{ name: word('problemRows'), rows: [headers, ...rows] }],
  );
}

/** The examples have a sheet of their own, so that none can be imported by mistake. */
export async function exportTemplate(
  context: CallerContext,
  { id }: { id: string },
) {
  const { db, clock, language } = context;
  const word = listWords(language);
  const classes = await currentClasses(db, id, seoulDay(clock.now()));
  return writeSpreadsheet(context, 'hoopbell-children-template', [
    {
      name: word('children'),
      rows: [LIST_FIELDS.map(field => FIELD_NAMES[field][language])],
    },
    {
      name: word('guide'),
      rows: [
        [word('column'), word('example'), word('required')],
        ...LIST_FIELDS.map(field => [
          FIELD_NAMES[field][language],
          FIELD_EXAMPLES[field]?.[language],
          REQUIRED_FIELDS.includes(field) ? '○' : '',
        ]),
        [],
        [word('branchClasses')],
        ...classes
          .filter(each => each.active)
          .map(each => [classLabel(each, classes, language)]),
      ],
    },
  ]);
}
