const LOCK_TIMEOUT_MS = 60_000;
const SYSTEM_VIEW_LOCK_TIMEOUT_MS = 5 * 60_000;

export interface BackgroundEntry {
  enteredAt: Date;
  /** Whether the app had a picker, scanner or share sheet open at that moment. */
  hadSystemView: boolean;
}

/** A clock that was set back also locks, since the real duration is then unknown. */
export function hasLockTimedOut({ enteredAt, hadSystemView }: BackgroundEntry, now: Date): boolean {
  const elapsedMs = now.getTime() - enteredAt.getTime();
  return (
    elapsedMs < 0 || elapsedMs >= (hadSystemView ? SYSTEM_VIEW_LOCK_TIMEOUT_MS : LOCK_TIMEOUT_MS)
  );
}
