import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { classifyFailure } from '../../operations/backup/failure';
import type { BackupPicking } from '../../queries/backup';
import { PageTitle } from '../../ui/PageTitle';
import { StackScreen } from '../../ui/StackScreen';
import { StateCard } from '../../ui/StateCard';

import { renderFailureNotice } from './failure-notice';

/** The name of the screen's title in the settings catalog. */
export type ReadPurpose = 'restore' | 'checkBackup';

const ILLUSTRATIONS = { restore: 'restore', checkBackup: 'verified' } as const;

interface FileStepProps {
  purpose: ReadPurpose;
  picking: BackupPicking;
}

export function FileStep({ purpose, picking }: FileStepProps): ReactNode {
  const { t } = useTranslation();
  const failure = classifyFailure(picking.error);
  return (
    <StackScreen header={{ exit: 'back' }} notice={renderFailureNotice(t, failure)}>
      <PageTitle title={t(`settings.${purpose}`)} />
      <StateCard
        illustration={ILLUSTRATIONS[purpose]}
        title={t(`backup.intro.${purpose}.title`)}
        message={t(`backup.intro.${purpose}.message`)}
        action={{
          label: t('backup.chooseFile'),
          isBusy: picking.isRunning,
          onPress: () => void picking.start(),
        }}
      />
    </StackScreen>
  );
}
