import { useCallback, useEffect, useRef, useState } from 'react';
import type { Services } from '../services/Services';
import { startApp, type AppStore } from '../store/startApp';
import { getErrorCode } from '../utils/getErrorCode';

type StartupState =
  { status: 'starting' } | { status: 'running'; store: AppStore } | { status: 'failed'; error: unknown };

/** Starts the store on mount and stops it on unmount. `restart` replaces it with a new one. */
export function useRunningApp(services: Services): { startup: StartupState; restart(): void } {
  const [startup, setStartup] = useState<StartupState>({ status: 'starting' });
  const [restartCount, setRestartCount] = useState(0);
  const previousShutdown = useRef<Promise<void>>(Promise.resolve());

  const restart = useCallback(() => {
    setStartup({ status: 'starting' });
    setRestartCount(count => count + 1);
  }, []);

  useEffect(() => {
    const startingApp = previousShutdown.current.then(() => startApp(services, restart));
    startingApp.then(
      ({ store }) => setStartup({ status: 'running', store }),
      (error: unknown) => {
        services.eventLog.write('startupFailed', getErrorCode(error));
        setStartup({ status: 'failed', error });
      },
    );
    return () => {
      // A failed start is reported above, and a failed stop must not prevent the next start.
      previousShutdown.current = startingApp.then(app => app.stop()).catch(() => undefined);
    };
  }, [services, restart, restartCount]);

  return { startup, restart };
}
