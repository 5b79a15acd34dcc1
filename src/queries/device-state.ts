import { useCallback, useMemo, useSyncExternalStore } from 'react';

import {
  addCalendarDays,
  toCalendarDate,
  toLocalInstant,
  type CalendarDate,
} from '../domain/calendar-date';
import { getAttentionWindow, type AttentionWindow } from '../domain/key-dates';
import type { LanguageSetting } from '../domain/settings';
import { getLocalization, type Localization } from '../i18n/localization';
import type { Services } from '../services/services';
import { useServices } from '../services/services-context';

function subscribeToDayChange({ clock, device }: Services, onChange: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;

  function restartTimeout(): void {
    const now = clock.getNow();
    const midnight = toLocalInstant(addCalendarDays(toCalendarDate(now), 1), 0);
    clearTimeout(timeout);
    timeout = setTimeout(handleChange, midnight.getTime() - now.getTime());
  }

  function handleChange(): void {
    restartTimeout();
    onChange();
  }

  restartTimeout();
  const unsubscribe = device.subscribeToActivity(handleChange);
  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}

/** Changes at local midnight, and on returning to the foreground on another day. */
export function useToday(): CalendarDate {
  const services = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => subscribeToDayChange(services, onChange),
    [services],
  );
  return useSyncExternalStore(subscribe, () => toCalendarDate(services.clock.getNow()));
}

export function useAttentionWindow(): AttentionWindow {
  const today = useToday();
  return useMemo(() => getAttentionWindow(today), [today]);
}

/** Follows `language`, and a change of the phone's language made while the app was away. */
export function useDeviceLocalization(language: LanguageSetting): Localization {
  const { device } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => device.subscribeToActivity(onChange),
    [device],
  );
  return useSyncExternalStore(subscribe, () =>
    getLocalization(language, device.getLocale().languageTags),
  );
}
