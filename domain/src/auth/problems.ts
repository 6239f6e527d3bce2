import type { ProblemTable } from '../core/problems';

export const authProblems = {
  bad_identifier: [
    422,
    'Enter a mobile number like 010-1234-5678, or an e-mail.',
    '휴대폰 번호(010-1234-5678) 또는 이메일을 입력해 주세요.',
  ],
  bad_code: [
    422,
    'Enter the six digits of the code.',
    '인증번호 6자리를 입력해 주세요.',
  ],
  password_length: [
    422,
    'Use 8 to 128 characters.',
    '8자 이상 128자 이하로 입력해 주세요.',
  ],
  password_untypable: [
    422,
    'Use English letters, digits and symbols. Hangul cannot be typed while a password is hidden.',
    '비밀번호는 영문, 숫자, 기호로 입력해 주세요. 한글은 사용할 수 없습니다.',
  ],
  password_common: [
    422,
    'That password is too common. Choose one that is harder to guess.',
    '너무 흔한 비밀번호입니다. 추측하기 어려운 비밀번호를 입력해 주세요.',
  ],
  wrong_credentials: [
    401,
    'Those details do not match an account. Check them and try again.',
    '입력한 정보와 일치하는 계정이 없습니다. 다시 확인해 주세요.',
  ],
  wrong_password: [
    422,
    'That is not your current password.',
    '현재 비밀번호가 일치하지 않습니다.',
  ],
  // A mistyped number gets this answer too, which must not tell whether it has an account.
  wrong_code: [
    401,
    'That code is wrong or has expired, or is for another number or e-mail. Check both, or get a new code.',
    '인증번호가 틀렸거나 만료되었습니다. 휴대폰 번호나 이메일도 맞는지 확인하고, 안 되면 새로 받아 주세요.',
  ],
  // For a signed-in caller, a 401 would mean that the sign-in has ended.
  wrong_confirmation: [
    422,
    'That code is wrong or has expired. Check it, or get a new one.',
    '인증번호가 틀렸거나 만료되었습니다. 확인하거나 새로 받아 주세요.',
  ],
  code_spent: [
    401,
    'This code is spent after five wrong tries. Get a new one. Your password still works.',
    '5회 잘못 입력해 이 인증번호는 더 이상 쓸 수 없습니다. 새로 받아 주세요. 비밀번호로는 계속 로그인할 수 있습니다.',
  ],
  confirmation_spent: [
    422,
    'This code is spent after five wrong tries. Get a new one.',
    '5회 잘못 입력해 이 인증번호는 더 이상 쓸 수 없습니다. 새로 받아 주세요.',
  ],
  code_just_sent: [
    429,
    'A code was asked for less than a minute ago. Enter that one.',
    '방금 요청한 인증번호를 입력해 주세요.',
  ],
  codes_locked: [
    429,
    'After too many wrong codes, none is sent or accepted for now. Your password still works.',
    '인증번호를 여러 번 잘못 입력해 발송과 확인이 일시 중단되었습니다. 비밀번호로는 계속 로그인할 수 있습니다.',
  ],
  too_many_codes: [
    429,
    'No code was sent, because the limit for one day has been reached. Your password still works.',
    '하루 발송 한도를 넘어 인증번호를 보내지 못했습니다. 비밀번호로는 계속 로그인할 수 있습니다.',
  ],
  contact_replaced: [
    409,
    'This was changed on another device, so no code was sent. Check it and try again.',
    '다른 기기에서 연락처가 변경되어 인증번호를 보내지 않았습니다. 확인 후 다시 시도해 주세요.',
  ],
  channel_unavailable: [
    409,
    'A code cannot be sent there. Please contact your branch.',
    '인증번호를 보낼 수 없습니다. 지점에 문의해 주세요.',
  ],
  other_site: [
    403,
    'Open HoopBell at its own address to do this.',
    'HoopBell 주소에서 직접 열어 이용해 주세요.',
  ],
  email_taken: [
    409,
    'Another account already uses this e-mail.',
    '다른 계정에서 사용 중인 이메일입니다.',
  ],
} satisfies ProblemTable;
