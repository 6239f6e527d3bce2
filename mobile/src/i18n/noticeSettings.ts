import { strings } from './index';

export const noticeSettingsText = strings('noticeSettings', {
  title: ['Texts and e-mails', '문자·이메일 알림'],
  menuHint: ['What reaches you outside the app', '앱을 열지 않아도 받을 알림'],
  by_sms: ['Sent by text', '문자로 받습니다'],
  by_email: ['Sent by e-mail', '이메일로 받습니다'],
  unconfirmed: ['Nothing can be sent yet', '아직 받을 수 없습니다'],
  unconfirmedHint: [
    'We only write to an address that you have confirmed.',
    '인증을 마친 연락처로만 보내 드립니다.',
  ],
  noProvider: [
    'The academy sends no texts or e-mails. Every notice is under the bell.',
    '아카데미에서 문자와 이메일을 보내지 않습니다. 모든 알림은 앱의 알림함에서 확인해 주세요.',
  ],
  topics: ['Send me', '받을 알림'],
  schedule: ['Class changes', '수업 변경'],
  scheduleHint: [
    'A class or makeup is cancelled or moved',
    '휴강, 시간 변경, 보강 일정 변경',
  ],
  seats: ['Seats', '수강 자리'],
  seatsHint: [
    'A seat is offered, or is about to lapse',
    '대기하던 자리 배정, 결제 기한 임박',
  ],
  tuition: ['Tuition', '수강료'],
  tuitionHint: ['It is due, or a payment failed', '납부 안내, 결제 실패'],
  shuttle: ['Shuttle', '차량'],
  shuttleHint: [
    'Your child was not at the stop',
    '자녀가 승차 장소에 나오지 않았을 때',
  ],
  staffShuttleHint: [
    'Safety alerts: a child is unaccounted for, or a run is overdue',
    '안전 알림: 학생 소재 미확인, 운행 미시작·미종료',
  ],
  classNotices: ['Class notices', '반 공지'],
  classNoticesHint: [
    "The coach writes to your child's class",
    '코치가 자녀의 반에 보내는 공지',
  ],
  family: ['Other guardians', '다른 보호자'],
  ownCopy: ['Always send me a copy', '나에게도 항상 보내기'],
  ownCopyHint: [
    'Otherwise a family gets one message, sent to the first guardian who has it turned on.',
    '끄면 알림을 켜 둔 첫 번째 보호자 한 분에게만 보냅니다.',
  ],
  quiet: [
    'From {{from}} to {{until}} we send only what cannot wait. Every notice is also under the bell.',
    '{{from}}부터 {{until}}까지는 급한 알림만 보냅니다. 모든 알림은 앱의 알림함에도 표시됩니다.',
  ],
  saved: ['Saved', '저장했습니다'],
});
