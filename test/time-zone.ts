declare function setProcessTimeZone(timeZone: string): void;

/** Changes the time zone until the test ends. Every test starts in Europe/Berlin. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
