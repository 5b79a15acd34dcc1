/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationService {
  /** Creates or renames the Android channel. Call it before asking for permission. */
  configureChannel(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (notificationId: string) => void): () => void;
  dismissDelivered(notificationIds: string[]): Promise<void>;
  dismissAllDelivered(): Promise<void>;
}
