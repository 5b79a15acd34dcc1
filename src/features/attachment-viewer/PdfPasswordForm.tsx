import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PasswordField } from '../../ui/PasswordField';
import { StatusCard } from '../../ui/StatusCard';
import { layoutStyles } from '../../ui/layout';

interface PdfPasswordFormProps {
  refusedPassword: string | undefined;
  onSubmit: (password: string) => void;
}

export function PdfPasswordForm({ refusedPassword, onSubmit }: PdfPasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const [password, setPassword] = useState(refusedPassword ?? '');
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.column, layoutStyles.stack]}
    >
      <StatusCard
        icon="lock-closed"
        title={t('attachments.viewer.password.title')}
        subtitle={t('attachments.viewer.password.message')}
      />
      <Card>
        <PasswordField
          autoFocus
          label={t('attachments.viewer.password.label')}
          value={password}
          error={password === refusedPassword ? t('attachments.viewer.password.wrong') : undefined}
          returnKeyType="go"
          isRevealed={isRevealed}
          onToggleRevealed={() => setIsRevealed(!isRevealed)}
          onChangeText={setPassword}
          onSubmitEditing={() => onSubmit(password)}
        />
      </Card>
      <Button label={t('attachments.viewer.password.open')} onPress={() => onSubmit(password)} />
    </ScrollView>
  );
}
