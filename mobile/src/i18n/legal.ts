import { strings } from '.';

// Consents record TERMS_VERSION, so change it together with the meaning of any of these texts.

export const CLAUSES = {
  terms: [
    'service',
    'account',
    'seats',
    'tuition',
    'leaving',
    'makeups',
    'conduct',
  ],
  privacy: [
    'stored',
    'purpose',
    'readers',
    'providers',
    'device',
    'retention',
    'rights',
  ],
} as const;

export const legalText = strings('legal', {
  terms: ['Terms of use', '이용약관'],
  privacy: ['Privacy notice', '개인정보 처리방침'],
  version: ['Version of {{month}}', '{{month}} 시행'],

  service: ['What HoopBell is', '서비스의 내용'],
  serviceText: [
    "HoopBell records your family's enrollments, tuition and attendance at the academy. Classes are held in person, and each branch is responsible for its own.",
    'HoopBell은 아카데미의 수강 신청, 수강료, 출석을 기록하는 서비스입니다. 수업은 대면으로 진행되며 각 지점이 운영합니다.',
  ],
  account: ['Your account', '회원 계정'],
  accountText: [
    'You must be 20 or older and the legal guardian of the children you add. Children have no login. Keep your details true and your password to yourself.',
    '만 20세 이상이며 등록하는 자녀의 법정대리인인 분만 가입할 수 있습니다. 자녀 계정은 없습니다. 정보는 사실대로 입력하고 비밀번호는 타인에게 알려 주지 마세요.',
  ],
  seats: ['Enrolling', '수강 신청'],
  seatsText: [
    'Enrolling holds a seat for 7 days. Paying the first invoice confirms it; otherwise the enrollment is cancelled and nothing is owed.',
    '수강 신청 후 7일 동안 자리가 유지됩니다. 첫 수강료를 결제하면 수강이 확정되고, 결제하지 않으면 비용 없이 신청이 취소됩니다.',
  ],
  tuition: ['Tuition', '수강료'],
  tuitionText: [
    'The whole monthly fee is billed for your start month, and then on the 1st of each month. Auto-pay starts only when you set it up, can be cancelled at any time, and charges a higher fee only after you agree to it.',
    '시작 월의 수강료는 전액 청구되며, 이후 매월 1일에 청구됩니다. 자동 결제는 직접 신청한 경우에만 시작되고 언제든 해지할 수 있으며, 인상된 수강료는 동의한 뒤에만 자동 결제됩니다.',
  ],
  leaving: ['Ending and refunds', '수강 종료와 환불'],
  leavingText: [
    'You can set a last month or cancel at once in Enrollment history. Refunds are settled by your branch, outside the app, as the law requires.',
    '수강 내역에서 마지막 수강 월을 정하거나 바로 취소할 수 있습니다. 환불은 관련 법령에 따라 지점에서 별도로 처리합니다.',
  ],
  makeups: ['Makeup classes', '보강'],
  makeupsText: [
    'You can ask for one makeup within 30 days of an absence. It needs a free seat and the approval of the branch.',
    '결석일로부터 30일 이내에 결석 1회당 한 번 보강을 신청할 수 있습니다. 빈자리가 있고 지점이 승인해야 확정됩니다.',
  ],
  conduct: ['The news room', '소식방 이용'],
  conductText: [
    "Abuse, advertising and other people's private details are not allowed. You can report a message or block its author, and the branch can remove messages and mute members.",
    '욕설, 광고, 타인의 개인정보는 올릴 수 없습니다. 회원은 메시지를 신고하거나 작성자를 차단할 수 있고, 지점은 메시지를 삭제하거나 글쓰기를 제한할 수 있습니다.',
  ],

  stored: ['What we store', '수집하는 항목'],
  storedText: [
    'You: name, mobile number, birth date, e-mail if given, language, branch, a hash of your password, your signed-in devices, and when you agreed to these documents.\n\nEach child: name, birth date, gender, school, school district and grade.\n\nAs you use the app: enrollments, invoices, payments, refunds, attendance, shuttle rides, makeup requests, notices, and your messages, reports and blocks. Card numbers never reach our server.',
    '보호자: 이름, 휴대폰 번호, 생년월일, 이메일(입력한 경우), 언어, 지점, 비밀번호 해시, 로그인한 기기, 동의 일시.\n\n자녀: 이름, 생년월일, 성별, 학교, 학군, 학년.\n\n이용 기록: 수강, 청구, 결제, 환불, 출석, 차량 탑승, 보강 신청, 알림, 메시지와 신고·차단 내역. 카드 번호는 서버로 전송되지 않습니다.',
  ],
  purpose: ['Why', '이용 목적'],
  purposeText: [
    'To sign you in, check your age, match children to classes, bill tuition, run classes and the shuttle, and keep you informed. Nothing is sold or used for advertising.',
    '로그인, 연령 확인, 수업 배정, 수강료 청구, 수업과 차량 운영, 안내에만 사용합니다. 판매하거나 광고에 이용하지 않습니다.',
  ],
  readers: ['Who sees it', '열람 범위'],
  readersText: [
    "The staff of a branch where your child enrolls see your name and number, and your child's details and records there. Other parents see only your name and what you post in the news room.",
    '자녀가 수강 신청한 지점의 관리자는 보호자의 이름과 번호, 자녀의 정보와 해당 지점의 기록을 볼 수 있습니다. 다른 보호자에게는 소식방에 올린 글과 이름만 보입니다.',
  ],
  providers: ['Who helps us', '처리 위탁'],
  providersText: [
    "The academy's payment, text, e-mail and push providers receive what they need for each charge or message. Crash reports go to Bugsnag without names, numbers or other personal fields.",
    '결제, 문자, 이메일, 푸시 제공 업체에는 해당 처리에 필요한 정보만 전달됩니다. 오류 보고서는 이름, 번호 등 개인정보 없이 Bugsnag으로 전송됩니다.',
  ],
  device: ['On your phone', '휴대폰에 저장되는 정보'],
  deviceText: [
    'The app keeps your sign-in and recently opened records for offline use, until you sign out. The camera only reads check-in codes, and saves no pictures.',
    '로그인 정보와 최근 조회한 기록은 오프라인 이용을 위해 로그아웃할 때까지 저장됩니다. 카메라는 출석 QR 코드를 읽는 데만 쓰이며 사진을 저장하지 않습니다.',
  ],
  retention: ['How long', '보유 기간'],
  retentionText: [
    "Until you delete it. Deleting a child erases their birth date, school and district; their name stays on past records. Deleting your account also erases every name, your contact details and your messages. Payment and attendance records stay in the academy's books without names.",
    '삭제할 때까지 보관합니다. 자녀를 삭제하면 생년월일, 학교, 학군이 파기되고 이름은 지난 기록에 남습니다. 탈퇴하면 모든 이름과 연락처, 메시지도 파기됩니다. 결제와 출석 기록은 이름 없이 보관됩니다.',
  ],
  rights: ['Your choices', '회원의 권리'],
  rightsText: [
    "You can see, correct and delete your own and your children's details on My page. You may refuse consent, but no account can be made without it. For anything else, contact your branch.",
    '마이페이지에서 본인과 자녀의 정보를 열람, 수정, 삭제할 수 있습니다. 동의를 거부할 수 있으나 이 경우 가입할 수 없습니다. 그 밖의 문의는 지점으로 연락해 주세요.',
  ],
});
