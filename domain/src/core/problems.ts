import { SHEET_LIMITS } from './files';

const { megabytes, unpackedMegabytes } = SHEET_LIMITS;
// Not `toLocaleString`, whose first call loads locale data and would slow the app's start.
const rows = String(SHEET_LIMITS.rows).replace(/\B\d{3}$/, ',$&');

/** HTTP status, English and Korean. `{name}` stands for a value given with the problem. */
export type ProblemTable = Record<string, readonly [number, string, string]>;

export const coreProblems = {
  invalid_input: [
    422,
    'Check the marked fields.',
    '표시된 항목을 확인해 주세요.',
  ],
  invalid: [422, 'This value is not valid.', '올바르지 않은 값입니다.'],
  required: [422, 'This is required.', '필수 항목입니다.'],
  unknown_field: [
    422,
    'This call does not take this field.',
    '이 요청에는 쓸 수 없는 항목입니다.',
  ],
  too_long: [422, 'This is too long.', '입력한 내용이 너무 깁니다.'],
  unprintable: [
    422,
    'Remove the hidden characters from this text.',
    '보이지 않는 특수 문자를 지워 주세요.',
  ],
  bad_date: [
    422,
    'Enter a real date, year first, like 1985.03.12.',
    '1985.03.12처럼 연도부터 올바른 날짜를 입력해 주세요.',
  ],
  bad_month: [422, 'Enter a month like 2027-03.', '2027-03처럼 입력해 주세요.'],
  bad_time: [422, 'Enter a time like 16:30.', '16:30처럼 입력해 주세요.'],
  bad_phone: [
    422,
    'Enter a mobile number like 010-1234-5678.',
    '010-1234-5678처럼 휴대폰 번호를 입력해 주세요.',
  ],
  bad_email: [
    422,
    'Enter an e-mail like name@example.com.',
    'name@example.com처럼 이메일을 입력해 주세요.',
  ],
  unreadable: [
    400,
    'The request could not be read.',
    '요청을 읽을 수 없습니다.',
  ],
  too_large: [413, 'The request is too large.', '요청이 너무 큽니다.'],
  file_too_large: [
    413,
    `This file is over ${megabytes} MB. Remove its pictures and unused sheets, or split it.`,
    `파일이 ${megabytes}MB를 넘습니다. 사진과 쓰지 않는 시트를 지우거나 파일을 나눠 주세요.`,
  ],
  file_too_dense: [
    413,
    `This file holds too much: the limit is ${unpackedMegabytes} MB once unpacked. Copy just the list into a new file.`,
    `파일에 담긴 내용이 너무 많습니다(압축을 풀었을 때 ${unpackedMegabytes}MB까지). 필요한 표만 새 파일에 복사해 주세요.`,
  ],
  too_many_rows: [
    413,
    `This file has more than ${rows} rows. Split it into smaller files.`,
    `파일이 ${rows}행을 넘습니다. 파일을 나눠 주세요.`,
  ],
  not_a_spreadsheet: [
    422,
    'This file is not a spreadsheet, or it is damaged. Choose an xlsx, xls or CSV file.',
    '엑셀 파일이 아니거나 손상된 파일입니다. xlsx, xls, CSV 파일을 선택해 주세요.',
  ],
  empty_file: [422, 'This file is empty.', '파일에 내용이 없습니다.'],
  unclosed_quote: [
    422,
    'Row {line} opens a quotation mark (") that is never closed. Remove it and save the file again.',
    '{line}행에 닫히지 않은 큰따옴표(")가 있습니다. 지우고 다시 저장해 주세요.',
  ],
  file_locked: [
    422,
    'This file has a password. Enter it to go on.',
    '비밀번호가 걸린 파일입니다. 파일 비밀번호를 입력해 주세요.',
  ],
  wrong_file_password: [
    422,
    'That password does not open this file.',
    '파일 비밀번호가 맞지 않습니다.',
  ],
  file_not_opened: [
    422,
    'This file could not be opened. Save it to this device and choose it again.',
    '파일을 열 수 없습니다. 기기에 저장한 뒤 다시 선택해 주세요.',
  ],
  signed_out: [401, 'Sign in to continue.', '로그인이 필요합니다.'],
  forbidden: [
    403,
    'That needs a duty at this branch that you do not have.',
    '이 지점에서 해당 업무 권한이 있는 직원만 할 수 있습니다.',
  ],
  not_found: [
    404,
    'We could not find that. It may have been removed.',
    '찾을 수 없습니다. 삭제되었을 수 있습니다.',
  ],
  earlier_try_saved: [
    409,
    'Your save at {time} went through after all. Check it, and save again only to add another.',
    '{time}에 저장한 내용이 이미 반영되었습니다. 내역을 확인하고, 한 건 더 추가할 때만 다시 저장해 주세요.',
  ],
  key_reused: [
    409,
    'This Idempotency-Key was used for a different request.',
    '다른 요청에 이미 사용한 Idempotency-Key입니다.',
  ],
  throttled: [
    429,
    'Too many tries. Wait a little and try again.',
    '시도 횟수가 너무 많습니다. 잠시 후 다시 시도해 주세요.',
  ],
  server_fault: [
    500,
    'Something went wrong on our side. Please try again.',
    '서버에 문제가 생겼습니다. 잠시 후 다시 시도해 주세요.',
  ],
  busy: [
    503,
    'The server is busy. Please try again in a moment.',
    '서버가 혼잡합니다. 잠시 후 다시 시도해 주세요.',
  ],
  // The app raises these two itself, when no answer comes.
  offline: [
    0,
    'You are offline. Reconnect and try again.',
    '오프라인 상태입니다. 연결 후 다시 시도해 주세요.',
  ],
  timeout: [
    0,
    'The server is taking too long. Please try again.',
    '응답이 늦어지고 있습니다. 다시 시도해 주세요.',
  ],
} satisfies ProblemTable;
