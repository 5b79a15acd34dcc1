import { buildContract, buildDocument, buildProduct } from '../../test/builders';
import {
  listPendingTitles,
  listPendingTimes,
  listReminderStates,
  readStoredItem,
} from '../../test/inspect-vault';
import { addUtcDays } from '../../test/properties';
import { failStatements, repairDatabase } from '../../test/statement-faults';
import {
  createTestVault,
  reopenVault,
  type TestVault,
  type TestVaultOptions,
} from '../../test/test-vault';
import { setTimeZone } from '../../test/time-zone';
import type { PersonalDocument } from '../domain/item';

import { deleteItem } from './delete-item';
import { saveItem } from './save-item';
import { syncReminders } from './sync-reminders';
import { updateSettings } from './update-settings';

const PASSPORT = buildDocument({
  expiryDate: '2027-04-15',
  documentNumber: 'C01X00T47',
  notes: 'In the safe',
  reminderOffsets: { expiryDate: [30, 7] },
});
const FIRST_FIRE_AT = '2027-03-16T08:00:00.000Z';
const SECOND_FIRE_AT = '2027-04-08T07:00:00.000Z';
const NOON_OF_FIRST_DAY = '2027-03-16T12:00+01:00';
const NOON_OF_SECOND_DAY = '2027-04-08T12:00+02:00';

function createPassportVault(options?: TestVaultOptions): Promise<TestVault> {
  return createTestVault({ items: [PASSPORT], ...options });
}

function listDeliveredBodies({ services }: TestVault): string[] {
  return services.scheduler.delivered.map(({ body }) => body);
}

async function launch(vault: TestVault): Promise<void> {
  await syncReminders(await reopenVault(vault), { rescheduleAll: true });
}

describe('scheduling', () => {
  it('schedules each chosen offset at reminderHour, across a daylight saving change', async () => {
    expect(listPendingTimes(await createPassportVault())).toEqual([FIRST_FIRE_AT, SECOND_FIRE_AT]);
  });

  it('creates no reminder for an offset that is too late', async () => {
    const vault = await createPassportVault({ now: FIRST_FIRE_AT });

    expect(listPendingTimes(vault)).toEqual([SECOND_FIRE_AT]);
    expect(listDeliveredBodies(vault)).toEqual([]);
  });

  it('brings a too-late offset back when the date is moved', async () => {
    const vault = await createPassportVault({ now: NOON_OF_FIRST_DAY });
    const storedItem = (await readStoredItem(vault, PASSPORT.id)) as PersonalDocument;

    await saveItem(vault, { ...storedItem, expiryDate: '2027-05-15' });

    expect(listPendingTimes(vault)).toEqual([
      '2027-04-15T07:00:00.000Z',
      '2027-05-08T07:00:00.000Z',
    ]);
  });

  it('cancels the reminder of an offset that is turned off', async () => {
    const vault = await createPassportVault();

    await saveItem(vault, { ...PASSPORT, reminderOffsets: { expiryDate: [7] } });

    expect(listPendingTimes(vault)).toEqual([SECOND_FIRE_AT]);
    expect(listReminderStates(vault)).toEqual(['cancelled', 'scheduled']);
  });

  it('schedules nothing for a product without a warranty', async () => {
    const product = buildProduct({ warrantyMonths: 0, reminderOffsets: { warrantyEnd: [7] } });
    expect(listPendingTimes(await createTestVault({ items: [product] }))).toEqual([]);
  });

  it('only lists the notifications when nothing has changed', async () => {
    const vault = await createPassportVault();
    vault.services.scheduler.calls = [];

    await syncReminders(vault);

    expect(vault.services.scheduler.calls).toEqual([{ method: 'listScheduled' }]);
  });

  it('leaves one notification per reminder after three launches', async () => {
    const vault = await createPassportVault();

    for (let launchCount = 0; launchCount < 3; launchCount += 1) await launch(vault);

    expect(listPendingTimes(vault)).toEqual([FIRST_FIRE_AT, SECOND_FIRE_AT]);
  });

  it('schedules again what the scheduler no longer lists', async () => {
    const vault = await createPassportVault();
    const { scheduler } = vault.services;
    for (const { id } of scheduler.getPending()) await scheduler.cancel(id);

    await syncReminders(vault);

    expect(listPendingTimes(vault)).toEqual([FIRST_FIRE_AT, SECOND_FIRE_AT]);
  });

  it('repairs at launch the alarms that Android lost but still lists', async () => {
    const vault = await createPassportVault();
    vault.services.scheduler.loseAlarms();

    await launch(vault);
    vault.services.clock.setNow(FIRST_FIRE_AT);

    expect(listDeliveredBodies(vault)).toEqual(['Expires in 30 days, on 15 April']);
  });

  it('follows a change of reminderHour', async () => {
    const vault = await createPassportVault();

    await updateSettings(vault, { reminderHour: 18 });

    expect(listPendingTimes(vault)).toEqual([
      '2027-03-16T17:00:00.000Z',
      '2027-04-08T16:00:00.000Z',
    ]);
  });

  it.each([
    ['Pacific/Honolulu', ['2027-03-16T19:00:00.000Z', '2027-04-08T19:00:00.000Z']],
    ['Pacific/Auckland', ['2027-03-15T20:00:00.000Z', '2027-04-07T21:00:00.000Z']],
  ])('follows a change of time zone to %s', async (timeZone, expectedTimes) => {
    const vault = await createPassportVault();

    setTimeZone(timeZone);
    await syncReminders(vault);

    expect(listPendingTimes(vault)).toEqual(expectedTimes);
  });

  it('schedules the notice deadline of each term with its own offsets', async () => {
    const contract = buildContract({
      renewalDate: '2027-07-01',
      endDate: '2027-12-31',
      noticePeriod: { count: 3, unit: 'month' },
      reminderOffsets: { noticeDeadline: [7] },
    });
    const vault = await createTestVault({ items: [contract] });

    expect(vault.services.scheduler.getPending().map(({ body }) => body)).toEqual([
      'The last day to cancel is in 7 days, on 31 March',
      'The last day to cancel is in 7 days, on 30 September',
    ]);
  });
});

