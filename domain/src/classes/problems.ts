import type { ProblemTable } from '../core/problems';

export const classesProblems = {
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
  time_clash: [
    409,
    '{childName} is already in {title} at that time.',
    '{childName} 학생은 그 시간에 이미 {title} 수업이 있습니다.',
  ],
  timetable_clash: [
    409,
    'These children have another class at that time: {names}.',
    '{names} 학생은 그 시간에 다른 수업이 있습니다.',
  ],
  edited_meanwhile: [
    409,
    'A colleague has just changed this. Check the form and save again.',
    '다른 관리자가 방금 수정했습니다. 내용을 확인한 뒤 다시 저장해 주세요.',
  ],
  impact_changed: [
    409,
    'Who this affects has just changed, so nothing was done. Check it and try again.',
    '대상 학생이나 금액이 방금 바뀌어 처리하지 않았습니다. 확인한 뒤 다시 시도해 주세요.',
  ],
  session_moved: [
    409,
    'This session has been moved to another time, so nothing was done.',
    '수업 일정이 변경되어 처리하지 않았습니다. 바뀐 일정을 확인해 주세요.',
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
  cancelled_otherwise: [
    409,
    'This session is already cancelled, with the other choice about credit. Restore it first to change that.',
    '수강료 차감 여부를 다르게 하여 이미 휴강된 수업입니다. 바꾸려면 먼저 휴강을 취소해 주세요.',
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
  not_a_holiday: [
    409,
    'The list of holidays has changed. Check it and try again.',
    '공휴일 목록이 바뀌었습니다. 확인한 뒤 다시 시도해 주세요.',
  ],
  closure_overlaps: [
    409,
    'Some of these days are already closed.',
    '이미 휴관으로 등록된 날짜가 포함되어 있습니다.',
  ],
  class_empty: [
    409,
    'This class has no children, so there is nobody to tell.',
    '수강 중인 학생이 없어 공지를 보낼 수 없습니다.',
  ],
  audience_changed: [
    409,
    'A family has just joined or left this class, so nothing was sent. Check it and send again.',
    '수강생이 방금 바뀌어 보내지 않았습니다. 확인한 뒤 다시 보내 주세요.',
  ],
} satisfies ProblemTable;
