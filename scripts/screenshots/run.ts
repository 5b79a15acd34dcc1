import { mkdir, rm } from 'node:fs/promises';
import * as path from 'node:path';

import sharp from 'sharp';

import { startPreview, type OpenPreviewOptions, type Preview } from '../../test/e2e/preview';
import { runJourney } from '../../test/e2e/states/journey';
import { JOURNEYS } from '../../test/e2e/states/journeys';

import { VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SHEET_LAYOUT = { across: 6, shim: 16, background: '#8C8881' };
const IMAGES_PER_SHEET = 12;

/** Keeps the entries that `filters` name, or all of them when it names none. */
function selectEntries<Value>(record: Record<string, Value>, filters: string[]): [string, Value][] {
  const namedEntries = Object.entries(record).filter(([name]) => filters.includes(name));
  return namedEntries.length > 0 ? namedEntries : Object.entries(record);
}

/** Joins the screenshots into a few large images, for looking through them quickly. */
async function writeContactSheets(imagePaths: string[], directory: string): Promise<void> {
  for (let index = 0; index < imagePaths.length; index += IMAGES_PER_SHEET) {
    const batch = imagePaths.slice(index, index + IMAGES_PER_SHEET);
    const sheetPath = path.join(directory, `_sheet-${index / IMAGES_PER_SHEET + 1}.png`);
    if (batch.length > 1) await sharp(batch, { join: SHEET_LAYOUT }).toFile(sheetPath);
  }
}

async function captureVariant(
  preview: Preview,
  [variantName, options]: [string, OpenPreviewOptions],
  filters: string[],
): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, variantName);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  const imagePaths: string[] = [];

  for (const [journeyName, journey] of selectEntries(JOURNEYS, filters)) {
    await runJourney(preview, journey, options, async (stateName, { page }) => {
      const imagePath = path.join(directory, `${journeyName}.${stateName}.png`);
      await page.screenshot({ path: imagePath });
      imagePaths.push(imagePath);
    }).catch((error: unknown) => {
      console.error(`${variantName}, ${journeyName}: ${String(error)}`);
      process.exitCode = 1;
    });
  }
  await writeContactSheets(imagePaths, directory);
  console.log(`${variantName}: ${imagePaths.length} screenshots`);
}

/** Arguments name the variants and journeys to capture. */
async function captureScreenshots(filters: string[]): Promise<void> {
  const preview = await startPreview();
  for (const variant of selectEntries(VARIANTS, filters)) {
    await captureVariant(preview, variant, filters);
  }
  await preview.close();
}

void captureScreenshots(process.argv.slice(2));
