import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ReportSubject } from '../domain/report/types';
import type { WorkoutFocus } from '../domain/workout/types';

export type TabParams = {
  Home: undefined;
  Workouts: { segment?: 'guided' | 'custom'; focus?: WorkoutFocus | null } | undefined;
  History: { segment: 'races' | 'workouts' } | undefined;
  Trends: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Onboarding: { pageIndex: number } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RaceSetup: undefined;
  RaceLive: undefined;
  RaceSummary: { raceId: string };
  WorkoutDetail: { workoutId: string };
  /** Without `workoutId`, the editor creates a workout. */
  WorkoutEditor: { workoutId?: string };
  WorkoutLive: undefined;
  WorkoutSummary: { sessionId: string };
  ReportPreview: { subject: ReportSubject };
};

export type RootScreenProps<RouteName extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  RouteName
>;
