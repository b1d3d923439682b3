import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { LanguageBoundary } from '../components/LanguageBoundary';
import { OverlayHost } from '../components/OverlayHost';
import { ToastView } from '../components/ToastView';
import { useBlockRepeatTap } from '../contexts/BlockRepeatTapContext';
import { useDisplay } from '../contexts/DisplayContext';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { AboutScreen } from '../screens/About/AboutScreen';
import { BabyEditorScreen } from '../screens/BabyEditor/BabyEditorScreen';
import { BabyListScreen } from '../screens/BabyList/BabyListScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { BackgroundTasks } from './BackgroundTasks';
import { DashboardNavigator } from './DashboardNavigator';
import type { RootStackParams } from './routes';

const Stack = createStackNavigator<RootStackParams>();
/** The Dashboard shows toasts above its tab bar instead. */
function renderScreenLayout({ route, children }: PropsWithChildren<{ route: { name: string } }>) {
  return (
    <>
      <LanguageBoundary>{children}</LanguageBoundary>
      {route.name !== 'Dashboard' && <ToastView />}
    </>
  );
}

/** `getComponent` defers evaluating a screen's modules until that screen is first opened. */
export function RootNavigator() {
  const { prefersReducedMotion } = useDisplay();
  const blockRepeatTap = useBlockRepeatTap();
  const { keepsLayoutWhenDetached } = useServices();
  const { page } = useTheme();
  const navigationTheme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } };
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <Stack.Navigator
          screenLayout={renderScreenLayout}
          screenListeners={{ focus: blockRepeatTap }}
          screenOptions={{
            headerShown: false,
            cardStyle: styles.card,
            animation: prefersReducedMotion ? 'fade' : undefined,
            detachPreviousScreen: keepsLayoutWhenDetached,
          }}
        >
          <Stack.Screen name="BabyList" component={BabyListScreen} />
          <Stack.Screen name="BabyEditor" getComponent={() => BabyEditorScreen} />
          <Stack.Screen name="Dashboard" getComponent={() => DashboardNavigator} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
        </Stack.Navigator>
        <BackgroundTasks />
      </OverlayHost>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
