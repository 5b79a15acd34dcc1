import { deviceServices } from '../../src/adapters/device-services';
import { toCalendarDate } from '../../src/domain/calendar-date';
import { openVault } from '../../src/operations/open-vault';
import { type BillingOutcome, createFakeBilling } from '../billing.fake';
import { listHouseholdItems } from '../sample-data/household-items';
import { saveSampleItems } from '../sample-data/save-sample-items';

const MINUTE_MS = 60_000;

export const phoneServices = {
  ...deviceServices,
  billing: createFakeBilling(deviceServices.clock),
};

export function setBillingOutcome(outcome: BillingOutcome): void {
  phoneServices.billing.outcome = outcome;
}

/** Adds the household to the existing items. The app must be unmounted, to free the database. */
export async function loadSampleData(): Promise<void> {
  const today = toCalendarDate(phoneServices.clock.getNow());
  phoneServices.billing.grantSubscription();
  await saveSampleItems(await openVault(phoneServices), listHouseholdItems(today));
}

/** Moves the soonest notification, and returns its title. The app's next sync moves it back. */
export async function makeReminderDueInOneMinute(): Promise<string | null> {
  const { clock, scheduler } = phoneServices;
  const [next] = (await scheduler.listScheduled()).sort((a, b) => +a.fireAt - +b.fireAt);
  if (!next) return null;
  const fireAt = new Date(clock.getNow().getTime() + MINUTE_MS);
  await scheduler.schedule(next.id, fireAt, next.title, next.body);
  return next.title;
}
