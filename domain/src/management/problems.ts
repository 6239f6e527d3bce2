import type { ProblemTable } from '../core/problems';

export const managementProblems = {
  bad_duration: [
    422,
    'Enter 10 to 480 minutes.',
    '10분에서 480분 사이로 입력해 주세요.',
  ],
  bad_capacity: [
    422,
    'Enter 1 to 200 seats.',
    '1명에서 200명 사이로 입력해 주세요.',
  ],
  bad_fee: [
    422,
    'Enter a fee like 160,000, from ₩100 to ₩10,000,000.',
    '160,000처럼 100원에서 1,000만 원 사이로 입력해 주세요.',
  ],
  grades_reversed: [
    422,
    'The highest grade cannot be below the lowest.',
    '최고 학년이 최저 학년보다 낮을 수 없습니다.',
  ],
  team_needs_gender: [
    422,
    'A Team class is for boys or for girls.',
    '팀 수업은 남아와 여아 중 하나를 선택해 주세요.',
  ],
  team_needs_district: [
    422,
    'A Team class needs a school district.',
    '팀 수업에는 학군이 필요합니다.',
  ],
  private_too_large: [
    422,
    'A Private class holds 1 to 4 children.',
    '개인 수업 정원은 1~4명입니다.',
  ],
  below_seats_taken: [
    409,
    '{taken} seats are taken, so there cannot be fewer.',
    '현재 {taken}명이 등록되어 있어 그보다 줄일 수 없습니다.',
  ],
  class_retired: [409, 'This class has been retired.', '폐강된 수업입니다.'],
  bad_last_month: [
    422,
    'End this month or in one of the next two.',
    '이번 달부터 두 달 뒤까지만 선택할 수 있습니다.',
  ],
  session_held: [
    409,
    'A child is marked present, so this session took place. Clear that mark first to cancel it.',
    '출석한 학생이 있어 휴강할 수 없습니다. 먼저 출석 기록을 지워 주세요.',
  ],
  days_reversed: [
    422,
    'The last day cannot be before the first.',
    '종료일이 시작일보다 빠를 수 없습니다.',
  ],
  closure_out_of_reach: [
    422,
    'Choose days from today to a year ahead.',
    '오늘부터 1년 이내의 날짜를 선택해 주세요.',
  ],
  closure_overlaps: [
    409,
    'Some of these days are already closed.',
    '이미 휴원으로 등록된 날짜가 포함되어 있습니다.',
  ],
  bad_branch_phone: [
    422,
    'Enter the number with its area code, like 02-555-0134.',
    '02-555-0134처럼 지역 번호부터 입력해 주세요.',
  ],
  bad_bank_account: [
    422,
    'An account number has 8 to 16 digits.',
    '계좌번호는 숫자 8~16자리입니다.',
  ],
  bank_incomplete: [
    422,
    'Families need this too to make a transfer.',
    '계좌 이체를 받으려면 이 항목도 필요합니다.',
  ],
} satisfies ProblemTable;
