import { strings } from '.';

export const impactText = strings('impact', {
  clashes: [
    'Due in two classes at once: {{names}}. They stay enrolled in both, so talk to the families.',
    '수업 시간이 겹치는 학생: {{names}}. 두 수업 모두 수강이 유지되니 학부모와 상의해 주세요.',
  ],
  leftWithoutClass: [
    'Due to move here, and left with no class: {{names}}. Later lessons are refunded or not billed, unless another class gives them. Afterwards, call the family and use Change class on its page.',
    '이 수업으로 옮길 예정이어서 들을 수업이 없어지는 학생: {{names}}. 다른 수업으로 옮기지 않으면 그 이후 수강료는 환불하거나 청구하지 않습니다. 폐강한 뒤 보호자와 상의해 가족 정보에서 반을 변경해 주세요.',
  ],
  inClassUntil: [
    '{{name}} (in {{title}} until {{date}})',
    '{{name}}({{title}} {{date}}까지)',
  ],
  movesCalledOff: [
    'Were to move here, and stay in their class',
    '반 변경이 취소되어 기존 반에 남는 학생',
  ],
  pickedUp: [
    'Already picked up by the van: {{names}}. Their rides home stay; call the families to agree on a time.',
    '이미 등원 차량에 탄 학생: {{names}}. 하원 차량 배정은 유지되니 보호자와 귀가 시간을 상의해 주세요.',
  ],
  seatsOffered: ['Get a seat from the waitlist', '자리가 배정되는 대기자'],
  otherBranch: ['at another branch', '다른 지점 수업'],
  refundsDue: ['Refunds due', '환불할 금액'],
  refundsDueHint: [
    'Payment status lists these until you record the refund.',
    '환불을 기록할 때까지 수납 현황에 표시됩니다.',
  ],
  creditsGiven: ['Credited: {{total}}', '수강료 차감: {{total}}'],
  creditsTakenBack: ['Credit taken back: {{total}}', '차감 취소: {{total}}'],
  showAll: ['Show all {{count}}', '{{count}}건 모두 보기'],
  stillOwed: ['Stays owed', '그대로 남는 미납액'],
  invoicesLowered: ['Unpaid invoices lowered to', '미납 청구의 인하 후 금액'],
  invoicesWithdrawn: ['Invoices withdrawn', '취소되는 청구'],
  enrollmentsEnded: ['Enrollments that end', '수강 종료'],
  consentsNeeded: [
    'Auto-pay waits for the parent to agree',
    '학부모 동의 후 자동 결제',
  ],
  slotsLost: ['Makeups that need another slot', '보강 시간 재선택'],
  makeupsWithdrawn: ['Makeups withdrawn', '보강 철회'],
  ridesCleared: ['Shuttle rides cleared', '차량 이용 취소'],
  ridesOutdated: [
    'Usual rides to check afterwards',
    '시간을 다시 확인할 차량 배정',
  ],
  marksCleared: ['Marks cleared', '지워지는 결석·인정 결석'],
  sessionsCancelled: ['Cancelled on the new day', '바뀐 요일의 휴강'],
  sessionsBackOn: ['Cancelled weeks that now meet', '휴강이 풀려 수업하는 주'],
});
