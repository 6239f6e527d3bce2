const english = {
  language: 'en',
  fullName: (family: string, given: string) => `${family} ${given}`,
  surnames:
    'Kim Lee Park Choi Jung Kang Cho Yoon Jang Lim Han Oh Seo Shin Kwon Hwang'.split(
      ' ',
    ),
  M: 'Minjun Siwoo Jiho Eunwoo Hajun Doyun Yejun Juwon Geonwoo Woojin Suho Yujun Jihun'.split(
    ' ',
  ),
  F: 'Seoyeon Hayun Jiwoo Seoah Haeun Jiyu Sua Yuna Chaewon Daeun Soyul Yerin'.split(
    ' ',
  ),
  adults:
    'Jieun Hyejin Minji Eunjung Sora Donghyun Sungmin Jaeho Yuri Hyunwoo'.split(
      ' ',
    ),
  titles: [
    [
      'Rookies',
      'Little Hoopers',
      'First Bounce',
      'Mini Ballers',
      'Dribble Club',
      'Jump Start',
      'Tip-off',
    ],
    ['Tigers', 'Falcons', 'Bears', 'Wolves', 'Comets', 'Sharks', 'Phoenix'],
    [
      'Girls Open',
      'Junior League',
      'Fast Break',
      'Teen Open',
      'Full Court',
      'Game Day',
      'Pick and Roll',
    ],
    [
      'Shooting Lab',
      'Ball Handling',
      'Footwork Clinic',
      'Guard Skills',
      'Post Moves',
      'Defence Lab',
      'Finishing School',
    ],
  ],
  bank: 'Shinhan Bank',
  makeupNote: 'Home with a cold that day.',
  news: [
    {
      staff: true,
      pinned: true,
      body: 'Indoor shoes only on the court, please. Lockers are by the front desk.',
    },
    { body: 'Is there parking for pick-up after the evening classes?' },
    {
      staff: true,
      body: 'Yes, level B2 is free for two hours. Have your ticket stamped at the desk.',
    },
    {
      staff: true,
      body: 'A blue water bottle and a grey hoodie are waiting in lost and found.',
    },
    { body: 'The hoodie is ours, thank you! We will collect it this week.' },
    {
      staff: true,
      pinned: true,
      body: 'The shuttle now leaves from the east gate, ten minutes after each class.',
    },
  ],
} as const;

const korean = {
  language: 'ko',
  fullName: (family: string, given: string) => family + given,
  surnames: [...'김이박최정강조윤장임한오서신권황'],
  M: '민준 시우 지호 은우 하준 도윤 예준 주원 건우 우진 수호 유준 지훈'.split(
    ' ',
  ),
  F: '서연 하윤 지우 서아 하은 지유 수아 유나 채원 다은 소율 예린'.split(' '),
  adults: '지은 혜진 민지 은정 소라 동현 성민 재호 유리 현우'.split(' '),
  titles: [
    [
      '루키반',
      '새싹반',
      '첫걸음반',
      '미니 농구반',
      '드리블반',
      '점프반',
      '팁오프반',
    ],
    ['타이거즈', '팔콘스', '베어스', '울브스', '코메츠', '샤크스', '피닉스'],
    [
      '걸스 오픈',
      '주니어 리그',
      '속공반',
      '중등 오픈',
      '풀코트반',
      '실전 경기반',
      '전술반',
    ],
    [
      '슈팅 레슨',
      '볼 핸들링',
      '풋워크 레슨',
      '가드 스킬',
      '포스트 레슨',
      '수비 레슨',
      '레이업 레슨',
    ],
  ],
  bank: '신한은행',
  makeupNote: '감기로 결석했습니다.',
  news: [
    {
      staff: true,
      pinned: true,
      body: '코트에서는 실내 전용 농구화만 신어 주세요. 사물함은 안내 데스크 옆에 있습니다.',
    },
    { body: '저녁 수업 끝나고 데리러 갈 때 주차할 수 있나요?' },
    {
      staff: true,
      body: '네, 지하 2층에 2시간 무료입니다. 데스크에서 주차 등록해 주세요.',
    },
    {
      staff: true,
      body: '파란 물병과 회색 후드티를 분실물함에 보관하고 있습니다.',
    },
    { body: '후드티는 저희 아이 거예요. 이번 주에 찾아갈게요. 감사합니다!' },
    {
      staff: true,
      pinned: true,
      body: '하원 차량은 수업 종료 10분 후 동문에서 출발합니다.',
    },
  ],
} as const;

/** One branch is run in English and two in Korean, so that each language has data to match. */
export const PLACES = [
  {
    ...english,
    name: 'Songdo',
    district: 'Yeonsu-gu',
    neighbour: 'Namdong-gu',
    phone: '032-000-0101',
    address: '12 Central-ro, Yeonsu-gu, Incheon',
    schools: ['Sinjeong', 'Myeongseon', 'Haesong', 'Yeonsong'],
  },
  {
    ...korean,
    name: '강남',
    district: '강남구',
    neighbour: '서초구',
    phone: '02-000-0102',
    address: '서울 강남구 삼성로 34',
    schools: ['대치초', '도곡초', '대도초', '개원초'],
  },
  {
    ...korean,
    name: '분당',
    district: '분당구',
    neighbour: '수지구',
    phone: '031-000-0103',
    address: '경기 성남시 분당구 정자로 56',
    schools: ['정자초', '수내초', '내정초', '서현초'],
  },
];

/** The branch that uses every feature. The others show the screens without them. */
export const FULL_BRANCH = '강남';

export type Place = (typeof PLACES)[number];
