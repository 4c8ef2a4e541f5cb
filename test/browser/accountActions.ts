import type { TestServer } from '../support/server';
import { clickButton, getTextbox, openTab } from './controls';
import type { App } from './fixtures';
import { nextSync } from './settle';

export async function requestCode(app: App) {
  await getTextbox(app, 'signIn.email').fill(app.email);
  await clickButton(app, 'signIn.send');
  await getTextbox(app, 'signIn.code.label').waitFor();
}

export function enterCode(app: App, code: string) {
  return getTextbox(app, 'signIn.code.label').fill(code);
}

export async function signIn(app: App, server: TestServer) {
  await requestCode(app);
  await enterCode(app, server.codeFor(app.email));
}

/** Resolves once the page has observed the change. */
export async function setOnline({ context, page }: App, isOnline: boolean) {
  await context.setOffline(!isOnline);
  await page.waitForFunction((expected) => navigator.onLine === expected, isOnline);
}

/** Drops and restores the connection, and waits for the sync that this triggers. */
export async function reconnectAndSync(app: App) {
  await setOnline(app, false);
  await Promise.all([nextSync(app.page), setOnline(app, true)]);
}

/** Ends on the Journey tab. */
export async function saveMilestone(app: App, title: string) {
  await openTab(app, 'Journey');
  await clickButton(app, 'milestone.new');
  await getTextbox(app, 'milestone.name').fill(title);
  await clickButton(app, 'common.save');
  await app.page.getByRole('button', { name: title }).waitFor();
}
