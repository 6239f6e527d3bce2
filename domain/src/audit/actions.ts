/** What a manager can narrow the log to. */
export const AUDIT_TOPICS = [
  'money',
  'enrollments',
  'families',
  'staff',
  'accounts',
  'branch',
  'viewed',
  'exported',
] as const;
export type AuditTopic = (typeof AUDIT_TOPICS)[number];

/** What the log records: each action's topic, English and Korean. The names are stored, so none is ever renamed. */
export const AUDIT_ACTIONS = {
  'payment.recorded': ['money', 'Payment recorded', '수납 기록'],
  'payment.undone': ['money', 'Payment undone', '수납 기록 취소'],
  'refund.recorded': ['money', 'Refund recorded', '환불 기록'],
  'refund.undone': ['money', 'Refund undone', '환불 기록 취소'],
  'writeOff.recorded': ['money', 'Debt written off', '결손 처리'],
  'writeOff.undone': ['money', 'Write-off undone', '결손 처리 취소'],
  'transfer.rejected': ['money', 'Reported transfer not found', '미입금 처리'],
  'invoice.adjusted': ['money', 'Invoice adjusted', '청구 금액 조정'],
  'adjustment.undone': ['money', 'Adjustment undone', '금액 조정 취소'],
  'refundDue.changed': ['money', 'Refund owed changed', '환불 예정 금액 변경'],
  'refund.credited': ['money', 'Refund kept as credit', '예치금 전환'],
  'credit.undone': ['money', 'Credit made a refund again', '예치금 전환 취소'],
  'standingLine.changed': [
    'money',
    'Monthly discount or extra changed',
    '매월 할인·추가 변경',
  ],
  'deposits.booked': ['money', 'Deposits booked', '입금 일괄 수납'],
  'deposits.undone': [
    'money',
    'Booking of deposits undone',
    '입금 일괄 수납 취소',
  ],
  'deposit.matched': ['money', 'Deposit matched by hand', '입금 직접 연결'],
  'deposit.setAside': ['money', 'Deposit set aside', '입금 제외'],
  'deposit.reopened': ['money', 'Deposit opened again', '입금 다시 확인'],
  'fee.changed': ['money', 'Class fee changed', '수강료 변경'],
  'pricing.changed': ['money', 'Prices changed', '수강료 정책 변경'],

  'enrollment.made': ['enrollments', 'Enrolled', '수강 등록'],
  'enrollment.changed': ['enrollments', 'Enrollment changed', '수강 변경'],
  'enrollment.ended': ['enrollments', 'Enrollment ended', '수강 종료'],
  'ending.undone': ['enrollments', 'Ending undone', '수강 종료 되돌림'],
  'enrollment.moved': ['enrollments', 'Class changed', '반 변경'],
  'move.undone': ['enrollments', 'Change of class undone', '반 변경 취소'],
  'leave.granted': ['enrollments', 'Leave granted', '휴원 처리'],
  'leave.shortened': ['enrollments', 'Leave cut short', '휴원 취소·단축'],
  'seat.offered': [
    'enrollments',
    'Seat given from the waitlist',
    '대기자 자리 배정',
  ],
  'waitlist.changed': ['enrollments', 'Waitlist changed', '대기자 명단 변경'],

  'family.added': ['families', 'Family added', '가족 등록'],
  'family.edited': ['families', 'Family details corrected', '가족 정보 수정'],
  'child.removed': ['families', 'Child removed', '원생 삭제'],
  'import.committed': ['families', 'Children imported', '원생 일괄 등록'],
  'import.undone': ['families', 'Import undone', '일괄 등록 취소'],
  'guardian.invited': ['families', 'Guardian invited', '보호자 초대'],
  'guardian.uninvited': ['families', 'Invitation revoked', '보호자 초대 취소'],
  'guardian.added': ['families', 'Guardian added', '보호자 추가'],
  'guardian.changed': ['families', 'Access changed', '보호자 권한 변경'],
  'guardian.removed': ['families', 'Guardian removed', '보호자 해제'],

  'staff.invited': ['staff', 'Staff invited', '직원 초대'],
  'staff.uninvited': ['staff', 'Invitation revoked', '직원 초대 취소'],
  'duty.granted': ['staff', 'Duty given', '직원 등록'],
  'duty.changed': ['staff', 'Duty changed', '직책 변경'],
  'duty.removed': ['staff', 'Removed from the staff', '직원 해제'],

  'account.recovered': ['accounts', 'Reset code given', '재설정 인증번호 발급'],
  'number.freed': ['accounts', 'Number freed', '휴대폰 번호 연결 해제'],
  'number.claimed': [
    'accounts',
    'Number freed by code',
    '문자 인증으로 번호 해제',
  ],
  'number.corrected': ['accounts', 'Number corrected', '휴대폰 번호 정정'],

  'bankAccount.changed': ['branch', 'Bank account changed', '입금 계좌 변경'],
  'branch.added': ['branch', 'Branch added', '지점 추가'],
  'branch.renamed': ['branch', 'Branch renamed', '지점 이름 변경'],
  'branch.removed': ['branch', 'Branch removed', '지점 삭제'],

  'family.opened': ['viewed', "Family's page opened", '가족 정보 열람'],
  'careNote.opened': ['viewed', 'Care note opened', '돌봄 메모 열람'],
  'careNotes.downloaded': [
    'viewed',
    "The day's care notes saved to a device",
    '돌봄 메모 기기 저장',
  ],

  'tuition.exported': ['exported', 'Tuition exported', '수납 현황 내보내기'],
  'cashBook.exported': [
    'exported',
    'Money in and out exported',
    '입출금 장부 내보내기',
  ],
  'yearStatement.exported': [
    'exported',
    "Year's statement exported",
    '교육비 납입 내역서 발급',
  ],
  'children.exported': ['exported', 'Children exported', '원생 명단 내보내기'],
  'invitations.exported': [
    'exported',
    'Invitations exported',
    '초대 문자 내보내기',
  ],
  'report.exported': ['exported', 'Report exported', '운영 리포트 내보내기'],
  'riders.shared': ['exported', "Driver's list shared", '차량 명단 공유'],
  'runs.exported': ['exported', 'Van record exported', '운행 기록 내보내기'],
} as const satisfies Record<string, [AuditTopic, string, string]>;

export type AuditAction = keyof typeof AUDIT_ACTIONS;

export const topicOf = (action: AuditAction) => AUDIT_ACTIONS[action][0];
