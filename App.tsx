import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from './src/contexts/AppProviders';
import { useAppFonts } from './src/hooks/useAppFonts';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorBoundary } from './src/screens/Recovery/ErrorBoundary';
import { RecordsGate } from './src/screens/Recovery/RecordsGate';
import type { Services } from './src/services/services';

export function App({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <AppProviders services={services}>
          <ErrorBoundary>
            <RecordsGate>{areFontsReady && <RootNavigator />}</RecordsGate>
          </ErrorBoundary>
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
