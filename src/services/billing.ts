export interface Entitlement {
  active: boolean;
  /** An ISO instant, or null where the store gives none. */
  expiresAt: string | null;
}

export type PurchaseFailureReason = 'notAllowed' | 'productUnavailable' | 'declined';

export type PurchaseResult =
  | { status: 'active'; expiresAt: string | null }
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: PurchaseFailureReason };

/** How a purchase or restore ended, as the owner is told. */
export type StoreOutcome =
  'active' | 'pending' | 'cancelled' | 'nothingToRestore' | 'unavailable' | PurchaseFailureReason;

/** The annual subscription. Every method rejects when the store cannot be reached. */
export interface Billing {
  /** Returns the store's localized annual price. */
  getOffer(): Promise<string>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openSubscriptionManagement(): Promise<void>;
}
