import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupContent } from '../../domain/backup-body';
import type { RestoreMode } from '../../operations/backup/restore-backup';
import type { VaultContents } from '../../queries/backup';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { PageTitle } from '../../ui/PageTitle';
import { RadioList } from '../../ui/RadioList';
import { Section } from '../../ui/Section';
import { StackScreen } from '../../ui/StackScreen';
import { useSheet } from '../../ui/use-sheet';

import { OpenedBackup } from './OpenedBackup';
import { describeLosses, describeMerge } from './describe-restore';

interface ModeStepProps {
  backup: BackupContent;
  sizeBytes: number;
  contents: VaultContents;
  isRestoring: boolean;
  onRestore: (mode: RestoreMode) => void;
}

export function ModeStep({
  backup,
  sizeBytes,
  contents,
  isRestoring,
  onRestore,
}: ModeStepProps): ReactNode {
  const { t } = useTranslation();
  const confirmSheet = useSheet();
  const count = contents.items.length;
  const isPhoneEmpty = count === 0 && contents.draftCount === 0;
  // A new phone has nothing to lose, and only Replace all brings the settings.
  const [mode, setMode] = useState<RestoreMode>(isPhoneEmpty ? 'replace' : 'merge');
  /** A second tap can arrive before `isRestoring` does, and the staged files serve only once. */
  const hasStartedRef = useRef(false);
  const heading = count === 0 ? t('backup.phoneEmpty') : t('backup.phoneItems', { count });

  function restoreOnce(): void {
    if (!hasStartedRef.current) onRestore(mode);
    hasStartedRef.current = true;
  }

  return (
    <StackScreen
      header={{ exit: 'back' }}
      footer={
        <Button
          label={t('backup.restore')}
          isBusy={isRestoring}
          onPress={mode === 'replace' && !isPhoneEmpty ? confirmSheet.open : restoreOnce}
        />
      }
    >
      <PageTitle title={t('settings.restore')} />
      <OpenedBackup title={t('backup.opened')} content={backup} sizeBytes={sizeBytes} />
      <Section title={heading}>
        <RadioList<RestoreMode>
          label={heading}
          options={[
            {
              value: 'merge',
              title: t('backup.merge.title'),
              subtitle: describeMerge(t, backup, contents),
            },
            {
              value: 'replace',
              title: t('backup.replace.title'),
              subtitle:
                count === 0
                  ? t('backup.replace.bringsSettings')
                  : t('backup.replace.replacesItems', { count }),
            },
          ]}
          selectedValue={mode}
          onSelect={(value) => !isRestoring && setMode(value)}
        />
      </Section>
      <ConfirmSheet
        control={confirmSheet}
        title={t('backup.replace.question')}
        message={describeLosses(t, backup, contents)}
        confirmLabel={t('backup.replace.title')}
        onConfirm={restoreOnce}
      />
    </StackScreen>
  );
}
