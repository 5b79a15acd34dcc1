import { testFlow } from './test-flow';

testFlow('the free limit blocks adding and allows editing', { scenario: 'limit' }, async (app) => {
  await app.press('Add an item');
  await app.waitForText(/You’ve used your 5 free items/);
  await app.press('Close');

  await app.openItem('Electricity');
  await app.press('Edit');
  await app.typeFields({ Title: 'Green electricity' });

  await app.saveItem('Green electricity');
});

testFlow(
  'a purchase lifts the limit, also on an offline launch',
  { scenario: 'limit' },
  async (app) => {
    await app.press('Add an item');
    await app.waitForText('€9.99 a year');
    await app.press('Buy');
    await app.press(/^Document\b/);
    await app.typeFields({ Title: 'Visa' });
    await app.saveItem('Visa');

    await app.relaunch({ billing: 'unreachable' });
    await app.press('Add an item');

    await app.waitForHeading('What are you adding?');
  },
);
