import * as z from 'zod';
import * as field from '../core/fields';

const child = z.object({ childName: z.string() });
/** The id keeps namesakes apart where lines are shown as a list of names. */
export const listedChild = child.extend({ childId: field.id });
const childOnDay = listedChild.extend({ date: field.day });
const childAmount = child.extend({ month: field.month, amount: z.int() });
const session = z.object({ date: field.day, reason: z.string().nullable() });

/** What a change to the timetable does to children and their money. */
export const impactSchema = z.object({
  /** Send it as `shownImpact`, and the change is refused if it would now do anything else. */
  digest: z.string(),
  /** Children who would be due in two classes at once. Another branch's class has no title. */
  clashes: z.array(listedChild.extend({ title: z.string().nullable() })),
  /** Makeups whose parents must pick another slot. */
  slotsLost: z.array(childOnDay),
  /** Makeups whose absence is no longer recorded. */
  makeupsWithdrawn: z.array(childOnDay),
  /** Children whom the van has picked up for a session that is called off. They keep their ride home. */
  pickedUp: z.array(listedChild),
  ridesCleared: z.array(childOnDay),
  /** Usual rides that keep their old times until a manager has looked. */
  ridesOutdated: z.array(listedChild),
  marksCleared: z.array(childOnDay),
  /** Sessions that move onto a day without classes. */
  sessionsCancelled: z.array(session),
  /** Cancelled sessions that meet on their new day, with the old day and its reason. */
  sessionsBackOn: z.array(session),
  /** The shares of cancelled lessons. A month not billed yet is reckoned at today's price. */
  creditsGiven: z.array(childAmount),
  creditsTakenBack: z.array(childAmount),
  enrollmentsEnded: z.array(listedChild),
  /** Children who were to move in, and stay where they are. */
  movesCalledOff: z.array(listedChild).default([]),
  /** Those who cannot, each with the class that they are in and their last day there. */
  leftWithoutClass: z
    .array(childOnDay.extend({ title: z.string() }))
    .default([]),
  /** Waiting children who get a seat. The digest leaves them out, as any line is served in its order. */
  seatsOffered: z.array(listedChild).default([]),
  /** Children on auto-pay whose parents must agree to the fee. */
  consentsNeeded: z.array(listedChild),
  /** Unpaid invoices with their new amount, which is 0 for one that is withdrawn. */
  invoicesChanged: z.array(childAmount.extend({ was: z.int() })),
  /** What the enrollments that end still owe. */
  stillOwed: z.array(childAmount),
  refundsDue: z.array(childAmount),
});
export type Impact = z.infer<typeof impactSchema>;

/** The children of some lines of an impact, each once. One family's lines need no ids. */
export const childNames = (lines: { childName: string; childId?: string }[]) =>
  [
    ...new Map(
      lines.map(line => [line.childId ?? line.childName, line.childName]),
    ).values(),
  ].join(', ');
