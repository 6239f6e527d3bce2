import { makeupsApi } from '@hoopbell/domain';
import { approveMakeup, declineMakeup } from '../services/makeups/decide';
import { listBranchMakeups, listMakeups } from '../services/makeups/lists';
import {
  changeSlot,
  listSlots,
  requestMakeup,
} from '../services/makeups/request';
import { created, route } from './route';

export const makeupsRoutes = [
  route(makeupsApi.list, listMakeups),
  route(makeupsApi.slots, listSlots),
  route(makeupsApi.request, requestMakeup, created),
  route(makeupsApi.changeSlot, changeSlot),
  route(makeupsApi.ofBranch, listBranchMakeups),
  route(makeupsApi.approve, approveMakeup),
  route(makeupsApi.decline, declineMakeup),
];
