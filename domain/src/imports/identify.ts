import type { Timetable } from '../classes/rules';
import { groupBy } from '../core/lists';
import { fold } from '../core/text';
import { looksLikeSameChild } from '../families/rules';
import type { Child } from '../families/schemas';
import type { Fault, RowValues } from './values';

// Who a row is: which family its number stands for, and which of that family's children.

export interface StoredChild extends Omit<Child, 'parentId'> {
  deleted: boolean;
  /** This branch has listed or enrolled the child. */
  here: boolean;
  /** The classes in which the child has a seat, at any branch. */
  seats: (Timetable & { id: string; title: string })[];
  leftClassIds: string[];
}

export interface FamilyOfNumber {
  id: string;
  name: string;
  /**
   * `own`: the desk entered it under this number, or it is that of an account whose number is
   * confirmed or vouched for. `follows`: such an account only views it. `unconfirmed`: anyone
   * may have signed up with the number, so only the manager can say that it is the same family.
   */
  link: 'own' | 'follows' | 'unconfirmed';
  barred: boolean;
  /** The names of its other guardians, who see every child in it. */
  sharedWith: string[];
  children: StoredChild[];
}

/** A child as an earlier list had them, whatever a parent has corrected since. */
export interface Listing {
  birthDate: string | null;
  /** Undefined once the child is deleted. */
  child: StoredChild | undefined;
}

export interface FamilyRecords {
  /** The likeliest first. */
  familiesOf(phone: string): FamilyOfNumber[];
  listingsOf(phone: string, name: string): Listing[];
}

/** One child of the list, who may have a row for each class. */
export interface Person {
  stored?: StoredChild;
  /** Stored, but in a family that the number does not prove. */
  unproven?: boolean;
  fault?: Fault;
}

const isShared = ({ sharedWith }: FamilyOfNumber) => sharedWith.length > 0;

/** `answer` is the manager's, to whether the account with this number is the same family. */
export function householdOf(
  records: FamilyRecords,
  phone: string,
  answer: boolean | undefined,
) {
  const families = records.familiesOf(phone);
  const own = families.filter(family => family.link === 'own');
  const account = families.find(family => family.link === 'unconfirmed');
  const proven = answer && account ? [...own, account] : own;
  const followed = families.filter(family => family.link === 'follows');
  const here = (family?: FamilyOfNumber) =>
    family?.children.filter(child => child.here) ?? [];
  return {
    /** Where a new child goes. Undefined is a new family. */
    family: answer
      ? (own.find(isShared) ?? proven.at(0))
      : own.find(family => !isShared(family)),
    account,
    /** A number speaks for one guardian only: a new child under it may be no child of the others. */
    shared: own.find(isShared),
    answer,
    proven: [
      ...proven.flatMap(family => family.children),
      ...followed.flatMap(here),
    ],
    /** What this branch knows already of an account that nobody has vouched for or ruled out. */
    unproven: answer === undefined ? here(account) : [],
  };
}

export type Household = ReturnType<typeof householdOf>;

/** Tells apart the rows of one number and name, by birth date, and finds each among the stored children of that name. */
function amongNamesakes(rows: RowValues[], known: Listing[]) {
  const births = [...new Set(rows.flatMap(row => row.birthDate ?? []))];
  const live = known.flatMap(({ child, birthDate }) =>
    child && !child.deleted ? { child, birthDate } : [],
  );
  const people = new Map<string | null, Person>(
    (births.length > 0 ? births : [null]).map(birth => [
      birth,
      { stored: live.find(each => each.birthDate === birth)?.child },
    ]),
  );
  const isFree = (child: StoredChild) =>
    [...people.values()].every(person => person.stored !== child);

  for (const [birth, person] of people) {
    if (person.stored) continue;
    const free = [...new Set(live.map(each => each.child))].filter(isFree);
    person.stored = free.find(child => !birth || !child.birthDate);
    if (
      !birth &&
      free.filter(child => child.familyId === person.stored?.familyId).length >
        1
    )
      person.fault = { field: 'birthDate', code: 'which_namesake' };
    else if (!person.stored && free.length > 0)
      person.fault = { field: 'birthDate', code: 'other_birth_date' };
    else if (!person.stored && known.length > live.length)
      person.fault = { field: 'name', code: 'child_was_deleted' };
  }
  return (row: RowValues): Person =>
    people.get(births.length === 1 ? (births[0] ?? null) : row.birthDate) ?? {
      fault: { field: 'birthDate', code: 'which_namesake' },
    };
}

/** Finds the person behind each of one number's rows. Twins differ in name, and namesakes in birth date. */
export function peopleOf(
  rows: RowValues[],
  phone: string,
  household: Household,
  records: FamilyRecords,
  schoolYear: number,
) {
  const stored = [...household.proven, ...household.unproven];
  const people = new Map<RowValues, Person>();
  const listed = new Set<StoredChild | undefined>();

  const byName = groupBy(rows, row => fold(row.name));
  for (const [name, namesakes] of byName) {
    // A child who now goes by another row's name is that row's child.
    const listings = records
      .listingsOf(phone, name)
      .filter(
        ({ child }) =>
          !child || fold(child.name) === name || !byName.has(fold(child.name)),
      );
    for (const { child } of listings) listed.add(child);
    const personOf = amongNamesakes(namesakes, [
      ...listings,
      ...stored
        .filter(child => fold(child.name) === name)
        .map(child => ({ child, birthDate: child.birthDate })),
    ]);
    for (const row of namesakes) people.set(row, personOf(row));
  }

  const found = new Set([...people.values()].map(person => person.stored));
  for (const [row, person] of people) {
    // A parent often types only her child's given name.
    if (!person.stored && !person.fault) {
      person.stored = stored.find(
        child =>
          !child.deleted &&
          !found.has(child) &&
          child.name.length < row.name.length &&
          looksLikeSameChild(child, {
            ...row,
            grade: row.grade ?? 0,
            schoolYear,
          }),
      );
      found.add(person.stored);
    }
    person.unproven =
      household.unproven.some(child => child === person.stored) &&
      !listed.has(person.stored);
  }
  return people;
}
