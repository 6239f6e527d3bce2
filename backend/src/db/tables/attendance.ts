import type {
  AttendanceMethod,
  Makeup,
  Mark,
  RosterChange,
  Session,
} from '@hoopbell/domain';
import type { Generated } from 'kysely';
import type { Instant, Json, RequestMark } from './columns';

export interface AttendanceTables {
  sessions: {
    id: Generated<string>;
    classId: string;
    date: string;
    startTime: string;
    durationMin: number;
    status: Generated<Session['status']>;
    cancelReason: string | null;
    attendanceMethod: AttendanceMethod | null;
    qrToken: string | null;
  };
  attendance: {
    id: Generated<string>;
    sessionId: string;
    childId: string;
    status: Mark | null;
    method: AttendanceMethod | null;
    shuttle: Generated<boolean>;
    markedBy: string | null;
    markedAt: Instant | null;
    scannedAt: Instant | null;
  };
  rosterEvents: RequestMark & {
    id: Generated<number>;
    sessionId: string;
    actorId: string;
    method: AttendanceMethod;
    changes: Json<RosterChange[]>;
    createdAt: Instant;
  };
  makeupRequests: {
    id: Generated<string>;
    childId: string;
    missedSessionId: string;
    targetSessionId: string | null;
    note: string;
    slotLost: Makeup['slotLost'];
    status: Makeup['status'];
    declineReason: string | null;
    createdAt: Instant;
  };
  places: {
    sessionId: string;
    date: string;
    childId: string;
    makeup: boolean;
    unpaid: boolean;
  };
}
