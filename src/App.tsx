import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { Toast } from '@/components/common/adult/Toast';
import { ErrorBoundary } from '@/components/recovery/ErrorBoundary';
import { RecoveryScreen } from '@/components/recovery/RecoveryScreen';
import { useStartUp } from '@/hooks/useStartUp';
import { AppContext, useServices, useStores } from '@/hooks/useStores';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/createStores';
import { FONT_ASSETS } from '@/theme/typography';

function AppContent(): ReactElement {
  const { logger } = useServices();
  const { speech } = useStores();
  const { status, retryStartUp } = useStartUp();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  function handleRenderError(error: unknown): void {
    logger.logError('A screen failed to render', error);
    speech.getState().stopSpeech();
  }

  function renderContent(): ReactElement | null {
    if (isLoading) return null;
    if (status !== 'ready') return <RecoveryScreen cause={status} onRetry={retryStartUp} />;
    return (
      <ErrorBoundary onError={handleRenderError}>
        <AppNavigator />
        <Toast />
      </ErrorBoundary>
    );
  }

  // The provider renders no children until it has the insets, so loading starts above it.
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>{renderContent()}</SafeAreaProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  return (
    <AppContext value={context}>
      <GestureHandlerRootView style={styles.root}>
        <StatusBar style="dark" />
        <AppContent />
      </GestureHandlerRootView>
    </AppContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
