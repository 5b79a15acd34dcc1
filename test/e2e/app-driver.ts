import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import type { Locator, Page } from 'playwright-core';

import type { PreviewParameters } from '../../dev/preview/preview-controls';

import { startPreview, type Preview, type PreviewTab } from './preview';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

let preview: Preview;

before(async () => {
  preview = await startPreview();
});

after(() => preview.close());

/** Runs `runFlow` on a new phone, and fails if the page reports an error. */
export function testFlow(
  title: string,
  parameters: PreviewParameters,
  runFlow: (tab: PreviewTab) => Promise<void>,
): void {
  void test(title, async () => {
    const tab = await preview.openPreview({ parameters });
    try {
      await runFlow(tab);
      assert.deepEqual(tab.pageErrors, []);
    } finally {
      await tab.close();
    }
  });
}

/** A string must equal the whole accessible name. Screens behind the current one are left out. */
export function getControl(page: Page, name: Name, role: Role = 'button'): Locator {
  return page.getByRole(role, { name, exact: true });
}

export function press(page: Page, name: Name, role?: Role): Promise<void> {
  return getControl(page, name, role).click();
}

/** Presses the item's first row, since Home can list an item twice. */
export function openItem(page: Page, title: string): Promise<void> {
  return getControl(page, new RegExp(`^${title}`))
    .first()
    .click();
}

export async function typeFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getControl(page, label, 'textbox').fill(text);
  }
}

export async function pickDate(page: Page, label: string, date: string): Promise<void> {
  await press(page, new RegExp(`^${label},`));
  await page.getByLabel('Date picker').fill(date);
  await press(page, 'Done');
  await page.getByLabel('Date picker').waitFor({ state: 'detached' });
}

export async function openNewItem(page: Page, type: string): Promise<void> {
  await press(page, 'Add an item');
  await press(page, new RegExp(`^${type}\\b`));
}

/** Saves the editor, and waits for the detail of the item with `title`. */
export async function saveItem(page: Page, title: string): Promise<void> {
  await press(page, 'Save');
  await waitForHeading(page, title);
}

export function waitForHeading(page: Page, name: Name): Promise<void> {
  return getControl(page, name, 'heading').waitFor();
}

export function waitForText(page: Page, text: Name): Promise<void> {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

export function listPendingBodies(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.preview.getState().pendingNotifications.map(({ body }) => body),
  );
}
