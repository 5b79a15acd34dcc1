import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import {
  getControl,
  openNewItem,
  press,
  saveItem,
  testFlow,
  typeFields,
  waitForHeading,
} from './app-driver';

const LOCK_TITLE = 'Paperdue is locked';

function answerPrompt(page: Page, answer: 'Authenticate' | 'Cancel'): Promise<void> {
  // The app's modal marks the rest of the page as hidden, which a system dialog never is.
  return page.getByLabel('Phone unlock').getByText(answer).click();
}

testFlow(
  'once turned on, the lock guards the next launch',
  { scenario: 'free' },
  async ({ page, relaunch }) => {
    await press(page, 'Settings', 'tab');
    await press(page, 'App lock', 'switch');
    await answerPrompt(page, 'Authenticate');
    await page.waitForFunction(() =>
      window.preview
        .getState()
        .pendingNotifications.every(({ title }) => title === 'A date is coming up'),
    );

    await relaunch();
    await answerPrompt(page, 'Cancel');
    await waitForHeading(page, LOCK_TITLE);
    assert.equal(await page.getByText('Washing machine').count(), 0);
    await press(page, 'Unlock');
    await answerPrompt(page, 'Authenticate');

    await waitForHeading(page, 'Home');
  },
);

testFlow(
  'a minute in the background locks the app and keeps the open form',
  { scenario: 'locked' },
  async ({ page }) => {
    await answerPrompt(page, 'Authenticate');
    await openNewItem(page, 'Document');
    await typeFields(page, { Title: 'Visa' });

    await page.evaluate(() => window.preview.setActivity('background'));
    await page.evaluate(() => window.preview.advanceClock(61_000));
    await page.getByText('Return to Paperdue').click();
    await waitForHeading(page, LOCK_TITLE);
    assert.equal(await getControl(page, 'Title', 'textbox').count(), 0);
    await answerPrompt(page, 'Authenticate');

    await saveItem(page, 'Visa');
  },
);
