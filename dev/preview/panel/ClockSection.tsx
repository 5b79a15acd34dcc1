import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { PreviewState } from '../preview-controls';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const DATE_FORMAT = 'EEE d MMM yyyy, HH:mm';
const CLOCK_STEPS = [
  { label: '+2 min', durationMs: 2 * MINUTE_MS },
  { label: '+1 day', durationMs: DAY_MS },
  { label: '+30 days', durationMs: 30 * DAY_MS },
];

export function ClockSection({ state }: { state: PreviewState }): ReactElement {
  const { now, pendingNotifications } = state;
  const [next] = pendingNotifications;

  return (
    <section>
      <h2>Clock and reminders</h2>
      <label className="panel-row">
        Now
        <input
          type="datetime-local"
          value={format(now, "yyyy-MM-dd'T'HH:mm")}
          onChange={({ target }) => target.value && window.preview.setNow(target.value)}
        />
      </label>
      <div className="panel-actions">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <button key={label} onClick={() => window.preview.advanceClock(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => window.preview.setNow(new Date())}>Reset</button>
      </div>
      <p>
        {next
          ? `${pendingNotifications.length} pending. Next: ${next.title}, ${format(next.fireAt, DATE_FORMAT)}.`
          : 'No notification is pending.'}
      </p>
      <div className="panel-actions">
        <button disabled={!next} onClick={() => window.preview.jumpToNextReminder()}>
          Jump to next reminder
        </button>
        <button disabled={!next} onClick={() => window.preview.makeReminderDueInOneMinute()}>
          Make it due in one minute
        </button>
      </div>
    </section>
  );
}
