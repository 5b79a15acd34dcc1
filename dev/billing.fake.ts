import { addYears } from 'date-fns/addYears';

import type { Billing, Entitlement } from '../src/services/billing';
import type { Clock } from '../src/services/clock';

/**
 * The first six are the store's answer to `purchase`. The last two apply to every method:
 * `unreachable` rejects and `unresponsive` never settles.
 */
export const BILLING_OUTCOMES = [
  'active',
  'pending',
  'cancelled',
  'declined',
  'notAllowed',
  'productUnavailable',
  'unreachable',
  'unresponsive',
] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export const NO_ENTITLEMENT: Entitlement = { active: false, expiresAt: null };

export interface FakeBilling extends Billing {
  outcome: BillingOutcome;
  delayMs: number;
  price: string;
  /** The store account's subscription. It lapses when the clock reaches `expiresAt`. */
  entitlement: Entitlement;
  calls: (keyof Billing)[];
  /** Starts a one-year subscription, as a purchase or the approval of a pending one does. */
  grantSubscription(): void;
}

export function createFakeBilling(clock: Clock, onSubscribe?: () => void): FakeBilling {
  async function contactStore(method: keyof Billing) {
    billing.calls.push(method);
    const { outcome, delayMs } = billing;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (outcome === 'unresponsive') return new Promise<never>(() => {});
    if (outcome === 'unreachable') throw new Error(`Billing.${method} failed: store unreachable`);
    return outcome;
  }

  async function readEntitlement(method: keyof Billing): Promise<Entitlement> {
    await contactStore(method);
    const { expiresAt } = billing.entitlement;
    const hasLapsed = expiresAt !== null && new Date(expiresAt) <= clock.getNow();
    return hasLapsed ? NO_ENTITLEMENT : billing.entitlement;
  }

  const billing: FakeBilling = {
    outcome: 'active',
    delayMs: 0,
    price: '€9.99',
    entitlement: NO_ENTITLEMENT,
    calls: [],

    grantSubscription() {
      billing.entitlement = { active: true, expiresAt: addYears(clock.getNow(), 1).toISOString() };
      onSubscribe?.();
    },

    async getOffer() {
      await contactStore('getOffer');
      return billing.price;
    },

    async purchase() {
      const outcome = await contactStore('purchase');
      if (outcome === 'pending' || outcome === 'cancelled') return { status: outcome };
      if (outcome !== 'active') return { status: 'failed', reason: outcome };
      billing.grantSubscription();
      return { status: 'active', expiresAt: billing.entitlement.expiresAt };
    },

    restore: () => readEntitlement('restore'),
    getEntitlement: () => readEntitlement('getEntitlement'),

    async openSubscriptionManagement() {
      await contactStore('openSubscriptionManagement');
    },
  };
  return billing;
}
