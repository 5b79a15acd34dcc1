import { Platform } from 'react-native';

import { waitForTransition } from './wait-for-transition';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startWaiting() {
  const addListener = jest.fn().mockReturnValue(jest.fn());
  const onResolved = jest.fn();
  void waitForTransition({ addListener }).then(onResolved);
  return { addListener, onResolved };
}

if (Platform.OS === 'ios') {
  test('stays pending during the transition', async () => {
    const { onResolved } = startWaiting();

    await jest.advanceTimersByTimeAsync(500);

    expect(onResolved).not.toHaveBeenCalled();
  });

  test('resolves on transitionEnd', async () => {
    const { addListener, onResolved } = startWaiting();
    const [eventName, listener] = addListener.mock.calls[0];

    listener();
    await jest.advanceTimersByTimeAsync(0);

    expect(eventName).toBe('transitionEnd');
    expect(onResolved).toHaveBeenCalled();
  });

  test('resolves after the timeout when no event arrives', async () => {
    const { onResolved } = startWaiting();

    await jest.advanceTimersByTimeAsync(1000);

    expect(onResolved).toHaveBeenCalled();
  });
} else {
  test('resolves without waiting for the transition', async () => {
    const { onResolved } = startWaiting();

    await jest.advanceTimersByTimeAsync(0);

    expect(onResolved).toHaveBeenCalled();
  });
}
