import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';

import { useColors } from './theme';
import type { ColorName } from './tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export const SHARE_ICON: IconName =
  Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
