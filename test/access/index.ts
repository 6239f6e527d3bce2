import { attendanceAccess } from './attendance';
import { authAccess } from './auth';
import { familyAccess } from './family';
import { inboxAccess } from './inbox';
import { makeupsAccess } from './makeups';
import { managementAccess } from './management';
import { newsAccess } from './news';
import { tuitionAccess } from './tuition';

/** Every route, with who may call it and a valid input for it. */
export const accessTable = {
  ...attendanceAccess,
  ...authAccess,
  ...familyAccess,
  ...tuitionAccess,
  ...managementAccess,
  ...inboxAccess,
  ...newsAccess,
  ...makeupsAccess,
};
