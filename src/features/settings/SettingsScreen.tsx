import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { toCalendarDate } from '../../domain/calendar-date';
import { LANGUAGE_SETTINGS, type LanguageSetting } from '../../domain/settings';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { LANGUAGE_NAMES } from '../../i18n/localization';
import { useToday } from '../../queries/device-state';
import { useSettings, useUpdateSettings } from '../../queries/settings';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { OptionSheet } from '../../ui/OptionSheet';
import { PageTitle } from '../../ui/PageTitle';
import { Section } from '../../ui/Section';
import { TabScreen } from '../../ui/TabScreen';
import { useSheet } from '../../ui/use-sheet';

import { AppLockCard } from './AppLockCard';
import { PlanCard } from './PlanCard';
import { ReminderSettings } from './ReminderSettings';
import { SettingRow } from './SettingRow';

function DataSettings(): ReactNode {
  const { t, formatNearDate } = useLocalization();
  const navigation = useNavigation();
  const today = useToday();
  const { lastBackupAt } = useSettings();
  const lastBackupText = lastBackupAt
    ? formatNearDate(toCalendarDate(new Date(lastBackupAt)), today)
    : t('settings.neverBackedUp');

  return (
    <Section title={t('settings.yourData')}>
      <Card>
        <SettingRow
          icon="shield-checkmark-outline"
          title={t('settings.backup')}
          value={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
        <SettingRow
          icon="arrow-undo-outline"
          title={t('settings.restore')}
          onPress={() => navigation.navigate('Restore')}
        />
        <SettingRow
          icon="checkmark-done-outline"
          title={t('settings.checkBackup')}
          onPress={() => navigation.navigate('CheckBackup')}
        />
        <SettingRow
          icon="download-outline"
          title={t('settings.export')}
          onPress={() => navigation.navigate('Export')}
        />
      </Card>
      <AppLockCard />
    </Section>
  );
}

function GeneralSettings(): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { language } = useSettings();
  const update = useUpdateSettings();
  const languageSheet = useSheet();
  const getLanguageName = (setting: LanguageSetting): string =>
    setting === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[setting];

  return (
    <Section title={t('settings.general')}>
      <Card>
        <SettingRow
          icon="language-outline"
          title={t('settings.language')}
          value={getLanguageName(language)}
          onPress={languageSheet.open}
        />
        <SettingRow
          icon="information-circle-outline"
          title={t('settings.about')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      {update.isError && <Notice tone="danger" message={t('common.writeError')} />}
      <OptionSheet
        control={languageSheet}
        label={t('settings.language')}
        options={LANGUAGE_SETTINGS.map((value) => ({ value, title: getLanguageName(value) }))}
        selectedValue={language}
        onSelect={(value) => update.mutate({ language: value })}
      />
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <TabScreen>
      <PageTitle title={t('common.tab.settings')} />
      <PlanCard />
      <ReminderSettings />
      <DataSettings />
      <GeneralSettings />
    </TabScreen>
  );
}
