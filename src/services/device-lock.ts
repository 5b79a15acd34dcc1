/** `unavailable` means that the phone has neither a passcode nor biometrics. */
export type AuthenticationResult = 'success' | 'failure' | 'unavailable';

export interface DeviceLock {
  /** Asks for the phone's biometrics or passcode. A cancelled prompt is a `failure`. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides or shows the app's content in the app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
