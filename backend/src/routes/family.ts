import { familyApi } from '@hoopbell/domain';
import { searchBranches } from '../services/family/branches';
import { listChildren } from '../services/family/children';
import { signUp } from '../services/family/signUp';
import { created, route } from './route';

export const familyRoutes = [
  route(familyApi.signUp, signUp, created),
  route(familyApi.branches, searchBranches),
  route(familyApi.children, listChildren),
];
