import type { Services } from '../platform/services';
import { createAppearance, type Appearance } from './appearance';
import { createClock, type Clock } from './clock';
import { createCrashReporter, type CrashReporter } from './crashes';
import { createDialogs, type Dialogs } from './dialogs';
import { createSession, type Session } from './session';
import { createSignIn, type SignIn } from './signIn';
import { createToasts, type Toasts } from './toasts';

/** The stores of one device. Those of the signed-in account are in the session's journal. */
export interface App {
  services: Services;
  appearance: Appearance;
  clock: Clock;
  toasts: Toasts;
  dialogs: Dialogs;
  session: Session;
  signIn: SignIn;
  reportCrash: CrashReporter;
}

export function createStores(services: Services): App {
  const appearance = createAppearance(services);
  const dialogs = createDialogs();
  const session = createSession(services, appearance);
  const toasts = createToasts();
  // A dialog or toast belongs to the session that opened it.
  session.state.subscribe(() => {
    dialogs.state.getState().asked?.answer(null);
    toasts.dismiss();
  });
  return {
    services,
    appearance,
    clock: createClock(services),
    toasts,
    dialogs,
    session,
    signIn: createSignIn(services, appearance, session),
    reportCrash: createCrashReporter(services),
  };
}
