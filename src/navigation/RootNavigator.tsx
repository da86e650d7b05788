import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ToastHost } from '../components/common/ToastHost';
import { colors, durations, sizes, spacing } from '../config/theme';
import { useAppSelector } from '../hooks/useAppStore';
import { CameraScreen } from '../screens/CameraScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { NoticesScreen } from '../screens/NoticesScreen';
import { ProjectsScreen } from '../screens/ProjectsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { selectProjectSummaries } from '../store/selectors';
import type { RootStackParamList } from '../types/navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screen, primary: colors.accent },
};

/** The height of the controls that a toast must leave uncovered. */
function getToastOffset(routeName: string, hasProjects: boolean): number {
  if (routeName === 'Camera') {
    return sizes.shutter + sizes.touchTarget + spacing.xxl;
  }
  return routeName === 'Projects' && hasProjects ? sizes.pillBar + spacing.md : 0;
}

export function RootNavigator() {
  const [routeName, setRouteName] = useState('Projects');
  const hasProjects = useAppSelector(state => selectProjectSummaries(state).length > 0);
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      onStateChange={state => setRouteName(state?.routes[state.index].name ?? 'Projects')}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          animationDuration: durations.screen,
        }}
      >
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen
          name="Camera"
          component={CameraScreen}
          options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
        />
        {/* In the Editor, a swipe from the edge is a pen stroke. */}
        <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Notices" component={NoticesScreen} />
      </Stack.Navigator>
      <ToastHost edge="bottom" offset={getToastOffset(routeName, hasProjects)} />
    </NavigationContainer>
  );
}
