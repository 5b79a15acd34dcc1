import './system.css';

import { type ReactElement, useSyncExternalStore } from 'react';

import type { PreviewControls } from '../preview-controls';
import type { PreviewPhone } from '../services/preview-phone';

import { SystemDialog } from './SystemDialog';

interface SystemOverlayProps {
  phone: PreviewPhone;
  controls: PreviewControls;
}

export function SystemOverlay({ phone, controls }: SystemOverlayProps): ReactElement {
  const { system, services } = phone;
  const { activity, dialog, notifications } = useSyncExternalStore(
    system.subscribe,
    system.getState,
  );
  const latestNotification = notifications.at(-1);

  function openNotification(id: string): void {
    if (activity !== 'active') controls.setActivity('active');
    services.notifications.tap(id);
  }

  return (
    <div className="system">
      {activity === 'background' && (
        <button className="system-home" onClick={() => controls.setActivity('active')}>
          Return to Paperdue
        </button>
      )}
      {dialog && <SystemDialog dialog={dialog} controls={controls} />}
      {latestNotification && (
        <section key={latestNotification.id} className="system-banner" aria-label="Notification">
          <button onClick={() => openNotification(latestNotification.id)}>
            <small>
              Paperdue{notifications.length > 1 && ` · ${notifications.length - 1} more`}
            </small>
            <strong>{latestNotification.title}</strong>
            {latestNotification.body}
          </button>
          <button
            aria-label="Clear notifications"
            onClick={() => void services.notifications.dismissAllDelivered()}
          >
            ×
          </button>
        </section>
      )}
    </div>
  );
}
