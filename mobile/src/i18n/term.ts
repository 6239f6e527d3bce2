import { strings } from '.';

export const termText = strings('term', {
  changeClass: ['Change class', '반 변경'],
  takeLeave: ['Take a leave', '휴원'],

  review: ['See what changes', '변경 내용 확인'],
  note: ['Note to the branch (optional)', '지점에 남길 말 (선택)'],
  send: ['Send request', '신청하기'],
  sent: ['Request sent to the branch', '지점에 신청했습니다'],
  approve: ['Approve', '승인'],
  askFirst: [
    'Nothing changes until the branch approves.',
    '지점에서 승인하면 적용됩니다.',
  ],

  firstDay: ['First day in the new class', '변경 시작일'],
  otherDay: ['Another day', '다른 날짜'],
  newClass: ['New class', '옮길 수업'],
  chooseClass: ['Choose a class', '수업을 선택해 주세요'],
  noClass: [
    'No other class suits {{name}} then',
    '그때 {{name}} 학생에게 맞는 다른 수업이 없습니다',
  ],
  noClassHint: [
    'Try a later day. Grades move up on 1 March.',
    '다른 날짜를 선택해 보세요. 학년은 3월 1일에 올라갑니다.',
  ],
  moveTitle: ['Move to {{title}}', '{{title}} 수업으로 변경'],
  moveMessage: [
    '{{name}} leaves {{title}}. Its attendance and invoices stay on record.',
    '{{name}} 학생의 {{title}} 출석과 수강료 기록은 그대로 남습니다.',
  ],
  confirmMove: ['Move {{name}}', '반 변경하기'],
  movedDone: [
    '{{name}} moves to {{title}}',
    '{{name}} 학생의 반을 변경했습니다',
  ],
  bySwap: [
    'Full: swap with one of its children',
    '정원 마감 · 학생끼리 맞바꾸기 가능',
  ],
  whoSwaps: [
    'Who moves to {{title}} in exchange?',
    '대신 {{title}} 수업으로 옮길 학생',
  ],
  choosePartner: ['Choose a child to swap with', '맞바꿀 학생을 선택해 주세요'],
  swap: ['Swap classes', '반 맞바꾸기'],
  swapMessage: [
    '{{name}} moves to {{title}}, and {{other}} to {{own}}. Both families are told. No seat is freed for a waitlist.',
    '{{name}} 학생은 {{title}}, {{other}} 학생은 {{own}} 수업으로 옮기며 두 가족에게 알림이 갑니다. 대기자에게 배정할 빈자리는 생기지 않습니다.',
  ],
  swapped: [
    '{{name}} and {{other}} swap classes',
    '{{name}}, {{other}} 학생의 반을 맞바꿨습니다',
  ],
  swappedBack: [
    'This was a swap, so {{name}} goes back to {{title}} too.',
    '맞바꾼 {{name}} 학생도 {{title}} 수업으로 돌아갑니다.',
  ],
  from: ['From', '시작일'],
  billedAsBefore: ['Up to {{month}}', '{{month}}까지'],
  unchanged: ['Billed as before', '기존 수강료 그대로'],
  feeFrom: ['From {{month}}', '{{month}}부터'],
  seatsAfter: ['Seats left there', '변경 후 남는 자리'],
  carried: [
    'Auto-pay goes on with the same card.',
    '자동 결제는 같은 카드로 이어집니다.',
  ],
  needs_consent: [
    'Auto-pay waits for consent to the higher fee: {{names}}.',
    '오른 수강료는 보호자가 동의한 뒤 자동 결제됩니다: {{names}}',
  ],
  rideEnds: [
    'The usual shuttle ride ends with the old class, and needs setting anew: {{names}}.',
    '기존 차량 탑승은 종료되며 새로 지정해야 합니다: {{names}}',
  ],
  staying: ['Cannot move', '옮길 수 없는 학생'],

  movesTo: [
    'Moves to {{title}} on {{date}}',
    '{{date}}부터 {{title}} 수업으로 변경',
  ],
  movedTo: [
    'Moved to {{title}} on {{date}}',
    '{{date}}에 {{title}} 수업으로 변경됨',
  ],
  movedFrom: ['Changed from {{title}}', '{{title}} 수업에서 변경'],
  autopayFollows: [
    'Auto-pay follows from {{title}}.',
    '{{title}} 자동 결제가 이어집니다.',
  ],
  undoMove: ['Undo the change', '반 변경 취소'],
  undoMoveMessage: [
    '{{name}} stays in {{title}} at its fee, with auto-pay and any shuttle ride as they were. The seat in {{other}} is given up.',
    '{{name}} 학생은 {{title}} 수업을 계속 들으며 수강료, 자동 결제, 차량은 이전과 같습니다. {{other}} 자리는 반납됩니다.',
  ],
  undoEnding: ['Undo the ending', '수강 종료 되돌리기'],
  undoEndingMessage: [
    '{{name}} is back in {{title}}, on the same terms as before. The family is told.',
    '{{name}} 학생이 {{title}} 수업을 이전과 같은 조건으로 계속 듣습니다. 학부모에게 알림이 갑니다.',
  ],
  refundWithdrawn: [
    'The refund of {{amount}} is no longer owed.',
    '환불 예정이던 {{amount}}은 취소됩니다.',
  ],
  autopayStaysOff: [
    'The ending stopped auto-pay. The family is asked to set it up again.',
    '수강 종료로 자동 결제가 해지되었습니다. 학부모에게 다시 신청하도록 안내합니다.',
  ],
  waitsAgain: [
    'The seat was offered to {{name}}, who has not paid. That offer is withdrawn, and they wait in line again. Please call the family.',
    '이 자리는 {{name}} 학생에게 안내되었고 아직 결제 전입니다. 안내가 취소되고 다시 대기하게 되니 학부모에게 연락해 주세요.',
  ],
  rideRetired: [
    "A van or stop of this child's is out of use, so set that ride anew.",
    '이용하던 차량이나 정류장이 사용 중지되었습니다. 차량 탑승을 새로 지정해 주세요.',
  ],
  endingUndone: ['The ending is undone', '수강 종료를 되돌렸습니다'],
  moveUndone: ['The change of class is undone', '반 변경을 취소했습니다'],

  firstMonth: ['First month away', '휴원 시작 월'],
  lastMonth: ['Last month away', '휴원 마지막 월'],
  noMonths: ['No month is left for a leave', '휴원할 수 있는 달이 없습니다'],
  noMonthsHint: [
    'The rest of this enrollment is on leave already.',
    '남은 수강 기간이 모두 휴원으로 등록되어 있습니다.',
  ],
  seatHeld: ['The seat is held', '자리는 그대로 유지'],
  seatHeldHint: [
    '{{name}} is off the roster and the shuttle meanwhile.',
    '휴원 중에는 출석부와 차량 명단에서 빠집니다.',
  ],
  notBilled: ['Nothing is billed', '수강료 청구 없음'],
  notBilledHint: [
    'A month that is paid already becomes credit.',
    '이미 납부한 달의 수강료는 예치금으로 적립됩니다.',
  ],
  backOn: ['Back on {{date}}', '{{date}} 복귀'],
  backOnHint: [
    'Classes and tuition resume by themselves. A reminder comes a week before.',
    '일주일 전에 알림을 드리고 수업과 청구가 자동으로 재개됩니다.',
  ],
  leaveOf: ['Leave: {{months}}', '{{months}} 휴원'],
  leaveMessage: [
    "{{name}}'s seat in {{title}} is held, and nothing is billed until {{date}}.",
    '{{name}} 학생의 {{title}} 자리는 유지되며 {{date}} 전까지 수강료가 청구되지 않습니다.',
  ],
  confirmLeave: ['Grant the leave', '휴원 처리'],
  leaveDone: ['The leave is set', '휴원 처리했습니다'],
  comeBack: ['Come back sooner', '휴원 취소·단축'],
  backIn: ['Back in', '복귀 월'],
  backMessage: [
    '{{name}} is on the roster again from {{date}}, and {{month}} is billed.',
    '{{date}}부터 {{name}} 학생이 다시 수업에 참여하며 {{month}} 수강료가 청구됩니다.',
  ],
  backByCard: ['Auto-pay resumes too.', '자동 결제도 재개됩니다.'],
  callOffLeave: ['Call off the leave', '휴원 취소'],
  confirmBack: ['Come back in {{month}}', '{{month}}에 복귀'],
  backDone: ['The leave is changed', '휴원 기간을 변경했습니다'],

  invoices: ['Invoices', '청구서'],
  billed: ['Billed', '청구액'],
  toPay: ['To pay', '납부할 금액'],
  creditGained: ['Becomes credit', '예치금 적립'],
  creditUsed: ['Taken from credit', '예치금 차감'],
  noInvoiceChanges: [
    'No invoice that has been issued changes.',
    '이미 청구된 수강료는 바뀌지 않습니다.',
  ],
  slotsLost: ['Must pick another makeup slot', '보강을 다시 잡아야 하는 학생'],
  seatsOffered: [
    'The seat goes at once to the waitlist, and cannot be taken back: {{names}}.',
    '빈자리는 대기자에게 바로 배정되며 되돌릴 수 없습니다: {{names}}',
  ],

  askedMove: [
    'Asked to move to {{title}} from {{date}}',
    '{{date}}부터 {{title}} 수업으로 변경 신청',
  ],
  askedLeave: ['Asked for a leave: {{months}}', '{{months}} 휴원 신청'],
  awaitsBranch: ['Waiting for the branch', '지점 승인 대기 중'],
  declinedFor: ['Declined: {{reason}}', '반려 사유: {{reason}}'],
  withdraw: ['Withdraw request', '신청 철회'],
  withdrawMessage: [
    'The enrollment stays as it is. You can ask again later.',
    '수강은 그대로 유지되며 나중에 다시 신청할 수 있습니다.',
  ],
  withdrawn: ['Request withdrawn', '신청을 철회했습니다'],
  dismiss: ['Got it', '확인'],
  answer: ['Answer the request', '신청 처리하기'],
  creditToReturn: ['Credit to return to leavers', '퇴원생 예치금 환불'],
  requests: ['Changes and leaves', '반 변경·휴원 신청'],
  requestsHint: ["Answer families' requests", '학부모 신청 승인과 반려'],
  noRequests: ['No requests are waiting', '처리할 신청이 없습니다'],
  noRequestsHint: [
    "To move a child or grant a leave yourself, open the family's page.",
    '직접 반을 변경하거나 휴원 처리하려면 가족 정보를 열어 주세요.',
  ],
  findFamily: ['Find a family', '가족 찾기'],
  requestGone: [
    'That request has been answered or withdrawn.',
    '그 신청은 이미 처리되었거나 철회되었습니다.',
  ],
  approveFor: ['Approve {{name}}', '{{name}} 승인'],
  decline: ['Decline', '반려'],
  declineFor: ['Decline {{name}}', '{{name}} 반려'],
  declineMessage: [
    "{{name}}'s enrollment stays as it is. The family can ask again.",
    '{{name}} 학생의 수강은 그대로 유지되며, 다시 신청할 수 있습니다.',
  ],
  declineHint: ['The family reads this.', '학부모에게 전달됩니다.'],
  declined: ['Request declined', '신청을 반려했습니다'],
  otherTerms: ['Approve with changes', '내용을 바꿔 승인'],

  offered: ['A seat from the waitlist', '대기하신 자리가 배정되었습니다'],
  offeredHint: [
    'Turning it down costs nothing, unless the child has come to class.',
    '출석하기 전에는 비용 없이 포기할 수 있습니다.',
  ],
  turnDown: ['Turn down', '자리 포기'],
  endReason: ['Reason (optional)', '사유 (선택)'],
  endReasonHint: [
    'The branch is told that you are leaving, and reads this.',
    '종료 소식과 함께 지점에 전달됩니다.',
  ],
});
