import { hasLockTimedOut } from './lock-timeout';

const enteredAt = new Date('2027-01-11T08:00:00Z');

it.each([
  { elapsedMs: 59_999, hadSystemView: false, expected: false },
  { elapsedMs: 60_000, hadSystemView: false, expected: true },
  { elapsedMs: 299_999, hadSystemView: true, expected: false },
  { elapsedMs: 300_000, hadSystemView: true, expected: true },
])(
  'returns $expected after $elapsedMs ms with hadSystemView $hadSystemView',
  ({ elapsedMs, hadSystemView, expected }) => {
    const now = new Date(enteredAt.getTime() + elapsedMs);
    expect(hasLockTimedOut({ enteredAt, hadSystemView }, now)).toBe(expected);
  },
);

it('locks when the clock was set back', () => {
  const now = new Date('2027-01-11T07:00:00Z');
  expect(hasLockTimedOut({ enteredAt, hadSystemView: false }, now)).toBe(true);
});
