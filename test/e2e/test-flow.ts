import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import type { PreviewParameters } from '../../dev/preview/preview-controls';

import { runOnPhone, type AppDriver } from './app-driver';
import { startPreview, type Preview } from './preview';

let preview: Preview;

before(async () => {
  preview = await startPreview();
});

after(() => preview.close());

/** Returns the preview that the tests of the importing file share. */
export function getPreview(): Preview {
  return preview;
}

/** Runs `steps` on a new phone, and fails if the page reports an error. */
export function runFlow<Value>(
  parameters: PreviewParameters,
  steps: (app: AppDriver) => Promise<Value>,
): Promise<Value> {
  return runOnPhone(preview, { parameters }, async (app) => {
    const value = await steps(app);
    await app.waitForAnimations();
    assert.deepEqual(app.pageErrors, []);
    return value;
  });
}

/** Declares a test that consists of one `runFlow`. */
export function testFlow(
  title: string,
  parameters: PreviewParameters,
  steps: (app: AppDriver) => Promise<void>,
): void {
  void test(title, () => runFlow(parameters, steps));
}
