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
  too_many_blocks: [
    409,
    'Your block list is full. Unblock someone first.',
    '차단 목록이 가득 찼습니다. 먼저 다른 사람의 차단을 해제해 주세요.',
  ],
} satisfies ProblemTable;
