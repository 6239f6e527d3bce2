import { strings } from '.';

export const datePickerText = strings('datePicker', {
  pick_day: ['Choose a day', '날짜 선택'],
  pick_month: ['Choose a month', '월 선택'],
  current_day: ['Today', '오늘'],
  current_month: ['This month', '이번 달'],
  previousYear: ['Previous year', '이전 해'],
  nextYear: ['Next year', '다음 해'],
  year: ['{{year}}', '{{year}}년'],
});
