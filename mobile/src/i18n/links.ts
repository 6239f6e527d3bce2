import { strings } from '.';

export const linksText = strings('links', {
  cannotOpen: ['This link cannot be opened', '열 수 없는 링크입니다'],
  cannotOpenHint: [
    'Part of it may be missing, or it may be meant for another account.',
    '주소가 일부 빠졌거나 다른 계정에서 열어야 하는 링크일 수 있습니다.',
  ],
  checkConnection: [
    'Check your connection and try again.',
    '인터넷 연결을 확인한 뒤 다시 시도해 주세요.',
  ],
  toStart: ['Go to the first screen', '처음 화면으로'],
});
