import {
  IMPORT_FIELDS,
  type ImportRow,
  importsApi,
  type Input,
  RESEMBLANCES,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useWriteForm } from '../../api/useWriteForm';

type Values = Input<typeof importsApi.choose>;

/** The form that mends one row of a preview. */
export function useMend(id: string, row: ImportRow, onSaved: () => void) {
  const { key, typed, problems, phone } = row;
  const opened: Record<string, unknown> = {
    ...Object.fromEntries(
      IMPORT_FIELDS.map(field => [
        field,
        typed[field]?.replace(/,?[\r\n]+/g, ', ') ?? '',
      ]),
    ),
    asNew: Boolean(row.asNew),
    leftOut: Boolean(row.leftOut),
  };
  const [answer, setAnswer] = useState<boolean>();
  const editor = useWriteForm<Values, void>(
    importsApi.choose,
    { id, row: { ...opened, key } },
    onSaved,
    {
      // Only what she changed, so that the rest still follows the file when its columns are picked anew.
      toInput: values => ({
        id,
        row: {
          ...Object.fromEntries(
            Object.entries(values.row ?? {}).filter(
              ([name, value]) => value !== opened[name],
            ),
          ),
          key,
        },
        account:
          phone && answer !== undefined
            ? { phone, sameFamily: answer }
            : undefined,
      }),
    },
  );
  const { dirtyFields } = editor.form.formState;
  const ofFields = problems.filter(
    ({ code }) =>
      code !== 'same_family_unsure' && code !== 'shared_family_unsure',
  );
  const faulty = IMPORT_FIELDS.filter(field =>
    ofFields.some(problem => problem.field === field),
  );

  return {
    ...editor,
    changed: Boolean(dirtyFields.row) || answer !== undefined,
    faulty,
    sound: IMPORT_FIELDS.filter(
      field => !faulty.includes(field) && (field !== 'status' || typed.status),
    ),
    problemOf: (field: string) =>
      ofFields
        .filter(problem => problem.field === field)
        .map(problem => problem.message)
        .join(' '),
    isEdited: (field: (typeof IMPORT_FIELDS)[number]) =>
      Boolean(dirtyFields.row?.[field]),
    resemblesAnother:
      row.asNew ||
      problems.some(problem => RESEMBLANCES.includes(problem.code)),
    sameFamily: answer ?? row.account?.sameFamily,
    saySameFamily: setAnswer,
  };
}
