import { strings } from '.';

export const directoryText = strings('directory', {
  families: ['Families', '회원 관리'],
  family: ['Family', '회원 정보'],
  search: ['Search by child, parent or number', '학생, 보호자, 전화번호 검색'],
  enrolled: ['Enrolled', '재원'],
  owing: ['Owing', '미납'],
  former: ['Former', '퇴원'],
  none_enrolled: ['No families yet', '재원생이 없습니다'],
  hint_enrolled: [
    'A family appears here once a child enrolls at this branch.',
    '이 지점 수업을 신청한 가족이 여기에 표시됩니다.',
  ],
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
  settled: ['Nothing is owed', '미납 수강료가 없습니다'],
  noMarks: ['No attendance recorded yet', '아직 출결 기록이 없습니다'],
});
