import type { ReactElement } from 'react';

import { BILLING_OUTCOME_LABELS } from '../../billing-labels';
import { type PreviewSettings, previewSettingsSchema } from '../preview-settings';

import { SelectField } from './SelectField';

/** The label of each setting, and of each of its values. */
const FIELDS = {
  language: [
    'Language',
    {
      'en-GB': 'English (UK)',
      'en-US': 'English (US)',
      'de-DE': 'German',
      'ro-RO': 'Romanian',
      'fr-FR': 'French (unsupported)',
    },
  ],
  textScale: ['Text size', { 1: '100%', 2: '200%', 3: '300%' }],
  notifications: [
    'Notifications',
    { undetermined: 'Not asked', granted: 'Allowed', denied: 'Denied' },
  ],
  notificationPrompt: ['When asked', { granted: 'Allow', denied: 'Deny' }],
  camera: ['Camera', { granted: 'Allowed', denied: 'Denied' }],
  scanner: ['Scanner', { available: 'Available', unavailable: 'Unavailable' }],
  scanPageCount: ['Pages per scan', { 0: 'None (cancel)', 1: '1', 3: '3', 12: '12', 52: '52' }],
  unlock: [
    'Unlock',
    { prompt: 'Ask', success: 'Succeeds', failure: 'Fails', unavailable: 'No passcode' },
  ],
  saveDialog: ['Save dialog', { saved: 'Saves', cancelled: 'Is cancelled', error: 'Fails' }],
  billing: ['Outcome', BILLING_OUTCOME_LABELS],
  billingDelayMs: ['Delay', { 0: 'None', 400: '0.4 s', 3000: '3 s', 30000: '30 s' }],
  subscription: ['Subscription', { none: 'None', active: 'Active' }],
  failure: [
    'Failure',
    {
      none: 'None',
      databaseOpen: 'Database won’t open',
      reads: 'Reads fail',
      readsHang: 'Reads hang',
      writes: 'Writes fail',
      storageFull: 'Storage is full',
      scheduler: 'Scheduler fails',
    },
  ],
} as const;

interface SettingFieldProps {
  name: keyof typeof FIELDS;
  settings: PreviewSettings;
}

export function SettingField({ name, settings }: SettingFieldProps): ReactElement {
  const [label, options] = FIELDS[name];

  function changeSetting(text: string): void {
    const changes = { [name]: previewSettingsSchema.shape[name].parse(text) };
    const needsRelaunch = name === 'textScale' || text === 'databaseOpen';
    if (needsRelaunch) window.preview.relaunch(changes);
    else window.preview.update(changes);
  }

  return (
    <SelectField<string>
      label={label}
      value={String(settings[name])}
      options={options}
      onChange={changeSetting}
    />
  );
}
