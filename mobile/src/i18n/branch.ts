import { strings } from '.';

export const branchText = strings('branch', {
  timetable: ['Timetable', '시간표'],
  classesHint: ['Add, edit or retire a class', '수업 개설, 수정, 폐강'],
  closuresHint: ['Cancel a session or close days', '휴강과 휴관일 등록'],
  members: ['Members', '회원'],
  tuition: ['Tuition', '수납'],
  paymentsHint: ['Who has paid, and who owes', '수업별 납부와 미납 확인'],
  makeupsHint: ['Approve or decline requests', '보강 신청 승인과 반려'],
  running: ['Branch', '지점'],
  shuttleHint: ["Today's riders, by session", '오늘 수업별 차량 이용 학생'],
  reportsHint: ['Check them, and act', '소식방 신고 확인과 조치'],
  details: ['Branch details', '지점 정보'],
  detailsHint: ['Phone, address, bank account', '전화번호, 주소, 입금 계좌'],
  more: ['More', '더보기'],
  moreHint: [
    'Staff, prices, vans, waitlists and the rest',
    '직원, 수강료 정책, 차량, 대기자 등',
  ],
  noAccount: ['Add your bank account', '입금 계좌를 등록해 주세요'],
  noAccountHint: [
    'Families cannot pay by transfer until you do.',
    '계좌를 등록해야 계좌 이체로 수강료를 받을 수 있습니다.',
  ],
  contact: ['Contact', '연락처'],
  phone: ['Phone', '전화번호'],
  address: ['Address', '주소'],
  bank: ['Bank account for tuition', '수강료 입금 계좌'],
  bankName: ['Bank', '은행'],
  bankAccount: ['Account number', '계좌번호'],
  bankHolder: ['Account holder', '예금주'],
  bankHint: [
    'Families see this account when they pay. Check each digit against your bankbook. The owner and every manager are told of a change.',
    '학부모 결제 화면에 표시되는 계좌입니다. 통장과 같은지 꼭 확인해 주세요. 변경하면 대표와 모든 지점장에게 알림이 갑니다.',
  ],
  detailsSaved: ['Branch details saved', '지점 정보를 저장했습니다'],
});
