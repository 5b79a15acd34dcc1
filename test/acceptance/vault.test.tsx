import { screen } from '@testing-library/react-native';

import { buildContract, buildProduct } from '../builders';
import { openTab, pickDate, press, renderApp, typeText } from '../render-app';

test('shows the empty state after onboarding on a fresh install', async () => {
  await renderApp({ settings: { onboardingDone: false }, notificationPermission: 'undetermined' });

  await press('Next');
  await press('Next');
  await press('Continue');

  expect(await screen.findByText('Nothing saved yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add' })).toBeVisible();
});

test('shows a warranty end clamped to the last day of the month', async () => {
  await renderApp();

  await press('Add');
  await press(/Product/);
  await typeText('Title', 'Laptop');
  await pickDate('Purchase date', '2025-01-31');
  await typeText('Warranty length, months', '13');
  await press('Save');

  expect(await screen.findByText('28 February 2026')).toBeVisible();
});

test('finds a contract by its provider', async () => {
  await renderApp({ items: [buildContract({ provider: 'Northwind Energy' }), buildProduct()] });

  await openTab('Library');
  await typeText('Search', 'northwind');

  expect(await screen.findByText('Electricity')).toBeVisible();
  expect(screen.queryByText('Washing machine')).toBeNull();
});

test('returns to the list after deleting an item', async () => {
  await renderApp({ items: [buildContract()] });

  await press(/Electricity/);
  await press('Delete');
  await press('Delete');

  expect(await screen.findByText('Nothing saved yet')).toBeVisible();
});
