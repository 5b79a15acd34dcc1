import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenFrame } from './ScreenFrame';
import { Text } from './Text';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { layoutStyles, useBottomPadding } from './layout';
import { useIsCompact } from './theme';
import { SPACING } from './tokens';

interface MessageProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** An illustration with a large title, centred in the height that it is given. */
export function Message({ illustration, title, message }: MessageProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[layoutStyles.column, styles.message]}>
      <Illustration name={illustration} height={230} />
      <Text
        role="heading"
        variant={isCompact ? 'hero' : 'pageTitle'}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </ScrollView>
  );
}

/** The buttons below a `Message`. */
export function MessageFooter({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomPadding();
  return <View style={[layoutStyles.column, styles.footer, { paddingBottom }]}>{children}</View>;
}

/** A whole screen outside navigation, with `children` as its buttons. */
export function MessageScreen({
  children,
  ...messageProps
}: MessageProps & { children?: ReactNode }): ReactNode {
  return (
    <ScreenFrame>
      <Message {...messageProps} />
      <MessageFooter>{children}</MessageFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  title: { paddingTop: SPACING.md },
  footer: { gap: SPACING.xs, paddingTop: SPACING.sm },
});
