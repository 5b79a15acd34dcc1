/* global afterEach, jest */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Node has no font loader.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// FlashList draws only the rows that fit, and nothing has a size without a layout pass.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 66 }),
  };
});

// React Native's own mock never calls `onDismiss`, which iOS does once a modal is hidden.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent } = require('react');
  const { Platform } = require('react-native');

  function Modal({ visible = true, onDismiss, ...props }) {
    const notifyDismissed = useEffectEvent(() => Platform.OS === 'ios' && onDismiss?.());
    useEffect(() => {
      if (!visible) notifyDismissed();
    }, [visible]);
    return visible ? createElement('Modal', { accessibilityViewIsModal: true, ...props }) : null;
  }
  return { __esModule: true, default: Modal };
});

// Registered before Testing Library's own cleanup, which yields to the event loop first and so
// lets the timers of a mounted app update it outside act().
afterEach(() => cleanupAsync());

const { cleanupAsync, configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 15_000 });
