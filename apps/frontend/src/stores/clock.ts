import { dayOf, type Day } from '@desktide/shared/rules/days';
import type { Services, Watched } from '../platform/services';

const MINUTE_MS = 60_000;

export interface Clock {
  today: Watched<Day>;
  hour: Watched<number>;
}

/** Looks each minute and on return to the app, which covers midnight, travel and a changed clock. */
export function createClock({ now, inForeground }: Services): Clock {
  function subscribe(listener: () => void): () => void {
    const untilNextMinute = (): number => MINUTE_MS - (now() % MINUTE_MS);
    let timer = setTimeout(function look() {
      timer = setTimeout(look, untilNextMinute());
      listener();
    }, untilNextMinute());
    const stopWatching = inForeground.subscribe(listener);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }
  return {
    today: { get: () => dayOf(now()), subscribe },
    hour: { get: () => new Date(now()).getHours(), subscribe },
  };
}
