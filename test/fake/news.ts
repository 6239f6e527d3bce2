import {
  displacedPins,
  excerptOf,
  isSeated,
  newsApi,
  pageOf,
  pinsOf,
  Problem,
  saidByOthers,
} from '@hoopbell/domain';
import { notify } from './notices';
import { assertAdminOf, byId, ofFamily, sortedBy } from './state';

/** Newest first. */
export const messagesIn = ({ messages }, branchId) =>
  messages.filter(message => message.branchId === branchId).reverse();

const revisionOf = messages =>
  Math.max(0, ...messages.map(message => message.revision));

const isMember = ({ enrollments }, caller, branchId) =>
  [caller.currentBranchId, caller.adminBranchId].includes(branchId) ||
  ofFamily({ caller }, enrollments).some(
    seat => isSeated(seat) && seat.academyClass.branchId === branchId,
  );

const isVisitor = (state, branchId) =>
  state.caller.adminBranchId !== branchId &&
  !ofFamily(state, state.enrollments).some(
    seat => seat.status === 'active' && seat.academyClass.branchId === branchId,
  );

export function enterRoom(state, branchId) {
  if (!isMember(state, state.caller, branchId))
    throw new Problem('not_in_room');
  return messagesIn(state, branchId);
}

function announce(state, type, message) {
  message.revision = revisionOf(state.messages) + 1;
  for (const { rooms, caller, hear } of state.sockets)
    if (
      rooms.includes(message.branchId) &&
      isMember(state, caller, message.branchId)
    )
      hear({ type, ...message });
}

export function post(state, { branchId, body, clientId = null }) {
  const { caller } = state;
  const message = state.add('messages', {
    branchId,
    body,
    clientId,
    seq: state.messages.length + 1,
    revision: 0,
    authorId: caller.id,
    authorName: caller.name,
    staff: caller.adminBranchId === branchId,
    visitor: isVisitor(state, branchId),
    pinned: false,
    pinnedAt: null,
    removedAt: null,
  });
  announce(state, 'message', message);
}

export function setPin(state, id, pinned) {
  const message = byId(state.messages, id);
  const { branchId, body } = message;
  assertAdminOf(state, branchId);
  if (pinned && !message.pinned) {
    for (const old of displacedPins(messagesIn(state, branchId)))
      setPin(state, old.id, false);
    const data = {
      branchId,
      branchName: byId(state.branches, branchId).name,
      messageId: id,
      excerpt: excerptOf(body),
    };
    for (const parent of state.parents)
      if (parent !== state.caller && isMember(state, parent, branchId))
        notify(state, parent, 'news_pinned', data);
  }
  Object.assign(message, {
    pinned,
    pinnedAt: pinned ? state.now().toISOString() : null,
  });
  announce(state, pinned ? 'pinned' : 'unpinned', message);
}

function listRooms(state) {
  const { caller } = state;
  const items = sortedBy(state.branches, branch => branch.name)
    .filter(branch => isMember(state, caller, branch.id))
    .map(({ id, name }) => {
      const messages = messagesIn(state, id);
      const unread = saidByOthers(messages, caller.id).filter(
        ({ seq }) => seq > (caller.readSeqs[id] ?? 0),
      ).length;
      return {
        branchId: id,
        name,
        unread,
        lastSeq: messages[0]?.seq ?? 0,
        muted: false,
        visitor: isVisitor(state, id),
        reports: 0,
      };
    });
  return { items, blocked: [] };
}

function history(state, { id, cursor }) {
  const messages = enterRoom(state, id);
  return {
    ...pageOf(
      messages.slice(messages.findIndex(message => message.id === cursor) + 1),
    ),
    pins: pinsOf(messages),
    revision: revisionOf(messages),
  };
}

const changes = (state, { id, since }) => ({
  items: enterRoom(state, id)
    .filter(({ revision }) => revision > Number(since))
    .sort((a, b) => a.revision - b.revision),
});

function markRead({ caller }, { id, seq }) {
  caller.readSeqs[id] = seq;
}

export const newsRoutes = [
  [newsApi.rooms, listRooms],
  [newsApi.history, history],
  [newsApi.changes, changes],
  [newsApi.markRead, markRead],
];
