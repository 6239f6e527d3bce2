import type { Parsed } from '../core/endpoint';
import { fold } from '../core/text';
import { found } from '../problems';
import type { importsApi } from './api';
import { keepable } from './cells';
import { classReader, type NamedClass } from './classNames';
import { type Entry, keyOfEntry, type Origin } from './entries';
import { IMPORT_FIELDS, type Typed } from './fields';
import type { ClassChoice, Mend } from './schemas';
import { type Fault, readValues } from './values';

/** Reading values is the slowest step, so it is done once, and again only for a row that she changes. */
export const withReading = ({ table, line, typed }: Entry, today: string) => ({
  table,
  line,
  typed,
  reading: readValues(typed, today),
});
type ReadEntry = ReturnType<typeof withReading>;

/** What is kept of a file while it is previewed. */
export interface ImportDraft {
  entries: ReadEntry[];
  origins: Origin[];
  /** The one in which it was uploaded, and so the one that its grades belong to. */
  schoolYear: number;
}

/** All that the manager has decided in a preview. */
export interface ImportChoices {
  /** By a row's key. */
  mends: Record<string, Mend>;
  classes: ClassChoice[];
  /** By number. */
  sameFamily: Record<string, boolean>;
  gradeFromBirth: boolean;
  /** A row with no number is a sibling of the one above, as in a list that has lost its merged cells. */
  numberFromAbove: boolean;
  /** The keys of the rows that had a problem after her latest choice. */
  seenProblems: string[];
}

/** The ids of what a commit made. */
export type ImportMade = Record<
  'families' | 'children' | 'enrollments',
  string[]
>;

/** A row that a commit did not take. */
export interface Leftover {
  sheet: string | null;
  line: number;
  typed: Typed;
  faults: Fault[];
}

type Choice = Omit<Parsed<typeof importsApi.choose>, 'id'>;

export function withChoice(
  { draft, choices }: { draft: ImportDraft; choices: ImportChoices },
  { row, className, account, ...switches }: Choice,
): ImportChoices {
  const next = {
    ...choices,
    ...switches,
  };
  if (row) {
    const { key, ...mend } = row;
    found(draft.entries.find(entry => keyOfEntry(entry) === key));
    for (const field of IMPORT_FIELDS)
      mend[field] &&= keepable(mend[field], field);
    next.mends = {
      ...choices.mends,
      [key]: { ...choices.mends[key], ...mend },
    };
  }
  if (className)
    next.classes = [
      ...choices.classes.filter(
        each => fold(each.name) !== fold(className.name),
      ),
      { ...className, name: keepable(className.name) },
    ];
  if (account)
    next.sameFamily = {
      ...choices.sameFamily,
      [account.phone]: account.sameFamily,
    };
  return next;
}

/** Reads a file's rows, in order, as the manager has mended them, and finds their classes. */
export function rowReader(
  classes: NamedClass[],
  choices: ImportChoices,
  today: string,
) {
  const reader = classReader(classes);
  const exists = (id: string) => classes.some(each => each.id === id);
  const chosen = new Map(
    choices.classes
      .filter(each => each.classIds.every(exists))
      .map(each => [fold(each.name), each.classIds]),
  );

  let above: Entry | undefined;

  return (entry: ReadEntry) => {
    const { table, line } = entry;
    const key = keyOfEntry(entry);
    const { asNew, leftOut, ...mended } = choices.mends[key] ?? {};
    const typed: Typed = { ...entry.typed, ...mended };
    if (
      choices.numberFromAbove &&
      !typed.phone &&
      !typed.guardian &&
      above?.table === table &&
      above.line === line - 1
    )
      typed.phone = above.typed.phone;
    above = { table, line, typed };
    const changed =
      key in choices.mends ||
      typed.phone !== entry.typed.phone ||
      (choices.gradeFromBirth && !typed.grade);
    const reading = changed
      ? readValues(typed, today, choices.gradeFromBirth)
      : entry.reading;
    const faults = [...reading.faults];
    const classIds = new Set<string>();
    const unclearClasses = [];
    for (const name of reader.namesIn(typed.classes ?? '')) {
      const named = reader.named(name);
      const meant = named.length === 1 ? named : chosen.get(fold(name));
      meant?.forEach(id => classIds.add(id));
      if (named.length !== 1 && !leftOut)
        unclearClasses.push({ name, classIds: meant ?? null });
      if (!meant)
        faults.push({
          field: 'classes',
          code: named.length > 1 ? 'which_class' : 'unknown_class',
          values: { className: name },
        });
    }
    const byChoice: Fault[] = [{ field: null, code: 'left_out' }];
    return {
      table,
      line,
      key,
      typed,
      values: reading.values,
      asNew,
      leftOut,
      classIds: [...classIds],
      unclearClasses,
      faults: leftOut ? byChoice : faults,
    };
  };
}
