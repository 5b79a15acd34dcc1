import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { useColors } from '../theme';

import { SCENES } from './scenes';

export type IllustrationName = keyof typeof SCENES;

export function Illustration({
  name,
  height,
}: {
  name: IllustrationName;
  height: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 300 200">
        {SCENES[name](colors)}
      </Svg>
    </View>
  );
}
