import type { PreviewParameters } from '../../../dev/preview/preview-controls';
import { runOnPhone, type AppDriver } from '../app-driver';
import type { OpenPreviewOptions, Preview } from '../preview';

/** A user journey that calls `capture` at each state to be inspected. */
export interface Journey {
  parameters: PreviewParameters;
  run(app: AppDriver, capture: (stateName: string) => Promise<void>): Promise<void>;
}

/** Runs `journey` on a new phone, and calls `inspectState` at each of its states. */
export function runJourney(
  preview: Preview,
  journey: Journey,
  options: OpenPreviewOptions,
  inspectState: (stateName: string, app: AppDriver) => Promise<void>,
): Promise<void> {
  const parameters = { language: 'en-GB', ...options.parameters, ...journey.parameters };
  return runOnPhone(preview, { ...options, parameters }, (app) =>
    journey.run(app, async (stateName) => {
      await app.waitForAnimations();
      await inspectState(stateName, app);
    }),
  );
}
