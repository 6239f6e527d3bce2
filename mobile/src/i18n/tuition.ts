import { strings } from '.';

export const tuitionText = strings('tuition', {
  pay: ['Pay', '결제'],
  view: ['View', '보기'],
  checking: ['Checking your payment', '결제 확인 중'],
  claimed: ['Transfer being confirmed', '입금 확인 중'],
  autopayFailed: ['Auto-pay failed', '자동 결제 실패'],
  seatHeld: ['Seat held until {{date}}', '{{date}}까지 자리 보관'],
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
