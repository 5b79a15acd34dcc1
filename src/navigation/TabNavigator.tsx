import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeScreen } from '../features/home/HomeScreen';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import type { TabParamList } from '../routes';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../ui/tokens';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: 'home' | 'albums' | 'settings',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'textPrimary' : 'textTertiary'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="badge"
        color={focused ? 'textPrimary' : 'textTertiary'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </Text>
    ),
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('common.tab.home'), 'home')}
      />
      <Tabs.Screen
        name="Library"
        component={LibraryScreen}
        options={createTabOptions(t('common.tab.library'), 'albums')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tab.settings'), 'settings')}
      />
    </Tabs.Navigator>
  );
}
