import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/ui/Icon';
import { useTheme } from '../hooks/useTheme';
import { HistoryScreen } from '../screens/tabs/HistoryScreen';
import { HomeScreen } from '../screens/tabs/HomeScreen';
import { SettingsScreen } from '../screens/tabs/SettingsScreen';
import { TrendsScreen } from '../screens/tabs/TrendsScreen';
import { WorkoutsScreen } from '../screens/tabs/WorkoutsScreen';
import type { IconName } from '../theme/icons';
import { FONTS } from '../theme/typography';
import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home-outline',
  Workouts: 'stopwatch-outline',
  History: 'time-outline',
  Trends: 'trending-up-outline',
  Settings: 'settings-outline',
};

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: `${route.name} tab`,
        tabBarActiveTintColor: colors.accents.blue.text,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} size={24} tone={focused ? 'blue' : 'secondary'} />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Workouts" component={WorkoutsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Trends" component={TrendsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 3, elevation: 0 },
  label: { fontFamily: FONTS.semiBold, fontWeight: 'normal', fontSize: 11, lineHeight: 15 },
});
