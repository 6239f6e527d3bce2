import { timetablesOverlap } from '../classes/rules';
import { enrollmentRefusal } from '../enrollment/rules';
import type { Class } from '../enrollment/schemas';
import type { ImportField } from './fields';
import type { StoredChild } from './identify';
import type { Fault, RowValues } from './values';

// Why a row that reads well still cannot be taken.

/** The faults that the manager overrules by saying that the row is another child. */
export const RESEMBLANCES = [
  'other_birth_date',
  'other_number',
  'child_was_deleted',
];

/** A seat of a stored child who has a birth date, under whatever number. */
export interface Lookalike {
  id: string;
  name: string;
  birthDate: string;
  classId: string;
  phone: string;
}

/** A family that has changed its number would otherwise be seated and billed twice. */
export function otherNumber(
  phone: string,
  classIds: string[],
  lookalikes: Lookalike[] = [],
): Fault | undefined {
  const seated = lookalikes.find(
    each => classIds.includes(each.classId) && each.phone !== phone,
  );
  return (
    seated && {
      field: 'phone',
      code: 'other_number',
      values: { phone: seated.phone },
    }
  );
}

export const disagreements = (row: RowValues, earlier: RowValues) =>
  (['grade', 'gender'] as const)
    .filter(
      field =>
        row[field] !== null &&
        earlier[field] !== null &&
        row[field] !== earlier[field],
    )
    .map<Fault>(field => ({ field, code: 'rows_disagree' }));

const FIELD_OF_REFUSAL: Record<string, ImportField> = {
  gender_needed: 'gender',
  district_needed: 'district',
};

export function seatFault(
  child: StoredChild,
  wanted: Class,
  month: string,
): Fault | undefined {
  const about = { className: wanted.title };
  if (child.leftClassIds.includes(wanted.id))
    return { field: 'classes', code: 'left_class', values: about };
  const code = wanted.active
    ? enrollmentRefusal(child, wanted, month, false)
    : 'class_retired';
  if (code)
    return {
      field: FIELD_OF_REFUSAL[code] ?? 'classes',
      code,
      values: { ...about, classId: wanted.id },
    };
  const clash = child.seats.find(seat => timetablesOverlap(seat, wanted));
  return (
    clash && {
      field: 'classes',
      code: 'time_clash',
      values: { ...about, childName: child.name, title: clash.title },
    }
  );
}
