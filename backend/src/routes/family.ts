import { familyApi } from '@hoopbell/domain';
import {
  listDistricts,
  searchBranches,
  setBranch,
} from '../services/family/branches';
import { listChildren } from '../services/family/children';
import { signUp } from '../services/family/signUp';
import { created, route } from './route';

export const familyRoutes = [
  route(familyApi.signUp, signUp, created),
  route(familyApi.branches, searchBranches),
  route(familyApi.setBranch, setBranch),
  route(familyApi.districts, listDistricts),
  route(familyApi.children, listChildren),
];
