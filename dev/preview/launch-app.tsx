import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';

import { createPreviewControls } from './create-preview-controls';
import { loadScenario } from './load-scenario';
import { type PreviewSettings, previewSettingsSchema } from './preview-settings';
import { findScenario, type Scenario } from './scenarios';
import { applySettings } from './services/apply-settings';
import { startFileWorker } from './services/browser-file-store';
import { erasePhone, loadSettings, saveSettings } from './services/phone-storage';
import { createPreviewPhone } from './services/preview-phone';
import { createStore } from './store';
import { SystemOverlay } from './system/SystemOverlay';
import { applyTextScale } from './text-scale';

const DELIVERY_INTERVAL_MS = 500;

/** Starts the simulated phone as `parameters` describe it, and then the app. */
export async function launchApp(parameters: URLSearchParams): Promise<void> {
  const { scenario: scenarioName, now, ...overrides } = Object.fromEntries(parameters);
  const scenario = scenarioName ? findScenario(scenarioName) : null;
  const settings = createStore(
    previewSettingsSchema.parse({
      ...(scenario ? getScenarioSettings(scenario) : loadSettings()),
      ...(now && { clockOffsetMs: Date.parse(now) - Date.now() }),
      ...overrides,
    }),
  );
  // The scenario's own writes must succeed, so an injected failure starts after them.
  const { failure, textScale } = settings.getState();
  settings.update({ failure: 'none' });

  if (scenario) await erasePhone();
  await startFileWorker();
  const phone = await createPreviewPhone(settings);
  if (scenario) await loadScenario(phone, scenario);

  settings.subscribe(() => {
    saveSettings(settings.getState());
    applySettings(phone);
  });
  settings.update({ failure });
  applyTextScale(textScale);
  phone.services.scheduler.deliverDue();
  setInterval(phone.services.scheduler.deliverDue, DELIVERY_INTERVAL_MS);

  window.preview = createPreviewControls(phone);
  const overlayElement = document.body.appendChild(document.createElement('aside'));
  createRoot(overlayElement).render(<SystemOverlay phone={phone} controls={window.preview} />);
  registerRootComponent(() => <App services={phone.services} />);
}

function getScenarioSettings(scenario: Scenario): Partial<PreviewSettings> {
  return { ...(scenario.listItems && { notifications: 'granted' }), ...scenario.settings };
}
