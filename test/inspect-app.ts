import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { TestServices } from './test-services';

type Element = ReturnType<typeof screen.getByText>;

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

/** Lists what the screen reader was told. Unlike a toast on screen, an entry does not time out. */
export function listAnnouncements(): string[] {
  return announce.mock.calls.map(([message]) => message);
}

/** Lists the texts on screen that match `pattern`, from top to bottom. */
export function listTexts(pattern = /\S/): string[] {
  return screen.queryAllByText(pattern).map(readText);
}

function readText(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(readText).join('');
}

export function countRows({ databaseFile }: TestServices, table: string): number {
  return databaseFile.inspectRows(`SELECT 1 FROM ${table}`).length;
}

export function waitForEmptyCache({ files }: TestServices): Promise<void> {
  return waitFor(() => expect(files.listCachePaths()).toEqual([]));
}

export function listPendingBodies({ scheduler }: TestServices): string[] {
  return scheduler.getPending().map(({ body }) => body);
}

/**
 * Returns the names whose element rendered during `action`. A component that renders gives its
 * native element a new props object, and one that is skipped leaves the old one.
 */
export async function listRenderedNames(
  names: string[],
  getElement: (name: string) => Element,
  action: () => Promise<void>,
): Promise<string[]> {
  const previousProps = names.map((name) => getElement(name).props);
  await action();
  return names.filter((name, index) => getElement(name).props !== previousProps[index]);
}
