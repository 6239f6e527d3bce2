import {
  groupBy,
  type ImportPreview,
  importsApi,
  REQUIRED_FIELDS,
  type RowResult,
} from '@hoopbell/domain';
import { useMemo, useState } from 'react';
import { useWrite } from '../../api/useWrite';
import { useToast } from '../../components';
import type { Upload } from './useUpload';

const ROWS_AT_ONCE = 40;
const PROBLEMS_FIRST: RowResult[] = ['problem', 'new', 'known'];

/** A preview's rows and filters, and what stands in the way of many rows at once. */
export function usePreview(preview: ImportPreview, upload: Upload) {
  const { id, rows, classNames, gradeFromBirth, numberFromAbove } = preview;
  const toast = useToast();
  const [filter, setFilter] = useState<RowResult>();
  const [limit, setLimit] = useState(ROWS_AT_ONCE);
  const byResult = useMemo(() => groupBy(rows, row => row.result), [rows]);
  const filtered = (filter ? [filter] : PROBLEMS_FIRST).flatMap(
    result => byResult.get(result) ?? [],
  );
  const layout = upload.layout?.id === id ? upload.layout : undefined;
  const choose = useWrite(importsApi.choose, {
    onError: error => toast(error.message, 'failure'),
  });
  const lacking = (field: string) =>
    (byResult.get('problem') ?? []).filter(row =>
      row.problems.some(
        each => each.field === field && each.code === 'required',
      ),
    );

  return {
    ...preview,
    layout,
    countOf: (result: RowResult) => byResult.get(result)?.length ?? 0,
    filter,
    toggleFilter(result: RowResult) {
      setFilter(result === filter ? undefined : result);
      setLimit(ROWS_AT_ONCE);
    },
    shownRows: filtered.slice(0, limit),
    showMore:
      filtered.length > limit
        ? () => setLimit(limit + ROWS_AT_ONCE)
        : undefined,
    missingColumns: REQUIRED_FIELDS.filter(
      field =>
        layout?.columns.every(column => column.field !== field) &&
        (rows.length === 0 || lacking(field).length > 0),
    ),
    unknownClasses: classNames.filter(each => !each.classIds),
    mappedClasses: classNames.filter(each => each.classIds),
    /** Ways to fill a gap in many rows at once, which only the manager may decide on. */
    shortcuts: [
      ...(gradeFromBirth || lacking('grade').some(row => row.birthDate)
        ? (['gradeFromBirth'] as const)
        : []),
      ...(numberFromAbove ||
      (rows[0]?.phone && lacking('phone').some(row => !row.typed.guardian))
        ? (['numberFromAbove'] as const)
        : []),
    ],
    switchShortcut: (name: 'gradeFromBirth' | 'numberFromAbove', on: boolean) =>
      choose.run({ id, [name]: on }),
  };
}

export type Preview = ReturnType<typeof usePreview>;
