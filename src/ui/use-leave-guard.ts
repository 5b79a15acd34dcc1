import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useSheet, type SheetControl } from './use-sheet';

interface LeaveGuard {
  /** Opens when the user tries to leave, by button, swipe or Android back. */
  confirmSheet: SheetControl;
  /** Completes the attempt that opened `confirmSheet`. */
  confirmLeave(): void;
  /** Lifts the guard, then runs `navigate`. */
  leave(navigate: () => void): void;
}

/** Keeps a screen with unsaved work from closing without a question. */
export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  const navigation = useNavigation();
  const confirmSheet = useSheet();
  const blockedActionRef = useRef<NavigationAction>(undefined);
  const [exit, setExit] = useState<{ navigate: () => void }>();

  usePreventRemove(hasUnsavedWork && !exit, ({ data }) => {
    blockedActionRef.current = data.action;
    confirmSheet.open();
  });
  useEffect(() => exit?.navigate(), [exit]);

  const leave = (navigate: () => void): void => setExit({ navigate });
  return {
    confirmSheet,
    leave,
    confirmLeave: () =>
      leave(() => {
        if (blockedActionRef.current) navigation.dispatch(blockedActionRef.current);
      }),
  };
}
