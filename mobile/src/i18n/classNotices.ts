import { strings } from './index';

export const classNoticesText = strings('classNotices', {
  title: ['Class notices', '반 공지'],
  menuHint: [
    'Write to one class, and see who has read it',
    '반별 공지 보내기와 읽음 확인',
  ],
  none: ['No class notices yet', '보낸 반 공지가 없습니다'],
  noneHint: [
    'Tell the families of one class what to bring, or what has changed.',
    '준비물이나 변경 사항을 한 반의 학부모에게만 알릴 수 있습니다.',
  ],
  write: ['Write a notice', '공지 쓰기'],
  writeToClass: ['Write to this class', '이 반에 공지 쓰기'],
  readOf: [
    '{{read}} of {{families}} read',
    '{{families}}가정 중 {{read}}가정 읽음',
  ],
  noClasses: ['No class has children yet', '수강생이 있는 수업이 없습니다'],
  noClassesHint: [
    'You can write to a class once a child is enrolled in it.',
    '수강생이 생기면 공지를 보낼 수 있습니다.',
  ],
  to: ['Which class?', '어느 반에 보낼까요?'],
  change: ['Change', '변경'],

  families: [{ one: '1 family', other: '{{count}} families' }, '{{count}}가정'],
  body: ['Notice', '공지 내용'],
  limit: ['Up to {{limit}} characters.', '{{limit}}자까지 쓸 수 있습니다.'],
  effect: [
    'Families get it in the app, and by text or e-mail where they can be reached.',
    '앱 알림으로 전달되며, 연락처를 인증한 가정에는 문자나 이메일로도 보냅니다.',
  ],
  withoutAccount: [
    {
      one: '1 family has no account and will not get it. You will see its number next.',
      other:
        '{{count}} families have no account and will not get it. You will see their numbers next.',
    },
    '{{count}}가정은 앱에 가입하지 않아 받을 수 없습니다. 보낸 뒤 연락처를 보여 드립니다.',
  ],
  urgent: ['It cannot wait until morning', '아침까지 기다릴 수 없는 공지'],
  urgentHint: [
    'Otherwise texts and e-mails go at {{until}}.',
    '선택하지 않으면 문자와 이메일은 {{until}}에 발송됩니다.',
  ],
  send: [
    { one: 'Send to 1 family', other: 'Send to {{count}} families' },
    '{{count}}가정에 보내기',
  ],
  sent: ['The notice is sent', '공지를 보냈습니다'],
  no_account: ['No account', '미가입'],
  unread: ['Not read', '안 읽음'],
  read: ['Read', '읽음'],
  messaged: ['Text or e-mail sent', '문자·이메일 발송됨'],
  withdraw: ['Withdraw this notice', '공지 회수'],
  withdrawTitle: ['Withdraw this notice?', '공지를 회수할까요?'],
  withdrawEffect: [
    "It leaves every family's inbox. Texts and e-mails that have gone out cannot be called back, so send a correction if it matters.",
    '모든 가정의 알림함에서 사라집니다. 이미 발송된 문자와 이메일은 회수할 수 없으니, 필요하면 정정 공지를 보내 주세요.',
  ],
  confirmWithdraw: ['Withdraw', '회수'],
  withdrawn: ['The notice is withdrawn', '공지를 회수했습니다'],
});
