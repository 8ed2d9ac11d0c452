import type { PaidTier } from '@tracker/domain/billing';
import type { Entitlement } from '@tracker/domain/schema/athlete';

export type BillingResult =
  { status: 'done'; entitlement: Entitlement } | { status: 'cancelled' | 'failed' };

/** One athlete's purchases in a store. The app's gates read the synced entitlement, never this. */
export interface Billing {
  /** What the store knows to be bought. */
  getEntitlement(): Promise<Entitlement>;
  purchase(tier: PaidTier): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  cancel(): Promise<BillingResult>;
  trialEligible(): Promise<boolean>;
}
