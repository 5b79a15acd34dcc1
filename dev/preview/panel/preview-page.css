body:has(.preview-page) {
  margin: 0;
}

.preview-page {
  --surface: light-dark(#fff, #2a2825);
  --control: light-dark(#f1ede5, #3b3834);
  --text: light-dark(#1d1b18, #f3f0ea);
  --muted: light-dark(#5c574f, #b5b0a6);
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-content: safe center;
  align-items: center;
  justify-content: safe center;
  gap: 32px 48px;
  padding: 24px;
  overflow: auto;
  background: light-dark(#e4dfd4, #1a1917);
  color: var(--text);
  color-scheme: light dark;
  font:
    14px/20px system-ui,
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  max-height: calc(100vh - 48px);
  overflow: hidden;
  border-radius: 46px;
  background: light-dark(#f5f2ec, #0f0e0d);
  box-shadow:
    0 0 0 9px #0b0b0b,
    0 0 0 11px #55514b,
    0 24px 60px #0005;

  & iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }

  & time,
  &::before,
  &::after {
    position: absolute;
    z-index: 1;
    pointer-events: none;
  }

  & time {
    top: 15px;
    left: 40px;
    color: #fff;
    font-size: 16px;
    font-weight: 600;
    mix-blend-mode: difference;
  }

  /* The camera cutout. */
  &::before {
    content: '';
    inset: 10px calc(50% - 52px) auto;
    height: 29px;
    border-radius: 15px;
    background: #000;
  }

  /* The home indicator. */
  &::after {
    content: '';
    inset: auto calc(50% - 67px) 8px;
    height: 5px;
    border-radius: 3px;
    background: #fff;
    mix-blend-mode: difference;
  }
}

.panel {
  flex: 1 1 330px;
  max-width: 690px;
  max-height: calc(100vh - 48px);
  overflow-y: auto;

  & h1 {
    margin: 0;
    font-size: 24px;
    line-height: 32px;
  }

  & h2 {
    margin: 0 0 2px;
    font-size: 15px;
  }

  & p {
    margin: 0;
    color: var(--muted);
    overflow-wrap: anywhere;
  }

  & section {
    display: grid;
    gap: 8px;
    margin-bottom: 12px;
    padding: 16px;
    border-radius: 16px;
    background: var(--surface);
    break-inside: avoid;
  }

  & :is(button, select, input) {
    box-sizing: border-box;
    height: 34px;
    padding: 0 10px;
    border: 0;
    border-radius: 9px;
    background: var(--control);
    color: inherit;
    font: inherit;
  }

  & :is(select, input) {
    width: 62%;
    text-overflow: ellipsis;
  }

  & button {
    flex: 1 1 auto;
    font-weight: 500;
    cursor: pointer;
  }

  & input {
    width: 80%;
  }

  & button:disabled {
    opacity: 0.5;
    cursor: default;
  }

  & button:enabled:hover {
    opacity: 0.8;
  }

  & button.panel-primary {
    background: var(--text);
    color: var(--surface);
  }
}

.panel-sections {
  margin-top: 16px;
  columns: 310px;
  column-gap: 12px;
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
