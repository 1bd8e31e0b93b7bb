import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { FailureScreen, type Failure } from './components/FailureScreen';
import { COLORS } from './constants/theme';
import { DatabaseTooNewError } from './database/openDatabase';
import { FontScaleContext } from './hooks/useFontScale';
import { useRunningApp } from './hooks/useRunningApp';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { ResetIncompleteError } from './store/reset/finishPendingReset';
import { getErrorCode } from './utils/getErrorCode';

interface AppProps {
  services: Services;
}

function classifyStartupError(error: unknown): Failure {
  if (error instanceof DatabaseTooNewError) {
    return 'databaseTooNew';
  }
  return error instanceof ResetIncompleteError ? 'resetIncomplete' : 'startup';
}

/** The entry point supplies the services and the safe-area context. */
export function App({ services }: AppProps): ReactElement {
  const { startup, restart } = useRunningApp(services);
  // The text size changes only in Settings or Control Center, so it is read again on each return.
  const fontScale = useSyncExternalStore(services.appActivity.subscribe, services.deviceInfo.getFontScale);

  return (
    <ServicesContext value={services}>
      <FontScaleContext value={fontScale}>
        <GestureHandlerRootView style={styles.root}>
          {startup.status === 'failed' && (
            <FailureScreen failure={classifyStartupError(startup.error)} onRestart={restart} />
          )}
          {startup.status === 'running' && (
            <ErrorBoundary
              fallback={<FailureScreen failure="render" onRestart={restart} />}
              onError={error => services.eventLog.write('renderFailed', getErrorCode(error))}
            >
              <Provider store={startup.store}>
                <RootNavigator />
              </Provider>
            </ErrorBoundary>
          )}
        </GestureHandlerRootView>
      </FontScaleContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.screen },
});
