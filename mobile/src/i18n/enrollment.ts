import { strings } from '.';

export const enrollmentText = strings('enrollment', {
  classType: ['Class type', '수업 종류'],
  enroll: ['Enroll', '수강 신청'],
  enrollIn: ['Enroll in {{title}}', '{{title}} 수강 신청'],
  enrollAndPay: ['Enroll and pay', '신청하고 결제하기'],
  seatsLeft: [
    { one: '1 seat left', other: '{{count}} seats left' },
    '{{count}}자리 남음',
  ],
  perMonth: ['/ month', '/ 월'],
  startMonth: ['Start month', '시작 월'],
  monthlyFee: ['Monthly fee', '월 수강료'],
  noClasses: ['No classes at this branch', '이 지점에는 수업이 없습니다'],
  noClassesHint: [
    'Try another class type or branch.',
    '다른 수업 종류나 지점을 확인해 보세요.',
  ],
});
