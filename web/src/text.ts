import { strings } from '../../mobile/src/i18n';

export const browserText = strings('browser', {
  newVersion: ['A new version is ready.', '새 버전이 준비되었습니다.'],
  update: ['Update', '업데이트'],
  copied: [
    'Copied. Paste it where you want to send it.',
    '복사했습니다. 보낼 곳에 붙여 넣어 주세요.',
  ],
  noFiles: [
    "If no file was saved, this app's built-in browser cannot save one. Choose “Open in browser” from its menu, and try again there.",
    '앱 안의 브라우저에서는 파일이 저장되지 않을 수 있습니다. 메뉴에서 “다른 브라우저로 열기”를 선택한 뒤 다시 시도해 주세요.',
  ],
  openOutside: ['Open in my browser', '다른 브라우저로 열기'],
  usePicture: ['Use a photo of the code', 'QR 코드 사진으로 출석'],
  noCode: [
    'There is no QR code in that picture.',
    '사진에서 QR 코드를 찾지 못했습니다.',
  ],
  camera_refused: [
    "Allow the camera in this site's settings, beside the address bar. A photo of the code works too.",
    '주소창 옆의 사이트 설정에서 카메라를 허용해 주세요. QR 코드를 사진으로 찍어도 됩니다.',
  ],
  camera_missing: [
    'Take a photo of the code, or ask the coach to mark your child.',
    'QR 코드를 사진으로 찍거나 코치에게 출석 체크를 요청해 주세요.',
  ],
  camera_inMessenger: [
    "Take a photo of the code, or choose “Open in browser” from this app's menu and scan there.",
    'QR 코드를 사진으로 찍거나, 메뉴에서 “다른 브라우저로 열기”를 선택한 뒤 스캔해 주세요.',
  ],
});
