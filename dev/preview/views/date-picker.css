.date-picker {
  display: grid;
  align-self: center;
  box-sizing: border-box;
  width: min(100%, 360px);
  padding: 4px 8px 8px;
  color: light-dark(#111, #fff);
  font:
    17px system-ui,
    sans-serif;

  & button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  & input {
    justify-self: center;
    margin-top: 4px;
    padding: 8px 12px;
    border: 0;
    border-radius: 10px;
    background: #8882;
    color: inherit;
    font: inherit;
    font-size: 15px;
  }
}

.date-picker-header {
  display: grid;
  grid-template-columns: 1fr 44px 44px;
  grid-auto-rows: 44px;
  align-items: center;
  padding-left: 10px;

  & button {
    height: 100%;
  }

  & button::before {
    content: '';
    display: inline-block;
    width: 9px;
    height: 9px;
    border: solid var(--accent);
    border-width: 0 0 2px 2px;
    rotate: 45deg;
  }

  & button:last-child::before {
    rotate: 225deg;
  }
}

.date-picker-grid {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  /* Six week rows keep the height constant from month to month. */
  grid-template-rows: 26px repeat(6, 40px);
  place-items: center;

  & small {
    color: light-dark(#66666d, #a8a8af);
    font-size: 12px;
    font-weight: 600;
    text-transform: uppercase;
  }

  & button {
    width: 38px;
    height: 38px;
    border-radius: 50%;
  }

  & button[aria-pressed='true'] {
    background: var(--accent);
    color: light-dark(#fff, #111);
    font-weight: 600;
  }
}
