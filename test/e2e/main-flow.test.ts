import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import {
  getControl,
  openNewItem,
  pickDate,
  press,
  saveItem,
  testFlow,
  typeFields,
  waitForHeading,
  waitForText,
} from './app-driver';

async function addProduct(page: Page): Promise<void> {
  await openNewItem(page, 'Product');
  await typeFields(page, { Title: 'Washing machine', Brand: 'Bosch' });
  await pickDate(page, 'Purchase date', '2025-02-20');
  await press(page, '2 years', 'radio');
  await waitForText(page, 'Too late for the 60-day reminder');
  await saveItem(page, 'Washing machine');
  await press(page, 'Back');
}

async function addDocument(page: Page): Promise<void> {
  await openNewItem(page, 'Document');
  await typeFields(page, { Title: 'Passport', 'Document number': 'C 01 X00' });
  await pickDate(page, 'Expiry date', '2031-03-14');
  await saveItem(page, 'Passport');
  await press(page, 'Back');
}

async function addContract(page: Page): Promise<void> {
  await openNewItem(page, 'Contract');
  await typeFields(page, { Title: 'Electricity', Provider: 'Northwind Energy' });
  await pickDate(page, 'End date', '2027-12-31');
  await saveItem(page, 'Electricity');
  await press(page, 'Back');
}

testFlow(
  'a new owner adds and finds three items, and a reminder leads to one',
  {},
  async ({ page, relaunch }) => {
    await press(page, 'Next');
    await waitForHeading(page, 'Backups are up to you');
    await press(page, 'Next');
    await press(page, 'Continue');
    await waitForHeading(page, 'Nothing saved yet');

    await addProduct(page);
    await addDocument(page);
    await addContract(page);
    await relaunch();

    await press(page, 'Library', 'tab');
    const searches = { bosch: /^Washing machine/, c01x00: /^Passport/, northwind: /^Electricity/ };
    for (const [searchText, expectedRow] of Object.entries(searches)) {
      await getControl(page, 'Search', 'searchbox').fill(searchText);
      await getControl(page, expectedRow).waitFor();
      await waitForText(page, '1 of 3 items');
    }

    await page.evaluate(() => window.preview.setNow('2027-01-21T09:00:00+01:00'));
    const notification = getControl(page, 'Notification', 'region');
    assert.match(
      await notification.innerText(),
      /Washing machine\s+Warranty ends in 30 days, on 20 February/,
    );
    await notification.getByRole('button', { name: 'Washing machine' }).click();

    await waitForHeading(page, 'Washing machine');
    await waitForText(page, 'in 30 days');
  },
);
