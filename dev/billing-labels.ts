import type { BillingOutcome } from './billing.fake';

export const BILLING_OUTCOME_LABELS: Record<BillingOutcome, string> = {
  active: 'Purchase succeeds',
  pending: 'Purchase pending',
  cancelled: 'Purchase cancelled',
  declined: 'Payment declined',
  notAllowed: 'Not allowed',
  productUnavailable: 'Product unavailable',
  unreachable: 'Store unreachable',
  unresponsive: 'Store never answers',
};
