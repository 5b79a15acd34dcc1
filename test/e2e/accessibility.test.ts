import assert from 'node:assert/strict';
import { test } from 'node:test';

import axe from 'axe-core';
import type { Page } from 'playwright-core';

import { runJourney } from './states/journey';
import { JOURNEYS } from './states/journeys';
import { getPreview } from './test-flow';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (tags) => window.axe.run({ runOnly: tags }),
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id} ${html.slice(0, 200)}`),
  );
}

for (const [journeyName, journey] of Object.entries(JOURNEYS)) {
  test(`finds no WCAG violation in the states of ${journeyName}`, async () => {
    const violations: string[] = [];

    await runJourney(getPreview(), journey, {}, async (stateName, { page }) => {
      violations.push(...(await listViolations(page)).map((text) => `${stateName}: ${text}`));
    });

    assert.deepEqual(violations, []);
  });
}
