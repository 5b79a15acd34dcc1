import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';

import { AboutScreen } from '../features/about/AboutScreen';
import { LegalScreen } from '../features/about/LegalScreen';
import { LicensesScreen } from '../features/about/LicensesScreen';
import { AttachmentViewerScreen } from '../features/attachment-viewer/AttachmentViewerScreen';
import { BackupScreen } from '../features/backup/BackupScreen';
import { ExportScreen } from '../features/export/ExportScreen';
import { ItemDetailScreen } from '../features/item-detail/ItemDetailScreen';
import { ItemEditorScreen } from '../features/item-editor/ItemEditorScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { PaywallScreen } from '../features/paywall/PaywallScreen';
import { RenewScreen } from '../features/renew/RenewScreen';
import { CheckBackupScreen } from '../features/restore/CheckBackupScreen';
import { RestoreScreen } from '../features/restore/RestoreScreen';
import { ScannerScreen } from '../features/scanner/ScannerScreen';
import { TypePickerScreen } from '../features/type-picker/TypePickerScreen';
import { useSettings } from '../queries/settings';
import type { RootParamList } from '../routes';
import { useServices } from '../services/services-context';
import { useColors, useThemeName } from '../ui/theme';

import { NotificationRouter } from './NotificationRouter';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

function useNavigationTheme(): ReactNavigation.Theme {
  const { primary, background, surface, textPrimary, border, accent } = useColors();
  const dark = useThemeName() === 'dark';
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary,
        background,
        card: surface,
        text: textPrimary,
        border,
        notification: accent,
      },
    }),
    [dark, primary, background, surface, textPrimary, border, accent],
  );
}

export function RootNavigator(): ReactNode {
  const { onboardingDone } = useSettings();
  const { sheetOptions } = useServices().views;
  const { background } = useColors();
  const navigationRef = useNavigationContainerRef<RootParamList>();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }}
      >
        {onboardingDone ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="CheckBackup" component={CheckBackupScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
          <Stack.Screen name="AttachmentViewer" component={AttachmentViewerScreen} />
          <Stack.Screen name="Scanner" component={ScannerScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={sheetOptions}>
          <Stack.Screen name="TypePicker" component={TypePickerScreen} />
          <Stack.Screen name="Renew" component={RenewScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {isReady && onboardingDone && <NotificationRouter navigation={navigationRef} />}
    </NavigationContainer>
  );
}
