import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { SplitLine } from './SplitLine';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsLargeText } from './theme';
import { SPACING, type ColorName } from './tokens';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'disabled'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  /** Decorative, and left out when large text needs the width. */
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  hasChevron = false,
  onPress,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && leading}
      <SplitLine style={styles.body}>
        <View style={styles.titles}>
          <Text variant={subtitle ? 'bodyMedium' : 'body'} color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textTertiary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? <Text color="textTertiary">{value}</Text> : null}
      </SplitLine>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="textTertiary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md - 1,
  },
  body: { flex: 1 },
  titles: { flexShrink: 1 },
});
