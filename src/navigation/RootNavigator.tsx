import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../hooks/useStores';
import { useTheme } from '../hooks/useTheme';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { RaceLiveScreen } from '../screens/RaceLiveScreen';
import { RaceSetupScreen } from '../screens/RaceSetupScreen';
import { RaceSummaryScreen } from '../screens/RaceSummaryScreen';
import { ReportPreviewScreen } from '../screens/ReportPreviewScreen';
import { WorkoutDetailScreen } from '../screens/WorkoutDetailScreen';
import { WorkoutEditorScreen } from '../screens/WorkoutEditorScreen';
import { WorkoutLiveScreen } from '../screens/WorkoutLiveScreen';
import { WorkoutSummaryScreen } from '../screens/WorkoutSummaryScreen';
import type { AppStores } from '../stores/appStores';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Returns to the live screen when the navigator is mounted again during a recording. */
function getInitialState({ race, workout }: AppStores): InitialState | undefined {
  if (race.isRecording()) return { routes: [{ name: 'Tabs' }, { name: 'RaceLive' }] };
  if (workout.isRecording()) return { routes: [{ name: 'Tabs' }, { name: 'WorkoutLive' }] };
  return undefined;
}

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  const { primary, card, text, border, screen } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary, card, text, border, background: screen },
  };
}

export function RootNavigator(): ReactNode {
  const stores = useStores();
  const isOnboarded = useStore(stores.profile, (profile) => profile.onboarded);
  return (
    <NavigationContainer theme={useNavigationTheme()} initialState={getInitialState(stores)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="RaceSetup" component={RaceSetupScreen} />
            <Stack.Screen name="RaceSummary" component={RaceSummaryScreen} />
            <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
            <Stack.Screen name="WorkoutSummary" component={WorkoutSummaryScreen} />
            <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
              <Stack.Screen name="RaceLive" component={RaceLiveScreen} />
              <Stack.Screen name="WorkoutLive" component={WorkoutLiveScreen} />
              <Stack.Screen name="WorkoutEditor" component={WorkoutEditorScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
