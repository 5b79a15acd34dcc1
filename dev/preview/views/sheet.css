.sheet-backdrop {
  position: fixed;
  inset: 0;
  background: #0007;
}

/* The screen's header container, followed by its content container. */
div:has(> div > .sheet-backdrop) {
  z-index: 0 !important;

  & + div {
    align-items: center;
    justify-content: end;
    padding-top: 56px;
    pointer-events: none;
  }

  & + div > div {
    flex: 0 1 auto !important;
    width: min(100%, 600px);
    overflow-y: auto;
    border-radius: 28px 28px 0 0;
    pointer-events: auto;
  }

  & + div > div::after {
    content: '';
    position: absolute;
    top: 6px;
    left: calc(50% - 18px);
    width: 36px;
    height: 5px;
    border-radius: 3px;
    background: #8885;
  }
}
