import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetControl {
  isOpen: boolean;
  open(): void;
  close(): void;
  /** Runs `action` once the sheet is gone, since iOS cannot present or dismiss two views at once. */
  closeThen(action: () => void): void;
  /** Called by `Sheet`. */
  handleClosed(): void;
}

export function useSheet(): SheetControl {
  const [isOpen, setIsOpen] = useState(false);
  const pendingActionRef = useRef<() => void>(undefined);

  return {
    isOpen,
    open: () => {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
    closeThen: (action) => {
      pendingActionRef.current = action;
      setIsOpen(false);
    },
    handleClosed: () => {
      const action = pendingActionRef.current;
      pendingActionRef.current = undefined;
      action?.();
    },
  };
}
