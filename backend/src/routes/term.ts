import { changesApi, marchApi, waitlistApi } from '@hoopbell/domain';
import {
  readUndoEndingEffects,
  undoEnding,
} from '../flows/enrollment/undoEnding';
import { endLeave, readEndLeaveEffects } from '../flows/term/comeBack';
import { grantLeave, readLeaveEffects } from '../flows/term/leave';
import {
  moveClass,
  readClassMoveEffects,
  readClassUndoEffects,
  readSchoolYear,
  setGrades,
  undoClassMove,
} from '../flows/term/march';
import { moveEnrollment, readMoveEffects } from '../flows/term/move';
import { listMoveOptions } from '../flows/term/movers';
import {
  askForLeave,
  askToMove,
  declineChangeRequest,
  listChangeRequests,
  withdrawChangeRequest,
} from '../flows/term/requests';
import { listSwapOptions } from '../flows/term/swap';
import { readUndoMoveEffects, undoMove } from '../flows/term/undoMove';
import { joinLine, leaveLine, placeInLine } from '../flows/term/waitlist';
import {
  listCandidates,
  listLines,
  listOwnPlaces,
  readLine,
} from '../flows/term/waitlistReads';
import { created, route } from './route';

export const termRoutes = [
  route(waitlistApi.join, joinLine, created),
  route(waitlistApi.leave, leaveLine),
  route(waitlistApi.own, listOwnPlaces),
  route(waitlistApi.ofBranch, listLines),
  route(waitlistApi.line, readLine),
  route(waitlistApi.candidates, listCandidates),
  route(waitlistApi.place, placeInLine),

  route(changesApi.moveOptions, listMoveOptions),
  route(changesApi.swapOptions, listSwapOptions),
  route(changesApi.moveEffects, readMoveEffects),
  route(changesApi.move, moveEnrollment),
  route(changesApi.undoMoveEffects, readUndoMoveEffects),
  route(changesApi.undoMove, undoMove),
  route(changesApi.undoEndingEffects, readUndoEndingEffects),
  route(changesApi.undoEnding, undoEnding),
  route(changesApi.leaveEffects, readLeaveEffects),
  route(changesApi.grantLeave, grantLeave, created),
  route(changesApi.endLeaveEffects, readEndLeaveEffects),
  route(changesApi.endLeave, endLeave),
  route(changesApi.askToMove, askToMove, created),
  route(changesApi.askForLeave, askForLeave, created),
  route(changesApi.withdrawRequest, withdrawChangeRequest),
  route(changesApi.declineRequest, declineChangeRequest),
  route(changesApi.requests, listChangeRequests),

  route(marchApi.plan, readSchoolYear),
  route(marchApi.moveEffects, readClassMoveEffects),
  route(marchApi.move, moveClass),
  route(marchApi.undoMovesEffects, readClassUndoEffects),
  route(marchApi.undoMoves, undoClassMove),
  route(marchApi.setGrades, setGrades),
];
