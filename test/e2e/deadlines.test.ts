import assert from 'node:assert/strict';

import {
  getControl,
  listPendingBodies,
  openItem,
  openNewItem,
  pickDate,
  press,
  saveItem,
  testFlow,
  typeFields,
  waitForHeading,
  waitForText,
} from './app-driver';

testFlow(
  'a notice period gives a contract a deadline with reminders',
  { scenario: 'empty' },
  async ({ page }) => {
    await openNewItem(page, 'Contract');
    await typeFields(page, { Title: 'Mobile plan', 'Notice period, months': '3' });
    await pickDate(page, 'End date', '2027-12-31');
    await saveItem(page, 'Mobile plan');
    await waitForText(page, '30 September 2027');
    await press(page, 'Back');

    await page.evaluate(() => window.preview.jumpToNextReminder());

    await waitForText(page, /^Cancel by 30 Sep/);
    assert.match(
      await getControl(page, 'Notification', 'region').innerText(),
      /The last day to cancel is in 60 days, on 30 September/,
    );
  },
);

testFlow(
  'renewing an expired document keeps its file and reminds again',
  { scenario: 'free' },
  async ({ page }) => {
    await openItem(page, 'Car inspection');
    await press(page, 'Renew');
    await waitForHeading(page, 'Renew “Car inspection”');

    await press(page, '24 months', 'radio');
    await getControl(page, 'Renew').last().click();

    await waitForText(page, '4 January 2029');
    await getControl(page, /^Inspection report/).waitFor();
    assert.ok((await listPendingBodies(page)).includes('Expires in 60 days, on 4 January'));
  },
);
