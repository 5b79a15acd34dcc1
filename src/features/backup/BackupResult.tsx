import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { joinParts } from '../../i18n/item-text';
import type { CreatedBackup, MissingFile } from '../../operations/backup/create-backup';
import type { Mutation } from '../../queries/vault-hooks';
import { useServices } from '../../services/services-context';
import type { SaveOutcome } from '../../services/sharing';
import { BackupCounts } from '../../ui/BackupCounts';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Notice } from '../../ui/Notice';
import { PageTitle } from '../../ui/PageTitle';
import { StackScreen } from '../../ui/StackScreen';
import { StatusCard } from '../../ui/StatusCard';
import { useAnnouncement } from '../../ui/use-announcement';
import { useLeaveGuard } from '../../ui/use-leave-guard';

function MissingFilesNotice({ files }: { files: MissingFile[] }): ReactNode {
  const { t } = useTranslation();
  if (files.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('backup.missingTitle', { count: files.length })}
      message={files.map((file) => t('backup.missingFile', { ...file })).join('\n')}
    />
  );
}

interface BackupResultProps {
  backup: CreatedBackup;
  saving: Mutation<CreatedBackup, SaveOutcome>;
}

export function BackupResult({ backup, saving }: BackupResultProps): ReactNode {
  const { t, formatSize } = useLocalization();
  const navigation = useNavigation();
  const { device } = useServices();
  const isSaved = saving.data === 'saved';
  const guard = useLeaveGuard(!isSaved);
  const title = t(isSaved ? 'backup.saved.title' : 'backup.unsaved.title');

  useAnnouncement(title);
  useEffect(() => {
    if (isSaved) device.playHaptic('success');
  }, [isSaved, device]);

  return (
    <StackScreen
      header={{ exit: 'back' }}
      notice={saving.isError && <Notice tone="danger" message={t('backup.saveError')} />}
      footer={
        isSaved ? (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        ) : (
          <Button
            label={t('backup.save')}
            isBusy={saving.isPending}
            onPress={() => saving.mutate(backup)}
          />
        )
      }
    >
      <PageTitle title={t('settings.backup')} />
      <StatusCard
        icon={isSaved ? 'checkmark-circle' : 'lock-closed'}
        tone={isSaved ? 'success' : 'warning'}
        title={title}
        subtitle={joinParts([backup.fileName, formatSize(backup.sizeBytes)])}
      />
      <BackupCounts content={backup} />
      <MissingFilesNotice files={backup.missingFiles} />
      {isSaved ? (
        <Notice
          tone="neutral"
          message={t('backup.saved.message')}
          actions={[
            { label: t('settings.checkBackup'), onPress: () => navigation.navigate('CheckBackup') },
          ]}
        />
      ) : (
        <Notice tone="neutral" message={t('backup.unsaved.message')} />
      )}
      <ConfirmSheet
        control={guard.confirmSheet}
        title={t('backup.leave.title')}
        message={t('backup.leave.message')}
        confirmLabel={t('backup.leave.confirm')}
        onConfirm={guard.confirmLeave}
      />
    </StackScreen>
  );
}
