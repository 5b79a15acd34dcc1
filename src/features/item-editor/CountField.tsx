import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { NoticeUnit } from '../../domain/item';
import { parseCount } from '../../domain/item-form';
import { CardBlock } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { SplitLine } from '../../ui/SplitLine';
import { Text } from '../../ui/Text';
import { TextInput, type TextInputProps } from '../../ui/TextInput';
import { useColors } from '../../ui/theme';
import { FONTS, RADII, SPACING } from '../../ui/tokens';

const INPUT_WIDTH = 64;

interface CountFieldProps extends TextInputProps {
  label: string;
  unit: NoticeUnit;
  value: string;
  error: string | undefined;
  /** The chips below the input. */
  children: ReactNode;
}

/** A whole number of days, weeks or months. */
export function CountField({
  label,
  unit,
  error,
  children,
  ...inputProps
}: CountFieldProps): ReactNode {
  const { t } = useTranslation();
  const { surfaceMuted } = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <CardBlock style={styles.block}>
      <SplitLine>
        <Text aria-hidden color={error ? 'danger' : 'textPrimary'}>
          {label}
        </Text>
        <View style={styles.value}>
          <TextInput
            aria-label={`${label}, ${t(`editor.unit.${unit}`)}`}
            accessibilityHint={error}
            inputMode="numeric"
            returnKeyType="done"
            placeholder="0"
            selectTextOnFocus
            style={[
              styles.input,
              { width: INPUT_WIDTH * Math.max(1, fontScale * 0.75), backgroundColor: surfaceMuted },
            ]}
            {...inputProps}
          />
          <Text aria-hidden color="textTertiary">
            {t(`editor.unitAfterCount.${unit}`, {
              count: Math.max(0, parseCount(inputProps.value)),
            })}
          </Text>
        </View>
      </SplitLine>
      {children}
      <FieldError message={error} />
    </CardBlock>
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, gap: SPACING.xs },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { borderRadius: RADII.tile, textAlign: 'center', fontFamily: FONTS.semiBold },
});
