import type { ProblemTable } from '../core/problems';

export const newsProblems = {
  not_in_room: [
    403,
    "This room is for the branch's families and staff.",
    '이 지점의 학부모와 운영진만 이용할 수 있습니다.',
  ],
  join_first: [
    409,
    'Join a room before sending a message.',
    '소식방에 입장한 뒤 메시지를 보내 주세요.',
  ],
  muted: [
    403,
    'The branch has muted you. You can read, but not write.',
    '운영진이 글쓰기를 제한했습니다. 읽기만 할 수 있습니다.',
  ],
  own_message: [409, 'This is your own message.', '내가 쓴 메시지입니다.'],
  staff_always_heard: [
    409,
    'Staff cannot be blocked or muted.',
    '운영진은 차단하거나 글쓰기를 제한할 수 없습니다.',
  ],
  pins_changed: [
    409,
    'The pins have changed. Check which one would give way, and pin again.',
    '그 사이 공지가 바뀌었습니다. 내려갈 공지를 확인하고 다시 고정해 주세요.',
  ],
  more_reports: [
    409,
    'More reports have come in. Read them before you decide.',
    '그 사이 신고가 더 접수되었습니다. 확인한 뒤 다시 결정해 주세요.',
  ],
  too_many_blocks: [
    409,
    'Your block list is full. Unblock someone first.',
    '차단 목록이 가득 찼습니다. 먼저 다른 사람의 차단을 해제해 주세요.',
  ],
} satisfies ProblemTable;
