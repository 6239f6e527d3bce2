import { makeupsApi } from '@hoopbell/domain';
import {
  askAnotherSlot,
  reconsiderSlot,
} from '../services/makeups/anotherSlot';
import { approveMakeup, declineMakeup } from '../services/makeups/decide';
import { listBranchMakeups, listMakeups } from '../services/makeups/lists';
import {
  changeSlot,
  listSlots,
  requestMakeup,
} from '../services/makeups/request';
import { listUnrequested } from '../services/makeups/unrequested';
import { withdrawMakeup } from '../services/makeups/withdraw';
import { created, route } from './route';

export const makeupsRoutes = [
  route(makeupsApi.unrequested, listUnrequested),
  route(makeupsApi.list, listMakeups),
  route(makeupsApi.slots, listSlots),
  route(makeupsApi.request, requestMakeup, created),
  route(makeupsApi.changeSlot, changeSlot),
  route(makeupsApi.ofBranch, listBranchMakeups),
  route(makeupsApi.approve, approveMakeup),
  route(makeupsApi.decline, declineMakeup),
  route(makeupsApi.withdraw, withdrawMakeup),
  route(makeupsApi.askAnotherSlot, askAnotherSlot),
  route(makeupsApi.reconsiderSlot, reconsiderSlot),
];
