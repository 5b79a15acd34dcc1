import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';

import type { PreviewSettings } from '../../dev/preview/preview-settings';
import { getLocalization } from '../../src/i18n/localization';

import type { OpenPreviewOptions, Preview, PreviewTab } from './preview';

/** Long enough for a sheet to slide in and a thumbnail to be drawn. */
const SETTLE_DURATION_MS = 500;

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export interface InputFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Operates the app by the names that a user sees. `t` returns them in the phone's language. */
export interface AppDriver extends PreviewTab {
  t: TFunction;
  /** A string must equal the whole accessible name. Screens behind the current one are left out. */
  getControl(name: Name, role?: Role): Locator;
  /** Presses the only control that matches `name`. */
  press(name: Name, role?: Role): Promise<void>;
  /** Presses the last control whose name starts with `prefix`. */
  pressByPrefix(prefix: string, role?: Role): Promise<void>;
  /** Types into the last input whose label starts with `labelPrefix`. */
  typeByPrefix(labelPrefix: string, text: string): Promise<void>;
  typeFields(textByLabel: Record<string, string>): Promise<void>;
  pickDate(label: string, date: string): Promise<void>;
  chooseFiles(buttonName: string, files: InputFile[]): Promise<void>;
  openTab(tab: 'home' | 'library' | 'settings'): Promise<void>;
  /** Presses the item's first row, since Home can list an item twice. */
  openItem(title: string): Promise<void>;
  openNewItem(type: string): Promise<void>;
  /** Saves the editor, and waits for the detail of the item with `title`. */
  saveItem(title: string): Promise<void>;
  waitForHeading(name: Name): Promise<void>;
  waitForText(text: Name): Promise<void>;
  waitForAnimations(): Promise<void>;
  /** Waits for a text that contains `substring`, and scrolls to it. */
  scrollToText(substring: string): Promise<void>;
  updatePhone(changes: Partial<PreviewSettings>): Promise<void>;
  advanceClock(durationMs: number): Promise<void>;
  listFilePaths(): Promise<string[]>;
  listPendingBodies(): Promise<string[]>;
}

function createPrefixPattern(prefix: string): RegExp {
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

function createAppDriver(previewTab: PreviewTab, languageTag = 'en-GB'): AppDriver {
  const { page } = previewTab;
  const { t } = getLocalization('system', [languageTag]);

  const app: AppDriver = {
    ...previewTab,
    t,

    getControl: (name, role = 'button') => page.getByRole(role, { name, exact: true }),
    press: (name, role) => app.getControl(name, role).click(),
    pressByPrefix: (prefix, role) =>
      app.getControl(createPrefixPattern(prefix), role).last().click(),

    typeByPrefix: (labelPrefix, text) =>
      page
        .locator('input, textarea')
        .and(page.getByLabel(createPrefixPattern(labelPrefix)))
        .last()
        .fill(text),

    async typeFields(textByLabel) {
      for (const [label, text] of Object.entries(textByLabel)) {
        await app.getControl(label, 'textbox').fill(text);
      }
    },

    async pickDate(label, date) {
      const picker = page.getByLabel('Date picker');
      await app.press(createPrefixPattern(`${label},`));
      await picker.fill(date);
      await app.press(t('common.done'));
      await picker.waitFor({ state: 'detached' });
    },

    async chooseFiles(buttonName, files) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        app.pressByPrefix(buttonName),
      ]);
      await chooser.setFiles(files);
    },

    openTab: (tab) => app.press(t(`common.tab.${tab}`), 'tab'),
    openItem: (title) => app.getControl(createPrefixPattern(title)).first().click(),

    async openNewItem(type) {
      await app.press(t('common.addItem'));
      await app.press(new RegExp(`^${type}\\b`));
    },

    async saveItem(title) {
      await app.press(t('common.save'));
      await app.waitForHeading(title);
    },

    waitForHeading: (name) => app.getControl(name, 'heading').waitFor(),
    waitForText: (text) =>
      page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor(),
    waitForAnimations: () => page.waitForTimeout(SETTLE_DURATION_MS),

    scrollToText: (substring) =>
      page
        .getByText(substring)
        .filter({ visible: true })
        .last()
        .evaluate((element) => element.scrollIntoView({ block: 'center' })),

    updatePhone: (changes) => page.evaluate((settings) => window.preview.update(settings), changes),
    advanceClock: (durationMs) =>
      page.evaluate((ms) => window.preview.advanceClock(ms), durationMs),
    listFilePaths: () => page.evaluate(() => window.preview.listFilePaths()),
    listPendingBodies: () =>
      page.evaluate(() => window.preview.getState().pendingNotifications.map(({ body }) => body)),
  };
  return app;
}

/** Opens a new phone, runs `steps` on it and closes it. */
export async function runOnPhone<Value>(
  preview: Preview,
  options: OpenPreviewOptions,
  steps: (app: AppDriver) => Promise<Value>,
): Promise<Value> {
  const previewTab = await preview.openPreview(options);
  try {
    return await steps(createAppDriver(previewTab, options.parameters?.language));
  } finally {
    await previewTab.close();
  }
}
