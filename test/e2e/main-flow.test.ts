import assert from 'node:assert/strict';

import type { AppDriver } from './app-driver';
import { testFlow } from './test-flow';

async function addProduct(app: AppDriver): Promise<void> {
  await app.openNewItem('Product');
  await app.typeFields({ Title: 'Washing machine', Brand: 'Bosch' });
  await app.pickDate('Purchase date', '2025-02-20');
  await app.press('2 years', 'radio');
  await app.waitForText('Too late for the 60-day reminder');
  await app.saveItem('Washing machine');
  await app.press('Back');
}

async function addDocument(app: AppDriver): Promise<void> {
  await app.openNewItem('Document');
  await app.typeFields({ Title: 'Passport', 'Document number': 'C 01 X00' });
  await app.pickDate('Expiry date', '2031-03-14');
  await app.saveItem('Passport');
  await app.press('Back');
}

async function addContract(app: AppDriver): Promise<void> {
  await app.openNewItem('Contract');
  await app.typeFields({ Title: 'Electricity', Provider: 'Northwind Energy' });
  await app.pickDate('End date', '2027-12-31');
  await app.saveItem('Electricity');
  await app.press('Back');
}

testFlow('a new owner adds and finds three items, and a reminder leads to one', {}, async (app) => {
  await app.press('Next');
  await app.waitForHeading('Backups are up to you');
  await app.press('Next');
  await app.press('Continue');
  await app.waitForHeading('Nothing saved yet');

  await addProduct(app);
  await addDocument(app);
  await addContract(app);
  await app.relaunch();

  await app.openTab('library');
  const searches = { bosch: /^Washing machine/, c01x00: /^Passport/, northwind: /^Electricity/ };
  for (const [searchText, expectedRow] of Object.entries(searches)) {
    await app.getControl('Search', 'searchbox').fill(searchText);
    await app.getControl(expectedRow).waitFor();
    await app.waitForText('1 of 3 items');
  }

  await app.page.evaluate(() => window.preview.setNow('2027-01-21T09:00:00+01:00'));
  const notification = app.getControl('Notification', 'region');
  assert.match(
    await notification.innerText(),
    /Washing machine\s+Warranty ends in 30 days, on 20 February/,
  );
  await notification.getByRole('button', { name: 'Washing machine' }).click();

  await app.waitForHeading('Washing machine');
  await app.waitForText('in 30 days');
});
