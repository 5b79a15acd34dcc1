import { isBackupOverdue } from './backup-health';

const firstChangeSinceBackupAt = '2027-01-01T10:00:00.000Z';

it('is never overdue while every change is in a backup', () => {
  const settings = { firstChangeSinceBackupAt: null, backupCardDismissedAt: null };
  expect(isBackupOverdue(settings, new Date('2040-01-01'))).toBe(false);
});

it.each([
  ['2027-01-15T10:00:00Z', false],
  ['2027-01-15T10:00:01Z', true],
])('is overdue only once a change is more than 14 days old: at %s, %s', (now, expected) => {
  const settings = { firstChangeSinceBackupAt, backupCardDismissedAt: null };
  expect(isBackupOverdue(settings, new Date(now))).toBe(expected);
});

it.each([
  ['2027-03-31T09:59:59Z', false],
  ['2027-03-31T10:00:00Z', true],
])('is overdue again 30 days after a dismissal: at %s, %s', (now, expected) => {
  const settings = { firstChangeSinceBackupAt, backupCardDismissedAt: '2027-03-01T10:00:00.000Z' };
  expect(isBackupOverdue(settings, new Date(now))).toBe(expected);
});
