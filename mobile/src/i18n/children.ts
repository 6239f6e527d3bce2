import { strings } from '.';

export const childrenText = strings('children', {
  title: ['Children', '원생 명단'],
  menuHint: ['Find, add, import, invite', '회원 검색, 신규 등록, 앱 초대'],
  count: [{ one: '1 child', other: '{{count}} children' }, '{{count}}명'],
  addFamily: ['Add a family', '신규 등록'],
  import: ['Import', '엑셀 등록'],
  export: ['Export this list', '명단 내보내기'],
  class: ['Class', '수업'],
  allClasses: ['All classes', '전체 수업'],
  noClass: ['No class yet', '수업 미배정'],
  child: ['Child', '학생'],
  empty: ['No children yet', '등록된 원생이 없습니다'],
  emptyHint: [
    'Import the spreadsheet that you keep already, or add a family. Nobody needs the app first.',
    '쓰던 엑셀 명단을 그대로 올리거나 직접 등록하세요. 보호자가 앱에 가입하지 않아도 됩니다.',
  ],
  noMatch: ['No child matches', '해당하는 원생이 없습니다'],
  noMatchHint: [
    'Try part of a name or the last four digits, or clear the filters. A child who has left is under Former, or on the page of a brother or sister who stays.',
    '이름 일부나 초성, 전화번호 뒷자리로 검색하거나 필터를 해제해 보세요. 그만둔 학생은 퇴원 탭에, 형제가 다니고 있으면 그 가족 화면에 있습니다.',
  ],

  invite: ['Invite', '초대'],
  inviteAgain: ['Resend', '재전송'],
  inviteFamilyOf: ["Invite {{name}}'s family", '{{name}} 보호자 초대'],
  inviteAgainOf: ["Resend to {{name}}'s family", '{{name}} 보호자에게 재전송'],
  notJoined: [
    'This family has not joined',
    '아직 앱에 가입하지 않은 가족입니다',
  ],
  notJoinedHint: [
    'It gets no notices until it does. The invitation goes to its own number.',
    '가입 전에는 알림을 받지 못합니다. 초대 문자는 등록된 번호로 보냅니다.',
  ],
  textInvitation: ['Text the invitation', '초대 문자 보내기'],
  inviteAll: ['Invite all', '단체 초대'],
  inviteAllMessage: [
    "You get a spreadsheet of numbers and messages for your bulk-texting site. Each message has that family's own link, which works for {{days}} days.",
    '단체 문자 사이트에 올릴 번호와 메시지를 엑셀로 만듭니다. 메시지마다 그 가족만의 링크가 들어 있으며 {{days}}일 동안 유효합니다.',
  ],
  whom: ['Whom to invite', '초대 대상'],
  onlyNew: ['Not invited yet', '아직 초대하지 않은 가족'],
  everyone: ['All who have not joined', '가입하지 않은 모든 가족'],
  everyoneHint: [
    'The links sent before stop working.',
    '전에 보낸 링크는 쓸 수 없게 됩니다.',
  ],
  families: [{ one: '1 family', other: '{{count}} families' }, '{{count}}가정'],
  exportInvitations: ['Export invitations', '초대 문자 내보내기'],
  invitationsMade: [
    {
      one: '1 invitation is ready to send',
      other: '{{count}} invitations are ready to send',
    },
    '초대 문자 {{count}}건을 만들었습니다',
  ],

  phone: ["Guardian's mobile", '보호자 휴대폰 번호'],
  guardianName: ["Guardian's name (optional)", '보호자 이름 (선택)'],
  childName: ["Child's name", '학생 이름'],
  nthChild: ['Child {{number}}', '학생 {{number}}'],
  removeNth: ['Remove child {{number}}', '학생 {{number}} 빼기'],
  moreDetails: [
    'Add birth date, gender and school',
    '생년월일, 성별, 학교도 입력',
  ],
  addSibling: ['Add a sibling', '형제자매 추가'],
  consent: [
    "The guardian has consented to our keeping the family's details",
    '보호자에게 개인정보 수집·이용 동의를 받았습니다',
  ],
  toClasses: ['Save and choose a class', '저장하고 수업 선택'],
  knownNumber: [
    'This is the number of {{who}}. The children are added to that family.',
    '{{who}} 님의 번호입니다. 이 가족에 학생이 추가됩니다.',
  ],
  accountHasNumber: [
    '{{who}} has signed up with this number, which is not confirmed. Is it the same family?',
    '{{who}} 님이 이 번호로 가입했지만 인증되지 않은 번호입니다. 같은 가족인가요?',
  ],
  sharesFamily: [
    'This is the number of {{who}}, who shares a family with {{others}}. Is the child in that family?',
    '{{who}} 님의 번호이며, {{others}} 님과 가족을 함께 이용 중입니다. 그 가족의 학생인가요?',
  ],
  othersSeeToo: [
    'That account and {{others}} see the child at once.',
    '그 계정과 {{others}} 님이 학생을 바로 볼 수 있습니다.',
  ],
  othersDoNotSee: [
    'The child goes in a separate family, which {{others}} cannot see.',
    '별도의 가족으로 등록하며, {{others}} 님에게는 보이지 않습니다.',
  ],
  sameFamily: ['Same family', '같은 가족입니다'],
  sameFamilyHint: [
    'That account sees the child and their tuition at once.',
    '그 계정에서 학생과 수강료를 바로 볼 수 있습니다.',
  ],
  notSure: ['No, or not sure', '아니거나 잘 모르겠습니다'],
  notSureHint: [
    'The family is kept apart until it accepts an invitation.',
    '초대를 수락할 때까지 별도의 가족으로 둡니다.',
  ],

  enrollTitle: ['Enroll at the desk', '수강 등록'],
  chooseClass: ['Choose a class', '수업 선택'],
  enroll: ['Enroll', '수강 등록'],
  enrollChild: ['Enroll {{name}}', '{{name}} 수강 등록'],
  showUnfit: [
    {
      one: 'Show 1 more that does not fit',
      other: 'Show {{count}} more that do not fit',
    },
    '조건이 맞지 않는 수업 {{count}}개 보기',
  ],
  noneFits: [
    'No other class fits {{name}} from {{month}}.',
    '{{name}} 학생이 {{month}}에 새로 등록할 수 있는 수업이 없습니다.',
  ],
  noClasses: ['This branch has no classes yet', '아직 개설된 수업이 없습니다'],
  noClassesHint: [
    'The child is saved. Open a class to enroll them.',
    '학생은 저장되었습니다. 수업을 개설한 뒤 등록하세요.',
  ],
  collect: [
    'Record {{amount}} for {{month}}',
    '{{month}} 수강료 {{amount}} 수납',
  ],
  heldUntil: ['Seat held until {{time}}', '{{time}}까지 자리 유지'],
  needsTitle: ['One more thing', '추가 정보 입력'],
  needsMessage: [
    'To enroll {{name}} in {{title}}, its rule needs this.',
    '{{name}} 학생을 {{title}} 수업에 등록하려면 아래 정보가 필요합니다.',
  ],

  correct: ['Correct', '정보 수정'],
  correctChild: ["Correct {{name}}'s details", '{{name}} 정보 수정'],
  childDetails: ["Child's details", '학생 정보 수정'],
  correctContact: ['Correct name or number', '이름·번호 수정'],
  numberHint: [
    'A new number cancels any invitation that was sent to the old one.',
    '번호를 바꾸면 이전 번호로 보낸 초대는 취소됩니다.',
  ],
  consentOn: ['Consent recorded on {{date}}', '{{date}} 개인정보 동의 기록'],
  noConsent: ['No consent is on record.', '개인정보 동의 기록이 없습니다.'],
  saved: ['Saved', '저장했습니다'],
  uniteTitle: ['Make them one family?', '한 가족으로 합칠까요?'],
  uniteMessage: [
    '{{refusal}} If it is the same family, {{names}} will move there with all records. This cannot be undone.',
    '{{refusal}} 같은 가족이라면 {{names}} 학생을 모든 기록과 함께 그 가족으로 옮깁니다. 되돌릴 수 없습니다.',
  ],
  unite: ['Make one family', '한 가족으로 합치기'],
  remove: ['Remove', '삭제'],
  removeChild: ['Remove {{name}}', '{{name}} 삭제'],
  removeMessage: [
    "{{name}}'s name and details are erased for good. Past attendance and payments stay, without the name.",
    '{{name}} 학생의 이름과 정보가 파기되며 되돌릴 수 없습니다. 지난 출결과 수납 기록은 이름 없이 남습니다.',
  ],
  removesFamily: [
    "This is the family's only child, so the guardian's name and number are erased too.",
    '이 가족의 마지막 학생이라 보호자 이름과 번호도 함께 파기됩니다.',
  ],
  removed: ['{{name}} is removed', '{{name}} 학생을 삭제했습니다'],

  finishDetails: [
    "Finish {{name}}'s details",
    '{{name}} 학생 정보를 마저 입력해 주세요',
  ],
  finishHint: [
    'The academy entered only some of them.',
    '학원에서 등록한 정보 중 빠진 항목이 있습니다.',
  ],
});
