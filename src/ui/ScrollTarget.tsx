import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useScrollToView } from './StackScreen';

/** Scrolls into view on mounting. */
export function ScrollTarget({ children }: { children: ReactNode }): ReactNode {
  const scrollToView = useScrollToView();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (viewRef.current) scrollToView(viewRef.current);
  }, [scrollToView]);

  return <View ref={viewRef}>{children}</View>;
}
