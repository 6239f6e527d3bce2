import { after, HOUR, type Instant, monthOf, shiftMonth } from '../core/dates';
import { sameDistrict } from '../branches/districts';
import { gradeIn, LAST_GRADE } from '../families/rules';
import type { Child } from '../families/schemas';
import type {
  Class,
  Enrollment,
  EnrollmentDetail,
  EnrollmentEntry,
} from './schemas';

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

export const hasOpenReport = ({ transferReport }: EnrollmentEntry) =>
  transferReport === 'holding' || transferReport === 'open';

export const MAX_UNPAID_SEATS = 10;

export const holdsMostUnpaidSeats = (seats: Pick<Enrollment, 'status'>[]) =>
  seats.filter(seat => seat.status === 'pending').length >= MAX_UNPAID_SEATS;

export const startMonths = (today: string) =>
  [0, 1, 2].map(ahead => shiftMonth(monthOf(today), ahead));

type Term = Pick<
  EnrollmentEntry,
  'startMonth' | 'firstDay' | 'lastPaidMonth' | 'movedFrom'
>;

/** The month in which its classes begin. After a move or an import, that can be before the first that it bills. */
export function firstMonthOf({ startMonth, firstDay, movedFrom }: Term) {
  if (movedFrom) return monthOf(movedFrom.firstDay);
  return firstDay && firstDay < startMonth ? monthOf(firstDay) : startMonth;
}

export const hasPlannedMove = ({ movedFrom, movedTo }: EnrollmentEntry) =>
  Boolean(movedFrom?.planned || movedTo?.planned);

/** The waitlist gave this seat, and the family has yet to pay for it or turn it down. */
export const isOpenOffer = ({ offered, status }: EnrollmentEntry) =>
  offered && status === 'pending';

/** An end month cuts off no month that is paid for, or in which classes have begun. */
export const earliestEndMonth = (term: Term, today: string) =>
  [firstMonthOf(term), term.lastPaidMonth ?? ''].reduce(
    (latest, month) => (month > latest ? month : latest),
    monthOf(today),
  );

/** The end months that the app offers. */
export const endMonths = (
  term: Term & Pick<EnrollmentDetail, 'endLimit'>,
  today: string,
) =>
  [0, 1, 2, 3, 4, 5]
    .map(ahead => shiftMonth(earliestEndMonth(term, today), ahead))
    .filter(month => !term.endLimit || month <= term.endLimit);

type Pupil = Pick<Child, 'gender' | 'district' | 'grade' | 'schoolYear'>;
type Intake = Pick<
  Class,
  'type' | 'gender' | 'district' | 'gradeMin' | 'gradeMax'
> &
  Partial<Pick<Class, 'nextGrades'>>;

const gradesIn = (intake: Intake, month: string) =>
  intake.nextGrades && intake.nextGrades.month <= month
    ? intake.nextGrades
    : intake;

export const hasOutgrown = (child: Pupil, intake: Intake, month: string) =>
  gradeIn(child, month) >
  (intake.type === 'private' ? LAST_GRADE : gradesIn(intake, month).gradeMax);

/** Why a class does not suit a child in a month, or null when it does. Seats are judged apart. */
export function mismatch(child: Pupil, intake: Intake, month: string) {
  const grade = gradeIn(child, month);
  if (grade > LAST_GRADE) return 'graduated';
  if (intake.type === 'private') return null;
  if (intake.gender !== 'mixed' && intake.gender !== child.gender)
    return 'wrong_gender';
  if (
    intake.type === 'team' &&
    !sameDistrict(intake.district ?? '', child.district)
  )
    return 'wrong_district';
  const { gradeMin, gradeMax } = gradesIn(intake, month);
  return grade < gradeMin || grade > gradeMax ? 'wrong_grade' : null;
}

/** What a class's rule needs to know of a child, and the desk did not enter. */
export const detailsNeeded = (child: Pupil, intake: Intake) =>
  (['gender', 'district'] as const).filter(
    detail =>
      !child[detail] &&
      (detail === 'district'
        ? intake.type === 'team'
        : intake.type !== 'private' && intake.gender !== 'mixed'),
  );

type Room = Pick<Class, 'seatsLeft'> & Partial<Pick<Class, 'laterSeats'>>;

/** The seats left for a child who starts in a month. */
export const seatsIn = ({ seatsLeft, laterSeats = [] }: Room, month: string) =>
  Math.max(
    seatsLeft,
    ...laterSeats.flatMap(later =>
      later.month <= month ? later.seatsLeft : [],
    ),
  );

/** Why a child cannot enroll, or null when they can. */
export function enrollmentRefusal(
  child: Pupil,
  academyClass: Intake & Room,
  month: string,
  alreadySeated: boolean,
) {
  if (alreadySeated) return 'already_enrolled';
  const [needed] = detailsNeeded(child, academyClass);
  if (needed) return `${needed}_needed` as const;
  return (
    mismatch(child, academyClass, month) ??
    (seatsIn(academyClass, month) > 0 ? null : 'class_full')
  );
}

/** An imported child is on rosters before the first month that is billed. */
export const comesUnbilled = (
  {
    startMonth,
    firstDay,
    movedFrom,
  }: Pick<EnrollmentEntry, 'startMonth' | 'firstDay' | 'movedFrom'>,
  today: string,
) =>
  !movedFrom &&
  firstDay !== undefined &&
  [firstDay, today].every(day => monthOf(day) < startMonth);
