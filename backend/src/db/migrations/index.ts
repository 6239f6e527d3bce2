import { accounts } from './001-accounts';
import { classes } from './002-classes';
import { attendance } from './003-attendance';
import { tuition } from './004-tuition';
import { news } from './005-news';
import { management } from './006-management';
import { operator } from './007-operator';
import { payments } from './008-payments';
import { enrollments } from './009-enrollments';
import { rosters } from './010-rosters';
import { signIn } from './011-sign-in';
import { families } from './012-families';
import { rooms } from './013-rooms';
import { seats } from './014-seats';
import { requests } from './015-requests';
import { guardiansAndStaff } from './016-guardians-and-staff';
import { invitations } from './017-invitations';
import { duties } from './018-duties';
import { browser } from './019-browser';
import { shuttle } from './020-shuttle';
import { imports } from './021-imports';
import { books } from './022-books';
import { deposits } from './023-deposits';
import { absences } from './024-absences';
import { term } from './025-term';
import { search } from './026-search';
import { swapsAndExtras } from './027-swaps-and-extras';
import { largeBranches } from './028-large-branches';
import { branchHistory } from './029-branch-history';
import { endings } from './030-endings';
import { noticeReaders } from './031-notice-readers';
import { lostDays } from './032-lost-days';

/** Applied in order of name. A released migration is never edited; add another. */
export const migrations = {
  '001-accounts': accounts,
  '002-classes': classes,
  '003-attendance': attendance,
  '004-tuition': tuition,
  '005-news': news,
  '006-management': management,
  '007-operator': operator,
  '008-payments': payments,
  '009-enrollments': enrollments,
  '010-rosters': rosters,
  '011-sign-in': signIn,
  '012-families': families,
  '013-rooms': rooms,
  '014-seats': seats,
  '015-requests': requests,
  '016-guardians-and-staff': guardiansAndStaff,
  '017-invitations': invitations,
  '018-duties': duties,
  '019-browser': browser,
  '020-shuttle': shuttle,
  '021-imports': imports,
  '022-books': books,
  '023-deposits': deposits,
  '024-absences': absences,
  '025-term': term,
  '026-search': search,
  '027-swaps-and-extras': swapsAndExtras,
  '028-large-branches': largeBranches,
  '029-branch-history': branchHistory,
  '030-endings': endings,
  '031-notice-readers': noticeReaders,
  '032-lost-days': lostDays,
};
