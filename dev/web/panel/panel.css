.workbench {
  flex: 1;
  display: grid;
  grid-template: 'app switch' auto 'app panel' minmax(0, 1fr) / auto auto;
  justify-content: center;
  gap: 12px 32px;
  padding: 16px;
  background: #e5e7eb;
  color: #0a0a0a;
  font: 14px/1.4 DMSans-Regular;

  nav {
    grid-area: switch;
    display: flex;
    border: 2px solid;
  }

  a {
    flex: 1;
    padding: 8px;
    background: #fff;
    color: inherit;
    font-family: DMSans-Bold;
    text-align: center;
    text-decoration: none;
    text-transform: capitalize;
  }

  a[aria-current='true'] {
    background: #024bab;
    color: #fff;
  }

  iframe {
    grid-area: app;
    width: 390px;
    height: calc(100% - 4px);
    max-height: 844px;
    border: 2px solid;
    box-shadow: 6px 6px 0;
    background: #fff;
  }
  aside {
    grid-area: panel;
    width: 440px;
    display: flex;
    flex-direction: column;
    gap: 12px;
    overflow-y: auto;
  }
  section {
    border: 2px solid;
    padding: 12px 14px;
    background: #fff;
  }
  h2 {
    margin: 0 0 8px;
    font: 11px DMSans-Bold;
    letter-spacing: 0.4px;
    text-transform: uppercase;
  }
  h3 {
    margin: 12px 0 4px;
    font:
      13px DMSans-Bold,
      Pretendard-Bold;
  }
  b {
    font-family: DMSans-Bold;
  }
  p,
  pre {
    margin: 4px 0;
    font: inherit;
    white-space: pre-wrap;
  }
  form {
    display: flex;
    gap: 8px;
    margin: 8px 0;
  }
  input,
  button {
    border: 2px solid #0a0a0a;
    padding: 6px 10px;
    background: #fff;
    font: 13px DMSans-Bold;
  }
  button {
    cursor: pointer;
  }
  button:active {
    opacity: 0.6;
  }
  .primary {
    width: 100%;
    background: #024bab;
    color: #fff;
  }
  .copy {
    border: 0;
    padding: 2px 6px;
    background: #e8f0fb;
    color: #024bab;
  }
  article {
    border-top: 1px solid #e5e7eb;
    padding-top: 6px;
    overflow-wrap: anywhere;
  }
}

/* The laptop takes the window, and the panel goes under it. */
.workbench.laptop {
  grid-template: 'switch' auto 'app' calc(100vh - 116px) 'panel' auto / minmax(
      1028px,
      1440px
    );
  justify-content: safe center;
  overflow: auto;

  iframe {
    width: calc(100% - 4px);
    max-height: none;
  }

  aside {
    width: auto;
    flex-flow: row wrap;
    align-items: start;
    overflow: visible;
  }

  section {
    flex: 1 1 380px;
  }
}
