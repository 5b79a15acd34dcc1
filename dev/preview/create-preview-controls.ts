import { type PreviewControls, toQueryString } from './preview-controls';
import { listFilePaths } from './services/browser-file-store';
import type { PreviewPhone } from './services/preview-phone';

const MINUTE_MS = 60_000;

export function createPreviewControls(phone: PreviewPhone): PreviewControls {
  const { services, settings, system } = phone;

  function setNow(now: Date | string): void {
    controls.update({ clockOffsetMs: new Date(now).getTime() - Date.now() });
  }

  function moveBeforeNextReminder(leadTimeMs: number): void {
    const [next] = services.scheduler.getPending();
    if (!next) throw new Error('No notification is pending');
    setNow(new Date(next.fireAt.getTime() - leadTimeMs));
  }

  const controls: PreviewControls = {
    getState: () => ({
      settings: settings.getState(),
      now: services.clock.getNow(),
      activity: system.getState().activity,
      isSplashVisible: services.device.isSplashVisible,
      pendingNotifications: services.scheduler.getPending(),
      visibleNotifications: services.notifications.visible,
      clipboardText: services.device.clipboardText,
    }),

    update(changes) {
      settings.update(changes);
      services.scheduler.deliverDue();
      // On a phone these change while the app is away, so the app reads them on its return.
      const isReadOnForeground = ['clockOffsetMs', 'language', 'notifications', 'camera'].some(
        (name) => name in changes,
      );
      if (isReadOnForeground && system.getState().activity === 'active') {
        services.device.setActivity('active');
      }
    },

    setActivity(activity) {
      system.update({ activity });
      services.device.setActivity(activity);
    },

    listFilePaths,
    setNow,
    advanceClock: (durationMs) => setNow(new Date(services.clock.getNow().getTime() + durationMs)),
    jumpToNextReminder: () => moveBeforeNextReminder(0),
    makeReminderDueInOneMinute: () => moveBeforeNextReminder(MINUTE_MS),

    relaunch(parameters) {
      history.replaceState(null, '', toQueryString({ ...parameters, frame: 'none' }));
      location.reload();
    },
  };
  return controls;
}
