import { familiesApi } from '@hoopbell/domain';
import { deleteAccount, deleteChild } from '../flows/accounts/deletion';
import {
  quoteAccountDeletion,
  quoteChildDeletion,
} from '../flows/accounts/deletionQuote';
import { editAccount } from '../flows/accounts/editAccount';
import { signUp } from '../flows/accounts/signUp';
import { readFamily } from '../flows/familyDirectory';
import { listFamilies } from '../flows/familyList';
import { readHome } from '../flows/home';
import { setBranch } from '../services/auth/accounts';
import {
  addChild,
  editChild,
  listChildren,
} from '../services/families/children';
import { created, route } from './route';

export const familiesRoutes = [
  route(familiesApi.signUp, signUp, created),
  route(familiesApi.setBranch, setBranch),
  route(familiesApi.children, listChildren),
  route(familiesApi.addChild, addChild, created),
  route(familiesApi.editChild, editChild),
  route(familiesApi.childDeletion, quoteChildDeletion),
  route(familiesApi.deleteChild, deleteChild),
  route(familiesApi.home, readHome),
  route(familiesApi.editAccount, editAccount),
  route(familiesApi.accountDeletion, quoteAccountDeletion),
  route(familiesApi.deleteAccount, deleteAccount),
  route(familiesApi.families, listFamilies),
  route(familiesApi.family, readFamily),
];
