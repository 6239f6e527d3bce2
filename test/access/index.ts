import { absencesAccess } from './absences';
import { attendanceAccess } from './attendance';
import { authAccess } from './auth';
import { booksAccess } from './books';
import { classesAccess } from './classes';
import { depositsAccess } from './deposits';
import { familiesAccess } from './families';
import { guardiansAccess } from './guardians';
import { importsAccess } from './imports';
import { inboxAccess } from './inbox';
import { makeupsAccess } from './makeups';
import { newsAccess } from './news';
import { reportsAccess } from './reports';
import { shuttleAccess } from './shuttle';
import { staffAccess } from './staff';
import { termAccess } from './term';
import { tuitionAccess } from './tuition';

/** Every route, with who may call it and a valid input for it. */
export const accessTable = {
  ...attendanceAccess,
  ...absencesAccess,
  ...authAccess,
  ...familiesAccess,
  ...importsAccess,
  ...guardiansAccess,
  ...tuitionAccess,
  ...booksAccess,
  ...depositsAccess,
  ...classesAccess,
  ...termAccess,
  ...inboxAccess,
  ...newsAccess,
  ...makeupsAccess,
  ...shuttleAccess,
  ...staffAccess,
  ...reportsAccess,
};
