.workbench {
  flex: 1;
  display: flex;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  background: #e5e7eb;
  color: #0a0a0a;
  font: 14px/1.4 DMSans-Regular;

  iframe {
    flex: none;
    width: 390px;
    max-height: 844px;
    border: 2px solid;
    box-shadow: 6px 6px 0;
    background: #fff;
  }
  aside {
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
