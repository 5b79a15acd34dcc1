import type { ReactNode } from 'react';

import { Text } from '../../ui/Text';
import { layoutStyles } from '../../ui/layout';
import { MAX_BAR_FONT_SCALE } from '../../ui/tokens';

/** Grows less than other text, since it takes its height from the page above it. */
export function Hint({ text }: { text: string }): ReactNode {
  return (
    <Text
      isCentered
      variant="caption"
      color="textTertiary"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={layoutStyles.column}
    >
      {text}
    </Text>
  );
}
