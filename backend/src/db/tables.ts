// Generated from the migrations by `npm run generate`.

import type { Instant, NewSubscription, Stored } from "./columns";
import type { AuditAction, AuditFacts, BankLayout, ClassChoice, Collector, DeclineReason, Duty, GuardianKind, ImportChoices, ImportDraft, ImportMade, InvoiceLine, Leftover, Makeup, NextGrades, NoticeContent, RefundLine, RosterChange, RunEvent, TouchedSwitches } from "@hoopbell/domain";
import type { ColumnType } from "kysely";

export type Generated<T> = T extends ColumnType<infer S, infer I, infer U>
  ? ColumnType<S, I | undefined, U>
  : ColumnType<T, T | undefined, T>;

export type Json = JsonValue;

export type JsonArray = JsonValue[];

export type JsonObject = {
  [x: string]: JsonValue | undefined;
};

export type JsonPrimitive = boolean | number | string | null;

export type JsonValue = JsonArray | JsonObject | JsonPrimitive;

export interface AbsenceNotices {
  childId: string;
  createdAt: Instant;
  date: string;
  reason: string | null;
  sessionId: string | null;
}

export interface Academy {
  address: string | null;
  businessName: string | null;
  email: string | null;
  id: Generated<boolean>;
  phone: string | null;
  privacyOfficer: string | null;
  registrationNumber: string | null;
  representative: string | null;
}

export interface Adjustments {
  amount: number;
  createdAt: Instant;
  date: string | null;
  id: Generated<string>;
  invoiceId: string;
  kind: "adjustment" | "extra" | "write_off" | "cancelled_lesson" | "leave" | "leaving";
  reason: Generated<string>;
  recordedBy: string | null;
}

export interface Attendance {
  childId: string;
  clearedRevision: Generated<number>;
  id: Generated<string>;
  lateScan: Generated<boolean>;
  markedAt: Instant | null;
  markedBy: string | null;
  method: "manual" | "qr" | null;
  scannedAt: Instant | null;
  sessionId: string;
  shuttle: Generated<boolean>;
  shuttleRevision: Generated<number>;
  status: "present" | "absent" | "excused" | null;
  statusRevision: Generated<number>;
}

export interface AuditEntries {
  action: AuditAction;
  actorId: string | null;
  after: Stored<AuditFacts>;
  at: Instant;
  before: Stored<AuditFacts>;
  branchId: string;
  childId: string | null;
  classId: string | null;
  familyId: string | null;
  id: Generated<number>;
  invoiceId: string | null;
  origin: string | null;
  parentId: string | null;
  reason: string | null;
}

export interface BankLayouts {
  branchId: string;
  layout: Stored<BankLayout>;
  signature: string;
}

export interface BranchBars {
  branchId: string;
  createdAt: Instant;
  parentId: string;
}

export interface Branches {
  address: string | null;
  bankAccount: string | null;
  bankHolder: string | null;
  bankName: string | null;
  district: string;
  id: Generated<string>;
  name: string;
  phone: string | null;
  searchText: string;
}

export interface BranchPricing {
  branchId: string;
  dueDay: number | null;
  prorateFirstMonth: Generated<boolean>;
  refundRule: Generated<"sports_facility" | "academy">;
  siblingPercent: Generated<number>;
}

export interface CareNotes {
  allergies: string;
  childId: string;
  collectors: Stored<Collector[]>;
  conditions: string;
  healthConsentAt: Instant | null;
  healthConsentBy: string | null;
  mustBeMet: boolean | null;
  needsCheck: boolean;
  revision: number;
}

export interface ChangeRequests {
  classId: string | null;
  createdAt: Instant;
  declineReason: string | null;
  enrollmentId: string;
  firstDay: string | null;
  firstMonth: string | null;
  id: Generated<string>;
  lastMonth: string | null;
  note: string;
}

export interface ChatBlocks {
  blockedId: string;
  parentId: string;
}

export interface ChatMembers {
  branchId: string;
  parentId: string;
}

