@font-face {
  font-family: DMSans-Regular;
  src: url('../../mobile/src/assets/fonts/DMSans-Regular.ttf');
}
@font-face {
  font-family: DMSans-Bold;
  font-weight: 400 700;
  src: url('../../mobile/src/assets/fonts/DMSans-Bold.ttf');
}
@font-face {
  font-family: Pretendard-Regular;
  src: url('../../mobile/src/assets/fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard-Bold;
  font-weight: 400 700;
  src: url('../../mobile/src/assets/fonts/Pretendard-Bold.otf');
}

/* DM Sans has no Hangul and no won sign. A phone draws them in its system font; a computer may have none. */
@font-face {
  font-family: DMSans-Regular;
  src: url('../../mobile/src/assets/fonts/Pretendard-Regular.otf');
  unicode-range: U+1100-11FF, U+20A9, U+3130-318F, U+AC00-D7A3;
}
@font-face {
  font-family: DMSans-Bold;
  font-weight: 400 700;
  src: url('../../mobile/src/assets/fonts/Pretendard-Bold.otf');
  unicode-range: U+1100-11FF, U+20A9, U+3130-318F, U+AC00-D7A3;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}
body {
  word-break: keep-all;
}