describe('content', () => {
  it('shows the title and the date, and no number or notes', async () => {
    const product = buildProduct({
      serialNumber: 'FD9912',
      notes: 'Receipt in the drawer',
      reminderOffsets: { warrantyEnd: [30] },
    });
    const vault = await createTestVault({ items: [product] });

    expect(vault.services.scheduler.getPending()).toMatchObject([
      { title: 'Washing machine', body: 'Warranty ends in 30 days, on 20 February' },
    ]);
  });

  it.each([
    ['de', 'Läuft in 30 Tagen ab, am 15. April'],
    ['ro', 'Expiră în 30 de zile, pe 15 aprilie'],
  ] as const)('follows a change of language to %s', async (language, expectedBody) => {
    const vault = await createPassportVault();

    await updateSettings(vault, { language });

    expect(vault.services.scheduler.getPending()[0]?.body).toBe(expectedBody);
  });

  it('follows a change of title, verbatim', async () => {
    const vault = await createPassportVault();

    await saveItem(vault, { ...PASSPORT, title: '{{date}} $t(common.save)' });

    expect(vault.services.scheduler.getPending()[0]?.title).toBe('{{date}} $t(common.save)');
  });
});

describe('a delivered reminder', () => {
  async function createVaultAfterDelivery(): Promise<TestVault> {
    const vault = await createPassportVault();
    vault.services.clock.setNow(NOON_OF_FIRST_DAY);
    return vault;
  }

  it('becomes fired at the next sync', async () => {
    const vault = await createVaultAfterDelivery();

    await syncReminders(vault);

    expect(listReminderStates(vault)).toEqual(['fired', 'scheduled']);
    expect(listDeliveredBodies(vault)).toHaveLength(1);
  });

  it('does not repeat when reminderHour moves later that day', async () => {
    const vault = await createVaultAfterDelivery();

    await updateSettings(vault, { reminderHour: 18 });

    expect(listPendingTimes(vault)).toEqual(['2027-04-08T16:00:00.000Z']);
  });

  it('does not repeat after a flight west', async () => {
    const vault = await createVaultAfterDelivery();

    setTimeZone('Pacific/Honolulu');
    await syncReminders(vault);

    expect(listPendingTimes(vault)).toEqual(['2027-04-08T19:00:00.000Z']);
  });

  it('does not repeat when the date is moved away and back', async () => {
    const vault = await createVaultAfterDelivery();
    await saveItem(vault, { ...PASSPORT, expiryDate: '2028-04-15' });
    await updateSettings(vault, { reminderHour: 18 });

    await saveItem(vault, PASSPORT);

    expect(listPendingTimes(vault)).toEqual(['2027-04-08T16:00:00.000Z']);
  });
});

