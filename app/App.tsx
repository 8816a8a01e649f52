import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { clearOverlays } from '@/components/Overlay';

import { AppLayers } from './AppLayers';
import { AppTheme } from './AppTheme';
import { ErrorScreen } from './ErrorScreen';
import { StartupGate } from './StartupGate';

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppTheme>
          <ErrorBoundary FallbackComponent={ErrorScreen} onReset={clearOverlays}>
            <StartupGate>
              <AppLayers />
            </StartupGate>
          </ErrorBoundary>
        </AppTheme>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
