export const PASSWORD = 'swish-and-bell';

/** No Korean mobile number starts 010-0, so none of these belongs to anyone. */
export const LOGINS = [
  {
    branch: 'Songdo',
    role: 'parent',
    name: 'Lee Jiyoung',
    phone: '010-0000-1001',
    email: 'jiyoung@example.com',
  },
  {
    branch: 'Songdo',
    role: 'admin',
    name: 'Han Sangwoo',
    phone: '010-0000-9001',
    email: 'sangwoo@example.com',
  },
  {
    branch: 'Songdo',
    role: 'admin',
    name: 'Yoon Mira',
    phone: '010-0000-9004',
    email: 'mira@example.com',
  },
  {
    branch: '강남',
    role: 'parent',
    name: '박수진',
    phone: '010-0000-1002',
    email: 'sujin@example.com',
  },
  {
    branch: '강남',
    role: 'admin',
    name: '정대현',
    phone: '010-0000-9002',
    email: 'daehyun@example.com',
  },
  {
    branch: '분당',
    role: 'parent',
    name: '최은영',
    phone: '010-0000-1003',
    email: 'eunyoung@example.com',
  },
  {
    branch: '분당',
    role: 'admin',
    name: '서지환',
    phone: '010-0000-9003',
    email: 'bundang@example.com',
  },
] as const;
