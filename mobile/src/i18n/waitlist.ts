import { strings } from '.';

export const waitlistText = strings('waitlist', {
  title: ['Waitlists', '대기자 명단'],
  menuHint: ['Who gets the next free seat', '빈자리를 기다리는 학생과 순서'],
  line: ['Waitlist', '대기자 명단'],
  waiting: ['{{count}} waiting', '대기 {{count}}명'],
  nobody: ['Nobody is waiting yet', '아직 대기자가 없습니다'],
  position: ['No. {{position}} in line', '대기 {{position}}번'],
  join: ['Join waitlist', '대기 신청'],
  joinFor: ['Join waitlist for {{title}}', '{{title}} 대기 신청'],
  joinMessage: [
    'Waiting is free. When a seat comes up for {{name}}, we hold it for seven days and tell you. Pay to keep it, or turn it down at no cost.',
    '대기는 무료입니다. {{name}} 학생 차례에 자리가 나면 7일 동안 맡아 두고 알려 드립니다. 결제하면 확정되고, 비용 없이 포기할 수도 있습니다.',
  ],
  place: ['Place in line', '대기 순번'],
  number: ['No. {{position}}', '{{position}}번'],
  earliest: ['Earliest start', '시작 가능 월'],
  fee: ['Monthly fee', '월 수강료'],
  joined: [
    '{{name}} is number {{position}} in line',
    '{{name}} 학생은 대기 {{position}}번입니다',
  ],
  leave: ['Leave the line', '대기 취소'],
  leaveFor: ['Leave the line for {{title}}', '{{title}} 대기 취소'],
  leaveMessage: [
    '{{name}} gives up place {{position}}. Joining again starts from the end, though the branch can put you back for two weeks.',
    '{{name}} 학생의 대기 {{position}}번이 취소됩니다. 다시 신청하면 맨 뒤 순번이 되며, 2주 안에는 지점에서 순번을 복구할 수 있습니다.',
  ],
  leftDone: [
    '{{name}} has left the line',
    '{{name}} 학생의 대기를 취소했습니다',
  ],
  passedOver: [
    'Passed over for now. {{reason}}',
    '지금은 배정에서 제외됩니다. {{reason}}',
  ],

  intro: [
    'A seat that comes free goes at once to the first child in line who can take it.',
    '자리가 나면 수강 가능한 첫 번째 대기자에게 바로 배정됩니다.',
  ],
  noneFull: ['No class is full', '마감된 수업이 없습니다'],
  noneFullHint: [
    'Once one is, families can wait for it from the Classes tab.',
    '정원이 차면 학부모가 수업 탭에서 대기를 신청할 수 있습니다.',
  ],
  nobodyHint: [
    'While the class is full, families join from the Classes tab, or you can add a child.',
    '정원이 찬 동안 학부모가 수업 탭에서 신청하거나 직접 추가할 수 있습니다.',
  ],
  since: ['since {{date}}', '{{date}} 신청'],
  notBefore: ['not before {{month}}', '{{month}}부터 희망'],
  up: ['Move {{name}} up', '{{name}} 순서 올리기'],
  down: ['Move {{name}} down', '{{name}} 순서 내리기'],
  remove: ['Take out of line', '대기에서 빼기'],
  removeName: ['Take {{name}} out of line', '{{name}} 대기에서 빼기'],
  removeMessage: [
    '{{name}} loses place {{position}}, and the family is told. You can put them back for two weeks.',
    '{{name}} 학생의 대기 {{position}}번을 취소하고 보호자에게 알립니다. 2주 안에는 복구할 수 있습니다.',
  ],
  lately: ['Out of the line in the last two weeks', '최근 2주 동안 빠진 학생'],
  offered: ['Seat offered', '자리 배정됨'],
  taken: ['Enrolled', '등록 완료'],
  declined: ['Seat not taken', '자리 포기'],
  left: ['Left the line', '보호자 취소'],
  removed: ['Taken out', '지점 취소'],
  putBack: ['Put back', '복구'],
  putBackName: ['Put back {{name}}', '{{name}} 복구'],
  putBackMessage: [
    '{{name}} becomes number {{position}} again, and the family is told.',
    '{{name}} 학생을 대기 {{position}}번으로 복구하고 보호자에게 알립니다.',
  ],
  seatIsFree: [
    'A seat is free, so it is offered at once.',
    '빈자리가 있어 바로 배정됩니다.',
  ],
  add: ['Add a child', '대기자 추가'],
  addName: ['Add {{name}}', '{{name}} 추가'],
  addShort: ['Add', '추가'],
  search: ['Child, parent or number', '학생·보호자 이름 또는 번호'],
  searchHint: [
    'The child goes to the end of the line, and the family is told.',
    '맨 뒤 순번으로 등록하고 보호자에게 알립니다.',
  ],
  noMatch: [
    'No child of this branch matches. Enter a new family under Children first.',
    '일치하는 학생이 없습니다. 새 가족은 원생 명단에서 먼저 등록해 주세요.',
  ],
});