describe('a reminder that became due without being delivered', () => {
  async function createVaultWithLostAlarms(now: string): Promise<TestVault> {
    const vault = await createPassportVault();
    vault.services.scheduler.loseAlarms();
    vault.services.clock.setNow(now);
    return vault;
  }

  it('is delivered at the next sync, worded for that day', async () => {
    const vault = await createVaultWithLostAlarms('2027-03-18T12:00+01:00');

    await syncReminders(vault);

    expect(listDeliveredBodies(vault)).toEqual(['Expires in 28 days, on 15 April']);
    expect(listReminderStates(vault)).toEqual(['fired', 'scheduled']);
  });

  it('is delivered once for all the overdue reminders of its item', async () => {
    const vault = await createVaultWithLostAlarms('2027-04-15T23:30+02:00');

    await syncReminders(vault);

    expect(listDeliveredBodies(vault)).toEqual(['Expires today, on 15 April']);
    expect(listReminderStates(vault)).toEqual(['fired', 'fired']);
  });

  it('is delivered once by concurrent syncs', async () => {
    const vault = await createVaultWithLostAlarms(NOON_OF_FIRST_DAY);

    await Promise.all([syncReminders(vault), syncReminders(vault), syncReminders(vault)]);

    expect(listDeliveredBodies(vault)).toHaveLength(1);
  });

  it('is not dropped as too late by a save', async () => {
    const vault = await createVaultWithLostAlarms(NOON_OF_FIRST_DAY);

    await saveItem(vault, { ...PASSPORT, notes: 'Edited' });

    expect(listDeliveredBodies(vault)).toHaveLength(1);
  });

  it('is dropped once its key date has passed', async () => {
    const vault = await createVaultWithLostAlarms('2027-04-16T00:00+02:00');

    await syncReminders(vault);

    expect(listDeliveredBodies(vault)).toEqual([]);
    expect(listPendingTimes(vault)).toEqual([]);
  });

  it('is delivered when reminderHour changes from 18 to 9 at noon', async () => {
    const vault = await createPassportVault({ settings: { reminderHour: 18 } });
    vault.services.clock.setNow(NOON_OF_FIRST_DAY);

    await updateSettings(vault, { reminderHour: 9 });

    expect(listDeliveredBodies(vault)).toEqual(['Expires in 30 days, on 15 April']);
    expect(listPendingTimes(vault)).toEqual([SECOND_FIRE_AT]);
  });

  it('is delivered after a flight east', async () => {
    const vault = await createPassportVault();
    vault.services.clock.setNow('2027-03-16T02:00Z');

    setTimeZone('Pacific/Auckland');
    await syncReminders(vault);

    expect(listDeliveredBodies(vault)).toEqual(['Expires in 30 days, on 15 April']);
  });
});

describe('more than 60 reminders', () => {
  /** The reminder of index 0 is due on 2027-06-01, and each further one a day later. */
  function buildDailyDocuments(itemCount: number): PersonalDocument[] {
    return Array.from({ length: itemCount }, (_, index) =>
      buildDocument({
        title: `Document ${index}`,
        expiryDate: addUtcDays('2027-06-08', index),
        reminderOffsets: { expiryDate: [7] },
      }),
    );
  }

  it('schedules the soonest 60, and one notification that is due with the 61st', async () => {
    const items = buildDailyDocuments(70);
    const vault = await createTestVault({ items: [...items].reverse() });

    expect(listPendingTitles(vault)).toEqual([
      ...items.slice(0, 60).map(({ title }) => title),
      'More dates are coming up',
    ]);
    expect(listPendingTimes(vault).at(-1)).toBe('2027-07-31T07:00:00.000Z');
  });

  it('keeps all of them stored as scheduled', async () => {
    const vault = await createTestVault({ items: buildDailyDocuments(70) });
    expect(listReminderStates(vault)).toEqual(Array(70).fill('scheduled'));
  });

  it('drops the extra notification once 60 are left', async () => {
    const items = buildDailyDocuments(60);
    const vault = await createTestVault({ items: [PASSPORT, ...items] });

    await deleteItem(vault, PASSPORT.id);

    expect(listPendingTitles(vault)).toEqual(items.map(({ title }) => title));
  });

  it('delivers one that became due beyond the limit at the next sync', async () => {
    const vault = await createTestVault({ items: buildDailyDocuments(62).reverse() });
    vault.services.clock.setNow('2027-07-31T12:00+02:00');
    vault.services.scheduler.delivered = [];

    await syncReminders(vault);

    expect(vault.services.scheduler.delivered).toMatchObject([{ title: 'Document 60' }]);
    expect(listPendingTitles(vault)).toEqual(['Document 61']);
  });
});

