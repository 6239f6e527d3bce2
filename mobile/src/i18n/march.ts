import { strings } from '.';

export const marchText = strings('march', {
  title: ['New school year', '새 학년 반 편성'],
  menuHint: [
    'Who outgrows their class on 1 March',
    '3월 1일에 대상 학년을 넘는 학생',
  ],
  on: ['On {{date}}', '{{date}} 기준'],
  outgrow: [
    {
      one: '1 child outgrows their class',
      other: '{{count}} children outgrow their class',
    },
    '반 편성이 필요한 학생 {{count}}명',
  ],
  outgrowHint: [
    'They keep their seats until you move them or raise the grades.',
    '반을 옮기거나 대상 학년을 올리기 전까지 수강은 유지됩니다.',
  ],
  allFit: ['Every child fits their class', '모든 학생이 대상 학년에 맞습니다'],
  allFitHint: [
    'From January, this shows who will outgrow theirs in March.',
    '1월부터는 3월에 대상 학년을 넘는 학생이 여기에 표시됩니다.',
  ],
  toSettle: ['To settle', '편성할 수업'],
  settled: ['Settled', '편성 완료'],
  count: [
    '{{outgrown}} of {{all}} outgrow it',
    '{{all}}명 중 {{outgrown}}명 학년 초과',
  ],
  children: ['Outgrowing it', '대상 학년을 넘는 학생'],
  suitable: ['Suits: {{classes}}', '추천: {{classes}}'],
  withSeats: ['{{title}} ({{count}} free)', '{{title}}({{count}}자리)'],
  noneSuits: ['No Team or Open class suits', '맞는 팀·오픈 수업이 없습니다'],
  finishes: [
    'Finishes school. End the enrollment',
    '졸업 대상입니다. 수강을 종료해 주세요',
  ],
  unpaid: [
    'Can move once the first month is paid',
    '첫 수강료 결제 후 옮길 수 있습니다',
  ],
  gone: ['This class has been retired', '폐강된 수업입니다'],
  goneHint: [
    'Go back to see the others.',
    '이전 화면에서 다른 수업을 확인해 주세요.',
  ],

  raise: ['Raise grades', '학년 올리기'],
  raiseMessage: [
    'From {{date}}, {{title}} takes these grades. Everyone keeps their seat, time and fee.',
    '{{date}}부터 {{title}}의 대상 학년이 바뀝니다. 자리, 시간, 수강료는 그대로입니다.',
  ],
  grades: ['Grades', '대상 학년'],
  movesUp: [
    'The class moves up with its children',
    '학생들과 함께 학년을 올립니다',
  ],
  widens: ['Younger children can still join', '저학년도 계속 받습니다'],
  fitAgain: ['Fit again: {{names}}', '그대로 수강: {{names}}'],
  raised: ['The grades are raised', '대상 학년을 올렸습니다'],

  undoRaise: ['Back to {{grades}}', '되돌리기 ({{grades}})'],
  raiseUndone: ['The grades are as before', '대상 학년을 되돌렸습니다'],

  move: ['Move children', '반 옮기기'],
  moveMessage: [
    'They change class on {{date}}, and their families are told.',
    '{{date}}부터 반이 바뀌며 보호자에게 알림이 갑니다.',
  ],
  who: ['Who moves', '옮길 학생'],
  outgrown: ['Outgrowing ({{count}})', '학년 초과 {{count}}명'],
  everyone: ['Everyone ({{count}})', '전체 {{count}}명'],
  suitsCount: ['Suits {{suited}} of {{all}}', '{{all}}명 중 {{suited}}명 가능'],
  tooFew: [
    'Too few seats: {{left}} for {{needed}}',
    '{{needed}}자리 필요, {{left}}자리 남음',
  ],
  noTarget: [
    'No class suits them and has the seats. Move them one by one, add seats or a class, or raise the grades of this one.',
    '학년과 자리가 모두 맞는 수업이 없습니다. 한 명씩 옮기거나, 정원·수업을 늘리거나, 이 수업의 학년을 올려 주세요.',
  ],
  confirmMove: [
    { one: 'Move 1 child', other: 'Move {{count}} children' },
    '{{count}}명 옮기기',
  ],
  movedDone: ['The children are moved', '반을 옮겼습니다'],
  moving: [
    { one: '1 child changes class', other: '{{count}} children change class' },
    '반 변경 {{count}}명',
  ],
  undoMoves: ['Undo these changes', '반 변경 모두 취소'],
  undoMessage: [
    'They stay in {{title}} at its fee, and their families are told.',
    '{{title}} 수업과 수강료가 그대로 유지되며 보호자에게 알림이 갑니다.',
  ],
  movesUndone: [
    'The changes of class are undone',
    '반 변경을 모두 취소했습니다',
  ],
});
