<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>HoopBell</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='-48 -48 96 96' stroke='%230A0A0A' stroke-width='6'%3E%3Ccircle r='42' fill='%23FA731C'/%3E%3Cpath fill='none' d='M-42 0h84M0-42v84M-29-30c17 16 17 44 0 60M29-30c-17 16-17 44 0 60'/%3E%3C/svg%3E"
    />
    <link rel="stylesheet" href="./app.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
