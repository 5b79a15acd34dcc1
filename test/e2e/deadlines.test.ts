import assert from 'node:assert/strict';

import { testFlow } from './test-flow';

testFlow(
  'a notice period gives a contract a deadline with reminders',
  { scenario: 'empty' },
  async (app) => {
    await app.openNewItem('Contract');
    await app.typeFields({ Title: 'Mobile plan', 'Notice period, months': '3' });
    await app.pickDate('End date', '2027-12-31');
    await app.saveItem('Mobile plan');
    await app.waitForText('30 September 2027');
    await app.press('Back');

    await app.page.evaluate(() => window.preview.jumpToNextReminder());

    await app.waitForText(/^Cancel by 30 Sep/);
    assert.match(
      await app.getControl('Notification', 'region').innerText(),
      /The last day to cancel is in 60 days, on 30 September/,
    );
  },
);

testFlow(
  'renewing an expired document keeps its file and reminds again',
  { scenario: 'free' },
  async (app) => {
    await app.openItem('Car inspection');
    await app.press('Renew');
    await app.waitForHeading('Renew “Car inspection”');

    await app.press('24 months', 'radio');
    await app.getControl('Renew').last().click();

    await app.waitForText('4 January 2029');
    await app.getControl(/^Inspection report/).waitFor();
    assert.ok((await app.listPendingBodies()).includes('Expires in 60 days, on 4 January'));
  },
);
