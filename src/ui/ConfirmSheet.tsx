import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SPACING } from './tokens';
import type { SheetControl } from './use-sheet';

interface ConfirmSheetProps {
  control: SheetControl;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  control,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet control={control} title={title}>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      <View style={styles.buttons}>
        <Button
          variant="danger"
          label={confirmLabel}
          onPress={() => control.closeThen(onConfirm)}
        />
        <Button variant="plain" label={cancelLabel ?? t('common.cancel')} onPress={control.close} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs },
  buttons: { gap: SPACING.xs, paddingTop: SPACING.sm },
});
