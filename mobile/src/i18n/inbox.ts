import { strings } from '.';

export const inboxText = strings('inbox', {
  notices: ['Notices', '알림'],
  unread: ['Notices, {{count}} unread', '알림, 읽지 않은 알림 {{count}}개'],
  new: ['New', '새 알림'],
  empty: ['No notices yet', '아직 알림이 없습니다'],
  emptyHint: [
    'Attendance, makeups and word from your branch will show up here.',
    '출석, 보강, 지점의 안내와 소식을 여기에서 알려 드립니다.',
  ],
  alertsOff: [
    'Alerts are off, so new notices show only on the bell. You can turn them on in Settings.',
    '알림 권한이 꺼져 있어 새 알림은 앱 안에서만 표시됩니다. 설정에서 켤 수 있습니다.',
  ],
  fromNotice: ['From your notice', '알림 받은 내역'],
  otherRecords: ['Others', '그 밖의 내역'],
  recordGone: [
    'This is no longer on the list.',
    '지금은 목록에 없는 내역입니다.',
  ],
  staffOnly: [
    'That screen is for administrators.',
    '관리자만 볼 수 있는 화면입니다.',
  ],
});
