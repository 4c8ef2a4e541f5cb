import axe from 'axe-core';
import { currentView, nameOf } from './view';

/** axe's serious and critical findings, from all of its rules or only those named. */
export async function accessFaults(rules?: string[]): Promise<string[]> {
  const { dialog, screensBehind } = currentView();
  const { violations } = await axe.run(
    { include: [dialog ?? document], exclude: screensBehind },
    { runOnly: rules, resultTypes: ['violations'], elementRef: true, selectors: false, preload: false },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(
        ({ element, any, all, none }) =>
          `${nameOf(element!)} fails axe's ${id}: ${[...any, ...all, ...none][0]?.message}`,
      ),
  );
}
