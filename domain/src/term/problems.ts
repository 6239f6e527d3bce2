import type { ProblemTable } from '../core/problems';

export const termProblems = {
  class_has_seats: [
    409,
    'This class has a free seat, so there is no need to wait. Enroll instead.',
    '빈자리가 있어 대기 없이 바로 수강 신청할 수 있습니다.',
  ],
  line_first: [
    409,
    'The free seats in {title} go to the children on its waitlist first.',
    '{title}의 빈자리는 대기 중인 학생에게 먼저 배정됩니다.',
  ],
  too_many_waits: [
    409,
    'A child can wait for {most} classes at most. Leave one line first.',
    '대기 신청은 자녀당 {most}개 수업까지 할 수 있습니다. 다른 대기를 먼저 취소해 주세요.',
  ],
  line_changed: [
    409,
    'The line has just changed, so nothing was done. Check it and try again.',
    '대기 순서가 방금 바뀌어 처리하지 않았습니다. 확인한 뒤 다시 시도해 주세요.',
  ],
  seat_given: [
    409,
    'A seat has just been given to this child. Take it or turn it down in Enrollment history.',
    '방금 자리가 배정되었습니다. 수강 내역에서 결제하거나 포기할 수 있습니다.',
  ],
  change_needs_payment: [
    409,
    'This enrollment is not paid yet. Pay for it first, or cancel it.',
    '아직 결제 전인 수강입니다. 먼저 결제하거나 신청을 취소해 주세요.',
  ],
  move_planned: [
    409,
    'A change of class is planned. Call that off first.',
    '반 변경이 예약되어 있습니다. 먼저 반 변경을 취소해 주세요.',
  ],
  bad_move_day: [
    422,
    'Choose a day from today to {date}.',
    '오늘부터 {date} 사이의 날짜를 선택해 주세요.',
  ],
  ends_before_change: [
    422,
    'The enrollment ends on {date}. Put its end off first.',
    '{date}에 종료되는 수강입니다. 먼저 종료 월을 변경해 주세요.',
  ],
  move_to_other_branch: [
    422,
    'That class is at another branch. End this enrollment and enroll there.',
    '다른 지점의 수업입니다. 이 수강을 종료한 뒤 해당 지점에서 신청해 주세요.',
  ],
  too_few_seats_to_move: [
    409,
    'Seats needed: {needed}. Free in {title}: {left}. Add seats to it, or choose another class.',
    '{needed}자리가 필요하지만 {title}의 빈자리는 {left}개입니다. 정원을 늘리거나 다른 수업을 선택해 주세요.',
  ],
  nobody_to_move: [
    409,
    'None of these children can move to that class.',
    '그 수업으로 옮길 수 있는 학생이 없습니다.',
  ],
  no_move_to_undo: [
    409,
    'There is no change of class to undo.',
    '취소할 반 변경이 없습니다.',
  ],
  move_under_way: [
    409,
    'This change has taken effect, and can no longer be undone. Change class again to go back.',
    '이미 적용된 반 변경은 취소할 수 없습니다. 돌아가려면 다시 반을 변경해 주세요.',
  ],
  ending_stands: [
    409,
    'This can no longer be undone: a lesson has passed, or the child or class has changed since. Enroll the child again, and enter any monthly discount anew.',
    '수업이 이미 지났거나 그 뒤에 학생이나 수업이 바뀌어 되돌릴 수 없습니다. 다시 수강 등록하고, 매월 할인이 있었다면 다시 입력해 주세요.',
  ],
  ending_refunded: [
    409,
    'Its refund has been recorded as returned, or kept as credit. Undo that first, on the receipt or the invoice.',
    '이미 환불 완료로 기록했거나 예치금으로 전환했습니다. 영수증이나 청구서에서 그 기록을 먼저 취소해 주세요.',
  ],
  seat_gone: [
    409,
    "Another child has taken {childName}'s seat in {title}. Take anyone who waits out of its line, add a seat to the class, and try again.",
    '{childName} 학생의 {title} 자리에 다른 학생이 등록했습니다. 대기자를 명단에서 빼고 정원을 늘린 뒤 다시 시도해 주세요.',
  ],
  undo_ending: [
    409,
    "This child has only just left this class. To go on as before, tap Undo the ending on the family's page.",
    '이 수업을 방금 종료한 학생입니다. 그대로 이어 가려면 가족 화면에서 수강 종료 되돌리기를 눌러 주세요.',
  ],
  old_seat_taken: [
    409,
    "{childName}'s seat in {title} has gone to another child.",
    '{childName} 학생의 {title} 자리가 이미 다른 학생에게 배정되었습니다.',
  ],
  bad_leave_month: [
    422,
    'Choose months from {first} to {last}.',
    '{first}부터 {last} 사이에서 선택해 주세요.',
  ],
  leave_overlaps: [
    409,
    'Some of these months are on leave already.',
    '이미 휴원 중인 달이 포함되어 있습니다.',
  ],
  leave_month_attended: [
    409,
    '{childName} has come to class in {month}, so the leave can start next month.',
    '{childName} 학생이 {month}에 출석하여 휴원은 다음 달부터 가능합니다.',
  ],
  month_on_leave: [
    409,
    'The child is on leave that month. End the leave first to bill it.',
    '휴원한 달입니다. 청구하려면 먼저 휴원을 취소해 주세요.',
  ],
  leave_changed: [
    409,
    'This leave has changed or is over. Check it and try again.',
    '휴원 기간이 바뀌었거나 이미 끝났습니다. 확인한 뒤 다시 시도해 주세요.',
  ],
  change_asked_already: [
    409,
    'A request for this enrollment is waiting. Withdraw it first.',
    '처리 대기 중인 신청이 있습니다. 먼저 그 신청을 취소해 주세요.',
  ],
  change_request_gone: [
    409,
    'This request has been answered or withdrawn.',
    '이미 처리되었거나 취소된 신청입니다.',
  ],
  slot_on_leave: [
    409,
    'The child is on leave then.',
    '휴원 기간에는 보강을 받을 수 없습니다.',
  ],
  not_starting_school: [
    422,
    'This is for a child of 5 to 7 who starts school in March, and can be chosen from December.',
    '예비 초1은 3월에 입학하는 만 5~7세 자녀만, 12월부터 선택할 수 있습니다.',
  ],
} satisfies ProblemTable;
