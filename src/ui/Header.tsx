import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { layoutStyles } from './layout';
import { MAX_BAR_FONT_SCALE, SPACING } from './tokens';

export interface HeaderProps {
  /** `back` for a pushed screen; `close` or `cancel` for one that slid up. */
  exit: 'back' | 'close' | 'cancel';
  title?: string;
  subtitle?: string;
  /** Repeats a heading that has scrolled away, on one line beside the exit button. */
  collapsedTitle?: string;
  actions?: ReactNode;
}

export function Header({ exit, title, subtitle, collapsedTitle, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[layoutStyles.column, styles.header]}>
      <View style={title ? styles.side : undefined}>
        <IconButton
          icon={exit === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${exit}`)}
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant="header"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {collapsedTitle ? (
          <Text aria-hidden variant="header" numberOfLines={1} maxFontSizeMultiplier={1}>
            {collapsedTitle}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color="textTertiary"
            isCentered
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  // Equal minimum widths centre the title, and a wide button may still push it aside.
  side: { minWidth: '22%', flexDirection: 'row', gap: SPACING.sm },
  actions: { justifyContent: 'flex-end' },
  titles: { flex: 1 },
});
