import type { ProblemTable } from '../core/problems';

export const depositsProblems = {
  not_a_statement: [
    422,
    "This file has no dated transactions. Download the account's transaction history from your bank, and choose that.",
    '거래 내역을 찾지 못했습니다. 은행에서 계좌의 거래내역을 내려받아 선택해 주세요.',
  ],
  bank_columns_needed: [
    422,
    'Say which columns hold the date, the sender and the amount that came in.',
    '거래일, 입금자, 입금액이 어느 열에 있는지 선택해 주세요.',
  ],
  bank_date_unread: [
    422,
    'Row {line} has “{value}” as its date. Dates must have the year first, like 2027-01-31. Use the file as the bank gave it.',
    '{line}행의 거래일 “{value}”을(를) 읽을 수 없습니다. 2027-01-31처럼 연도부터 적혀 있어야 합니다. 은행에서 받은 파일을 그대로 올려 주세요.',
  ],
  bank_amount_unread: [
    422,
    'Row {line} has “{value}” as its amount, which is not a sum in won. Use the file as the bank gave it.',
    '{line}행의 금액 “{value}”을(를) 읽을 수 없습니다. 은행에서 받은 파일을 그대로 올려 주세요.',
  ],
  bank_direction_unread: [
    422,
    'Row {line} says “{value}”, which does not tell whether money came in or went out. Download the deposits alone.',
    '{line}행의 “{value}”만으로는 입금인지 출금인지 알 수 없습니다. 입금 내역만 조회해 내려받아 주세요.',
  ],
  bank_row_shifted: [
    422,
    'Row {line} has more cells than the header, because an amount was split at its comma. Use the file as the bank gave it.',
    '{line}행의 금액이 쉼표에서 나뉘어 열이 밀렸습니다. 은행에서 받은 파일을 그대로 올려 주세요.',
  ],
  statement_changed: [
    409,
    'These deposits have just changed. Check them and try again.',
    '입금 내역이 방금 바뀌었습니다. 확인 후 다시 시도해 주세요.',
  ],
  deposit_booked: [
    409,
    'This deposit is booked already. Undo its payment first.',
    '이미 수납 처리된 입금입니다. 수납 기록을 먼저 취소해 주세요.',
  ],
  deposit_too_large: [
    422,
    'A deposit above ₩10,000,000 cannot be booked as tuition.',
    '10,000,000원이 넘는 입금은 수강료로 수납할 수 없습니다.',
  ],
  deposit_day_unbookable: [
    422,
    'A deposit dated in the future, or over two years ago, cannot be booked.',
    '거래일이 미래이거나 2년이 지난 입금은 수납할 수 없습니다.',
  ],
  deposit_refunded: [
    409,
    'A refund is recorded on the payment for {names}. Undo that first.',
    '{names} 학생의 수납에 환불 기록이 있습니다. 환불 기록을 먼저 취소해 주세요.',
  ],
  statement_booked: [
    409,
    'Deposits were booked from this statement. Undo that first.',
    '이 거래내역으로 수납한 입금이 있습니다. 수납을 먼저 취소해 주세요.',
  ],
} satisfies ProblemTable;
