export const PASSWORD = 'swish-and-bell';

/** A grandmother who follows the children of that branch's parent login, and can change nothing. */
export const VIEWER = {
  branch: '강남',
  role: 'parent',
  duty: null,
  name: '김순자',
  phone: '010-0000-1004',
  email: 'soonja@example.com',
} as const;

/** No Korean mobile number starts 010-0, so none of these belongs to anyone. */
export const LOGINS = [
  {
    branch: 'Songdo',
    role: 'parent',
    duty: null,
    name: 'Lee Jiyoung',
    phone: '010-0000-1001',
    email: 'jiyoung@example.com',
  },
  {
    branch: 'Songdo',
    role: 'admin',
    duty: 'manager',
    name: 'Han Sangwoo',
    phone: '010-0000-9001',
    email: 'sangwoo@example.com',
  },
  {
    branch: 'Songdo',
    role: 'admin',
    duty: 'manager',
    name: 'Yoon Mira',
    phone: '010-0000-9004',
    email: 'mira@example.com',
  },
  {
    branch: '강남',
    role: 'parent',
    duty: null,
    name: '박수진',
    phone: '010-0000-1002',
    email: 'sujin@example.com',
  },
  {
    branch: '강남',
    role: 'admin',
    duty: 'manager',
    name: '정대현',
    phone: '010-0000-9002',
    email: 'daehyun@example.com',
  },
  {
    branch: '분당',
    role: 'parent',
    duty: null,
    name: '최은영',
    phone: '010-0000-1003',
    email: 'eunyoung@example.com',
  },
  {
    branch: '분당',
    role: 'admin',
    duty: 'manager',
    name: '서지환',
    phone: '010-0000-9003',
    email: 'bundang@example.com',
  },
  {
    branch: 'Songdo',
    role: 'admin',
    duty: 'coach',
    name: 'Kang Taeho',
    phone: '010-0000-9005',
    email: 'taeho@example.com',
  },
  {
    branch: 'Songdo',
    role: 'admin',
    duty: 'attendant',
    name: 'Oh Soonhee',
    phone: '010-0000-9006',
    email: 'soonhee@example.com',
  },
  {
    branch: '강남',
    role: 'admin',
    duty: 'coach',
    name: '문성호',
    phone: '010-0000-9007',
    email: 'seongho@example.com',
  },
  {
    branch: '강남',
    role: 'admin',
    duty: 'attendant',
    name: '임경숙',
    phone: '010-0000-9008',
    email: 'kyungsook@example.com',
  },
  {
    branch: 'Songdo',
    role: 'admin',
    duty: 'owner',
    name: 'Baek Seungho',
    phone: '010-0000-9009',
    email: 'seungho@example.com',
  },
  VIEWER,
] as const;

const SHOWN_AT = {
  Songdo: 'the shuttle, in English',
  강남: 'every feature, in Korean',
  분당: 'only classes, attendance, tuition and news, in Korean',
};

/** The logins as a developer is told them: by branch, with what each branch shows. */
export const LOGIN_GUIDE = Object.entries(SHOWN_AT).map(([branch, shown]) => ({
  heading: `${branch} shows ${shown}`,
  logins: LOGINS.filter(login => login.branch === branch)
    .map(login => ({
      phone: login.phone,
      name: login.name,
      kind: login === VIEWER ? 'viewer' : (login.duty ?? login.role),
    }))
    .sort((one, other) => one.phone.localeCompare(other.phone)),
}));
