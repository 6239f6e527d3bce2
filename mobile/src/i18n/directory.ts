import { strings } from '.';

export const directoryText = strings('directory', {
  family: ['Family', '회원 정보'],
  search: ['Search by child, parent or number', '학생, 보호자, 전화번호 검색'],
  enrolled: ['Enrolled', '재원'],
  owing: ['Owing', '미납'],
  former: ['Former', '퇴원'],
  none_owing: ['Nothing is owed', '미납 회원이 없습니다'],
  hint_owing: [
    'A family appears here while it has an unpaid invoice.',
    '미납 수강료가 있는 가족이 여기에 표시됩니다.',
  ],
  none_former: ['No former families', '퇴원생이 없습니다'],
  hint_former: [
    'A family moves here when its last enrollment ends.',
    '수강이 모두 끝난 가족이 여기에 표시됩니다.',
  ],
  none_matching: ['No family matches', '검색 결과가 없습니다'],
  hint_matching: [
    'Try part of a name, the last four digits, or another tab.',
    '이름 일부나 초성, 전화번호 뒷자리로 검색하거나 다른 탭을 확인해 보세요.',
  ],
  owes: ['Owes {{amount}}', '미납 {{amount}}'],
  deleted: ['Deleted account', '탈퇴 회원'],
  callNumber: ['Call this number', '이 번호로 전화'],
  keptToCollect: [
    "The child's name and this number are kept only to collect what is owed. They are erased once it is paid or written off.",
    '학생 이름과 연락처는 미납 수강료 정산을 위해서만 보관되며, 정산이 끝나면 파기됩니다.',
  ],
  barred: [
    'Barred: this account cannot enroll here or enter the room.',
    '이용 제한 중인 회원입니다. 수강 신청과 소식방을 이용할 수 없습니다.',
  ],
  settled: ['Nothing is owed', '미납 수강료가 없습니다'],
  noMarks: ['No attendance recorded yet', '아직 출결 기록이 없습니다'],
});
