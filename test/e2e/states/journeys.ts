import { BACKUP_JOURNEYS } from './backup-journeys';
import { ITEM_JOURNEYS } from './item-journeys';
import { LIST_JOURNEYS } from './list-journeys';
import { SCANNER_JOURNEYS } from './scanner-journeys';
import { SETTINGS_JOURNEYS } from './settings-journeys';

/** The states that the screenshots and the accessibility check cover. */
export const JOURNEYS = {
  ...LIST_JOURNEYS,
  ...ITEM_JOURNEYS,
  ...SCANNER_JOURNEYS,
  ...SETTINGS_JOURNEYS,
  ...BACKUP_JOURNEYS,
};
