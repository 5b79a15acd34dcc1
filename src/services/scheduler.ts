export interface ScheduledNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

export interface Scheduler {
  /** Replaces a pending notification with the same `id`. A past `fireAt` is delivered at once. */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
}
