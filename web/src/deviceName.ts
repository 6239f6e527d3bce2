// In order: nearly every browser also claims to be those listed after it.
const BROWSERS = {
  KakaoTalk: /KAKAOTALK/,
  NAVER: /NAVER/,
  Whale: /Whale/,
  'Samsung Internet': /SamsungBrowser/,
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Mac/,
  Linux: /Linux/,
};

/** How the list of signed-in devices names this browser, such as "Chrome · Windows". */
export const deviceNameOf = (userAgent: string) =>
  [BROWSERS, SYSTEMS]
    .flatMap(
      names =>
        Object.entries(names).find(([, sign]) => sign.test(userAgent))?.[0] ??
        [],
    )
    .join(' · ') || 'Web';
