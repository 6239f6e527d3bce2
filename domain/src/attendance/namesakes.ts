import type { RosterRow } from './schemas';

type Pupil = Pick<RosterRow, 'name' | 'parentName' | 'parentPhone'>;

/** In the order in which a coach would ask. */
const HINTS = [
  (row: Pupil) => row.parentName,
  (row: Pupil) => row.parentPhone?.slice(-4) ?? '',
];

/** Tells a child from the others of that name: by the parent's name, else the end of their number, else a count. */
export function namesakeHint(row: Pupil, roster: Pupil[]) {
  const namesakes = roster.filter(other => other.name === row.name);
  if (namesakes.length < 2) return null;
  const hint = HINTS.find(
    each =>
      new Set(namesakes.map(each).filter(Boolean)).size === namesakes.length,
  );
  return hint ? hint(row) : String(namesakes.indexOf(row) + 1);
}

/** A name that only one child on the roster has. */
export const distinctName = (row: Pick<RosterRow, 'name' | 'namesakeHint'>) =>
  row.name && row.namesakeHint ? `${row.name} (${row.namesakeHint})` : row.name;

/** The same, for a record that is about a child. */
export const distinctChildName = (record: {
  childName: string;
  namesakeHint: string | null;
}) =>
  distinctName({ name: record.childName, namesakeHint: record.namesakeHint });
