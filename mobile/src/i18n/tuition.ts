import { strings } from '.';

export const tuitionText = strings('tuition', {
  pay: ['Pay', '결제'],
  payOnce: ['Pay once', '한 번만 결제'],
  receipt: ['Receipt', '영수증'],
  paid: ['Payment complete', '결제가 완료되었습니다'],
  number: ['Receipt number', '영수증 번호'],
  branch: ['Branch', '지점'],
  child: ['Child', '자녀'],
  class: ['Class', '수업'],
  month: ['Month', '수강 월'],
  amount: ['Amount', '금액'],
});
