import {
  openItem,
  press,
  saveItem,
  testFlow,
  typeFields,
  waitForHeading,
  waitForText,
} from './app-driver';

testFlow(
  'the free limit blocks adding and allows editing',
  { scenario: 'limit' },
  async ({ page }) => {
    await press(page, 'Add an item');
    await waitForText(page, /You’ve used your 5 free items/);
    await press(page, 'Close');

    await openItem(page, 'Electricity');
    await press(page, 'Edit');
    await typeFields(page, { Title: 'Green electricity' });

    await saveItem(page, 'Green electricity');
  },
);

testFlow(
  'a purchase lifts the limit, also on an offline launch',
  { scenario: 'limit' },
  async ({ page, relaunch }) => {
    await press(page, 'Add an item');
    await waitForText(page, '€9.99 a year');
    await press(page, 'Buy');
    await press(page, /^Document\b/);
    await typeFields(page, { Title: 'Visa' });
    await saveItem(page, 'Visa');

    await relaunch({ billing: 'unreachable' });
    await press(page, 'Add an item');

    await waitForHeading(page, 'What are you adding?');
  },
);
