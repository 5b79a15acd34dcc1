import type { AuthenticationResult, DeviceLock } from '../src/services/device-lock';

export interface FakeDeviceLock extends DeviceLock {
  /** The answer to every prompt. A promise keeps the prompt open until it settles. */
  result: AuthenticationResult | Promise<AuthenticationResult>;
  promptMessages: string[];
  isAppSwitcherProtected: boolean;
}

export function createFakeDeviceLock(): FakeDeviceLock {
  const deviceLock: FakeDeviceLock = {
    result: 'success',
    promptMessages: [],
    isAppSwitcherProtected: false,

    async authenticate(promptMessage) {
      deviceLock.promptMessages.push(promptMessage);
      return deviceLock.result;
    },

    async setAppSwitcherProtection(isEnabled) {
      deviceLock.isAppSwitcherProtected = isEnabled;
    },
  };
  return deviceLock;
}
