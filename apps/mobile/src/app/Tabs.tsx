import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Globe from 'lucide-react-native/icons/globe';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CommunityScreen } from '../features/community/CommunityScreen.tsx';
import { SampleLibraryScreen } from '../features/samples/SampleLibraryScreen.tsx';
import { SongsScreen } from '../features/songs/SongsScreen.tsx';
import type { TabRoutes } from '../navigation/routes.ts';
import { colors, size, typography } from '../ui/theme.ts';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR: BottomTabNavigationOptions = {
  headerShown: false,
  tabBarActiveTintColor: colors.text,
  tabBarInactiveTintColor: colors.quiet,
  tabBarIconStyle: { height: size.icon },
  tabBarLabelStyle: typography.caption,
  // The bar's height is fixed, so on Android large text would be cut in half.
  tabBarAllowFontScaling: false,
};

export function Tabs(): ReactNode {
  const { t } = useTranslation();

  return (
    <Tab.Navigator screenOptions={BAR}>
      <Tab.Screen
        name="Songs"
        component={SongsScreen}
        options={tab(t('tabs.songs'), Music, 'tab-songs')}
      />
      <Tab.Screen
        name="Community"
        component={CommunityScreen}
        options={tab(t('tabs.community'), Globe, 'tab-community')}
      />
      <Tab.Screen
        name="Samples"
        component={SampleLibraryScreen}
        options={tab(t('tabs.samples'), AudioWaveform, 'tab-samples')}
      />
    </Tab.Navigator>
  );
}

function tab(title: string, Icon: LucideIcon, testID: string): BottomTabNavigationOptions {
  return {
    title,
    // The default one is always in English.
    tabBarAccessibilityLabel: title,
    tabBarButtonTestID: testID,
    tabBarIcon: ({ color }) => <Icon color={color} size={size.icon} />,
  };
}
