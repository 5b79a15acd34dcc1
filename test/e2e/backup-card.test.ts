import assert from 'node:assert/strict';

import { testFlow } from './test-flow';

const CARD_TITLE = 'Time for a backup';
const DAY_MS = 24 * 60 * 60 * 1000;

testFlow(
  'the dismissed backup card returns after 30 days',
  { scenario: 'backupOverdue' },
  async (app) => {
    await app.press('Not now');
    await app.page.getByText(CARD_TITLE).waitFor({ state: 'detached' });

    await app.advanceClock(29 * DAY_MS);
    await app.waitForText(/9 February/);
    assert.equal(await app.page.getByText(CARD_TITLE).count(), 0);
    await app.advanceClock(DAY_MS);

    await app.waitForText(CARD_TITLE);
  },
);

testFlow('a backup made from the card clears it', { scenario: 'backupOverdue' }, async (app) => {
  await app.press('Back up now');
  await app.typeFields({ Password: 'orchard-42', 'Confirm password': 'orchard-42' });
  await app.press('Create backup');
  await app.waitForText('Backup saved');

  await app.press('Back');

  await app.waitForHeading('Home');
  await app.page.getByText(CARD_TITLE).waitFor({ state: 'detached' });
});
