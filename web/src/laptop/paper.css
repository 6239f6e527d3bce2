.paper {
  display: none;
}

@page {
  margin: 14mm;
}

@media print {
  html:has(.paper),
  body:has(.paper) {
    height: auto;
    background: none;
  }

  body:has(.paper) > :not(.paper, #root),
  body:has(.paper) > #root {
    display: none;
  }

  .paper {
    display: block;
    font:
      10pt/1.3 Pretendard-Regular,
      sans-serif;
    font-synthesis: none;
    word-break: keep-all;
    overflow-wrap: anywhere;
  }

  .paper article + article {
    break-before: page;
  }

  .paper h1 {
    margin: 0;
    font:
      19pt Pretendard-Bold,
      sans-serif;
  }

  .paper p {
    margin: 3pt 0 0;
  }

  .paper section,
  .paper tr {
    break-inside: avoid;
  }

  .paper section:first-of-type {
    break-inside: auto;
  }

  .paper table {
    width: 100%;
    margin-top: 12pt;
    border-collapse: collapse;
    table-layout: fixed;
  }

  .paper th,
  .paper td {
    padding: 5pt 3pt;
    border-bottom: 0.5pt solid;
    text-align: left;
  }

  .paper th {
    border-bottom-width: 1.5pt;
    font:
      8.5pt Pretendard-Bold,
      sans-serif;
  }

  .paper .heading {
    padding: 0;
    border: 0;
    font-size: 12pt;
  }

  .paper .box {
    text-align: center;
  }

  .paper .box span {
    display: block;
    width: 12pt;
    height: 12pt;
    margin: auto;
    border: 1pt solid;
    line-height: 12pt;
  }
}
