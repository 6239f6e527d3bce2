import { strings } from '.';

export const newsText = strings('news', {
  reconnecting: ['reconnecting…', '다시 연결하는 중…'],
  switchRoom: ['Switch room', '소식방 바꾸기'],
  newCount: [
    { one: '1 new message', other: '{{count}} new messages' },
    '새 메시지 {{count}}개',
  ],
  allRead: ['All read', '모두 읽음'],
  message: ['Message', '메시지'],
  messages: ['Messages', '메시지'],
  empty: ['No news yet', '아직 소식이 없습니다'],
  emptyHint: [
    "The branch's news will appear here. You can ask a question below.",
    '지점 소식이 여기에 올라옵니다. 궁금한 점은 아래에 남겨 주세요.',
  ],
  emptyStaffHint: [
    'Write to your families below. Tap a message to pin it to the top.',
    '학부모님께 첫 소식을 전해 보세요. 메시지를 누르면 공지로 고정할 수 있습니다.',
  ],
  earlier: ['Earlier messages', '이전 메시지'],
  toNewest: ['Go to the newest message', '최근 메시지로 이동'],
  newFromHere: ['New messages', '여기부터 새 메시지'],
  staff: ['Staff', '운영진'],
  wasRemoved: ['This message was removed', '삭제된 메시지입니다'],

  write: ['Write a message', '메시지 입력'],
  send: ['Send', '보내기'],
  sending: ['Sending…', '보내는 중…'],
  notSent: ['Not sent', '전송 실패'],
  discard: ['Delete', '삭제'],
  share: ['Share or copy', '공유 또는 복사'],

  pinned: ['Pinned', '공지'],
  pinnedCount: [
    { one: 'Pinned', other: '{{count}} pinned' },
    '공지 {{count}}개',
  ],
  pinnedNews: ['Pinned news', '공지'],
  pin: ['Pin to the top', '공지로 고정'],
  pinHint: ['Every family gets a notice', '모든 학부모에게 알림이 갑니다'],
  replacesPin: [
    'Unpins the oldest: “{{text}}”',
    '가장 오래된 공지가 내려갑니다: “{{text}}”',
  ],
  pinDone: ['Pinned to the top', '공지로 고정했습니다'],
  unpin: ['Unpin', '공지 내리기'],
  unpinDone: ['Unpinned', '공지를 내렸습니다'],

  report: ['Report this message', '메시지 신고'],
  reportHint: [
    "The branch's staff will review it. Nobody sees who reported it.",
    '지점 운영진이 확인합니다. 신고한 사람은 공개되지 않습니다.',
  ],
  abuse: ['Abuse or harassment', '욕설·비방'],
  spam: ['Spam or advertising', '도배·광고'],
  privacy: ['Personal information', '개인정보 노출'],
  other: ['Something else', '기타'],
  chooseReason: ['Choose a reason', '사유를 선택해 주세요'],
  sendReport: ['Send report', '신고하기'],
  reportDone: ['Reported to the staff', '신고가 접수되었습니다'],

  block: ['Block', '차단'],
  blockTitle: ['Block {{name}}', '{{name}} 님 차단'],
  blockWarning: [
    'You will no longer see their messages, and they are not told. You can unblock them at the top of News.',
    '이 회원의 메시지가 보이지 않게 되며, 상대방에게는 알리지 않습니다. 소식 화면 위쪽에서 차단을 해제할 수 있습니다.',
  ],
  blockDone: ['{{name}} is blocked', '{{name}} 님을 차단했습니다'],
  blockedMembers: ['Blocked members', '차단한 회원'],
  blockedHint: [
    'Their messages are hidden from you alone.',
    '차단한 회원의 메시지는 나에게만 보이지 않습니다.',
  ],
  unblock: ['Unblock', '차단 해제'],
  unblocked: ['Unblocked', '차단을 해제했습니다'],

  reports: ['Reports', '신고 관리'],
  reportCount: [
    { one: '1 report · {{reasons}}', other: '{{count}} reports · {{reasons}}' },
    '신고 {{count}}건 · {{reasons}}',
  ],
  noReports: ['Nothing to review', '확인할 신고가 없습니다'],
  noReportsHint: [
    'When a parent reports a message, it appears here and you get a notice.',
    '학부모가 메시지를 신고하면 알림과 함께 여기에 표시됩니다.',
  ],
  keep: ['Keep', '유지'],
  keepDone: ['The message stays', '메시지를 그대로 둡니다'],
  remove: ['Remove', '삭제'],
  removeTitle: ['Remove this message', '메시지 삭제'],
  removeWarning: [
    'Its text is erased for everyone. This cannot be undone.',
    '모든 회원의 화면에서 삭제되며 되돌릴 수 없습니다.',
  ],
  removeDone: ['Message removed', '메시지를 삭제했습니다'],
  mute: ['Mute', '쓰기 제한'],
  muted: ['Muted', '제한 중'],
  muteTitle: ['Mute {{name}}', '{{name}} 님 쓰기 제한'],
  muteWarning: [
    'They can still read this room, but cannot write until you unmute them under Reports.',
    '신고 관리에서 제한을 해제할 때까지 이 소식방을 읽을 수만 있습니다.',
  ],
  muteDone: ['{{name}} is muted', '{{name}} 님의 글쓰기를 제한했습니다'],
  mutedMembers: ['Muted members', '쓰기 제한 회원'],
  noMuted: ['Nobody is muted', '제한된 회원이 없습니다'],
  noMutedHint: [
    'To mute someone, tap one of their messages in News.',
    '소식에서 메시지를 누르면 작성자의 글쓰기를 제한할 수 있습니다.',
  ],
  unmute: ['Unmute', '제한 해제'],
  unmuteDone: ['They can write again', '제한을 해제했습니다'],
});
