import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { classifyFailure } from '../../operations/backup/failure';
import type { PickedBackup } from '../../operations/backup/pick-backup';
import type { BackupReading } from '../../queries/backup';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PageTitle } from '../../ui/PageTitle';
import { PasswordField } from '../../ui/PasswordField';
import { ScrollTarget } from '../../ui/ScrollTarget';
import { Section } from '../../ui/Section';
import { StackScreen } from '../../ui/StackScreen';
import { StatusCard } from '../../ui/StatusCard';

import type { ReadPurpose } from './FileStep';
import { renderFailureNotice } from './failure-notice';

interface PasswordStepProps {
  purpose: ReadPurpose;
  file: PickedBackup;
  reading: BackupReading;
  /** The error of a restore that failed after this step, and has to start here again. */
  restoreError?: unknown;
  onChooseAnotherFile: () => void;
}

function FileStatus({ file, reading }: Pick<PasswordStepProps, 'file' | 'reading'>): ReactNode {
  const { t, formatSize } = useLocalization();
  const total = formatSize(file.sizeBytes);
  if (!reading.isRunning) {
    return (
      <StatusCard icon="lock-closed" title={file.name ?? t('settings.backup')} subtitle={total} />
    );
  }
  const finishedBytes = reading.progress?.finishedBytes ?? 0;
  return (
    <ScrollTarget>
      <StatusCard
        icon="lock-open"
        title={t('backup.reading')}
        subtitle={t('backup.sizeProgress', { finished: formatSize(finishedBytes), total })}
        progress={finishedBytes / file.sizeBytes}
      />
    </ScrollTarget>
  );
}

export function PasswordStep({
  purpose,
  file,
  reading,
  restoreError,
  onChooseAnotherFile,
}: PasswordStepProps): ReactNode {
  const { t } = useLocalization();
  const [password, setPassword] = useState('');
  const [isRevealed, setIsRevealed] = useState(false);
  const [isMissing, setIsMissing] = useState(false);
  const failure = reading.isRunning ? null : classifyFailure(reading.error ?? restoreError);

  function getFieldError(): string | undefined {
    if (isMissing) return t('backup.passwordRequired');
    return failure === 'unauthenticated' ? t('backup.wrongPassword') : undefined;
  }

  function changePassword(text: string): void {
    setPassword(text);
    setIsMissing(false);
    reading.reset();
  }

  function submit(): void {
    if (password === '') return setIsMissing(true);
    Keyboard.dismiss();
    void reading.start({ uri: file.uri, password });
  }

  return (
    <StackScreen
      header={{ exit: 'back' }}
      notice={renderFailureNotice(t, failure)}
      footer={
        reading.isRunning ? (
          <Button variant="secondary" label={t('common.cancel')} onPress={reading.reset} />
        ) : (
          <Button label={t(`backup.submit.${purpose}`)} onPress={submit} />
        )
      }
    >
      <PageTitle title={t(`settings.${purpose}`)} />
      <FileStatus file={file} reading={reading} />
      <Section title={t('backup.enterPassword')}>
        <Card>
          <PasswordField
            autoFocus={!restoreError}
            label={t('backup.password')}
            value={password}
            error={getFieldError()}
            isRevealed={isRevealed}
            readOnly={reading.isRunning}
            autoComplete="current-password"
            returnKeyType="go"
            onChangeText={changePassword}
            onSubmitEditing={submit}
            onToggleRevealed={() => setIsRevealed(!isRevealed)}
          />
        </Card>
      </Section>
      {!reading.isRunning && (
        <Button
          variant="plain"
          label={t('backup.chooseAnotherFile')}
          onPress={onChooseAnotherFile}
        />
      )}
    </StackScreen>
  );
}
