<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>HoopBell</title>
    <meta name="version" content="{version}" />
    <meta name="theme-color" content="#024BAB" />
    <meta property="og:title" content="HoopBell" />
    <meta
      name="description"
      property="og:description"
      content="농구 아카데미의 수강 신청, 수강료, 출석, 소식"
    />
    <link rel="icon" href="/ball.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="./src/app.css" />
  </head>
  <body>
    <div id="root">
      <div class="launch">
        <img src="/ball.svg" alt="HoopBell" width="144" height="144" />
        <noscript>
          <p>HoopBell을 이용하려면 브라우저에서 JavaScript를 켜 주세요.</p>
          <p lang="en">Turn on JavaScript to use HoopBell.</p>
        </noscript>
      </div>
    </div>
    <script type="module" src="./src/main.tsx"></script>
  </body>
</html>
