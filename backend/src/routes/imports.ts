import { deskApi, importsApi } from '@hoopbell/domain';
import {
  correctChild,
  correctContact,
  removeChild,
} from '../flows/children/correct';
import { addFamily, readNumberHolder } from '../flows/children/enter';
import { exportChildren, exportInvitations } from '../flows/children/files';
import { findChildren } from '../flows/children/find';
import {
  countBranchChildren,
  listBranchChildren,
} from '../flows/children/list';
import { quoteAtDesk } from '../flows/enrollment/enroll';
import { commitImport } from '../flows/imports/commit';
import { chooseInImport, uploadImport } from '../flows/imports/draft';
import { exportProblemRows, exportTemplate } from '../flows/imports/files';
import { readPreview } from '../flows/imports/preview';
import { undoImport } from '../flows/imports/undo';
import { listImports } from '../services/imports/records';
import { created, route } from './route';

export const importsRoutes = [
  route(deskApi.children, listBranchChildren),
  route(deskApi.find, findChildren),
  route(deskApi.childCounts, countBranchChildren),
  route(deskApi.childrenFile, exportChildren),
  route(deskApi.invitationsFile, exportInvitations, created),
  route(deskApi.numberHolder, readNumberHolder),
  route(deskApi.addFamily, addFamily, created),
  route(deskApi.prices, quoteAtDesk),
  route(deskApi.correctContact, correctContact),
  route(deskApi.correctChild, correctChild),
  route(deskApi.removeChild, removeChild),
  route(importsApi.upload, uploadImport, created),
  route(importsApi.preview, readPreview),
  route(importsApi.choose, chooseInImport),
  route(importsApi.commit, commitImport),
  route(importsApi.undo, undoImport),
  route(importsApi.history, listImports),
  route(importsApi.problemRows, exportProblemRows),
  route(importsApi.template, exportTemplate),
];
