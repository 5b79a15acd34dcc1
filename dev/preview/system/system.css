/* react-native-safe-area-context measures the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/* A phone shows a caret instead of a focus ring, and no permanent scroll bar. */
:is(#root, [aria-modal]) :is(input, textarea, div:not([role])) {
  outline: none;
}

:is(#root, [aria-modal]) * {
  scrollbar-width: none;
}

.system {
  --surface: light-dark(#f2f2f7, #2c2c2e);
  --row: light-dark(#fff, #3a3a3c);
  --muted: light-dark(#5f5f66, #b8b8bf);
  --link: light-dark(#0060d0, #7ab8ff);
  position: relative;
  /* react-native-web's Modal is at 9999. */
  z-index: 10000;
  color: light-dark(#111, #fff);
  color-scheme: light dark;
  font:
    15px/20px system-ui,
    sans-serif;
}

:where(.system) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.system small {
  color: var(--muted);
  font-size: 13px;
}

.system-home {
  position: fixed;
  inset: 0;
  width: 100%;
  background: linear-gradient(160deg, #3b4a6b, #1c1f2b);
  color: #fff;
}

.system-banner {
  position: fixed;
  inset: 52px 8px auto;
  display: flex;
  align-items: start;
  border-radius: 22px;
  background: var(--row);
  box-shadow: 0 8px 32px #0004;
}

.system-banner > :first-child {
  display: grid;
  flex: 1;
  padding: 12px 0 14px 18px;
  overflow-wrap: anywhere;
  text-align: left;
}

.system-banner > :last-child {
  width: 44px;
  height: 44px;
  color: var(--muted);
  font-size: 20px;
}

.system-backdrop {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: end;
  justify-content: center;
  padding: 56px 8px 34px;
  background: #0006;
}

.system-dialog {
  display: grid;
  box-sizing: border-box;
  gap: 8px;
  width: min(100%, 420px);
  max-height: 100%;
  padding: 20px 16px 16px;
  overflow-y: auto;
  border-radius: 28px;
  background: var(--surface);
}

.system-dialog :is(h2, p) {
  margin: 0 0 6px;
  text-align: center;
}

.system-dialog h2 {
  font-size: 17px;
}

.system-dialog pre,
.system-row {
  margin: 0;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--row);
  font: inherit;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.system-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  text-align: left;
}

.system-row small {
  flex: none;
  color: var(--link);
}

.system-dialog footer {
  display: flex;
  gap: 8px;
  margin-top: 6px;
}

.system-dialog footer button {
  flex: 1;
  height: 48px;
  border-radius: 24px;
  background: var(--row);
  color: var(--link);
  font-weight: 600;
}
