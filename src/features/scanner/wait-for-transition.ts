import { Platform } from 'react-native';

import type { RootScreenProps } from '../../routes';

/** Longer than any system transition, for one that ended before the listener was added. */
const TRANSITION_TIMEOUT_MS = 1000;

/** Resolves once the screen has appeared. Only iOS cannot present or dismiss a view before then. */
export async function waitForTransition(
  navigation: Pick<RootScreenProps<'Scanner'>['navigation'], 'addListener'>,
): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise<void>((resolve) => {
    const timeout = setTimeout(finishWaiting, TRANSITION_TIMEOUT_MS);
    const unsubscribe = navigation.addListener('transitionEnd', finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timeout);
      unsubscribe();
      resolve();
    }
  });
}
