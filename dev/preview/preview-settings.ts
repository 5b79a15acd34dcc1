import * as z from 'zod';

import { BILLING_OUTCOMES } from '../billing.fake';

/** The simulated phone's state. Each key is also a URL parameter. */
export const previewSettingsSchema = z.strictObject({
  /** The distance of the phone's running clock from the computer's. The `now` parameter sets it. */
  clockOffsetMs: z.coerce.number().default(0),
  language: z.string().default('en-GB'),
  textScale: z.coerce.number().min(0.5).max(4).default(1),
  notifications: z.enum(['undetermined', 'granted', 'denied']).default('undetermined'),
  notificationPrompt: z.enum(['granted', 'denied']).default('granted'),
  camera: z.enum(['granted', 'denied']).default('granted'),
  scanner: z.enum(['available', 'unavailable']).default('available'),
  /** 0 cancels the scan. */
  scanPageCount: z.coerce.number().int().min(0).default(3),
  /** `prompt` shows a dialog; the other values answer at once. */
  unlock: z.enum(['prompt', 'success', 'failure', 'unavailable']).default('prompt'),
  saveDialog: z.enum(['saved', 'cancelled', 'error']).default('saved'),
  billing: z.enum(BILLING_OUTCOMES).default('active'),
  billingDelayMs: z.coerce.number().min(0).default(400),
  /** What the store reports for the account. */
  subscription: z.enum(['none', 'active']).default('none'),
  failure: z
    .enum(['none', 'databaseOpen', 'reads', 'readsHang', 'writes', 'storageFull', 'scheduler'])
    .default('none'),
});

export type PreviewSettings = z.infer<typeof previewSettingsSchema>;
