import type { Services } from '../services';

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

export const onUncaught: Services['onUncaught'] = (listener) => {
  const usual = ErrorUtils.getGlobalHandler();
  // The usual handler ends the app on a fatal error, so it waits for the listener.
  ErrorUtils.setGlobalHandler((error, fatal) => void listener(error).finally(() => usual(error, fatal)));
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => void listener(reason),
  });
};
