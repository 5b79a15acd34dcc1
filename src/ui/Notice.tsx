import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors, useIsLargeText } from './theme';
import { RADII, SPACING } from './tokens';
import { useAnnouncement } from './use-announcement';

const DEFAULT_ICONS = {
  danger: 'alert-circle-outline',
  warning: 'warning-outline',
  success: 'checkmark-circle-outline',
  neutral: 'information-circle-outline',
} as const;

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  tone: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  title?: string;
  message: string;
  actions?: NoticeAction[];
  /** Whether a screen reader speaks it on appearing. A `danger` notice does by default. */
  isAnnounced?: boolean;
}

/** A message that stays on the screen, with at most two next steps. */
export function Notice({
  tone,
  icon,
  title,
  message,
  actions = [],
  isAnnounced = tone === 'danger',
}: NoticeProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  const isLargeText = useIsLargeText();
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View style={[styles.notice, { backgroundColor }, actions.length > 0 && styles.withActions]}>
      {!isLargeText && <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />}
      <View style={styles.body}>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="subhead" color={tone}>
          {message}
        </Text>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} onPress={onPress} style={styles.action}>
              <Text variant="label" color={tone} style={styles.actionLabel}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  withActions: { paddingBottom: 0 },
  body: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
  action: { maxWidth: '100%', justifyContent: 'center', paddingVertical: SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
