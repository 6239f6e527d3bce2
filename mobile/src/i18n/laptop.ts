import { strings } from '.';

export const laptopText = strings('laptop', {
  menu: ['Menu', '메뉴'],
  today: ['Today', '오늘'],
  attendance: ['Attendance', '출석'],
  shuttle: ['Shuttle', '차량'],
  children: ['Children', '원생'],
  classes: ['Classes', '수업'],
  tuition: ['Tuition', '수납'],
  makeups: ['Makeups', '보강'],
  news: ['News', '소식'],
  reports: ['Reports', '리포트'],
  branch: ['Branch', '지점 관리'],
  myFamily: ['My family', '우리 가족'],
  enroll: ['Enroll my child', '자녀 수강 신청'],
  waitingIn: ['{{name}}, {{count}} waiting', '{{name}}, {{count}}건'],
  account: ['{{duty}} · My page', '{{duty}} · 마이페이지'],

  search: ['Search', '검색'],
  find: ['Find a child', '원생 찾기'],
  findBy: ['Child, guardian or number', '학생, 보호자 또는 전화번호'],
  findHint: [
    'Part of a name, its initials, or the last four digits.',
    '이름 일부나 초성, 전화번호 뒷자리로 찾을 수 있습니다.',
  ],
  found: [
    { one: '1 child found', other: '{{count}} children found' },
    '{{count}}명을 찾았습니다',
  ],
  foundMore: [
    'The first {{shown}} of {{count}}. Type more to narrow it.',
    '{{count}}명 중 {{shown}}명입니다. 더 입력해 보세요.',
  ],
  notFound: ['No child matches that.', '해당하는 원생이 없습니다.'],
  former: ['Left', '퇴원'],
  waiting: ['Waiting', '대기'],
  entered: ['No class yet', '수업 미배정'],

  keys: ['Keys', '단축키'],
  keySearch: ['Search from anywhere', '어디서나 검색'],
  keyMenu: ['Open that entry of the menu', '메뉴 순서대로 이동'],
  keyMove: ['Move through a table', '표에서 위아래로 이동'],
  keyOpen: ['Open', '열기'],
  keyClose: ['Close', '닫기'],

  drop: ['Drop the file here', '파일을 여기에 끌어다 놓으세요'],
  dropNow: ['Let go to read it', '놓으면 바로 읽습니다'],
  dropHint: [
    'Excel or CSV. Or click to choose one.',
    '엑셀 또는 CSV 파일. 눌러서 선택해도 됩니다.',
  ],

  grade: ['Grade', '학년'],
  school: ['School', '학교'],
  time: ['Time', '시간'],
  invoices: ['Invoices', '청구 내역'],
  when: ['When', '입금 일시'],
  sender: ['Sender', '입금자'],
  purpose: ['For', '내용'],
  bookMatched: [
    'Now book the matched deposits',
    '이제 일치한 입금을 수납해 주세요',
  ],
  pickDeposit: ['Nothing here waits for you', '확인할 입금이 없습니다'],
  pickDepositHint: [
    'Choose a deposit to see what it pays, or to change it.',
    '입금을 선택하면 내용을 확인하거나 바꿀 수 있습니다.',
  ],
  readAs: ['Read as', '읽은 내용'],
  wholeFile: ['The file', '파일 전체'],
  pickRow: [
    'Choose a row to mend it or to leave it out.',
    '행을 선택하면 내용을 고치거나 등록에서 뺄 수 있습니다.',
  ],
  full: ['Full', '마감'],

  print: ['Print', '인쇄'],
  stop: ['Stop', '정류장'],
  note: ['Note', '비고'],
  on: ['On', '승차'],
  off: ['Off', '하차'],
  noHandOvers: [
    'Who must be met could not be loaded',
    '인계 정보를 불러오지 못했습니다',
  ],
  makeup: ['Makeup', '보강'],
  cantCome: ["Can't come", '결석 예정'],
});
