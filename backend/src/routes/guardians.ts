import { guardiansApi } from '@hoopbell/domain';
import {
  leaveFamily,
  quoteRemoval,
  removeGuardian,
  setAccess,
} from '../flows/guardians/manage';
import { readSchedule } from '../flows/guardians/schedule';
import { listOwnFamilies } from '../services/families/guardians';
import { route } from './route';

export const guardiansRoutes = [
  route(guardiansApi.families, listOwnFamilies),
  route(guardiansApi.leave, leaveFamily),
  route(guardiansApi.schedule, readSchedule),
  route(guardiansApi.removal, quoteRemoval),
  route(guardiansApi.remove, removeGuardian),
  route(guardiansApi.setAccess, setAccess),
];
