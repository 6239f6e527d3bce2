import { strings } from '.';

export const rosterSaveText = strings('rosterSave', {
  unanswered: [
    'No answer came. Checking whether it was saved. Your marks are kept on this phone.',
    '응답이 없어 저장 여부를 확인하고 있습니다. 입력한 내용은 이 휴대폰에 남아 있습니다.',
  ],
  foundStored: [
    'No answer came at first, but your save was stored.',
    '응답은 받지 못했지만 저장된 것을 확인했습니다.',
  ],
  correctedSince: [
    'Someone has since changed {{names}}. The list shows their change.',
    '그 뒤에 다른 사람이 {{names}} 학생의 기록을 바꿨습니다. 바뀐 내용이 표시됩니다.',
  ],
  takenBack: [
    '{{name}}: your change is taken back. What shows now was saved by someone else.',
    '{{name}}: 내 입력을 취소했습니다. 다른 사람이 저장한 내용이 표시됩니다.',
  ],
  keptWhileCancelled: [
    'Your unsaved marks stay on this phone, in case the session is restored.',
    '저장하지 않은 내용은 휴강이 취소될 때를 위해 이 휴대폰에 남겨 둡니다.',
  ],
  departedTitle: ['No longer on this roster', '명단에서 빠진 학생'],
  departedHint: [
    'What you set for {{names}} cannot be saved, because their enrollment or makeup has changed. Nothing is saved yet.',
    '{{names}} 학생은 수강 또는 보강이 변경되어 입력한 내용을 저장할 수 없습니다. 아직 아무것도 저장되지 않았습니다.',
  ],
  saveOthers: ['Save the others', '다른 학생만 저장'],
  dropMarks: ['Remove these marks', '입력 내용 지우기'],
  leftOut: [
    'Nothing was saved for {{names}}: no longer on this roster.',
    '{{names}} 학생은 명단에서 빠져 저장하지 않았습니다.',
  ],
  othersSaved: ['The others are saved.', '다른 학생은 저장했습니다.'],
  makeupTitle: [
    { one: 'Withdraw a makeup?', other: 'Withdraw {{count}} makeups?' },
    '보강 {{count}}건을 취소할까요?',
  ],
  makeupHint: [
    'A makeup needs an absence, so this change withdraws it and tells the family. Nothing is saved yet.',
    '보강은 결석한 수업에만 받을 수 있어, 저장하면 보강이 취소되고 보호자에게 알림이 갑니다. 아직 저장되지 않았습니다.',
  ],
  makeupUndo: [
    'Marking the child absent again brings it back while the seat is free.',
    '다시 결석으로 바꾸면 자리가 남아 있는 동안 보강이 복구됩니다.',
  ],
  noSlot: ['No slot chosen yet', '보강 시간 미정'],
  saveAndWithdraw: ['Save and withdraw', '저장하고 보강 취소'],
});
