// This folder runs inside the page. ../inPage.ts bundles it and calls these exports.
import { measureBounds } from './bounds';
import { controlFaults } from './controls';
import { scrollingFaults } from './scrolling';
import { textFaults } from './text';
import { currentView } from './view';

export { accessFaults } from './access';
export { heightOutOfView } from './scrolling';

export function layoutFaults(): string[] {
  const view = currentView();
  const boundsOf = measureBounds();
  return [
    ...new Set([...scrollingFaults(view), ...controlFaults(view, boundsOf), ...textFaults(view, boundsOf)]),
  ];
}
