import { strings } from '.';

export const filePasswordText = strings('filePassword', {
  title: ['This file has a password', '비밀번호가 걸린 파일입니다'],
  password: ["The file's password", '파일 비밀번호'],
  hint: [
    'It only opens the file, and is not kept.',
    '파일을 여는 데만 쓰이며 저장되지 않습니다.',
  ],
  open: ['Open the file', '파일 열기'],
});
