import assert from 'node:assert/strict';

import { press, testFlow, typeFields, waitForHeading, waitForText } from './app-driver';

const CARD_TITLE = 'Time for a backup';
const DAY_MS = 24 * 60 * 60 * 1000;

testFlow(
  'the dismissed backup card returns after 30 days',
  { scenario: 'backupOverdue' },
  async ({ page }) => {
    await press(page, 'Not now');
    await page.getByText(CARD_TITLE).waitFor({ state: 'detached' });

    await page.evaluate((durationMs) => window.preview.advanceClock(durationMs), 29 * DAY_MS);
    await waitForText(page, /9 February/);
    assert.equal(await page.getByText(CARD_TITLE).count(), 0);
    await page.evaluate((durationMs) => window.preview.advanceClock(durationMs), DAY_MS);

    await waitForText(page, CARD_TITLE);
  },
);

testFlow(
  'a backup made from the card clears it',
  { scenario: 'backupOverdue' },
  async ({ page }) => {
    await press(page, 'Back up now');
    await typeFields(page, { Password: 'orchard-42', 'Confirm password': 'orchard-42' });
    await press(page, 'Create backup');
    await waitForText(page, 'Backup saved');

    await press(page, 'Back');

    await waitForHeading(page, 'Home');
    await page.getByText(CARD_TITLE).waitFor({ state: 'detached' });
  },
);