export interface ChatMessages {
  authorId: string;
  body: string;
  branchId: string;
  clientId: string | null;
  createdAt: Instant;
  id: Generated<string>;
  pinned: Generated<boolean>;
  pinnedAt: Instant | null;
  removedAt: Instant | null;
  revision: Generated<number>;
  seq: Generated<number>;
  visitor: Generated<boolean>;
  wasPinned: Generated<boolean>;
}

export interface ChatMutes {
  branchId: string;
  parentId: string;
}

export interface ChatReads {
  branchId: string;
  parentId: string;
  seq: number;
}

export interface ChatReports {
  branchId: string;
  closedAt: Instant | null;
  createdAt: Instant;
  messageId: string;
  parentId: string;
  reason: "abuse" | "spam" | "privacy" | "other";
}

export interface Children {
  birthDate: string | null;
  deletedAt: Instant | null;
  district: string;
  enteredBy: string | null;
  familyId: string;
  gender: "M" | "F" | null;
  grade: number;
  id: Generated<string>;
  name: string;
  school: string;
  schoolYear: number;
}

export interface Classes {
  active: Generated<boolean>;
  branchId: string;
  capacity: number;
  district: string | null;
  durationMin: number;
  gender: "M" | "F" | "mixed";
  gradeMax: number;
  gradeMin: number;
  id: Generated<string>;
  meetsUntil: string | null;
  monthlyFee: number;
  nextGrades: Stored<NextGrades> | null;
  scheduledThrough: string;
  startTime: string;
  title: string;
  type: "team" | "open" | "private";
  weekday: number;
}

export interface ClassNotices {
  authorId: string;
  body: string;
  childIds: string[];
  classId: string;
  createdAt: Instant;
  id: Generated<string>;
}

export interface Closures {
  branchId: string;
  credited: Generated<boolean>;
  firstDay: string;
  id: Generated<string>;
  lastDay: string;
  reason: string;
}

export interface Codes {
  channel: "sms" | "email" | null;
  expiresAt: Instant;
  givenBy: string | null;
  hash: string | null;
  parentId: string | null;
  purpose: "sign_in" | "reset" | "confirm_sms" | "confirm_email";
  requestId: string;
  resendAt: Instant | null;
  sentTo: string | null;
  subject: string;
  tries: number;
}

export interface Consents {
  givenAt: Instant;
  kind: "terms" | "guardian";
  parentId: string;
  version: string;
}

export interface Corrections {
  adjustmentId: string | null;
  createdAt: Instant;
  id: Generated<string>;
  paymentId: string | null;
  reason: string;
  recordedBy: string | null;
  refundId: string | null;
}

export interface CreditMoves {
  amount: number;
  createdAt: Instant;
  id: Generated<number>;
  invoiceId: string;
}

export interface DaysOff {
  classId: string;
  credited: Generated<boolean>;
  date: string;
  reason: string;
}

export interface DepositPayments {
  batchId: string | null;
  depositId: string;
  paymentId: string;
  statementId: string | null;
}

export interface Deposits {
  amount: number;
  balanceCheck: number | null;
  booked: Generated<boolean>;
  branchId: string;
  day: string;
  decision: "chosen" | "aside" | "held" | null;
  familyId: string | null;
  id: string;
  look: string;
  recordsSeen: Generated<number>;
  reversed: boolean;
  sender: string;
  time: string | null;
}

export interface Devices {
  createdAt: Instant;
  expiresAt: Instant;
  id: Generated<string>;
  lastSeenAt: Instant;
  name: string | null;
  parentId: string;
  usedGeneration: Generated<number>;
}

export interface DiscardedCards {
  providerRef: string;
  subscriptionId: string;
}

export interface Enrollments {
  beforeEnding: Json | null;
  branchEndMonth: string | null;
  childId: string;
  classId: string;
  cohort: number | null;
  createdAt: Instant;
  endMonth: string | null;
  firstDay: string;
  handsOver: Generated<boolean>;
  id: Generated<string>;
  imported: Generated<boolean>;
  lastDay: string | null;
  movedTo: string | null;
  newsAfter: Generated<number>;
  offered: Generated<boolean>;
  originId: string | null;
  paidIn: Generated<boolean>;
  reminded: Generated<boolean>;
  seatHeldUntil: Instant | null;
  startMonth: string;
  status: "pending" | "active" | "ended" | "cancelled";
  swappedWith: string | null;
}

