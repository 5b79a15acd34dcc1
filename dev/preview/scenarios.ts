import type { CalendarDate } from '../../src/domain/calendar-date';
import { FREE_ITEM_LIMIT } from '../../src/domain/plan';
import { listHouseholdItems } from '../sample-data/household-items';
import { listLongestItems } from '../sample-data/longest-items';
import type { SampleItem } from '../sample-data/sample-item';

import type { PreviewSettings } from './preview-settings';

export interface Scenario {
  label: string;
  /** Absent for an app that has never been opened. */
  listItems?: (today: CalendarDate) => SampleItem[];
  settings?: Partial<PreviewSettings>;
  isLocked?: boolean;
  isBackupOverdue?: boolean;
  hasDraft?: boolean;
  hasMissingFiles?: boolean;
}

function sliceHousehold(start: number, end: number): Scenario['listItems'] {
  return (today) => listHouseholdItems(today).slice(start, end);
}

const THREE_ITEMS = sliceHousehold(0, 3);

export const SCENARIOS = {
  fresh: { label: 'Fresh install' },
  empty: { label: 'No items', listItems: () => [] },
  sample: {
    label: 'Household',
    listItems: listHouseholdItems,
    settings: { subscription: 'active' },
  },
  free: { label: 'Three items', listItems: THREE_ITEMS },
  limit: { label: 'At the free limit', listItems: sliceHousehold(0, FREE_ITEM_LIMIT) },
  lapsed: { label: 'Premium lapsed', listItems: sliceHousehold(0, 8) },
  nothingDue: { label: 'Nothing due', listItems: sliceHousehold(3, 7) },
  longest: { label: 'Longest values', listItems: listLongestItems },
  locked: { label: 'App lock on', listItems: THREE_ITEMS, isLocked: true },
  backupOverdue: { label: 'Backup overdue', listItems: THREE_ITEMS, isBackupOverdue: true },
  draft: { label: 'Unsaved draft', listItems: THREE_ITEMS, hasDraft: true },
  missingFiles: {
    label: 'Files missing',
    listItems: THREE_ITEMS,
    hasMissingFiles: true,
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function findScenario(name: string): Scenario {
  if (name in SCENARIOS) return SCENARIOS[name as ScenarioName];
  throw new Error(`scenario "${name}" is not one of ${Object.keys(SCENARIOS).join(', ')}`);
}
