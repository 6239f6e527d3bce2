import { after, HOUR, type Instant, monthOf, shiftMonth } from '../core/dates';
import { fold } from '../core/text';
import { gradeIn, LAST_GRADE } from '../family/rules';
import type { Child } from '../family/schemas';
import type { Class, Enrollment, EnrollmentEntry } from './schemas';

/** The statuses in which an enrollment takes up a seat. */
export const SEATED = ['pending', 'active'] as const;

export const isSeated = ({ status }: Pick<Enrollment, 'status'>) =>
  SEATED.some(seated => seated === status);

/** How long an unpaid enrollment keeps its seat. */
export const SEAT_HOLD_MS = 168 * HOUR;

/** How long before that the family is reminded. */
export const SEAT_REMINDER_MS = 24 * HOUR;

export const seatHeldUntil = (enrolledAt: Instant) =>
  after(enrolledAt, SEAT_HOLD_MS);

export const startMonths = (today: string) =>
  [0, 1, 2].map(ahead => shiftMonth(monthOf(today), ahead));

type Term = Pick<
  EnrollmentEntry,
  'startMonth' | 'lastPaidMonth' | 'latestEndMonth'
>;

/** An end month cuts off no month that is paid for, or in which classes have begun. */
export const earliestEndMonth = (term: Term, today: string) =>
  [term.startMonth, term.lastPaidMonth ?? ''].reduce(
    (latest, month) => (month > latest ? month : latest),
    monthOf(today),
  );

/** The end months that the app offers. */
export const endMonths = (term: Term, today: string) =>
  [0, 1, 2, 3, 4, 5]
    .map(ahead => shiftMonth(earliestEndMonth(term, today), ahead))
    .filter(month => !term.latestEndMonth || month <= term.latestEndMonth);

type Pupil = Pick<Child, 'gender' | 'district' | 'grade' | 'schoolYear'>;
type Intake = Pick<
  Class,
  'type' | 'gender' | 'district' | 'gradeMin' | 'gradeMax'
>;

/** Why a class does not suit a child in a month, or null when it does. Seats are judged apart. */
export function mismatch(child: Pupil, intake: Intake, month: string) {
  const grade = gradeIn(child, month);
  if (grade > LAST_GRADE) return 'graduated';
  if (intake.type === 'private') return null;
  if (intake.gender !== 'mixed' && intake.gender !== child.gender)
    return 'wrong_gender';
  if (
    intake.type === 'team' &&
    fold(intake.district ?? '') !== fold(child.district)
  )
    return 'wrong_district';
  if (grade < intake.gradeMin || grade > intake.gradeMax) return 'wrong_grade';
  return null;
}

/** Why a child cannot enroll, or null when they can. */
export function enrollmentBar(
  child: Pupil,
  offer: Intake & Pick<Class, 'seatsLeft'>,
  month: string,
  alreadySeated: boolean,
) {
  if (alreadySeated) return 'already_enrolled';
  return (
    mismatch(child, offer, month) ?? (offer.seatsLeft > 0 ? null : 'class_full')
  );
}
