import { MutationObserver } from '@tanstack/react-query';

import { createDeferred } from '../../test/deferred';

import { createQueryClient } from './query-client';

afterEach(() => jest.useRealTimers());

test.each([
  ['succeeded', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('mutationFn failed'))],
])('drops the variables of a mutation that has %s', async (_, mutationFn) => {
  const client = createQueryClient();
  const observer = new MutationObserver<void, Error, string>(client, { mutationFn });

  await Promise.allSettled([observer.mutate('orchard-42')]);

  expect(client.getMutationCache().getAll()).toHaveLength(0);
});

test('runs no timer for a pending mutation whose screen has closed', async () => {
  jest.useFakeTimers();
  const observer = new MutationObserver(createQueryClient(), {
    mutationFn: () => createDeferred().promise,
  });
  const unsubscribe = observer.subscribe(() => undefined);
  void observer.mutate();

  unsubscribe();
  await jest.runOnlyPendingTimersAsync();

  expect(jest.getTimerCount()).toBe(0);
});
