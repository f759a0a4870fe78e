import { useEffect, useLayoutEffect, useState } from 'react';

import { NewerFormatError } from '@/domain/newerFormatError';
import { startStores } from '@/stores/createStores';

import { useServices, useStores } from './useStores';

type StartUpStatus = 'loading' | 'ready' | 'startFailed' | 'newerFormat';

/** Loads the stored data, and follows the app between foreground and background. */
export function useStartUp(): { status: StartUpStatus; retryStartUp(): void } {
  const services = useServices();
  const stores = useStores();
  const [status, setStatus] = useState<StartUpStatus>('loading');

  // A layout effect starts the reads before the first frame; a passive one would wait for it.
  useLayoutEffect(() => {
    if (status !== 'loading') return;
    startStores(services, stores, () => setStatus('ready')).catch((error: unknown) => {
      services.logger.logError('Could not load the stored data', error);
      setStatus(error instanceof NewerFormatError ? 'newerFormat' : 'startFailed');
    });
  }, [status, services, stores]);

  useEffect(() => {
    const { setAppActive, stopSpeech } = stores.speech.getState();
    const removeListener = services.lifecycle.addActiveListener(setAppActive);
    return () => {
      removeListener();
      stopSpeech();
      services.audio.release();
    };
  }, [services, stores]);

  return { status, retryStartUp: () => setStatus('loading') };
}
