import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { useColors, useIsCompact } from '../theme';

import { SCENES } from './scenes';

const COMPACT_SCALE = 0.6;

export type IllustrationName = keyof typeof SCENES;

export function Illustration({
  name,
  height,
}: {
  name: IllustrationName;
  height: number;
}): ReactNode {
  const colors = useColors();
  const scale = useIsCompact() ? COMPACT_SCALE : 1;
  return (
    <View aria-hidden>
      <Svg width="100%" height={height * scale} viewBox="0 0 300 200">
        {SCENES[name](colors)}
      </Svg>
    </View>
  );
}
