import { groupBy } from '../core/lists';
import { fold } from '../core/text';
import type { Class } from '../enrollment/schemas';
import { MAX_CHILDREN } from '../families/signUp';
import {
  type FamilyRecords,
  type Household,
  householdOf,
  peopleOf,
  type Person,
  type StoredChild,
} from './identify';
import {
  disagreements,
  type Lookalike,
  otherNumber,
  RESEMBLANCES,
  seatFault,
} from './objections';
import type { Fault, RowValues } from './values';

export interface ListedRow {
  values: RowValues;
  classIds: string[];
  faults: Fault[];
  /** The manager says that this is not the stored child whom it resembles. */
  asNew?: boolean;
  /** The one that its grade belongs to, if not the list's. */
  schoolYear?: number;
}

export interface BranchRecords extends FamilyRecords {
  classes: Class[];
  lookalikes: Lookalike[];
}

export interface PlanOptions {
  month: string;
  /** The one that the list's grades belong to. */
  schoolYear: number;
  /** By number: whether the account that has it is the same family. */
  sameFamily: Record<string, boolean>;
  newId(): string;
}

function* identifyAll(
  rows: ListedRow[],
  records: BranchRecords,
  { sameFamily, schoolYear }: PlanOptions,
) {
  const identities = new Map<
    RowValues,
    { person: Person; household: Household; phone: string }
  >();
  const named = rows.map(row => row.values).filter(values => values.name);
  for (const [phone, ofNumber] of groupBy(named, values => values.phone)) {
    if (!phone) continue;
    const household = householdOf(records, phone, sameFamily[phone]);
    for (const [values, person] of peopleOf(
      ofNumber,
      phone,
      household,
      records,
      schoolYear,
    ))
      identities.set(values, { person, household, phone });
    yield;
  }
  return identities;
}

/** A row fills in what is missing, and overwrites nothing. */
const completed = (child: StoredChild, values: RowValues): StoredChild => ({
  ...child,
  birthDate: child.birthDate ?? values.birthDate,
  gender: child.gender ?? values.gender,
  school: child.school || values.school,
  district: child.district || values.district,
});

/** Works out what a list would add to a branch, row by row. A row is taken whole or not at all. It yields wherever its caller may pause. */
export function* planRows(
  rows: ListedRow[],
  records: BranchRecords,
  options: PlanOptions,
) {
  const { month, schoolYear, newId } = options;
  const identities = yield* identifyAll(rows, records, options);
  const listedIds = new Set(
    [...identities.values()].map(({ person }) => person.stored?.id),
  );
  const lookalikes = groupBy(
    records.lookalikes.filter(each => !listedIds.has(each.id)),
    each => fold(each.name) + each.birthDate,
  );
  const classes = new Map(records.classes.map(each => [each.id, { ...each }]));

  /** By number. `size` counts the children. */
  const homes = new Map<
    string,
    {
      id: string;
      isNew: boolean;
      size: number;
      values: RowValues;
      guardian: string;
    }
  >();
  /** Each child as the rows so far have left them. */
  const children = new Map<
    Person | StoredChild,
    {
      child: StoredChild;
      isNew: boolean;
      changed: boolean;
      values: RowValues;
      phone: string;
      vouched: boolean;
    }
  >();
  const seats: { childId: string; classId: string }[] = [];

  function judge({ values, classIds, asNew, ...row }: ListedRow) {
    const identity = identities.get(values);
    const faults = [...row.faults];
    if (
      values.grade === null &&
      !identity?.person.stored &&
      !faults.some(fault => fault.field === 'grade')
    )
      faults.push({ field: 'grade', code: 'required' });
    if (!identity || faults.length > 0)
      return { result: 'problem', faults } as const;

    const { person, household, phone } = identity;
    const { stored } = person;
    const earlier = children.get(stored ?? person);
    const isNew = !stored && !earlier;
    const home = homes.get(phone) ?? {
      id: household.family?.id ?? newId(),
      isNew: !household.family,
      size:
        household.family?.children.filter(each => !each.deleted).length ?? 0,
      values,
      guardian: '',
    };
    const child = completed(
      earlier?.child ??
        stored ?? {
          ...values,
          id: newId(),
          familyId: home.id,
          grade: values.grade ?? 0,
          schoolYear: row.schoolYear ?? schoolYear,
          deleted: false,
          here: true,
          seats: [],
          leftClassIds: [],
        },
      values,
    );
    const wanted = classIds.flatMap(id =>
      child.seats.some(seat => seat.id === id) ? [] : (classes.get(id) ?? []),
    );
    const adds = isNew || wanted.length > 0;
    const shared = stored ? undefined : household.shared;
    const unconfirmed =
      adds &&
      (stored
        ? person.unproven || household.answer !== undefined
        : household.family?.link !== 'own')
        ? household.account
        : undefined;
    const account = shared ?? unconfirmed;

    const doubt =
      person.fault ??
      (isNew &&
        otherNumber(
          phone,
          classIds,
          lookalikes.get(fold(values.name) + values.birthDate),
        ));
    if (doubt && !(asNew && RESEMBLANCES.includes(doubt.code)))
      faults.push(doubt);
    if (earlier) faults.push(...disagreements(values, earlier.values));
    if (shared && household.answer === undefined)
      faults.push({ field: 'phone', code: 'shared_family_unsure' });
    else if (unconfirmed && household.unproven.length > 0)
      faults.push({ field: 'phone', code: 'same_family_unsure' });
    if (adds && household.family?.barred)
      faults.push({ field: 'phone', code: 'family_barred' });
    if (isNew && home.size >= MAX_CHILDREN)
      faults.push({
        field: 'phone',
        code: 'number_overused',
        values: { most: MAX_CHILDREN },
      });
    for (const each of faults.length > 0 ? [] : wanted) {
      const fault = seatFault(child, each, month);
      if (fault) faults.push(fault);
      else child.seats = [...child.seats, each];
    }
    if (faults.length > 0)
      return { result: 'problem', faults, account } as const;

    if (isNew || earlier?.isNew)
      homes.set(phone, {
        ...home,
        size: home.size + Number(isNew),
        guardian: home.guardian || values.guardian,
      });
    children.set(stored ?? person, {
      child,
      phone,
      vouched:
        Boolean(household.answer) && child.familyId === household.account?.id,
      isNew: !stored,
      changed: adds || Boolean(earlier?.changed),
      values: earlier?.values.birthDate ? earlier.values : values,
    });
    for (const each of wanted) {
      each.seatsLeft--;
      seats.push({ childId: child.id, classId: each.id });
    }
    return {
      result: adds ? 'new' : 'known',
      faults,
      account,
      childId: child.id,
    } as const;
  }

  const verdicts = [];
  for (const row of rows) {
    verdicts.push(judge(row));
    yield;
  }
  return {
    verdicts,
    families: [...homes]
      .filter(([, home]) => home.isNew)
      .map(([phone, { id, guardian, values }]) => ({
        id,
        phone,
        guardian,
        childName: values.name,
      })),
    /** Every child of a row without a problem, with the `values` under which the list has them. */
    children: [...children.values()],
    seats,
  };
}

export type Plan =
  ReturnType<typeof planRows> extends Generator<unknown, infer Made>
    ? Made
    : never;
