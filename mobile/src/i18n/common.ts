import { formats, languageOf } from '@hoopbell/domain';
import { i18n, strings } from '.';

i18n.services.formatter?.add('branch', (name: string, language) =>
  formats[languageOf(language)].branch(name),
);

export const commonText = strings('common', {
  back: ['Back', '뒤로'],
  close: ['Close', '닫기'],
  notNow: ['Not now', '닫기'],
  done: ['Done', '완료'],
  save: ['Save', '저장'],
  retry: ['Retry', '다시 시도'],
  loading: ['Loading', '불러오는 중'],
  showMore: ['Show more', '더 보기'],
  showPassword: ['Show password', '비밀번호 보기'],
  hidePassword: ['Hide password', '비밀번호 숨기기'],
  today: ['Today', '오늘'],
  tomorrow: ['Tomorrow', '내일'],
  yesterday: ['Yesterday', '어제'],
  previousDay: ['Previous day', '이전 날'],
  nextDay: ['Next day', '다음 날'],
  previousMonth: ['Previous month', '이전 달'],
  nextMonth: ['Next month', '다음 달'],
  branch: ['{{name, branch}}', '{{name, branch}}'],
  call: ['Call {{name}}', '{{name}} 님께 전화'],
  cannotCall: [
    'This device cannot make calls. The number is {{phone}}.',
    '이 기기에서는 전화를 걸 수 없습니다. 번호는 {{phone}}입니다.',
  ],
  cannotShare: [
    'Sharing did not work. Please try again.',
    '공유하지 못했습니다. 다시 시도해 주세요.',
  ],
  oneFile: ['Drop one file at a time.', '파일은 한 번에 하나씩 올려 주세요.'],
  offline: ['You are offline', '오프라인 상태입니다'],
  backOnline: [
    'The connection is back. Try again.',
    '다시 연결되었습니다. 다시 시도해 주세요.',
  ],
  offlineSince: [
    'You are offline · as of {{time}}',
    '오프라인 · {{time}} 기준',
  ],
  notUpdated: [
    'Could not update · as of {{time}}',
    '새로 고치지 못했습니다 · {{time}} 기준',
  ],
  partMissing: ['Part of this did not load', '일부를 불러오지 못했습니다'],
  refresh: ['Refresh', '새로 고침'],
  offlineUnsaved: [
    'This is not saved on this device yet. Reconnect to see it.',
    '이 기기에 저장된 내용이 없습니다. 연결 후 확인해 주세요.',
  ],
  loadFailed: ['We could not load this', '불러오지 못했습니다'],
  waitFor: [
    'Too many tries. Try again in {{time}}.',
    '시도 횟수가 너무 많습니다. {{time}} 후에 다시 시도해 주세요.',
  ],
  noChildren: ['No children yet', '등록된 자녀가 없습니다'],
  noChildrenHint: [
    'Add your child to enroll in classes and follow attendance.',
    '자녀를 등록하면 수강 신청과 출석 확인을 할 수 있습니다.',
  ],
  addChild: ['Add a child', '자녀 추가'],
  children: ['Children', '자녀'],
  crashed: ['Something went wrong', '문제가 생겼습니다'],
  crashedHint: [
    'You are still signed in, and everything saved is safe.',
    '로그인 상태와 저장된 내용은 그대로 있습니다.',
  ],
  restart: ['Start again', '다시 시작'],
  Home: ['Home', '홈'],
  Admin: ['Admin', '관리'],
  Runs: ['Shuttle', '운행'],
  Classes: ['Classes', '수업'],
  Attendance: ['Attendance', '출석'],
  News: ['News', '소식'],
  MyPage: ['My page', '마이페이지'],
  team: ['Team', '팀'],
  open: ['Open', '오픈'],
  private: ['Private', '개인'],
  M: ['Boys', '남아'],
  F: ['Girls', '여아'],
  mixed: ['Boys and girls', '남녀 혼성'],
});
