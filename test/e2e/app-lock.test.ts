import assert from 'node:assert/strict';

import type { AppDriver } from './app-driver';
import { testFlow } from './test-flow';

const LOCK_TITLE = 'Paperdue is locked';

function answerPrompt(app: AppDriver, answer: 'Authenticate' | 'Cancel'): Promise<void> {
  // The app's modal marks the rest of the page as hidden, which a system dialog never is.
  return app.page.getByLabel('Phone unlock').getByText(answer).click();
}

testFlow('once turned on, the lock guards the next launch', { scenario: 'free' }, async (app) => {
  await app.openTab('settings');
  await app.press('App lock', 'switch');
  await answerPrompt(app, 'Authenticate');
  await app.page.waitForFunction(() =>
    window.preview
      .getState()
      .pendingNotifications.every(({ title }) => title === 'A date is coming up'),
  );

  await app.relaunch();
  await answerPrompt(app, 'Cancel');
  await app.waitForHeading(LOCK_TITLE);
  assert.equal(await app.page.getByText('Washing machine').count(), 0);
  await app.press('Unlock');
  await answerPrompt(app, 'Authenticate');

  await app.waitForHeading('Home');
});

testFlow(
  'a minute in the background locks the app and keeps the open form',
  { scenario: 'locked' },
  async (app) => {
    await answerPrompt(app, 'Authenticate');
    await app.openNewItem('Document');
    await app.typeFields({ Title: 'Visa' });

    await app.page.evaluate(() => window.preview.setActivity('background'));
    await app.advanceClock(61_000);
    await app.page.getByText('Return to Paperdue').click();
    await app.waitForHeading(LOCK_TITLE);
    assert.equal(await app.getControl('Title', 'textbox').count(), 0);
    await answerPrompt(app, 'Authenticate');

    await app.saveItem('Visa');
  },
);
