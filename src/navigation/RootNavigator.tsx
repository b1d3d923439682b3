import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform, StyleSheet } from 'react-native';
import { OverlayHost } from '../components/OverlayHost';
import { ToastView } from '../components/ToastView';
import { useBlockRepeatTap } from '../contexts/BlockRepeatTapContext';
import { useDisplay } from '../contexts/DisplayContext';
import { AboutScreen } from '../screens/About/AboutScreen';
import { BabyEditorScreen } from '../screens/BabyEditor/BabyEditorScreen';
import { BabyListScreen } from '../screens/BabyList/BabyListScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { COLORS } from '../styles/themes';
import { BackgroundTasks } from './BackgroundTasks';
import { DashboardNavigator } from './DashboardNavigator';
import { FreezeWhenHidden, provideCurrentRoute } from './FreezeWhenHidden';
import type { RootStackParams } from './routes';

const Stack = createStackNavigator<RootStackParams>();
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.page },
};

/** `getComponent` defers evaluating a screen's modules until that screen is first opened. */
export function RootNavigator() {
  const { prefersReducedMotion } = useDisplay();
  const blockRepeatTap = useBlockRepeatTap();
  // Without transitions the stack hides a covered screen at once. With them, that screen must keep
  // rendering, because a back swipe reveals it.
  const hasTransitions = !prefersReducedMotion && Platform.OS !== 'web';
  const animation = hasTransitions ? 'default' : 'none';
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <Stack.Navigator
          layout={provideCurrentRoute}
          screenLayout={(props) => (
            <>
              <FreezeWhenHidden {...props} isEnabled={!hasTransitions} />
              {props.route.name !== 'Dashboard' && <ToastView />}
            </>
          )}
          screenListeners={{ focus: blockRepeatTap }}
          screenOptions={{
            headerShown: false,

            cardStyle: styles.card,
            animation,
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
