import { academyApi, branchesApi } from '@hoopbell/domain';
import { removeBranch } from '../flows/staff/removeBranch';
import { editAcademy, readAcademy } from '../services/branches/academy';
import { editDetails, readDetails } from '../services/branches/details';
import { addBranch, renameBranch } from '../services/branches/names';
import { listDistricts, searchBranches } from '../services/branches/search';
import { created, route } from './route';

export const branchesRoutes = [
  route(branchesApi.branches, searchBranches),
  route(branchesApi.districts, listDistricts),
  route(branchesApi.details, readDetails),
  route(branchesApi.editDetails, editDetails),
  route(branchesApi.add, addBranch, created),
  route(branchesApi.rename, renameBranch),
  route(branchesApi.remove, removeBranch),
  route(academyApi.details, readAcademy),
  route(academyApi.editDetails, editAcademy),
];
