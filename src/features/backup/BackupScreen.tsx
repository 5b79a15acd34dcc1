import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateBackup, useSaveBackup, useVaultContents } from '../../queries/backup';
import type { RootScreenProps } from '../../routes';
import { PageTitle } from '../../ui/PageTitle';
import { QueryContent } from '../../ui/QueryContent';
import { StackScreen } from '../../ui/StackScreen';
import { StateCard } from '../../ui/StateCard';

import { BackupForm } from './BackupForm';
import { BackupResult } from './BackupResult';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const contentsQuery = useVaultContents();
  const creation = useCreateBackup();
  const saving = useSaveBackup();

  async function createAndSave(password: string): Promise<void> {
    const backup = await creation.start(password);
    if (backup) saving.mutate(backup);
  }

  if (creation.result) return <BackupResult backup={creation.result} saving={saving} />;
  if (contentsQuery.data?.items.length) {
    return (
      <BackupForm contents={contentsQuery.data} creation={creation} onSubmit={createAndSave} />
    );
  }
  return (
    <StackScreen header={{ exit: 'back' }}>
      <PageTitle title={t('settings.backup')} />
      <QueryContent query={contentsQuery}>
        {() => (
          <StateCard
            illustration="envelope"
            title={t('backup.empty.title')}
            message={t('backup.empty.message')}
            action={{
              label: t('common.addItem'),
              icon: 'add',
              onPress: () => navigation.navigate('TypePicker'),
            }}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
