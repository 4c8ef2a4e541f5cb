import type { BrowserContext, Page } from '@playwright/test';

declare global {
  interface Window {
    databaseCalls?: Set<unknown>;
  }
}

/** SQLite runs in a worker, which answers each message by its id. This lets `settle` wait for the answers. */
export async function watchDatabaseCalls(context: BrowserContext) {
  await context.addInitScript(() => {
    const unanswered = (window.databaseCalls = new Set());
    const workers = new WeakSet<Worker>();
    Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
      apply(post, worker: Worker, args) {
        if (!workers.has(worker))
          worker.addEventListener('message', ({ data }) => unanswered.delete(data?.id));
        workers.add(worker);
        if (args[0]?.id !== undefined) unanswered.add(args[0].id);
        Reflect.apply(post, worker, args);
      },
    });
  });
}

/** Waits until the app has read what it asked its database for, and has stopped drawing. */
export function settle(page: Page) {
  return page.evaluate(async () => {
    const QUIET_FRAMES = 2;
    // Something that never rests, such as a playing track, is taken as it is after this many frames.
    const MOST_FRAMES = 60;

    let quiet = 0;
    const changes = new MutationObserver(() => (quiet = -1));
    changes.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
    for (let frames = 0; frames < MOST_FRAMES && quiet < QUIET_FRAMES; frames++) {
      await document.fonts.ready;
      // The test clock replaces requestAnimationFrame, but a new ResizeObserver reports on a real frame.
      await new Promise((resolve) => {
        new ResizeObserver((_, observer) => {
          observer.disconnect();
          // react-native-web calls onLayout from a timer that it sets in the same frame.
          setTimeout(resolve);
        }).observe(document.documentElement);
      });
      const moving = document
        .getAnimations()
        .some(
          ({ playState, effect }) => playState === 'running' && effect?.getTiming().iterations !== Infinity,
        );
      quiet = moving ? 0 : quiet + 1;
      if (window.databaseCalls?.size) frames = quiet = 0;
    }
    changes.disconnect();
  });
}

/** Call it before whatever starts a sync. It resolves once that sync's last page is stored and on screen. */
export async function nextSync(page: Page) {
  await page.waitForResponse(
    async (response) => response.url().endsWith('/sync') && response.ok() && !(await response.json()).hasMore,
    { timeout: 0 },
  );
  await settle(page);
}
