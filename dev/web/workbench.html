<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>HoopBell</title>
    <link rel="icon" href="/ball.svg" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/panel/main.tsx"></script>
  </body>
</html>
