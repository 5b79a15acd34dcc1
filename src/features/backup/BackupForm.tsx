import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '../../domain/backup-password';
import { classifyFailure, type BackupFailure } from '../../operations/backup/failure';
import type { BackupCreation, VaultContents } from '../../queries/backup';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { PageTitle } from '../../ui/PageTitle';
import { PasswordField } from '../../ui/PasswordField';
import { ScrollTarget } from '../../ui/ScrollTarget';
import { Section } from '../../ui/Section';
import { StackScreen } from '../../ui/StackScreen';

import { ContentsCard, EncryptionCard } from './BackupStatus';

function CreationFailure({ failure }: { failure: BackupFailure }): ReactNode {
  const { t } = useTranslation();
  const reason = failure === 'storageFull' || failure === 'tooLarge' ? failure : 'unknown';
  return (
    <Notice
      tone="danger"
      title={t('backup.createError.title')}
      message={t(`backup.createError.${reason}`)}
    />
  );
}

interface BackupFormProps {
  contents: VaultContents;
  creation: BackupCreation;
  onSubmit: (password: string) => void;
}

export function BackupForm({ contents, creation, onSubmit }: BackupFormProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { password: '', confirmation: '' },
  });
  const failure = classifyFailure(creation.error);
  const sharedProps = {
    isRevealed,
    autoComplete: 'new-password',
    readOnly: creation.isRunning,
    submitBehavior: 'submit',
  } as const;

  const submit = handleSubmit(({ password }) => {
    Keyboard.dismiss();
    onSubmit(password);
  });

  return (
    <StackScreen
      header={{ exit: 'back' }}
      notice={failure && <CreationFailure failure={failure} />}
      footer={
        creation.isRunning ? (
          <Button variant="secondary" label={t('common.cancel')} onPress={creation.reset} />
        ) : (
          <Button label={t('backup.create')} onPress={() => void submit()} />
        )
      }
    >
      <PageTitle title={t('settings.backup')} />
      {creation.isRunning ? (
        <ScrollTarget>
          <EncryptionCard progress={creation.progress} />
        </ScrollTarget>
      ) : (
        <ContentsCard contents={contents} />
      )}
      <Section title={t('backup.choosePassword', { minLength: MIN_PASSWORD_LENGTH })}>
        <Card>
          <Controller
            control={control}
            name="password"
            render={({ field, fieldState }) => (
              <PasswordField
                {...sharedProps}
                ref={field.ref}
                label={t('backup.password')}
                value={field.value}
                error={
                  fieldState.error &&
                  t('backup.passwordTooShort', { minLength: MIN_PASSWORD_LENGTH })
                }
                returnKeyType="next"
                onChangeText={field.onChange}
                onSubmitEditing={() => setFocus('confirmation')}
                onToggleRevealed={() => setIsRevealed(!isRevealed)}
              />
            )}
          />
          <Controller
            control={control}
            name="confirmation"
            render={({ field, fieldState }) => (
              <PasswordField
                {...sharedProps}
                ref={field.ref}
                label={t('backup.confirmation')}
                value={field.value}
                error={fieldState.error && t('backup.passwordMismatch')}
                returnKeyType="done"
                onChangeText={field.onChange}
                onSubmitEditing={() => void submit()}
              />
            )}
          />
        </Card>
      </Section>
      <Notice tone="warning" message={t('backup.warning')} />
    </StackScreen>
  );
}
