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
  signed_out: [401, 'Sign in to continue.', '로그인이 필요합니다.'],
  forbidden: [
    403,
    "Only this branch's administrators can do that.",
    '이 지점의 관리자만 할 수 있습니다.',
  ],
  not_found: [
    404,
    'We could not find that. It may have been removed.',
    '찾을 수 없습니다. 삭제되었을 수 있습니다.',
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
    '서버에 문제가 생겼습니다. 다시 시도해 주세요.',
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
