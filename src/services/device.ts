export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** The ISO 4217 code of the phone's region. */
  currencyCode: string | null;
}

export type AppActivity = 'active' | 'inactive' | 'background';

export interface Device {
  appVersion: string;
  getLocale(): DeviceLocale;
  /** Returns the unsubscriber. */
  subscribeToActivity(listener: (activity: AppActivity) => void): () => void;
  hideSplashScreen(): void;
  openSystemSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  playHaptic(kind: 'success' | 'error' | 'selection'): void;
}
