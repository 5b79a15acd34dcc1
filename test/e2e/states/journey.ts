import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { PreviewParameters } from '../../../dev/preview/preview-controls';
import type { PreviewSettings } from '../../../dev/preview/preview-settings';
import { getLocalization } from '../../../src/i18n/localization';
import type { OpenPreviewOptions, Preview, PreviewTab } from '../preview';

/** Long enough for a sheet to slide in and a thumbnail to be drawn. */
const SETTLE_DURATION_MS = 500;

export interface InputFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Operates the app by the names that a user sees, in any language. */
export interface AppDriver {
  page: Page;
  t: TFunction;
  /** Presses the last control whose name starts with `name`. */
  press(name: string, role?: Parameters<Page['getByRole']>[0]): Promise<void>;
  openTab(tab: 'home' | 'library' | 'settings'): Promise<void>;
  fill(label: string, text: string): Promise<void>;
  pickDate(label: string, date: string): Promise<void>;
  chooseFiles(buttonName: string, files: InputFile[]): Promise<void>;
  /** Waits for `text` and scrolls to it. */
  reveal(text: string): Promise<void>;
  updatePhone(changes: Partial<PreviewSettings>): Promise<void>;
}

/** A journey through the app that stops at each state worth looking at. */
export interface Journey {
  parameters: PreviewParameters;
  run(app: AppDriver, capture: (stateName: string) => Promise<void>): Promise<void>;
}

function matchPrefix(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

function createDriver(page: Page, languageTag: string): AppDriver {
  const { t } = getLocalization('system', [languageTag]);
  const app: AppDriver = {
    page,
    t,
    press: (name, role = 'button') =>
      page
        .getByRole(role, { name: matchPrefix(name) })
        .last()
        .click(),
    openTab: (tab) => app.press(t(`common.tab.${tab}`), 'tab'),
    fill: (label, text) =>
      page
        .locator('input, textarea')
        .and(page.getByLabel(matchPrefix(label)))
        .last()
        .fill(text),
    async pickDate(label, date) {
      await app.press(`${label},`);
      await app.fill('Date picker', date);
      await app.press(t('common.done'));
    },
    async chooseFiles(buttonName, files) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        app.press(buttonName),
      ]);
      await chooser.setFiles(files);
    },
    reveal: (text) =>
      page
        .getByText(text)
        .filter({ visible: true })
        .last()
        .evaluate((element) => element.scrollIntoView({ block: 'center' })),
    updatePhone: (changes) => page.evaluate((settings) => window.preview.update(settings), changes),
  };
  return app;
}

/** Runs `journey` on a new phone, and calls `inspectState` at each of its states. */
export async function runJourney(
  preview: Preview,
  journey: Journey,
  options: OpenPreviewOptions,
  inspectState: (stateName: string, tab: PreviewTab) => Promise<void>,
): Promise<void> {
  const parameters = { language: 'en-GB', ...options.parameters, ...journey.parameters };
  const tab = await preview.openPreview({ ...options, parameters });
  try {
    await journey.run(createDriver(tab.page, parameters.language), async (stateName) => {
      await tab.page.waitForTimeout(SETTLE_DURATION_MS);
      await inspectState(stateName, tab);
    });
  } finally {
    await tab.close();
  }
}
