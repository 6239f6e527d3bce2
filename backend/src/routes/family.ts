import { familyApi } from '@hoopbell/domain';
import { editAccount } from '../services/family/account';
import {
  listDistricts,
  searchBranches,
  setBranch,
} from '../services/family/branches';
import { addChild, editChild, listChildren } from '../services/family/children';
import { deleteAccount, deleteChild } from '../services/family/deletion';
import { readHome } from '../services/family/home';
import { signUp } from '../services/family/signUp';
import { created, route } from './route';

export const familyRoutes = [
  route(familyApi.signUp, signUp, created),
  route(familyApi.branches, searchBranches),
  route(familyApi.setBranch, setBranch),
  route(familyApi.districts, listDistricts),
  route(familyApi.children, listChildren),
  route(familyApi.addChild, addChild, created),
  route(familyApi.editChild, editChild),
  route(familyApi.deleteChild, deleteChild),
  route(familyApi.home, readHome),
  route(familyApi.editAccount, editAccount),
  route(familyApi.deleteAccount, deleteAccount),
];
