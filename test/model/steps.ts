import * as fc from 'fast-check';

import { ITEM_TYPES, OFFSET_DAYS, type Item, type OffsetDays } from '../../src/domain/item';
import { buildContract, buildDocument, buildProduct } from '../builders';
import type { Fault } from '../fault-injector';
import { addUtcDays, TIME_ZONES } from '../properties';

const MINUTES_PER_DAY = 24 * 60;

export interface Terms {
  /** From the day of the step to the item's last day. */
  dayCount: number;
  offsets: OffsetDays[];
  noticeDayCount: number | null;
}

const termsArbitrary = fc.record<Terms>({
  dayCount: fc.oneof(fc.constantFrom(7, 8, 30, 31, 60, 61), fc.integer({ min: -10, max: 120 })),
  offsets: fc.subarray([...OFFSET_DAYS]),
  noticeDayCount: fc.option(fc.constantFrom(1, 14, 30)),
});

/** An `itemIndex` is taken modulo the item count, and its action does nothing in an empty vault. */
export type Action =
  | { name: 'add'; type: Item['type']; terms: Terms }
  | { name: 'addBeyondLimit' }
  | { name: 'edit'; itemIndex: number; terms: Terms | null; removesFile: boolean }
  | { name: 'toggleOffset'; itemIndex: number; offsetDays: OffsetDays }
  | { name: 'attach'; itemIndex: number; source: 'gallery' | 'pdf'; isSaved: boolean }
  | { name: 'renew'; itemIndex: number; dayCount: number }
  | { name: 'delete'; itemIndex: number }
  | { name: 'backup' }
  | { name: 'restore'; mode: 'merge' | 'replace' }
  | { name: 'relaunch' }
  | { name: 'foreground' }
  | { name: 'setHour'; reminderHour: number }
  | { name: 'advanceClock'; minuteCount: number; isForceStopped: boolean }
  | { name: 'setTimeZone'; timeZone: string };

export interface Step {
  action: Action;
  fault: Fault | null;
}

function weighAction(
  weight: number,
  name: Action['name'],
  fields: object = {},
): fc.WeightedArbitrary<Action> {
  return {
    weight,
    arbitrary: fc.record({ name: fc.constant(name), ...fields }) as fc.Arbitrary<Action>,
  };
}

const itemIndex = fc.nat(20);
const rareBoolean = fc.constantFrom(false, false, false, true);
const addition = weighAction(20, 'add', {
  type: fc.constantFrom(...ITEM_TYPES),
  terms: termsArbitrary,
});

const actionArbitrary = fc.oneof(
  addition,
  weighAction(1, 'addBeyondLimit'),
  weighAction(12, 'edit', {
    itemIndex,
    terms: fc.option(termsArbitrary),
    removesFile: fc.boolean(),
  }),
  weighAction(12, 'toggleOffset', { itemIndex, offsetDays: fc.constantFrom(...OFFSET_DAYS) }),
  weighAction(16, 'attach', {
    itemIndex,
    source: fc.constantFrom('gallery', 'pdf'),
    isSaved: fc.boolean(),
  }),
  // No count is a whole number of months, so both dates of a contract move by that many days.
  weighAction(8, 'renew', { itemIndex, dayCount: fc.constantFrom(10, 45, 380) }),
  weighAction(8, 'delete', { itemIndex }),
  weighAction(12, 'backup'),
  weighAction(14, 'restore', { mode: fc.constantFrom('merge', 'replace') }),
  weighAction(8, 'relaunch'),
  weighAction(10, 'foreground'),
  weighAction(8, 'setHour', { reminderHour: fc.constantFrom(0, 2, 9, 18, 23) }),
  weighAction(30, 'advanceClock', {
    minuteCount: fc.oneof(
      fc.integer({ min: 1, max: MINUTES_PER_DAY }),
      fc.integer({ min: 1, max: 40 }).map((dayCount) => dayCount * MINUTES_PER_DAY),
    ),
    isForceStopped: rareBoolean,
  }),
  weighAction(10, 'setTimeZone', { timeZone: fc.constantFrom(...TIME_ZONES) }),
);

const faultArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constant(null) },
  fc.record<Fault>({
    targets: fc.constant(['database', 'files']),
    callIndex: fc.nat(40),
    isPersistent: rareBoolean,
  }),
  fc.record<Fault>({
    targets: fc.constant(['scheduler']),
    callIndex: fc.nat(3),
    isPersistent: fc.boolean(),
  }),
);

/** Starts with an addition, so that few steps run on an empty vault. */
export const sequenceArbitrary: fc.Arbitrary<Step[]> = fc
  .tuple(
    fc.record({ action: addition.arbitrary, fault: faultArbitrary }),
    fc.array(fc.record({ action: actionArbitrary, fault: faultArbitrary }), {
      maxLength: 30,
      size: 'max',
    }),
  )
  .map(([firstStep, laterSteps]) => [firstStep, ...laterSteps]);

export function buildItem(
  identity: Pick<Item, 'id' | 'type' | 'title'>,
  { dayCount, offsets, noticeDayCount }: Terms,
  today: string,
): Item {
  const { type, ...fields } = identity;
  const date = addUtcDays(today, dayCount);
  switch (type) {
    case 'product':
      return buildProduct({
        ...fields,
        purchaseDate: addUtcDays(date, -365),
        warrantyMonths: 12,
        reminderOffsets: { warrantyEnd: offsets },
      });
    case 'document':
      return buildDocument({
        ...fields,
        expiryDate: date,
        reminderOffsets: { expiryDate: offsets },
      });
    case 'contract':
      return buildContract({
        ...fields,
        endDate: date,
        renewalDate: addUtcDays(date, 1),
        noticePeriod: noticeDayCount === null ? null : { count: noticeDayCount, unit: 'day' },
        reminderOffsets: { endDate: offsets, renewalDate: offsets, noticeDeadline: offsets },
      });
  }
}
