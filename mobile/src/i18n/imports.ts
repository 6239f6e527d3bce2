import { strings } from '.';

export const importsText = strings('imports', {
  title: ['Import children', '엑셀로 일괄 등록'],
  heroLabel: ['xlsx · xls · CSV', 'xlsx · xls · CSV'],
  heroTitle: ['Bring the list you have', '쓰던 명단 그대로'],
  heroDetail: [
    'Columns can be in any order. You see every row before anything changes.',
    '열 순서는 상관없습니다. 등록하기 전에 모든 행을 미리 확인할 수 있습니다.',
  ],
  needs: ['What the list needs', '필요한 항목'],
  optional: [
    'Also read, if there: {{names}}.',
    '있으면 함께 등록됩니다: {{names}}',
  ],
  limits: [
    'Up to {{megabytes}} MB and {{rows}} rows. The file itself is not kept.',
    '{{megabytes}}MB, {{rows}}행까지 가능하며 파일 자체는 보관하지 않습니다.',
  ],
  template: ['Template', '양식 받기'],
  chooseFile: ['Choose a file', '파일 선택'],
  otherFile: ['Choose another file', '다른 파일 선택'],
  unfinished: ['A list that you were checking', '확인하던 명단'],
  resume: ['Go on with it', '이어서 확인'],
  earlier: ['Earlier imports', '지난 일괄 등록'],
  childCount: [
    { one: '1 child', other: '{{count}} children' },
    '학생 {{count}}명',
  ],
  enrollmentCount: [
    { one: '1 enrollment', other: '{{count}} enrollments' },
    '수강 {{count}}건',
  ],
  madeOn: ['{{time}} · billed from {{month}}', '{{time}} · {{month}}부터 청구'],
  wasUndone: ['Undone', '취소됨'],

  preview: ['Check the list', '명단 확인'],
  previewHint: [
    {
      one: '1 row · nothing is imported yet',
      other: '{{count}} rows · nothing is imported yet',
    },
    '{{count}}행 · 아직 등록 전입니다',
  ],
  new: ['New', '신규'],
  known: ['Known', '이미 등록'],
  problem: ['Problem', '확인 필요'],
  toSettle: ['Settle these first', '먼저 확인해 주세요'],
  columnsMissing: [
    'Pick the column for: {{names}}',
    '열을 지정해 주세요: {{names}}',
  ],
  columnsMissingHint: [
    'No header was recognised as that.',
    '제목만으로는 찾지 못했습니다.',
  ],
  whichClass: ['Which class is “{{name}}”?', '‘{{name}}’ 수업 연결'],
  rowCount: [{ one: '1 row', other: '{{count}} rows' }, '{{count}}행'],
  seatsShort: [
    {
      one: '{{title}} is 1 seat short',
      other: '{{title}} is {{count}} seats short',
    },
    '{{title}} 정원 {{count}}명 부족',
  ],
  seatsShortHint: [
    'Raise its capacity to take them all.',
    '정원을 늘리면 모두 등록할 수 있습니다.',
  ],
  gradeFromBirth: [
    'Where there is no grade, work it out from the birth year',
    '학년이 없으면 출생 연도로 계산',
  ],
  numberFromAbove: [
    'A row with no guardian is a brother or sister of the row above',
    '보호자가 비어 있는 행은 바로 윗행의 형제자매로 처리',
  ],
  rows: ['Rows', '명단'],
  row: ['Row {{line}}', '{{line}}행'],
  column: ['Column {{column}}: ', '열 {{column}}: '],
  noName: ['No name', '이름 없음'],
  noRows: ['There are no such rows.', '해당하는 행이 없습니다.'],
  columns: ['Columns', '열 지정'],
  readAs: ['Read as: {{names}}', '연결: {{names}}'],
  goesToAccount: [
    "Goes to {{name}}'s account.",
    '{{name}} 님의 계정에 등록됩니다.',
  ],
  keptFromAccount: [
    '{{name}} has an account with this number. Tap if it is the same family.',
    '{{name}} 님이 이 번호로 가입했습니다. 같은 가족이면 눌러서 연결하세요.',
  ],
  allRead: ['Every column is read.', '모든 열을 읽었습니다.'],
  notRead: ['Not read: {{names}}', '읽지 않은 열: {{names}}'],
  sheetsSkipped: [
    'These sheets are hidden or hold no list, and were not read: {{names}}',
    '숨겨져 있거나 명단이 없어 읽지 않은 시트: {{names}}',
  ],
  download: [
    { one: 'Download 1 problem row', other: 'Download {{count}} problem rows' },
    '확인 필요 {{count}}행 내려받기',
  ],
  importRows: [
    { one: 'Import 1 new row', other: 'Import {{count}} new rows' },
    '신규 {{count}}행 등록하기',
  ],
  nothingNew: ['Nothing new to import', '새로 등록할 행이 없습니다'],

  columnsHint: [
    'Tap a column to say what it holds.',
    '열을 눌러 어떤 항목인지 지정하세요.',
  ],
  unread: ['Not read', '읽지 않음'],
  readAgain: ['Read the file this way', '이대로 다시 읽기'],
  classHint: [
    'Or tick the class or classes that it stands for. The choice is remembered for your next file.',
    '이미 있는 수업이라면 모두 선택하세요. 다음 파일에도 그대로 적용됩니다.',
  ],
  createClass: ['Create this class', '이 이름으로 수업 개설'],
  noClass: ['No class: add the children only', '수업 없이 학생만 등록'],
  chooseOne: ['Tick at least one', '하나 이상 선택하세요'],
  allFields: ['Show the other fields', '다른 항목도 보기'],
  asNew: ['Add as a new child anyway', '다른 학생으로 새로 등록'],
  leaveOut: ['Leave this row out', '이 행은 등록하지 않음'],

  confirmTitle: ['Import these?', '등록할까요?'],
  confirmMessage: [
    'The children are on their rosters from today.',
    '오늘부터 출석부에 표시됩니다.',
  ],
  families: ['Families', '가족'],
  children: ['Children', '학생'],
  enrollments: ['Enrollments', '수강'],
  billFrom: ['First month to bill', '청구 시작 월'],
  billsNow: [
    '{{month}} is billed at once: {{amount}} in fees, before any discount.',
    '{{month}} 수강료 {{amount}}(할인 전)이 지금 청구됩니다.',
  ],
  billsLater: [
    'Nothing is billed until 1 {{month}}. Fees then come to {{amount}} a month, before any discount.',
    '{{month}} 1일부터 매월 {{amount}}(할인 전)이 청구됩니다. 그 전에는 청구되지 않습니다.',
  ],
  withoutClass: [
    {
      one: '1 child has no class, and will be on no roster.',
      other: '{{count}} children have no class, and will be on no roster.',
    },
    '{{count}}명은 수업이 없어 출석부에 표시되지 않습니다.',
  ],
  leftBehind: [
    {
      one: '1 row with a problem is left out.',
      other: '{{count}} rows with a problem are left out.',
    },
    '확인이 필요한 {{count}}행은 제외됩니다.',
  ],
  consent: [
    "By importing, you record that these guardians have consented to the academy keeping their families' details.",
    '등록하면 이 보호자들에게 개인정보 수집·이용 동의를 받은 것으로 기록됩니다.',
  ],
  import: ['Import', '등록'],

  done: ['They are in', '등록했습니다'],
  doneHint: [
    'Rosters and tuition work from now on. Families can join whenever they like.',
    '바로 출석과 수납을 관리할 수 있습니다. 보호자는 언제든 초대하면 됩니다.',
  ],
  seeChildren: ['See the children', '원생 명단 보기'],
  undo: ['Undo', '등록 취소'],
  undoOf: ['Undo the import of {{time}}', '{{time}} 일괄 등록 취소'],
  undoTitle: ['Undo this import?', '일괄 등록을 취소할까요?'],
  undoMessage: [
    'This removes {{made}}, and their invoices. Invitations to the families that it made stop working.',
    '{{made}}과 청구서가 삭제됩니다. 이때 등록된 가족에게 보낸 초대도 취소됩니다.',
  ],
  undoConfirm: ['Undo the import', '일괄 등록 취소'],
  undone: ['The import is undone', '일괄 등록을 취소했습니다'],
});