export interface Families {
  branchId: string | null;
  consentAt: Instant | null;
  consentBy: string | null;
  contactName: string | null;
  contactPhone: string | null;
  createdAt: Instant;
  firstGuardianId: string | null;
  id: Generated<string>;
  mergedInto: string | null;
}

export interface FamilyContacts {
  createdAt: Instant;
  debtPhone: string | null;
  deletedAt: Instant | null;
  id: string;
  name: string;
  parentId: string | null;
  phone: string | null;
}

export interface Guardians {
  access: GuardianKind;
  createdAt: Instant;
  familyId: string;
  parentId: string;
}

export interface Imports {
  billFrom: string;
  branchId: string;
  children: Generated<number | null>;
  choices: Stored<Omit<ImportChoices, "classes">> | null;
  classChoices: Stored<ClassChoice[]>;
  committedAt: Instant | null;
  createdAt: Instant;
  createdBy: string;
  draft: Stored<ImportDraft> | null;
  enrollments: Generated<number | null>;
  families: Generated<number | null>;
  id: Generated<string>;
  leftovers: Stored<Leftover[]> | null;
  made: Stored<ImportMade> | null;
  number: Generated<number>;
  phones: string[] | null;
  undoneAt: Instant | null;
}

export interface Invitations {
  access: GuardianKind | null;
  branchId: string;
  codeHash: string;
  duty: Duty | null;
  expiresAt: Instant;
  familyId: string | null;
  id: Generated<string>;
  invitedBy: string;
  phone: string;
}

export interface Invoices {
  amount: number;
  attended: boolean | null;
  carriedFrom: string | null;
  claimedAmount: number | null;
  claimedAt: Instant | null;
  claimOpen: Generated<boolean>;
  createdAt: Instant;
  enrollmentId: string;
  graceUntil: Instant | null;
  id: Generated<string>;
  keepable: number | null;
  lines: Stored<InvoiceLine[]> | null;
  month: string;
  paidAt: Instant | null;
  paymentId: string | null;
  refundDueOn: string | null;
  refundLines: Stored<RefundLine[]> | null;
  rejectedAt: Instant | null;
  remindedOn: string | null;
  reminderStage: Generated<number>;
  reopenedAt: Instant | null;
  reportId: string | null;
  staffToldAt: Instant | null;
  status: Generated<"unpaid" | "paid" | "failed" | "refunded" | "void">;
}

export interface Leaves {
  createdAt: Instant;
  enrollmentId: string;
  firstDay: string;
  firstMonth: string;
  id: Generated<string>;
  lastDay: string;
  lastMonth: string;
  reminded: Generated<boolean>;
}

export interface LessonCredits {
  adjustmentId: string;
  invoiceId: string;
  sessionId: string;
}

export interface ListedChildren {
  birthDate: string | null;
  branchId: string;
  childId: string | null;
  deletedAt: Instant | null;
  importId: string | null;
  key: string;
  vouchedFor: string | null;
}

export interface LostDays {
  childId: string;
  mark: Json;
  rideHomeMin: number;
  sessionId: string;
  skips: Json;
  trips: Json;
}

export interface MakeupRequests {
  approvalNumber: number | null;
  childId: string;
  createdAt: Instant;
  declineReason: string | null;
  id: Generated<string>;
  missedSessionId: string;
  note: string;
  slotLost: Makeup['slotLost'];
  status: "pending" | "approved" | "declined" | "withdrawn";
  targetSessionId: string | null;
  turnedDownReason: string | null;
  turnedDownSessionId: string | null;
  withdrawnByFamily: Generated<boolean>;
  withdrawnFrom: "pending" | "approved" | null;
}

export interface Notices {
  createdAt: Instant;
  data: Stored<NoticeContent['data']>;
  familyId: string | null;
  id: Generated<number>;
  kind: NoticeContent['kind'];
  parentId: string;
  readAt: Instant | null;
}

export interface NoticeSettings {
  parentId: string;
  switches: Stored<TouchedSwitches>;
}

export interface OperatorActions {
  branchId: string | null;
  command: string;
  doneAt: Instant;
  doneBy: string;
  id: Generated<number>;
  parentId: string | null;
  reason: string | null;
}

