import { reportReasonWords } from '@hoopbell/domain';
import { strings } from '.';

export const newsText = strings('news', {
  reconnecting: ['reconnecting…', '다시 연결하는 중…'],
  switchRoom: ['Switch room', '소식방 바꾸기'],
  newCount: [
    { one: '1 new message', other: '{{count}} new messages' },
    '새 메시지 {{count}}개',
  ],
  withCount: ['{{label}}, {{count}} new', '{{label}}, 새 항목 {{count}}개'],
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

  visitor: ['Visitor', '방문자'],
  audience: [
    'Families, staff and visitors can read this room.',
    '이 소식방은 학부모와 운영진, 방문자가 볼 수 있습니다.',
  ],
  writingAsVisitor: [
    "You are a visitor, so parents' names and earlier messages are hidden.",
    '방문자에게는 학부모의 이름과 이전 메시지가 가려집니다.',
  ],
  whoReads: ['Who can read this room', '소식방 공개 범위'],
  youVisit: [
    "You are a visitor until your child's enrollment here is paid. What you write is marked Visitor.",
    '이 지점에서 수강 신청과 납부를 마칠 때까지는 방문자입니다. 내가 쓴 메시지에는 방문자 표시가 붙습니다.',
  ],
  members: ['Enrolled families and staff', '수강 중인 학부모와 운영진'],
  membersRead: [
    'They see every message and who wrote it.',
    '모든 메시지와 작성자 이름을 볼 수 있습니다.',
  ],
  visitorsRead: [
    "Anyone who chooses this branch. They see pins, staff's messages and what is posted after they came, with parents' names masked.",
    '이 지점을 선택한 누구나입니다. 공지와 운영진 메시지, 들어온 뒤의 메시지만 볼 수 있고, 학부모 이름은 이*영처럼 가려집니다.',
  ],
  roomClosed: ['You are not in this room', '이 소식방에 들어갈 수 없습니다'],
  roomClosedAt: [
    'You are not in the {{branch}} room',
    '{{branch}} 소식방에 들어갈 수 없습니다',
  ],
  roomLeft: [
    'Choose that branch again to read its news.',
    '해당 지점을 다시 선택하면 소식을 볼 수 있습니다.',
  ],
  chooseBranch: ['Choose a branch', '지점 선택'],
  callBranch: ['Call the branch', '지점에 전화'],
  openRoom: ['Open the {{branch}} room', '{{branch}} 소식방 열기'],

  write: ['Write a message', '메시지 입력'],
  send: ['Send', '보내기'],
  sending: ['Sending…', '보내는 중…'],
  notSent: ['Not sent', '전송 실패'],
  retryAll: ['Retry all', '모두 다시 보내기'],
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
  noLongerPinned: ['This is no longer pinned.', '지금은 내려간 공지입니다.'],
  unpinDone: ['Unpinned', '공지를 내렸습니다'],

  report: ['Report this message', '메시지 신고'],
  reportHint: [
    "The branch's staff will review it. Nobody sees who reported it.",
    '지점 운영진이 확인합니다. 신고한 사람은 공개되지 않습니다.',
  ],
  ...reportReasonWords,
  chooseReason: ['Choose a reason', '사유를 선택해 주세요'],
  sendReport: ['Send report', '신고하기'],
  reportDone: ['Reported to the staff', '신고가 접수되었습니다'],

  block: ['Block', '차단'],
  blockTitle: ['Block {{name}}', '{{name}} 님 차단'],
  blockWarning: [
    'You will no longer see their messages, unless staff pin one, and they are not told. You can unblock them at the top of News.',
    '공지로 고정된 것을 빼고 이 회원의 메시지가 보이지 않게 되며, 상대방에게는 알리지 않습니다. 소식 화면 위쪽에서 차단을 해제할 수 있습니다.',
  ],
  blockDone: ['{{name}} is blocked', '{{name}} 님을 차단했습니다'],
  blockedMembers: ['Blocked members', '차단한 회원'],
  blockedHint: [
    'Their messages are hidden from you alone.',
    '차단한 회원의 메시지는 나에게만 보이지 않습니다.',
  ],
  unblock: ['Unblock', '차단 해제'],
  unblocked: ['Unblocked', '차단을 해제했습니다'],

  reports: ['Reported messages', '신고 관리'],
  reportCount: [
    { one: '1 report · {{reasons}}', other: '{{count}} reports · {{reasons}}' },
    '신고 {{count}}건 · {{reasons}}',
  ],
  reported: ['Reported', '신고 접수'],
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
  removed: ['Removed', '삭제 내역'],
  removedMessage: ['Removed message', '삭제된 메시지'],
  writtenAt: ['Written {{time}}', '{{time}} 작성'],
  seeAuthor: ['See author', '작성자 보기'],
  authorLeft: [
    'Its author has deleted their account.',
    '작성자가 탈퇴했습니다.',
  ],
  noRemoved: ['Nothing was removed', '삭제한 메시지가 없습니다'],
  noRemovedHint: [
    "When you remove a parent's message, its author is listed here.",
    '학부모의 메시지를 삭제하면 작성자가 여기에 표시됩니다.',
  ],
  mute: ['Mute', '쓰기 제한'],
  muteTitle: ['Mute {{name}}', '{{name}} 님 쓰기 제한'],
  muteWarning: [
    'They can still read this room, but cannot write until you unmute them under Reports.',
    '신고 관리에서 제한을 해제할 때까지 이 소식방을 읽을 수만 있습니다.',
  ],
  muteDone: ['{{name}} is muted', '{{name}} 님의 글쓰기를 제한했습니다'],
  mutedMembers: ['Muted members', '쓰기 제한'],
  noMuted: ['Nobody is muted', '제한된 회원이 없습니다'],
  noMutedHint: [
    'To mute someone, tap one of their messages in News.',
    '소식에서 메시지를 누르면 작성자의 글쓰기를 제한할 수 있습니다.',
  ],
  unmute: ['Unmute', '제한 해제'],
  unmuteTitle: ['Unmute {{name}}', '{{name}} 님 쓰기 제한 해제'],
  unmuteWarning: [
    'They will be able to write in this room again.',
    '이 소식방에 다시 글을 쓸 수 있게 됩니다.',
  ],
  unmuteDone: ['They can write again', '제한을 해제했습니다'],
});
