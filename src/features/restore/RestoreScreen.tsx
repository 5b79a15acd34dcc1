import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  usePickBackup,
  useRestoreBackup,
  useStageBackup,
  useVaultContents,
} from '../../queries/backup';
import type { RootScreenProps } from '../../routes';
import { PageTitle } from '../../ui/PageTitle';
import { QueryContent } from '../../ui/QueryContent';
import { StackScreen } from '../../ui/StackScreen';
import { useShowToast } from '../../ui/Toast';

import { FileStep } from './FileStep';
import { ModeStep } from './ModeStep';
import { PasswordStep } from './PasswordStep';

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const contentsQuery = useVaultContents();
  const picking = usePickBackup();
  const staging = useStageBackup();
  const restoring = useRestoreBackup();
  const file = picking.result;
  const backup = staging.result;

  // Leaving would delete the staged files while they are being moved in.
  usePreventRemove(restoring.isPending, () => undefined);

  const finishRestore = useEffectEvent((count: number) => {
    showToast(count > 0 ? t('backup.restored', { count }) : t('backup.nothingRestored'));
    navigation.goBack();
  });
  useEffect(() => {
    if (restoring.data !== undefined) finishRestore(restoring.data);
  }, [restoring.data]);

  function chooseAnotherFile(): void {
    restoring.reset();
    staging.reset();
    void picking.start();
  }

  if (!file) return <FileStep purpose="restore" picking={picking} />;
  if (!backup) {
    return (
      <PasswordStep
        purpose="restore"
        file={file}
        reading={staging}
        restoreError={restoring.error}
        onChooseAnotherFile={chooseAnotherFile}
      />
    );
  }
  if (!contentsQuery.data) {
    return (
      <StackScreen header={{ exit: 'back' }}>
        <PageTitle title={t('settings.restore')} />
        <QueryContent query={contentsQuery}>{() => null}</QueryContent>
      </StackScreen>
    );
  }
  return (
    <ModeStep
      backup={backup}
      sizeBytes={file.sizeBytes}
      contents={contentsQuery.data}
      isRestoring={restoring.isPending || restoring.isSuccess}
      onRestore={(mode) => restoring.mutate({ backup, mode }, { onError: staging.reset })}
    />
  );
}