export interface OutgoingNotices {
  household: string;
  noticeId: number;
  state: Generated<"waiting" | "addressed" | "sent">;
  topic: string;
  urgent: boolean;
}

export interface Parents {
  adminBranchId: string | null;
  authId: Generated<string>;
  birthDate: string | null;
  createdAt: Instant;
  currentBranchId: string;
  debtPhone: string | null;
  deletedAt: Instant | null;
  email: string | null;
  emailConfirmed: Generated<boolean>;
  id: Generated<string>;
  language: "en" | "ko";
  name: string;
  newsAfter: Generated<number>;
  passwordHash: string | null;
  phone: string | null;
  phoneConfirmed: Generated<boolean>;
}

export interface PastFees {
  amount: number;
  classId: string;
  endedAt: Instant;
  id: Generated<number>;
}

export interface Payments {
  amount: number;
  answeredReport: Generated<boolean>;
  backdatedTo: string | null;
  createdAt: Instant;
  declineReason: DeclineReason | null;
  id: Generated<string>;
  invoiceId: string;
  method: "card_once" | "autopay" | "bank_transfer" | "cash" | "card_terminal" | "voucher";
  newSubscription: Stored<NewSubscription> | null;
  number: Generated<number>;
  paidOn: Generated<string>;
  parentId: string | null;
  partOf: string | null;
  providerRef: string | null;
  recordedBy: string | null;
  refunded: Generated<number>;
  status: "pending" | "succeeded" | "failed";
  subscriptionId: string | null;
  surplus: Generated<boolean>;
}

export interface Places {
  childId: string;
  date: string;
  makeup: boolean;
  sessionId: string;
  unpaid: boolean;
}

export interface RefreshTokens {
  deviceId: string;
  generation: number;
  hash: string;
}

export interface Refunds {
  amount: number;
  createdAt: Instant;
  id: Generated<string>;
  invoiceId: string;
  ofPrice: number;
  paymentId: string | null;
  reason: string;
  recordedBy: string;
}

export interface Requests {
  answer: Buffer | null;
  createdAt: Instant;
  fingerprint: string | null;
  key: string;
  owner: string;
  recordId: string | null;
  sender: string | null;
  step: string;
}

export interface RestrictedNumbers {
  numberHash: string;
  parentId: string;
}

export interface RideRequests {
  declineReason: string | null;
  enrollmentId: string;
  home: boolean;
  homeStopId: string | null;
  note: string;
  toClass: boolean;
  toClassStopId: string | null;
}

export interface Rides {
  classTime: string;
  direction: "to_class" | "home";
  enrollmentId: string;
  stopId: string;
  tickedThrough: string;
  time: string;
  vanId: string;
  weekday: number;
}

export interface RideSkips {
  childId: string;
  direction: "to_class" | "home";
  sessionId: string;
}

export interface RosterEvents {
  actorId: string;
  changes: Stored<RosterChange[]>;
  createdAt: Instant;
  id: Generated<number>;
  method: "manual" | "qr";
  sessionId: string;
}

export interface RunAlerts {
  alert: string;
  runId: string;
}

export interface RunEvents {
  childId: string | null;
  event: Stored<RunEvent>;
  id: string;
  receivedAt: Instant;
  runId: string;
  sentBy: string;
}

export interface RunRiders {
  at: Instant;
  boardedAt: Instant | null;
  childId: string;
  date: string;
  direction: "to_class" | "home";
  metBy: string | null;
  notMetAt: Instant | null;
  runId: string;
  sessionId: string | null;
  state: "aboard" | "got_off" | "returned" | "no_show";
  stopId: string | null;
  time: string | null;
}

export interface Runs {
  classTime: string;
  date: string;
  direction: "to_class" | "home";
  id: Generated<string>;
  status: Generated<"planned" | "started" | "finished">;
  vanId: string;
}

export interface Sessions {
  attendanceMethod: "manual" | "qr" | null;
  cancelReason: string | null;
  classId: string;
  closureId: string | null;
  credited: Generated<boolean>;
  date: string;
  durationMin: number;
  id: Generated<string>;
  qrToken: string | null;
  startTime: string;
  status: Generated<"scheduled" | "done" | "cancelled">;
}

