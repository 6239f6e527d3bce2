/** What someone does at a branch, the least trusted first. An owner holds that duty at every branch. */
export const DUTIES = ['attendant', 'coach', 'manager', 'owner'] as const;
export type Duty = (typeof DUTIES)[number];

export const outranks = (one: Duty, other: Duty) =>
  DUTIES.indexOf(one) > DUTIES.indexOf(other);

/** How far a guardian acts for a family. */
export const GUARDIAN_KINDS = ['full', 'view'] as const;
export type GuardianKind = (typeof GUARDIAN_KINDS)[number];

/** What a caller is to a record. A `payer` saved that card, and may still pay for the family. */
export type Standing = 'anyone' | 'signed_in' | 'payer' | GuardianKind | Duty;

/**
 * Who may do what. The server refuses by it, notices are addressed by it, and the app
 * hides by it. A duty stands for itself and every duty above it.
 */
export const ACTIONS = {
  public: ['anyone'],
  'account.use': ['signed_in'],
  'classes.browse': ['signed_in'],
  'news.use': ['signed_in'],

  'family.read': ['full', 'view'],
  'family.edit': ['full'],
  'checkIn.scan': ['full', 'view'],
  'absence.tell': ['full', 'view', 'coach'],
  'makeup.request': ['full'],
  'ride.request': ['full'],
  'ride.skip': ['full', 'view'],
  'enrollment.request': ['full'],
  'tuition.pay': ['full'],
  'card.use': ['payer'],
  'guardians.setAccess': ['full'],
  'change.ask': ['full'],

  'enrollment.make': ['full', 'manager'],
  'enrollment.end': ['full', 'manager'],
  'waitlist.join': ['full', 'manager'],
  'change.review': ['full', 'manager'],
  'receipt.read': ['full', 'manager'],
  'guardians.manage': ['full', 'manager'],
  'invitation.revoke': ['full', 'manager'],
  'care.read': ['full', 'view', 'attendant'],
  'care.edit': ['full', 'manager'],

  'branch.work': ['attendant'],
  'roster.take': ['coach'],
  'shuttle.run': ['attendant'],
  'shuttle.plan': ['manager'],
  'makeup.decide': ['coach'],
  'class.notify': ['coach'],
  'news.moderate': ['coach'],
  'tuition.see': ['coach'],
  'money.record': ['manager'],
  'families.manage': ['manager'],
  'classes.manage': ['manager'],
  'branch.manage': ['manager'],
  'staff.manage': ['manager'],
  'account.recover': ['manager'],
  'audit.read': ['manager'],
  'reports.read': ['manager'],
  'academy.manage': ['owner'],
} satisfies Record<string, Standing[]>;

export type Action = keyof typeof ACTIONS;

const isDuty = (standing: Standing): standing is Duty =>
  DUTIES.some(duty => duty === standing);

const andAbove = (standing: Standing): Standing[] =>
  isDuty(standing) ? DUTIES.slice(DUTIES.indexOf(standing)) : [standing];

const allowed: Partial<Record<Action, Standing[]>> = {};

export const whoMay = (action: Action) =>
  (allowed[action] ??= ACTIONS[action].flatMap(andAbove));

export const may = (standing: Standing | null | undefined, action: Action) =>
  whoMay(action).some(each => each === standing);

/** False for someone who is nothing but a guardian who views, or an attendant. */
export const seesMoney = (standings: Standing[]) =>
  standings.length === 0 ||
  standings.some(each => may(each, 'tuition.pay') || may(each, 'tuition.see'));

export const isForStaff = (action: Action) => whoMay(action).every(isDuty);

/** Whether someone whose duty at a branch is `own` may give `duty` there, or take it away. */
export const mayGrant = (own: Duty | null | undefined, duty: Duty) =>
  may(own, outranks(duty, 'coach') ? 'academy.manage' : 'staff.manage');

/** The kinds of record that belong to a branch or a family, named as in their paths. */
export const RECORD_KINDS = [
  'adjustments',
  'branches',
  'care-notes',
  'children',
  'class-notices',
  'classes',
  'closures',
  'conversions',
  'enrollments',
  'families',
  'guardians',
  'imports',
  'invitations',
  'invoices',
  'makeups',
  'messages',
  'payments',
  'refunds',
  'runs',
  'sessions',
  'statements',
  'stops',
  'subscriptions',
  'vans',
  'write-offs',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** An endpoint or a socket frame, as access sees it. */
export interface Guarded<A extends Action = Action> {
  action: A;
  /** The record that it acts on, and the input field that holds its id. */
  on?: [kind: RecordKind, field: string];
}
