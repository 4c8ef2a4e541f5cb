import type { Services } from '../platform/services';
import { createAppearance, type Appearance } from './appearance';
import { createClock, type Clock } from './clock';
import { createDialogs, type Dialogs } from './dialogs';
import { createSession, type Session } from './session';
import { createToasts, type Toasts } from './toasts';

/** The stores of one device. Those of the signed-in account are in the session's journal. */
export interface App {
  services: Services;
  appearance: Appearance;
  clock: Clock;
  toasts: Toasts;
  dialogs: Dialogs;
  session: Session;
}

export function createStores(services: Services): App {
  const appearance = createAppearance(services);
  return {
    services,
    appearance,
    clock: createClock(services),
    toasts: createToasts(),
    dialogs: createDialogs(),
    session: createSession(services, appearance),
  };
}
