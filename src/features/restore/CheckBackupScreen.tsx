import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCheckBackup, usePickBackup } from '../../queries/backup';
import type { RootScreenProps } from '../../routes';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { PageTitle } from '../../ui/PageTitle';
import { StackScreen } from '../../ui/StackScreen';

import { FileStep } from './FileStep';
import { OpenedBackup } from './OpenedBackup';
import { PasswordStep } from './PasswordStep';

export function CheckBackupScreen({ navigation }: RootScreenProps<'CheckBackup'>): ReactNode {
  const { t } = useTranslation();
  const picking = usePickBackup();
  const checking = useCheckBackup();
  const file = picking.result;

  function chooseAnotherFile(): void {
    checking.reset();
    void picking.start();
  }

  if (!file) return <FileStep purpose="checkBackup" picking={picking} />;
  if (!checking.result) {
    return (
      <PasswordStep
        purpose="checkBackup"
        file={file}
        reading={checking}
        onChooseAnotherFile={chooseAnotherFile}
      />
    );
  }
  return (
    <StackScreen
      header={{ exit: 'back' }}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <PageTitle title={t('settings.checkBackup')} />
      <OpenedBackup
        title={t('backup.checked.title')}
        content={checking.result}
        sizeBytes={file.sizeBytes}
      />
      <Notice tone="neutral" message={t('backup.checked.message')} />
      <Button variant="plain" label={t('backup.chooseAnotherFile')} onPress={chooseAnotherFile} />
    </StackScreen>
  );
}
