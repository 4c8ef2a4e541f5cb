import { createStore } from 'zustand/vanilla';
import type { Watched } from '../services';

const NORMAL_FONT_SIZE = 16;

/** Follows the browser's text size setting. No event reports a change, so a box one rem wide does. */
export function watchTextScale(): Watched<number> {
  const read = (): number =>
    parseFloat(getComputedStyle(document.documentElement).fontSize) / NORMAL_FONT_SIZE;
  const store = createStore(read);
  const gauge = document.body.appendChild(document.createElement('div'));
  gauge.style.cssText = 'position: fixed; width: 1rem; height: 0';
  new ResizeObserver(() => store.setState(read())).observe(gauge);
  return { get: store.getState, subscribe: store.subscribe };
}
