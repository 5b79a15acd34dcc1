import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';

import { toCalendarDate } from '../../src/domain/calendar-date';
import type { Item } from '../../src/domain/item';
import { openVault } from '../../src/operations/open-vault';
import { updateSettings } from '../../src/operations/update-settings';
import type { Services } from '../../src/services/services';
import { writeLibraryCopy } from '../../test/library-cache.fake';
import type { SampleAttachment } from '../sample-data/sample-item';
import { saveSampleDraft, saveSampleItems } from '../sample-data/save-sample-items';

import type { Scenario } from './scenarios';
import { deleteAllFiles } from './services/browser-file-store';
import { drawLabelPhoto, drawPaperPages, PAPER_PAGE_SIZE } from './services/drawn-images';
import type { PreviewPhone } from './services/preview-phone';

export async function loadScenario(phone: PreviewPhone, scenario: Scenario): Promise<void> {
  if (!scenario.listItems) return;
  const { services } = phone;
  const now = services.clock.getNow();
  const today = toCalendarDate(now);
  const items = scenario.listItems(today);
  const vault = await openVault(services);

  await saveSampleItems(vault, items, (attachment, item) =>
    writeSampleFile(services, attachment, item),
  );
  if (scenario.hasDraft) {
    await saveSampleDraft(vault, { type: 'product', title: 'Dishwasher', purchaseDate: today });
  }
  if (scenario.hasMissingFiles) await deleteAllFiles();

  const premiumActive = phone.settings.getState().subscription === 'active';
  const backupAgeDays = scenario.isBackupOverdue ? 45 : 12;
  await updateSettings(vault, {
    premiumActive,
    premiumExpiresAt: premiumActive ? addYears(now, 1).toISOString() : null,
    appLockEnabled: scenario.isLocked ?? false,
    ...(items.length > 0 && {
      lastBackupAt: subDays(now, backupAgeDays).toISOString(),
      firstChangeSinceBackupAt: subDays(now, backupAgeDays - 1).toISOString(),
    }),
  });
}

async function writeSampleFile(
  { files, printer }: Services,
  { name, kind, pageCount }: SampleAttachment,
  item: Item,
): Promise<string> {
  if (kind === 'image' && item.type === 'product') {
    return writeLibraryCopy(files, 'jpg', await drawLabelPhoto(item.brand, item.serialNumber));
  }
  const pages = await drawPaperPages({ issuer: getIssuer(item), title: name, pageCount });
  const uris = await Promise.all(pages.map((page) => writeLibraryCopy(files, 'jpg', page)));
  return printer.printImages(uris.map((uri) => ({ uri, ...PAPER_PAGE_SIZE })));
}

function getIssuer(item: Item): string {
  if (item.type === 'product') return item.store;
  return item.type === 'document' ? item.issuer : item.provider;
}
