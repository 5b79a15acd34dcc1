import './date-picker.css';

import { type CSSProperties, type ReactElement, useState } from 'react';

import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  getMonthEnd,
  MAX_DATE,
  MIN_DATE,
  toLocalInstant,
} from '../../../src/domain/calendar-date';
import type { DatePickerProps } from '../../../src/services/native-views';

const REFERENCE_MONDAY: CalendarDate = '2024-01-01';

/** An inline calendar like the one of iOS, with a typed field for distant dates and for tests. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const { value, languageTag, colorScheme, accentColor, onChange } = props;
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const [typedText, setTypedText] = useState(value);

  function formatDate(date: CalendarDate, options: Intl.DateTimeFormatOptions): string {
    return toLocalInstant(date).toLocaleDateString(languageTag, options);
  }

  function selectDate(text: string): void {
    setTypedText(text);
    // A year passes through 0002, 0020 and 0202 while it is typed.
    if (text < MIN_DATE || text > MAX_DATE) return;
    setMonthStart(getMonthStart(text));
    onChange(text);
  }

  const firstColumn = toLocalInstant(monthStart).getDay() || 7;
  const dayCount = toLocalInstant(getMonthEnd(monthStart)).getDate();

  return (
    <div className="date-picker" style={{ colorScheme, '--accent': accentColor } as CSSProperties}>
      <div className="date-picker-header">
        <strong>{formatDate(monthStart, { month: 'long', year: 'numeric' })}</strong>
        <button
          aria-label="Previous month"
          disabled={monthStart <= MIN_DATE}
          onClick={() => setMonthStart(addCalendarMonths(monthStart, -1))}
        />
        <button
          aria-label="Next month"
          disabled={getMonthEnd(monthStart) >= MAX_DATE}
          onClick={() => setMonthStart(addCalendarMonths(monthStart, 1))}
        />
      </div>
      <div className="date-picker-grid">
        {listDays(REFERENCE_MONDAY, 7).map((date) => (
          <small key={date}>{formatDate(date, { weekday: 'short' })}</small>
        ))}
        {listDays(monthStart, dayCount).map((date, index) => (
          <button
            key={date}
            aria-label={formatDate(date, { dateStyle: 'full' })}
            aria-pressed={date === value}
            style={index === 0 ? { gridColumnStart: firstColumn } : undefined}
            onClick={() => selectDate(date)}
          >
            {index + 1}
          </button>
        ))}
      </div>
      <input
        type="date"
        aria-label="Date picker"
        min={MIN_DATE}
        max={MAX_DATE}
        value={typedText}
        onChange={({ target }) => selectDate(target.value)}
      />
    </div>
  );
}

function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 8)}01`;
}

function listDays(firstDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index));
}
