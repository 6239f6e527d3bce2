import { inboxApi, wordNotice } from '@hoopbell/domain';

export function notify(state, parent, kind, data) {
  const notice = state.add('notices', { parent, kind, data, read: false });
  notice.id = state.notices.length;
  for (const socket of state.sockets)
    if (socket.caller === parent) socket.hear({ type: 'notice' });
}

const own = ({ notices, caller }) =>
  notices.filter(notice => notice.parent === caller).reverse();

function markRead(state, { id, andEarlier }) {
  for (const notice of own(state))
    notice.read ||= andEarlier ? notice.id <= id : notice.id === id;
}

export const noticeRoutes = [
  [
    inboxApi.notices,
    state => ({
      items: own(state).map(notice => ({
        ...notice,
        ...wordNotice(notice, state.language),
      })),
    }),
  ],
  [
    inboxApi.unread,
    state => ({ count: own(state).filter(({ read }) => !read).length }),
  ],
  [inboxApi.markRead, markRead],
];
