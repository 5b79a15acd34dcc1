import { screen } from '@testing-library/react-native';

import { saveWithFiles } from '../attach-files';
import { buildProduct } from '../builders';
import { generatePdf } from '../node/generated-files';
import {
  openNewItem,
  performAction,
  press,
  relaunchApp,
  renderApp,
  startApp,
  type RenderAppOptions,
} from '../render-app';
import {
  delayStatements,
  failStatements,
  repairDatabase,
  WRITE_STATEMENTS,
} from '../statement-faults';
import { createTestVault } from '../test-vault';
import { fakeViews } from '../views.fake';

const FRESH_INSTALL: RenderAppOptions = {
  settings: { onboardingDone: false },
  notificationPermission: 'undetermined',
};

async function finishOnboarding(): Promise<void> {
  await press('Next');
  await press('Next');
  await press('Continue');
}

describe('onboarding', () => {
  test('ends on the empty Home with an Add button', async () => {
    await renderApp(FRESH_INSTALL);

    await finishOnboarding();

    expect(screen.getByText('Nothing saved yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add' })).toBeVisible();
  });

  test('explains storage, backups and originals, one panel at a time', async () => {
    await renderApp(FRESH_INSTALL);
    expect(screen.getByRole('heading')).toHaveTextContent('Everything stays on your phone');

    await press('Next');
    expect(screen.getByRole('heading')).toHaveTextContent('Backups are up to you');
    expect(screen.getByText(/Nobody can recover it/)).toBeVisible();

    await press('Next');
    expect(screen.getByText(/doesn’t replace original documents/)).toBeVisible();
  });

  test('asks for the notification permission only on Continue', async () => {
    const { notifications } = await renderApp(FRESH_INSTALL);
    await press('Next');
    await press('Next');
    expect(notifications.promptCount).toBe(0);

    await press('Continue');

    expect(notifications.promptCount).toBe(1);
  });

  test('opens Home with the banner when the permission is refused', async () => {
    const { notifications } = await renderApp(FRESH_INSTALL);
    notifications.promptAnswer = 'denied';

    await finishOnboarding();

    expect(screen.getByText('Notifications are off')).toBeVisible();
  });

  test('is not shown on the second launch', async () => {
    const services = await renderApp(FRESH_INSTALL);
    await finishOnboarding();

    await relaunchApp(services);

    expect(screen.getByText('Nothing saved yet')).toBeVisible();
  });

  test('stays open with a message when it cannot be recorded', async () => {
    failStatements(await renderApp(FRESH_INSTALL), WRITE_STATEMENTS);

    await finishOnboarding();

    expect(screen.getByText(/couldn’t be saved/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });
});

describe('splash screen', () => {
  test('stays until the database is open and the first screen has rendered', async () => {
    const { services } = await createTestVault();
    const resumeStatements = delayStatements(services, /./);
    await startApp(services);
    expect(services.device.isSplashVisible).toBe(true);

    await performAction(resumeStatements);

    expect(services.device.isSplashVisible).toBe(false);
    expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
  });

  test('does not wait for the store', async () => {
    const { services } = await createTestVault();
    services.billing.outcome = 'unresponsive';

    await startApp(services);

    expect(services.device.isSplashVisible).toBe(false);
  });
});

describe('a database that does not open', () => {
  const UNOPENABLE: RenderAppOptions = {
    prepare: async (vault) => {
      const pdfs = [{ name: 'Invoice.pdf', bytes: await generatePdf() }];
      await saveWithFiles(vault, buildProduct({ warrantyMonths: 0 }), { pdfs });
      vault.services.databaseFile.isUnopenable = true;
    },
  };

  test('is reported without exception text, and no file is deleted', async () => {
    const { files } = await renderApp(UNOPENABLE);

    expect(screen.getByText('Paperdue can’t open your items')).toBeVisible();
    expect(screen.queryByText(/isUnopenable/)).not.toBeOnTheScreen();
    expect(files.listDocumentPaths()).toHaveLength(1);
  });

  test('shows its items once Try again succeeds', async () => {
    const { databaseFile } = await renderApp(UNOPENABLE);
    databaseFile.isUnopenable = false;

    await press('Try again');

    expect(screen.getByText('Washing machine')).toBeVisible();
  });

  test('is reported in the language of the phone', async () => {
    await renderApp({ ...UNOPENABLE, locale: { languageTags: ['de-DE'] } });

    expect(screen.getByText('Paperdue kann deine Einträge nicht öffnen')).toBeVisible();
  });
});

test('does not repeat onboarding when the settings cannot be read', async () => {
  const services = await renderApp({
    prepare: (vault) => failStatements(vault.services, /FROM settings/),
  });
  expect(screen.getByText('Paperdue can’t open your items')).toBeVisible();

  repairDatabase(services);
  await press('Try again');

  expect(screen.getByText('Nothing saved yet')).toBeVisible();
});

test('asks for an update when a newer version wrote the database', async () => {
  await renderApp({
    prepare: ({ services }) => services.databaseFile.inspectRows('PRAGMA user_version = 999'),
  });

  expect(screen.getByRole('heading', { name: 'Update Paperdue' })).toBeVisible();
});

test('replaces a screen that throws with a message, and Try again returns to Home', async () => {
  const services = await renderApp();
  const renderError = new Error('DatePicker failed to render');
  // React reports every error that a boundary catches.
  const reportError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  services.views = {
    ...fakeViews,
    DatePicker: () => {
      throw renderError;
    },
  };
  await openNewItem('Product');

  await press(/^Purchase date/);
  const reportedValues = reportError.mock.calls.flat();
  reportError.mockRestore();

  expect(reportedValues).toContain(renderError);
  expect(screen.getByText('Something went wrong')).toBeVisible();
  await press('Try again');
  expect(screen.getByText('Nothing saved yet')).toBeVisible();
});
