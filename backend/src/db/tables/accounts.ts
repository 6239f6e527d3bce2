import type {
  Channel,
  Child,
  Language,
  NoticeContent,
  Parent,
} from '@hoopbell/domain';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export type CodePurpose = 'sign_in' | 'reset' | `confirm_${Channel}`;

export interface AccountTables {
  branches: {
    id: Generated<string>;
    name: string;
    district: string;
    searchText: string;
    phone: string | null;
    address: string | null;
    bankName: string | null;
    bankAccount: string | null;
    bankHolder: string | null;
  };
  parents: {
    id: Generated<string>;
    authId: Generated<string>;
    name: string;
    phone: string | null;
    email: string | null;
    phoneConfirmed: Generated<boolean>;
    emailConfirmed: Generated<boolean>;
    birthDate: string | null;
    passwordHash: string | null;
    language: Language;
    currentBranchId: string;
    role: Generated<Parent['role']>;
    adminBranchId: string | null;
    createdAt: Instant;
    deletedAt: Instant | null;
  };
  consents: {
    parentId: string;
    kind: 'terms' | 'guardian';
    version: string;
    givenAt: Instant;
  };
  children: Omit<Child, 'id'> & {
    id: Generated<string>;
    deletedAt: Instant | null;
  };
  devices: {
    id: Generated<string>;
    parentId: string;
    name: string | null;
    usedGeneration: Generated<number>;
    createdAt: Instant;
    lastSeenAt: Instant;
    expiresAt: Instant;
  };
  refreshTokens: { hash: string; deviceId: string; generation: number };
  codes: {
    parentId: string;
    purpose: CodePurpose;
    requestId: string;
    channel: Channel;
    sentTo: string;
    hash: string | null;
    tries: number;
    expiresAt: Instant;
  };
  throttles: { key: string; hits: Date[]; expiresAt: Instant };
  notices: {
    id: Generated<number>;
    parentId: string;
    kind: NoticeContent['kind'];
    data: Json<NoticeContent['data']>;
    createdAt: Instant;
    readAt: Instant | null;
  };
}
