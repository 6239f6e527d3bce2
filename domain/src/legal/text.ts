// English, then Korean. The app and the server's public pages both show these.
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
    'entered',
    'guardians',
    'care',
    'shuttle',
    'deposits',
    'staffLog',
    'providers',
    'scanner',
    'device',
    'browser',
    'retention',
    'rights',
  ],
} as const;

export const LEGAL_TEXT = {
  terms: ['Terms of use', '이용약관'],
  privacy: ['Privacy notice', '개인정보 처리방침'],
  version: ['Version of {{date}}', '{{date}} 시행'],

  service: ['What HoopBell is', '서비스의 내용'],
  serviceText: [
    "HoopBell records your family's enrollments, tuition and attendance at the academy. Classes are held in person, and each branch is responsible for its own.",
    'HoopBell은 아카데미의 수강 신청, 수강료, 출석을 기록하는 서비스입니다. 수업은 대면으로 진행되며 각 지점이 운영합니다.',
  ],
  account: ['Your account', '회원 계정'],
  accountText: [
    'You must be 20 or older and the legal guardian of the children you add. Children have no login. You can invite other guardians; one with full access can enroll, pay and edit as you can. Keep your details true and your password to yourself.',
    '만 20세 이상이며 등록하는 자녀의 법정대리인인 분만 가입할 수 있습니다. 자녀 계정은 없습니다. 다른 보호자를 초대할 수 있으며, 전체 권한을 받은 보호자는 수강 신청, 결제, 정보 수정을 똑같이 할 수 있습니다. 정보는 사실대로 입력하고 비밀번호는 타인에게 알려 주지 마세요.',
  ],
  seats: ['Enrolling', '수강 신청'],
  seatsText: [
    'Enrolling holds a seat for 7 days, and a family can hold ten unpaid seats at most. Paying the first invoice confirms the seat; otherwise it is cancelled, and the branch may release it sooner. A month in which your child attended stays owed.',
    '수강 신청 후 7일 동안 자리가 유지되며, 결제 대기 신청은 가족당 10건까지 가능합니다. 첫 수강료를 결제하면 수강이 확정됩니다. 결제하지 않은 신청은 기한이 지나면 취소되며, 그 전에 지점에서 취소할 수도 있습니다. 자녀가 출석한 달의 수강료는 취소 후에도 납부해야 합니다.',
  ],
  tuition: ['Tuition', '수강료'],
  tuitionText: [
    'The monthly fee is billed for your start month, in full unless your branch prorates it, and then on the 1st of each month. Each discount or extra is shown on the invoice. What you pay too much comes off your next invoice at that branch, or is refunded if you ask.',
    '시작 월의 수강료는 지점에서 남은 회차만 청구하는 경우를 빼고는 전액 청구되며, 이후 매월 1일에 청구됩니다. 할인과 추가 금액은 청구서에 표시됩니다. 초과 납부한 금액은 해당 지점의 다음 수강료에서 차감하며, 요청하시면 환불해 드립니다.',
  ],
  tuitionWithCards: [
    'Auto-pay starts only when you set it up, can be cancelled at any time, and charges a higher fee only after you agree to it.',
    '자동 결제는 직접 신청한 경우에만 시작되고 언제든 해지할 수 있으며, 인상된 수강료는 동의한 뒤에만 자동 결제됩니다.',
  ],
  leaving: ['Ending and refunds', '수강 종료와 환불'],
  leavingText: [
    'You can set a last month or cancel at once in Enrollment history. Tuition that is owed stays owed, even if you delete a child or your account. Cancelling shows the refund by your branch’s rule, and the branch returns it outside the app, as the law requires.',
    '수강 내역에서 마지막 수강 월을 정하거나 바로 취소할 수 있습니다. 미납 수강료는 자녀를 삭제하거나 탈퇴해도 없어지지 않습니다. 취소할 때 지점의 환불 규정에 따른 환불액이 표시되며, 관련 법령에 따라 지점에서 별도로 돌려드립니다.',
  ],
  makeups: ['Makeup classes', '보강'],
  makeupsText: [
    'You can ask for one makeup within 30 days of an absence. It needs a free seat and the approval of the branch.',
    '결석일로부터 30일 이내에 결석 1회당 한 번 보강을 신청할 수 있습니다. 빈자리가 있고 지점이 승인해야 확정됩니다.',
  ],
  conduct: ['The news room', '소식방 이용'],
  conductText: [
    "Abuse, advertising and other people's private details are not allowed. You can report a message or block its author, and the branch can remove messages, mute members, and bar an account from its room and from enrolling.",
    '욕설, 광고, 타인의 개인정보는 올릴 수 없습니다. 회원은 메시지를 신고하거나 작성자를 차단할 수 있고, 지점은 메시지를 삭제하거나 글쓰기, 소식방 이용, 수강 신청을 제한할 수 있습니다.',
  ],

  stored: ['What we store', '수집하는 항목'],
  storedText: [
    'You: name, mobile number, birth date, e-mail if given, language, branch, a hash of your password, your signed-in devices, and when you agreed to these documents.\n\nEach child: name, birth date, gender, school, school district and grade.\n\nAs you use the app: enrollments, invoices, payments, refunds, attendance, shuttle rides, absence notices with any reason that you give, makeup requests, places on waitlists, leaves and changes of class with your notes, any reason that you give for leaving, notices and your choices about them, and your messages, reports and blocks.',
    '보호자: 이름, 휴대폰 번호, 생년월일, 이메일(입력한 경우), 언어, 지점, 비밀번호 해시, 로그인한 기기, 동의 일시.\n\n자녀: 이름, 생년월일, 성별, 학교, 학군, 학년.\n\n이용 기록: 수강, 청구, 결제, 환불, 출석, 차량 탑승, 결석 알림과 입력한 사유, 보강 신청, 대기 신청, 휴원·반 변경 신청과 메모, 수강 종료 사유(입력한 경우), 알림과 수신 설정, 메시지와 신고·차단 내역.',
  ],
  storedWithCards: [
    'Card numbers never reach our server.',
    '카드 번호는 서버로 전송되지 않습니다.',
  ],
  entered: ['When a branch enters your family', '지점이 대신 등록한 정보'],
  enteredText: [
    "With your consent, a branch can enter your name, your number and your children's details before you have an account, at its desk or from its own list. It records when you consented and who noted that. Until you join, ask the branch to see, correct or erase them.\n\nOf an uploaded list we keep only those details, and its rows for a day. Of a resident registration number only the birth date is kept. After a child who was on such a list is deleted, a keyed hash of the number and name is kept for a year, only so that an old list does not bring the record back.",
    '지점은 보호자의 동의를 받아, 가입 전이라도 데스크에서 또는 기존 명단으로 보호자의 이름과 번호, 자녀의 정보를 등록할 수 있으며 동의 일시와 기록한 직원을 남깁니다. 가입 전에는 지점에 열람, 정정, 삭제를 요청하실 수 있습니다.\n\n올린 명단에서는 위 항목만 읽고, 읽은 행은 하루 동안 보관합니다. 주민등록번호는 생년월일만 남기고 저장하지 않습니다. 명단에 있던 자녀를 삭제하면 예전 명단으로 다시 등록되는 것을 막기 위해서만 번호와 이름의 해시값을 1년 동안 보관합니다.',
  ],
  purpose: ['Why', '이용 목적'],
  purposeText: [
    'To sign you in, check your age, match children to classes, bill tuition, run classes and the shuttle, and keep you informed. Nothing is sold or used for advertising.',
    '로그인, 연령 확인, 수업 배정, 수강료 청구, 수업과 차량 운영, 안내에만 사용합니다. 판매하거나 광고에 이용하지 않습니다.',
  ],
  readers: ['Who sees it', '열람 범위'],
  readersText: [
    "The staff of a branch where your child enrolls or waits for a seat see your name and number, and your child's details and records there.\n\nA branch's news room, with its writers' names, is read by its staff and enrolled families. Anyone else who chooses the branch is a visitor, and reads the pins, the staff's messages and what is posted from then on, with parents' names masked. Staff see their visitors' names.",
    '자녀가 수강 또는 대기 신청한 지점의 관리자는 보호자의 이름과 번호, 자녀의 정보와 해당 지점의 기록을 볼 수 있습니다.\n\n소식방의 글과 작성자 이름은 지점 관리자와 수강 중인 가족에게 보입니다. 수강 없이 지점을 선택한 방문자에게는 공지, 관리자의 글, 선택 이후 올라온 글만 보이며 보호자 이름은 일부가 가려집니다(이*영). 관리자는 방문자의 이름을 볼 수 있습니다.',
  ],
  guardians: ['Guardians and invitations', '보호자와 초대'],
  guardiansText: [
    "A family's guardians see one another's names and numbers, and the children's details, schedule, attendance, rides and care notes. Those with full access also see every invoice and receipt. Someone who is removed stops seeing all of it.\n\nWhen you delete your account, a child who has another guardian with full access stays with that guardian, with their name and records.\n\nAn invitation stores the invited number until it is accepted or revoked, and for 14 days at most.",
    '한 가족의 보호자는 서로의 이름과 번호, 자녀의 정보와 일정, 출석, 차량 탑승, 돌봄 메모를 볼 수 있습니다. 전체 권한이 있는 보호자는 모든 청구서와 영수증도 볼 수 있습니다. 해제된 보호자는 이 정보를 더 이상 볼 수 없습니다.\n\n탈퇴하더라도 전체 권한이 있는 다른 보호자가 있는 자녀의 이름과 기록은 그 보호자의 계정에 남습니다.\n\n초대받은 분의 번호는 초대를 수락하거나 취소할 때까지, 최대 14일 동안 보관합니다.',
  ],
  care: ['Care notes', '돌봄 메모(민감정보)'],
  careText: [
    "A care note is optional. It holds a child's allergies and conditions, only with a separate consent, how they go home, and the name, relation and phone of each person who may collect them. It serves only to keep the child safe.\n\nThe staff of a branch where the child is enrolled read it, their devices keep the day's notes for use without a signal, and their looks are logged. Emptying a field, or deleting the child, erases it. People named in a note stay there until the family edits it, even if they delete an account of their own.",
    '돌봄 메모는 선택 사항입니다. 별도 동의를 받은 자녀의 알레르기와 질환, 귀가 방법, 데려갈 수 있는 분의 이름·관계·연락처를 보관하며 아이의 안전을 위해서만 사용합니다.\n\n자녀가 수강 중인 지점의 직원이 열람하며, 오프라인 확인을 위해 당일 메모가 직원의 기기에 저장되고 열람 기록이 남습니다. 항목을 비우거나 자녀를 삭제하면 파기됩니다. 메모에 적힌 분의 정보는 그분이 탈퇴하더라도 가족이 메모를 수정할 때까지 남습니다.',
  ],
  deposits: ['Bank transfers', '입금 내역'],
  depositsText: [
    "To match transfers to tuition, a branch stores the sender's name, the amount and the time of each deposit into its account, and its managers see them. A deposit that is not booked as tuition is deleted 90 days after it was last uploaded. When you delete your account, the sender's name is erased from your family's deposits. A keyed hash of it stays, only so that no deposit is booked twice.",
    '수강료 입금을 확인하기 위해 지점 계좌에 들어온 입금의 입금자명, 금액, 일시를 보관하며 지점장과 대표가 열람합니다. 수강료로 수납하지 않은 입금은 마지막으로 올린 날부터 90일 뒤에 파기합니다. 탈퇴하면 가족의 입금 내역에서 입금자명을 파기하고, 중복 수납을 막기 위한 해시값만 남깁니다.',
  ],
  shuttle: ['The shuttle', '차량 이용 기록'],
  shuttleText: [
    "For a child who rides, the branch keeps the stops and times, your requests, when the child boarded and got off, and who met them. No location is tracked. Staff may give the driver a list of riders with their stops and a guardian's number. Deleting the child erases the stops, the requests and the names of those who met them. The counts and times of each run stay in the van's safe-operation record, with the names of its driver and attendant, even if one of them deletes their account. What staff record with no signal stays on their phone until it has been sent, also after they sign out.",
    '차량을 이용하는 자녀의 정류장과 시간, 신청 내용, 승하차 시각, 인계받은 분의 이름을 보관합니다. 위치는 수집하지 않습니다. 직원은 학생 이름, 정류장, 보호자 번호가 담긴 명단을 운전자에게 전달할 수 있습니다. 자녀를 삭제하면 정류장, 신청 내용, 인계받은 분의 이름은 파기됩니다. 운행별 인원과 시각, 운전자와 동승자의 이름은 본인이 탈퇴한 뒤에도 안전운행 기록으로 남습니다. 직원이 오프라인에서 입력한 운행 기록은 로그아웃하더라도 전송될 때까지 그 휴대폰에 보관됩니다.',
  ],
  staffLog: ['The record of who did what', '접속 및 처리 기록'],
  staffLogText: [
    "Staff see only what their duty needs: a shuttle attendant sees nothing about tuition. A branch logs who changed money, enrollments, guardians or duties, helped someone to sign in, opened a family's page or a care note, or exported a list, and for staff the network address. Its managers read that log, which is kept for three years. When you delete your account, your name, number and address, and the reasons typed about you, are erased from it.\n\nTo help you sign in, your branch's managers can look up your name and number, even before you enroll. If you never confirmed your number and it proves to be someone else's, it is taken off your account.",
    '직원은 직책에 필요한 정보만 볼 수 있으며, 동승 선생님은 수강료 정보를 볼 수 없습니다. 지점은 수납, 수강, 보호자, 직책의 변경과 로그인 지원, 가족 정보와 돌봄 메모의 열람, 명단 내보내기를 누가 했는지 기록하고, 직원의 경우 접속 주소도 함께 기록합니다. 이 기록은 지점장과 대표가 열람하며 3년 동안 보관합니다. 탈퇴하면 기록에서 회원의 이름, 번호, 접속 주소와 회원에 관해 입력된 사유를 파기합니다.\n\n로그인을 돕기 위해 지점장은 수강 전에도 회원의 이름과 번호를 조회할 수 있습니다. 인증하지 않은 번호가 다른 분의 번호로 확인되면 계정에서 해제됩니다.',
  ],
  providers: ['Who helps us', '처리 위탁'],
  providersText: [
    "The academy's payment, text, e-mail and push providers receive what they need for each charge or message. Crash reports go to Bugsnag without names, numbers or other personal fields.",
    '결제, 문자, 이메일, 푸시 제공 업체에는 해당 처리에 필요한 정보만 전달됩니다. 오류 보고서는 이름, 번호 등 개인정보 없이 Bugsnag으로 전송됩니다.',
  ],
  scanner: ['Scanning on Android', 'Android의 QR 스캔'],
  scannerText: [
    "On Android, check-in codes are read by Google's ML Kit. Camera pictures and the codes in them are never sent to Google. For diagnostics and usage statistics, ML Kit sends Google LLC (United States) your phone's maker, model, system version and machine-learning hardware; the app's name and version, and ML Kit's version; identifiers for the device or installation; and scanning events, with their timing, settings, data sizes and error codes. If you would rather not scan, the coach can mark attendance. The iPhone app does not use ML Kit.",
    'Android에서는 Google의 ML Kit로 출석 QR 코드를 읽습니다. 카메라 영상과 코드 내용은 Google로 전송되지 않습니다. 다만 ML Kit는 진단과 사용 통계를 위해 휴대폰의 제조사, 모델, 운영체제 버전, 머신러닝 하드웨어 정보, 앱 이름과 버전, ML Kit 버전, 기기 또는 설치 식별자, 스캔 동작 기록(처리 시간, 설정, 데이터 크기, 오류 코드)을 Google LLC(미국)로 전송합니다. 스캔을 원하지 않으시면 코치에게 출석 체크를 요청하실 수 있습니다. iPhone 앱은 ML Kit를 사용하지 않습니다.',
  ],
  device: ['On your phone', '휴대폰에 저장되는 정보'],
  deviceText: [
    'The app keeps your sign-in, recently opened records for offline use, and copies of shared receipts and exports, until you sign out. A key with no name or number stays until the app is removed, so that this phone is recognised at your next sign-in. The camera only reads check-in codes, and saves no pictures.',
    '로그인 정보, 오프라인 이용을 위한 최근 기록, 공유한 영수증과 내보낸 파일의 사본은 로그아웃할 때까지 저장됩니다. 다음 로그인 때 이 휴대폰을 알아보기 위한 키(이름과 번호 없음)는 앱을 삭제할 때까지 남습니다. 카메라는 출석 QR 코드를 읽는 데만 쓰이며 사진을 저장하지 않습니다.',
  ],
  browser: ['In a browser', '브라우저와 쿠키'],
  browserText: [
    'In a browser, HoopBell keeps the same things, and two cookies that keep you signed in. They end when you sign out or after 30 days without a visit. If you untick “Stay signed in”, the cookies and your records go when the browser closes. Nothing is used for advertising or tracking. You can block cookies in the browser, but cannot then stay signed in. Files that you download are yours to delete.',
    '브라우저에서도 같은 정보를 저장하며, 로그인 유지를 위해 쿠키 2개를 사용합니다. 쿠키는 로그아웃하거나 30일 동안 방문하지 않으면 삭제됩니다. “로그인 상태 유지”를 해제하면 브라우저를 닫을 때 쿠키와 기록이 삭제됩니다. 광고나 추적에는 사용하지 않습니다. 브라우저 설정에서 쿠키를 거부할 수 있으나 이 경우 로그인이 유지되지 않습니다. 내려받은 파일은 직접 삭제해 주세요.',
  ],
  retention: ['How long', '보유 기간'],
  retentionText: [
    "Until you delete it. Deleting a child erases their birth date, school and district; their name stays on past records. Deleting your account also erases every name, your contact details and your messages. Payment and attendance records stay in the academy's books without names.\n\nIf tuition is owed when you delete your account, the branch is told. It keeps the invoice, that child's name and your mobile number until the debt is paid or written off; then the name and number are erased too. It also keeps them while it owes you a refund or holds your credit, only so that it can pay you, and for a transfer that you have reported, until that is checked.\n\nIf a branch has muted or barred you, a keyed hash of your number, not the number itself, is kept after you delete your account or change your number. It serves only to apply the measure again, and is erased when the branch lifts it.\n\nAn absence notice and its reason, which the child's other guardians and the branch's staff can read, are erased 60 days after the class, or with the child.\n\nThe answer to each save is kept for 30 days so that a retry is not done twice. It is encrypted, and opens only with a key from the phone that asked. Counts of sign-in tries and of messages sent are kept for a day, under a keyed hash of the number or e-mail.",
    '삭제할 때까지 보관합니다. 자녀를 삭제하면 생년월일, 학교, 학군이 파기되고 이름은 지난 기록에 남습니다. 탈퇴하면 모든 이름과 연락처, 메시지도 파기됩니다. 결제와 출석 기록은 이름 없이 보관됩니다.\n\n탈퇴할 때 미납 수강료가 있으면 지점에 전달되며, 납부하거나 지점이 면제할 때까지 청구서, 해당 자녀의 이름, 보호자의 휴대폰 번호를 보관한 뒤 이름과 번호를 파기합니다. 환불받을 금액이나 예치금, 입금 확인 요청이 남아 있는 경우에도 확인과 환불을 마칠 때까지만 같은 항목을 보관합니다.\n\n글쓰기 제한이나 이용 제한을 받은 회원이 탈퇴하거나 번호를 바꾸면 번호 대신 그 해시값을 보관합니다. 같은 번호에 제한을 다시 적용하는 데만 쓰이며, 지점이 제한을 해제하면 파기합니다.\n\n결석 알림과 사유는 다른 보호자와 지점 직원이 볼 수 있으며, 수업일로부터 60일이 지나거나 자녀를 삭제하면 파기됩니다.\n\n중복 처리를 막기 위해 저장 요청의 응답을 30일 동안 암호화해 보관하며, 요청한 휴대폰의 키가 있어야만 열 수 있습니다. 로그인 시도와 메시지 발송 횟수는 번호나 이메일의 해시값으로 하루 동안 보관합니다.',
  ],
  rights: ['Your choices', '회원의 권리'],
  rightsText: [
    "You can see, correct and delete your own and your children's details on My page. You may refuse consent, but no account can be made without it. For anything else, contact your branch.",
    '마이페이지에서 본인과 자녀의 정보를 열람, 수정, 삭제할 수 있습니다. 동의를 거부할 수 있으나 이 경우 가입할 수 없습니다. 그 밖의 문의는 지점으로 연락해 주세요.',
  ],

  operator: ['Who runs this service', '운영자 정보'],
  businessName: ['Business name', '상호'],
  representative: ['Representative', '대표자'],
  registrationNumber: ['Business registration no.', '사업자등록번호'],
  address: ['Address', '주소'],
  phone: ['Phone', '전화번호'],
  email: ['E-mail', '이메일'],
  privacyOfficer: ['Privacy officer', '개인정보 보호책임자'],
} as const satisfies Record<string, readonly [string, string]>;
