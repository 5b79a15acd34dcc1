import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const sheetOptions: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  headerShown: false,
  sheetAllowedDetents: 'fitToContents',
  sheetCornerRadius: 28,
  // iOS only: the Android sheet has no grabber.
  sheetGrabberVisible: true,
};
