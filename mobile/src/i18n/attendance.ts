import { strings } from '.';

export const attendanceText = strings('attendance', {
  present: ['Present', '출석'],
  absent: ['Absent', '결석'],
  excused: ['Excused', '인정 결석'],
  upcoming: ['Upcoming', '예정'],
  cancelled: ['Cancelled', '휴강'],
  not_recorded: ['Not recorded', '미기록'],
  shuttle: ['Shuttle', '차량'],
  ridesShuttle: ['Shuttle', '차량 이용'],
  ridePlanned: ['Shuttle', '차량 이용 예정'],
  makeup: ['Makeup', '보강'],
  noSessions: ['No classes this month', '이 달에는 수업이 없습니다'],
  noSessionsHint: [
    "{{name}}'s classes appear here once enrolled.",
    '수강 신청을 하면 {{name}} 학생의 수업이 여기에 표시됩니다.',
  ],
  onLeaveUntil: [
    '{{name}} is on leave, and is back on {{date}}.',
    '{{name}} 학생은 휴원 중이며 {{date}}에 복귀합니다.',
  ],
  noSessionsEnrolled: [
    "None of {{name}}'s classes falls in this month. Try another month.",
    '이 달에는 {{name}} 학생의 수업 일정이 없습니다. 다른 달을 확인해 보세요.',
  ],
  classesStart: [
    '{{name}} is enrolled from {{month}}.',
    '{{name}} 학생은 {{month}}부터 수강합니다.',
  ],
  goToMonth: ['Go to {{month}}', '{{month}} 보기'],
  findClass: ['Find a class', '수업 찾기'],
  requestMakeup: ['Request a makeup', '보강 신청'],
  makeupBy: [
    'Request a makeup by {{date}}',
    '{{date}}까지 보강을 신청할 수 있습니다',
  ],
  makeupClosed: [
    'Makeup requests closed on {{date}}',
    '보강 신청 기한({{date}})이 지났습니다',
  ],
  makeupMissed: [
    'A missed makeup cannot be made up again',
    '보강 수업은 다시 보강할 수 없습니다',
  ],
  makeup_pending: ['Makeup requested', '보강 승인 대기 중'],
  makeup_needs_slot: ['Pick another makeup slot', '보강 시간 다시 선택'],
  makeup_approved: ['Makeup approved', '보강 승인됨'],
  makeup_declined: ['Makeup declined', '보강 반려됨'],
  scan: ['Scan to check in', 'QR 출석'],
  scanHint: [
    "Point the camera at the code on the coach's screen.",
    '코치 화면의 QR 코드를 카메라에 비춰 주세요.',
  ],
  scanAgain: ['Scan again', '다시 스캔'],
  checked_in: ['{{name}} is checked in', '{{name}} 출석 완료'],
  already_checked_in: [
    {
      one: '{{name}} is already checked in',
      other: '{{name}} are already checked in',
    },
    '{{name}} 학생은 이미 출석했습니다',
  ],
  coachChanged: [
    {
      one: 'The coach changed the mark for {{name}}',
      other: 'The coach changed the marks for {{name}}',
    },
    '코치가 {{name}} 학생의 출결을 변경했습니다',
  ],
  coachMarked: [
    'The coach has already marked {{name}}',
    '코치가 {{name}} 학생의 출결을 이미 기록했습니다',
  ],
  changed_by_coach: ['Changed by the coach', '코치가 변경함'],
  marked_by_coach: ['Marked by the coach', '코치가 기록함'],
  markedAs: ['Marked for now: {{mark}}', '현재 기록: {{mark}}'],
  askCoach: [
    'Scanning again cannot change it. If it is wrong, ask the coach.',
    '다시 스캔해도 바뀌지 않습니다. 잘못되었다면 코치에게 문의해 주세요.',
  ],
  scannedAfterEnd: [
    'This scan came after the class had ended, so the coach will confirm it.',
    '수업이 끝난 뒤에 스캔해 코치가 출석 여부를 확인합니다.',
  ],
  choose_child: ['Who is here?', '누가 왔나요?'],
  checkIn: ['Check in', '출석하기'],
  checkInChild: ['Check in {{name}}', '{{name}} 출석하기'],
  scanned: ['Checked in', '출석 완료'],
  checkInFailed: ['Not checked in', '출석 처리되지 않았습니다'],
  camera_refused: ['The camera is turned off', '카메라 권한이 꺼져 있습니다'],
  camera_refusedHint: [
    'Allow the camera in Settings, or ask the coach to mark your child.',
    '설정에서 카메라를 허용하거나 코치에게 출석 체크를 요청해 주세요.',
  ],
  camera_missing: ['No camera is available', '카메라를 사용할 수 없습니다'],
  camera_missingHint: [
    'Ask the coach to mark your child instead.',
    '코치에게 출석 체크를 요청해 주세요.',
  ],
  openSettings: ['Open Settings', '설정 열기'],
});