describe('without permission', () => {
  it('stores the reminders as scheduled', async () => {
    const vault = await createPassportVault({ notificationPermission: 'denied' });

    expect(listReminderStates(vault)).toEqual(['scheduled', 'scheduled']);
    expect(vault.hasLastSyncFailed).toBe(false);
  });

  it('delivers and schedules the reminders once it is granted', async () => {
    const vault = await createPassportVault();
    vault.services.notifications.permission = 'denied';
    await syncReminders(vault);
    vault.services.clock.setNow(NOON_OF_FIRST_DAY);

    vault.services.notifications.permission = 'granted';
    await syncReminders(vault);

    expect(listDeliveredBodies(vault)).toEqual(['Expires in 30 days, on 15 April']);
    expect(listPendingTimes(vault)).toEqual([SECOND_FIRE_AT]);
  });
});

describe('failures', () => {
  const schedulerError = new Error('injected scheduler failure');

  it('keeps the save and reports a scheduler failure', async () => {
    const vault = await createTestVault();
    vault.services.scheduler.isFailing = true;

    await saveItem(vault, PASSPORT);

    expect(await readStoredItem(vault, PASSPORT.id)).toEqual(PASSPORT);
    expect(vault.hasLastSyncFailed).toBe(true);
  });

  it('retries at the next sync', async () => {
    const vault = await createTestVault();
    jest.spyOn(vault.services.scheduler, 'schedule').mockRejectedValueOnce(schedulerError);
    await saveItem(vault, PASSPORT);

    await syncReminders(vault);

    expect(listPendingTimes(vault)).toEqual([FIRST_FIRE_AT, SECOND_FIRE_AT]);
    expect(vault.hasLastSyncFailed).toBe(false);
  });

  it('repairs lost alarms at the next sync when the sync at launch failed', async () => {
    const vault = await createPassportVault();
    vault.services.scheduler.loseAlarms();
    jest.spyOn(vault.services.scheduler, 'schedule').mockRejectedValueOnce(schedulerError);
    await syncReminders(vault, { rescheduleAll: true });

    await syncReminders(vault);
    vault.services.clock.setNow(FIRST_FIRE_AT);

    expect(listDeliveredBodies(vault)).toHaveLength(1);
  });

  it('does not count a reminder that the scheduler refused as fired', async () => {
    const vault = await createTestVault();
    jest.spyOn(vault.services.scheduler, 'schedule').mockRejectedValueOnce(schedulerError);
    await saveItem(vault, PASSPORT);
    vault.services.clock.setNow(NOON_OF_FIRST_DAY);

    await syncReminders(vault);

    expect(listDeliveredBodies(vault)).toEqual(['Expires in 30 days, on 15 April']);
  });

  it('does not repeat a reminder when the database failed during its sync', async () => {
    const vault = await createTestVault();
    failStatements(vault.services, /^UPDATE reminders/);
    await saveItem(vault, PASSPORT);
    repairDatabase(vault.services);
    vault.services.clock.setNow(NOON_OF_FIRST_DAY);

    await syncReminders(vault);

    expect(listDeliveredBodies(vault)).toHaveLength(1);
  });

  it('does not repeat an overdue reminder that could not be stored as fired', async () => {
    const vault = await createPassportVault({ notificationPermission: 'denied' });
    vault.services.clock.setNow(NOON_OF_SECOND_DAY);
    vault.services.notifications.permission = 'granted';
    failStatements(vault.services, /^UPDATE reminders SET state/);
    await syncReminders(vault);
    repairDatabase(vault.services);

    await syncReminders(vault);

    expect(listDeliveredBodies(vault)).toHaveLength(1);
  });

  it('does not repeat a late alarm that could not be cancelled', async () => {
    const vault = await createPassportVault();
    const { clock, scheduler } = vault.services;
    scheduler.isDelayingAlarms = true;
    clock.setNow(NOON_OF_FIRST_DAY);
    jest.spyOn(scheduler, 'cancel').mockRejectedValueOnce(schedulerError);
    await syncReminders(vault);
    scheduler.isDelayingAlarms = false;
    scheduler.deliverDue();

    await syncReminders(vault);

    expect(listDeliveredBodies(vault)).toHaveLength(1);
  });

  it('does not repeat a reminder that was turned off and on while the scheduler failed', async () => {
    const vault = await createPassportVault();
    vault.services.scheduler.isFailing = true;
    await saveItem(vault, { ...PASSPORT, reminderOffsets: {} });
    await saveItem(vault, PASSPORT);
    vault.services.clock.setNow(NOON_OF_FIRST_DAY);
    vault.services.scheduler.isFailing = false;

    await syncReminders(vault);

    expect(listDeliveredBodies(vault)).toHaveLength(1);
  });
});