export interface Staff {
  branchId: string;
  duty: Duty;
  parentId: string;
}

export interface StandingLines {
  amount: number;
  createdAt: Instant;
  endedAt: Instant | null;
  enrollmentId: string;
  id: Generated<string>;
  reason: string;
}

export interface StatementRows {
  depositId: string;
  line: number;
  position: number;
  statementId: string;
}

export interface Statements {
  branchId: string;
  createdAt: Instant;
  deposits: Generated<number>;
  firstDay: string | null;
  id: Generated<string>;
  lastDay: string | null;
  number: Generated<number>;
  skippedSheets: string[];
}

export interface Stops {
  branchId: string;
  id: Generated<string>;
  name: string;
  retired: Generated<boolean>;
}

export interface Subscriptions {
  agreedAmount: number;
  cardLabel: string | null;
  carriedOver: Generated<boolean>;
  createdAt: Instant;
  enrollmentId: string;
  failureCount: Generated<number>;
  feeAgreedAt: Instant | null;
  id: Generated<string>;
  nextChargeDate: string;
  parentId: string;
  providerRef: string;
  status: "active" | "past_due" | "cancelled";
}

export interface Throttles {
  expiresAt: Instant;
  hits: Date[];
  key: string;
}

export interface Trips {
  childId: string;
  classTime: string;
  direction: "to_class" | "home";
  sessionId: string;
  stopId: string;
  time: string;
  usual: boolean;
  vanId: string;
}

export interface Vans {
  branchId: string;
  id: Generated<string>;
  name: string;
  plate: string | null;
  retired: Generated<boolean>;
  seats: number;
}

export interface Waitlist {
  childId: string;
  classId: string;
  closedAt: Instant | null;
  createdAt: Instant;
  fromMonth: string;
  outcome: "offered" | "left" | "removed" | null;
  place: Generated<number>;
}

export interface Tables {
  absenceNotices: AbsenceNotices;
  academy: Academy;
  adjustments: Adjustments;
  attendance: Attendance;
  auditEntries: AuditEntries;
  bankLayouts: BankLayouts;
  branchBars: BranchBars;
  branches: Branches;
  branchPricing: BranchPricing;
  careNotes: CareNotes;
  changeRequests: ChangeRequests;
  chatBlocks: ChatBlocks;
  chatMembers: ChatMembers;
  chatMessages: ChatMessages;
  chatMutes: ChatMutes;
  chatReads: ChatReads;
  chatReports: ChatReports;
  children: Children;
  classes: Classes;
  classNotices: ClassNotices;
  closures: Closures;
  codes: Codes;
  consents: Consents;
  corrections: Corrections;
  creditMoves: CreditMoves;
  daysOff: DaysOff;
  depositPayments: DepositPayments;
  deposits: Deposits;
  devices: Devices;
  discardedCards: DiscardedCards;
  enrollments: Enrollments;
  families: Families;
  familyContacts: FamilyContacts;
  guardians: Guardians;
  imports: Imports;
  invitations: Invitations;
  invoices: Invoices;
  leaves: Leaves;
  lessonCredits: LessonCredits;
  listedChildren: ListedChildren;
  lostDays: LostDays;
  makeupRequests: MakeupRequests;
  notices: Notices;
  noticeSettings: NoticeSettings;
  operatorActions: OperatorActions;
  outgoingNotices: OutgoingNotices;
  parents: Parents;
  pastFees: PastFees;
  payments: Payments;
  places: Places;
  refreshTokens: RefreshTokens;
  refunds: Refunds;
  requests: Requests;
  restrictedNumbers: RestrictedNumbers;
  rideRequests: RideRequests;
  rides: Rides;
  rideSkips: RideSkips;
  rosterEvents: RosterEvents;
  runAlerts: RunAlerts;
  runEvents: RunEvents;
  runRiders: RunRiders;
  runs: Runs;
  sessions: Sessions;
  staff: Staff;
  standingLines: StandingLines;
  statementRows: StatementRows;
  statements: Statements;
  stops: Stops;
  subscriptions: Subscriptions;
  throttles: Throttles;
  trips: Trips;
  vans: Vans;
  waitlist: Waitlist;
}
