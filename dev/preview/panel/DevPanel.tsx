import { type ReactElement, type ReactNode, useState } from 'react';

import type { PreviewState } from '../preview-controls';
import { type ScenarioName, SCENARIOS } from '../scenarios';

import { ClockSection } from './ClockSection';
import { SelectField } from './SelectField';
import { SettingField } from './SettingField';

const SCENARIO_LABELS = Object.fromEntries(
  Object.entries(SCENARIOS).map(([name, { label }]) => [name, label]),
) as Record<ScenarioName, string>;

interface DevPanelProps {
  state: PreviewState;
  /** The fields that change the frame, not the phone inside it. */
  children: ReactNode;
}

export function DevPanel({ state, children }: DevPanelProps): ReactElement {
  const { settings, activity } = state;
  const [scenario, setScenario] = useState<ScenarioName>('sample');
  const isActive = activity === 'active';

  function loadScenario(): void {
    const { language, textScale } = settings;
    window.preview.relaunch({ scenario, language, textScale });
  }

  return (
    <div className="panel-sections">
      <section>
        <h2>App</h2>
        <SelectField
          label="Scenario"
          value={scenario}
          options={SCENARIO_LABELS}
          onChange={setScenario}
        />
        <div className="panel-actions">
          <button className="panel-primary" onClick={loadScenario}>
            Erase and load scenario
          </button>
        </div>
        <div className="panel-actions">
          <button onClick={() => window.preview.relaunch()}>Relaunch</button>
          <button onClick={() => window.preview.setActivity(isActive ? 'background' : 'active')}>
            {isActive ? 'Send to background' : 'Bring to foreground'}
          </button>
        </div>
        <SettingField name="failure" settings={settings} />
      </section>
      <ClockSection state={state} />
      <section>
        <h2>Store</h2>
        <SettingField name="billing" settings={settings} />
        <SettingField name="billingDelayMs" settings={settings} />
        <SettingField name="subscription" settings={settings} />
      </section>
      <section>
        <h2>Display</h2>
        {children}
        <SettingField name="language" settings={settings} />
        <SettingField name="textScale" settings={settings} />
      </section>
      <section>
        <h2>Permissions</h2>
        <SettingField name="notifications" settings={settings} />
        <SettingField name="notificationPrompt" settings={settings} />
        <SettingField name="camera" settings={settings} />
      </section>
      <section>
        <h2>System dialogs</h2>
        <SettingField name="scanner" settings={settings} />
        <SettingField name="scanPageCount" settings={settings} />
        <SettingField name="unlock" settings={settings} />
        <SettingField name="saveDialog" settings={settings} />
      </section>
    </div>
  );
}
